import { partition, without } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from 'react-native-paper'
import { Checklist } from '../../components/form/Checklist'
import { lightItems } from '../../components/form/choices'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useSaveGroup } from '../../components/light/useSaveGroup'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    mergeDrafts,
    type Group,
    type GroupDraft,
} from '../../domain/lights/group'
import { selectLayout } from '../../store/core/home/selectors'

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
    const [wasOpened, setWasOpened] = useState(false)
    // An empty group has nothing else to show.
    const isOpen = wasOpened || group.lightIds.length === 0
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
        setWasOpened(true)
        setPending((ticks) => [...ticks, tick])
        await save(tick.edited, tick.shown)
        setPending((ticks) => without(ticks, tick))
    }

    return (
        <Panel>
            <Row
                title={t('groups.members')}
                detail={t('lights.count', { count: tickedIds.length })}
                note={
                    isOpen &&
                    isFixed && <Muted>{t('errorCode.fixedGroup')}</Muted>
                }
                leading="format-list-checks"
                trailing={
                    <Icon
                        source={isOpen ? 'chevron-up' : 'chevron-down'}
                        size={24}
                    />
                }
                isExpanded={isOpen}
                onPress={() => {
                    setWasOpened(!isOpen)
                }}
            />
            {isOpen && (
                <Checklist
                    items={isFixed ? members : [...members, ...others]}
                    value={tickedIds}
                    disabled={disabled || isFixed}
                    onChange={(lightIds) => void change(lightIds)}
                />
            )}
        </Panel>
    )
}
