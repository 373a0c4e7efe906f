import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useAsk } from '../controls/Questions'
import type { Group, GroupDraft } from '../../domain/lights/group'
import type { GroupConsequences } from '../../domain/userData/consequences'
import {
    namesOf,
    useDescribeConsequences,
} from '../../hooks/useDescribeConsequences'
import { useRun } from '../../hooks/useRun'
import { confirmAndSaveGroup } from '../../store/core/groups/manage'

/**
 * Saves a new group, or what the draft changes of `shown`. It asks first if other rooms,
 * scenes or schedules would lose lights. Resolves to null if nothing was saved.
 */
export function useSaveGroup(): (
    draft: GroupDraft,
    shown: Group | undefined,
) => Promise<Group | null> {
    const { t } = useTranslation()
    const run = useRun()
    const ask = useAsk()
    const describe = useDescribeConsequences()

    async function confirm(
        name: string,
        consequences: GroupConsequences,
    ): Promise<boolean> {
        const { roomsLosingLights: rooms, lightsLeavingScenes: lights } =
            consequences
        const losses = describe(consequences)
        const paragraphs = compact([
            rooms.length > 0 && t('groups.moveText', { rooms: namesOf(rooms) }),
            lights.length > 0 &&
                t('groups.takeOutText', { lights: namesOf(lights) }),
            ...losses,
        ])
        if (paragraphs.length === 0) return true

        const action = rooms.length > 0 ? 'move' : 'takeOut'
        return ask({
            title: t(`groups.${action}Title`, { name }),
            text: paragraphs.join('\n\n'),
            yes: t(`groups.${action}`),
            isDestructive: losses.length > 0,
        })
    }

    return async (draft, shown) => {
        const result = await run(
            confirmAndSaveGroup(draft, shown, (consequences) =>
                confirm(draft.name, consequences),
            ),
        )
        return result?.value ?? null
    }
}
