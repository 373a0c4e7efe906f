import { difference } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useAsk } from '../../components/controls/Questions'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    roomsLeftEmpty,
    roomsLosingLights,
    type Group,
    type GroupDraft,
} from '../../domain/lights/group'
import { pickLights } from '../../domain/lights/light'
import { selectLayout } from '../../store/core/home/selectors'
import { selectScenes } from '../../store/features/presets/scenes'

/**
 * Asks for confirmation if saving the draft would take lights out of another room, or
 * out of this group's scenes. Otherwise it resolves to true at once.
 */
export function useAskAboutMembers(): (
    draft: GroupDraft,
    group: Group | undefined,
) => Promise<boolean> {
    const { t } = useTranslation()
    const ask = useAsk()
    const { groups, lights } = useAppSelector(selectLayout)
    const scenes = useAppSelector(selectScenes)

    async function askToMove(
        draft: GroupDraft,
        id: string | null,
    ): Promise<boolean> {
        const rooms = roomsLosingLights(draft, id, groups)
        if (rooms.length === 0) return true

        const lines = [t('groups.moveText', { rooms: namesOf(rooms) })]
        const emptied = roomsLeftEmpty(draft, id, groups)
        if (emptied.length > 0)
            lines.push(t('groups.emptiedText', { rooms: namesOf(emptied) }))
        return ask({
            title: t('groups.moveTitle', { name: draft.name }),
            text: lines.join('\n\n'),
            yes: t('groups.move'),
            isDestructive: emptied.length > 0,
        })
    }

    async function askToTakeOut(
        draft: GroupDraft,
        group: Group,
    ): Promise<boolean> {
        const leaving = pickLights(
            lights,
            difference(group.lightIds, draft.lightIds),
        )
        const hasScenes = scenes.some(
            ({ bridgeGroupId }) => bridgeGroupId === group.bridgeGroupId,
        )
        if (leaving.length === 0 || !hasScenes) return true

        return ask({
            title: t('groups.takeOutTitle', { name: draft.name }),
            text: t('groups.takeOutText', { lights: namesOf(leaving) }),
            yes: t('groups.takeOut'),
        })
    }

    return async (draft, group) =>
        (await askToMove(draft, group?.id ?? null)) &&
        (!group || askToTakeOut(draft, group))
}

function namesOf(items: { name: string }[]): string {
    return items.map(({ name }) => name).join(', ')
}
