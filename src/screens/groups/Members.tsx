import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Checklist } from '../../components/form/Checklist'
import { lightItems } from '../../components/form/choices'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { showToast } from '../../components/Toasts'
import { useBusyRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Group } from '../../domain/group'
import { saveGroup } from '../../store/groups/manage'
import { selectLayout } from '../../store/home/selectors'
import { useAskToMove } from './useAskToMove'

/** The group's lamps, to tick. Each tick goes to the bridge at once. */
export function Members({
    group,
    disabled,
}: Readonly<{ group: Group; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const [run, isSaving] = useBusyRun()
    const askToMove = useAskToMove()
    const isFixed = group.kind === 'fixed'
    const items = lightItems(useAppSelector(selectLayout)).filter(
        ({ id }) => !isFixed || group.lightIds.includes(id),
    )

    async function change(lightIds: string[]): Promise<void> {
        const draft = { ...group, lightIds }
        // The bridge deletes the scenes of a group that is emptied.
        if (lightIds.length === 0) showToast('error', t('groups.lastLight'))
        else if (await askToMove(draft, group.id))
            await run(saveGroup(draft, group.id))
    }

    return (
        <>
            <Heading>{t('lights.title')}</Heading>
            {isFixed && <Muted>{t('problem.fixedGroup')}</Muted>}
            <Panel>
                <Checklist
                    items={items}
                    value={group.lightIds}
                    disabled={disabled || isSaving || isFixed}
                    onChange={(lightIds) => void change(lightIds)}
                />
            </Panel>
        </>
    )
}
