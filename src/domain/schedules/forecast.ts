import type { ErrorCode } from '../common/appError'
import {
    FULL_ERROR_CODES,
    hasSpaceFor,
    shortageFor,
    type Capacity,
} from '../sync/capacity'
import type { ScheduleItem } from './scheduleSyncItem'
import type { Variant } from './variants'

export interface Forecast {
    /** The best variant that fits. Undefined if none does. */
    variant: Variant | undefined
    /** Why none fits, or why that variant has its limitations. */
    reason: ErrorCode
}

/** What would become of a schedule that is saved now. */
export function forecast(
    item: ScheduleItem,
    capacity: Capacity | null,
): Forecast {
    const shortage = capacity && shortageFor(item.resources, capacity)
    return {
        variant: item.variants.find(
            ({ resources }) =>
                capacity === null || hasSpaceFor(resources, capacity),
        ),
        reason: shortage
            ? FULL_ERROR_CODES[shortage]
            : (item.errorCode ?? item.limitReason),
    }
}
