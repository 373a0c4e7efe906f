import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import type { Schedule } from '../../domain/schedules/schedule'
import { selectSchedule } from '../../store/core/userData/selectors'

export interface EditedSchedule<Item> {
    /** Stays the same, so that saving again after a failure makes no second schedule. */
    id: string
    /** Absent for a new one. */
    existing?: Item
}

export function useEditedSchedule<Kind extends Schedule['kind']>(
    kind: Kind,
): EditedSchedule<Extract<Schedule, { kind: Kind }>> {
    const params = useLocalSearchParams<{ id?: string }>()
    const [newId] = useState(useServices().newUuid)
    const schedule = useAppSelector((state) => selectSchedule(state, params.id))
    if (schedule?.kind !== kind) return { id: newId }
    return {
        id: schedule.id,
        existing: schedule as Extract<Schedule, { kind: Kind }>,
    }
}
