import type { ErrorCode } from '../common/appError'
import type { ScheduleContext } from '../schedules/scheduleSyncItem'
import { createSyncItem, type SyncItem } from '../sync/syncItem'
import { wallTextAt } from '../time/wallTime'
import { hasRooms, type Away } from './away'
import { gateChanges } from './awayGate'
import { awayResources } from './awayResources'
import { awayRooms } from './awayRooms'

type Context = Pick<
    ScheduleContext,
    'layout' | 'zone' | 'lacksZone' | 'daylight'
>

/** What the bridge must hold for Away's rooms, from `plannedAt` onwards. Its alarms pause themselves. */
export function awaySyncItem(
    away: Away,
    context: Context,
    plannedAt: number,
): SyncItem {
    const { id } = away
    const { layout, zone, daylight } = context
    const wallTime = wallTextAt(plannedAt, zone)
    if (!hasRooms(away) || gateChanges(away, wallTime).length === 0)
        return createSyncItem({ id, resources: [] })

    const rooms = awayRooms(away, layout, daylight)
    if (rooms.length === 0)
        return createSyncItem({ id, resources: [], errorCode: 'noLights' })

    return createSyncItem({
        id,
        resources: awayResources(away, rooms, {
            layout,
            daylightId: daylight?.sensorId ?? '',
            plannedAt: wallTime,
        }),
        errorCode: errorCodeFor(context),
    })
}

function errorCodeFor({ lacksZone, daylight }: Context): ErrorCode | null {
    if (lacksZone) return 'noTimeZone'
    if (daylight === null) return 'bridgeTooOld'
    return daylight.hasLocation ? null : 'noSunLocation'
}
