import { useTranslation } from 'react-i18next'
import { useAsk } from '../../components/Questions'
import { useAppSelector } from '../../context/RuntimeProvider'
import { roomsLosingLights, type GroupDraft } from '../../domain/group'
import { selectGroups } from '../../store/home/selectors'

/** Asks before a room takes lamps from other rooms. Where it takes none, the answer is yes. */
export function useAskToMove(): (
    draft: GroupDraft,
    id: string | null,
) => Promise<boolean> {
    const { t } = useTranslation()
    const ask = useAsk()
    const groups = useAppSelector(selectGroups)

    return async (draft, id) => {
        const rooms = roomsLosingLights(draft, id, groups).map(
            ({ name }) => name,
        )
        if (rooms.length === 0) return true
        return ask({
            title: t('groups.moveTitle', { name: draft.name }),
            text: t('groups.moveText', { rooms: rooms.join(', ') }),
            yes: t('groups.move'),
        })
    }
}
