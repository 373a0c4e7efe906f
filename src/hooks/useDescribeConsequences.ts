import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import type { Consequences } from '../domain/userData/consequences'
import { useScheduleName } from './useScheduleName'

/** The paragraphs that a question gets about what a change leaves with no light. */
export function useDescribeConsequences(): (
    consequences: Consequences,
) => string[] {
    const { t } = useTranslation()
    const nameOf = useScheduleName()

    return ({ emptiedGroups, deletedScenes, stoppedSchedules, stopsAway }) =>
        compact([
            emptiedGroups.length > 0 &&
                t('groups.emptiedText', { rooms: namesOf(emptiedGroups) }),
            deletedScenes.length > 0 &&
                t('groups.scenesDeleted', { names: namesOf(deletedScenes) }),
            stoppedSchedules.length > 0 &&
                t('groups.schedulesStop', {
                    names: stoppedSchedules.map(nameOf).join(', '),
                }),
            stopsAway && t('groups.awayStops'),
        ])
}

export function namesOf(items: { name: string }[]): string {
    return items.map(({ name }) => name).join(', ')
}
