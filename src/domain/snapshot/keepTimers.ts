import { idOf } from '../common/idOf'
import { withoutPresets } from '../userData/removals'
import type { UserData } from '../userData/userData'

/** A backup holds no timers, so those on the phone stay. One whose preset goes is cancelled. */
export function keepTimers(incoming: UserData, current: UserData): UserData {
    const incomingIds = new Set(
        [...incoming.presets, ...incoming.schedules].map(idOf),
    )
    const timers = current.schedules.filter(
        ({ kind, id }) => kind === 'timer' && !incomingIds.has(id),
    )
    const gonePresets = current.presets.filter(({ id }) => !incomingIds.has(id))
    const merged = {
        ...incoming,
        presets: [...incoming.presets, ...gonePresets],
        schedules: [...incoming.schedules, ...timers],
    }
    return withoutPresets(merged, gonePresets.map(idOf))
}
