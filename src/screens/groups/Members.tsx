import { partition } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Checklist } from '../../components/form/Checklist'
import { lightItems } from '../../components/form/choices'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Group } from '../../domain/lights/group'
import { showToast } from '../../hooks/toast'
import { useBusyRun } from '../../hooks/useRun'
import { saveGroup } from '../../store/core/groups/manage'
import { selectLayout } from '../../store/core/home/selectors'
import { useAskAboutMembers } from './useAskAboutMembers'

/** The group's lights, to tick. Each tick goes to the bridge at once. */
export function Members({
    group,
    disabled,
}: Readonly<{ group: Group; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const [run, isSaving] = useBusyRun()
    const askAboutMembers = useAskAboutMembers()
    const isFixed = group.kind === 'fixed'
    // The initial members are listed first, and stay there, so that no row moves when it
    // is ticked.
    const [initialIds] = useState(group.lightIds)
    const [members, others] = partition(
        lightItems(useAppSelector(selectLayout)),
        ({ id }) => initialIds.includes(id),
    )

    async function change(lightIds: string[]): Promise<void> {
        const draft = { ...group, lightIds }
        // The bridge deletes the scenes of a group that is emptied.
        if (lightIds.length === 0) showToast('error', t('groups.lastLight'))
        else if (await askAboutMembers(draft, group))
            await run(saveGroup(draft, group.id, group.lightIds))
    }

    return (
        <>
            <Heading>{t('lights.title')}</Heading>
            {isFixed && <Muted>{t('errorCode.fixedGroup')}</Muted>}
            <Panel>
                <Checklist
                    items={isFixed ? members : [...members, ...others]}
                    value={group.lightIds}
                    disabled={disabled || isSaving || isFixed}
                    onChange={(lightIds) => void change(lightIds)}
                />
            </Panel>
        </>
    )
}
