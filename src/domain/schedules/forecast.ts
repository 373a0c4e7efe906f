import type { ErrorCode } from '../common/appError'
import {
    FULL_ERROR_CODES,
    hasSpaceFor,
    shortageFor,
    type Capacity,
} from '../sync/capacity'
import type { ScheduleItem } from './scheduleSyncItem'
import type { Version } from './versions'

export interface Forecast {
    /** The best version that fits. Undefined if none does. */
    version: Version | undefined
    /** Why none fits, or why that version has its limitations. */
    reason: ErrorCode
}

/** What would become of a schedule that is saved now. */
export function forecast(
    item: ScheduleItem,
    capacity: Capacity | null,
): Forecast {
    const shortage = capacity && shortageFor(item.resources, capacity)
    return {
        version: item.versions.find(
            ({ resources }) =>
                capacity === null || hasSpaceFor(resources, capacity),
        ),
        reason: shortage
            ? FULL_ERROR_CODES[shortage]
            : (item.errorCode ?? item.limitReason),
    }
}
