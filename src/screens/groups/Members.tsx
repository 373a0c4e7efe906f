import { partition, without } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Checklist } from '../../components/form/Checklist'
import { lightItems } from '../../components/form/choices'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    mergeDrafts,
    type Group,
    type GroupDraft,
} from '../../domain/lights/group'
import { selectLayout } from '../../store/core/home/selectors'
import { useSaveGroup } from './useSaveGroup'

interface Tick {
    shown: Group
    edited: GroupDraft
}

/** The group's lights, to tick. A tick shows at once, and goes back if it is not saved. */
export function Members({
    group,
    disabled,
}: Readonly<{ group: Group; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const save = useSaveGroup()
    const [pending, setPending] = useState<Tick[]>([])
    const { lightIds: tickedIds } = pending.reduce<GroupDraft>(
        (current, { shown, edited }) => mergeDrafts(shown, edited, current),
        group,
    )
    const isFixed = group.kind === 'fixed'
    // The initial members are listed first, and stay there, so that no row moves when it
    // is ticked.
    const [initialIds] = useState(group.lightIds)
    const [members, others] = partition(
        lightItems(useAppSelector(selectLayout)),
        ({ id }) => initialIds.includes(id),
    )

    async function change(lightIds: string[]): Promise<void> {
        const tick = {
            shown: { ...group, lightIds: tickedIds },
            edited: { ...group, lightIds },
        }
        setPending((ticks) => [...ticks, tick])
        await save(tick.edited, tick.shown)
        setPending((ticks) => without(ticks, tick))
    }

    return (
        <>
            <Heading>{t('lights.title')}</Heading>
            {isFixed && <Muted>{t('errorCode.fixedGroup')}</Muted>}
            <Panel>
                <Checklist
                    items={isFixed ? members : [...members, ...others]}
                    value={tickedIds}
                    disabled={disabled || isFixed}
                    onChange={(lightIds) => void change(lightIds)}
                />
            </Panel>
        </>
    )
}
