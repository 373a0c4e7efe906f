import { isEmptyObject, isEqual } from 'es-toolkit'
import type { ErrorCode } from '../common/appError'
import { withLoopsEnded } from '../lights/colorLoop'
import type { Layout } from '../lights/home'
import { actionChanges } from '../presets/action'
import type { Preset } from '../presets/preset'
import { createSyncItem, type SyncItem } from '../sync/syncItem'
import type { SyncRecord } from '../sync/syncRecord'
import type { Daylight } from '../time/sun'
import { wallTimeAt, type Zone } from '../time/wallTime'
import { lastCoveredDate, withCoveredDates } from './dateBudget'
import { orderDateOperations } from './dateResources'
import { withPause } from './exceptions'
import { dueAt, hasDates, type Pause, type Schedule } from './schedule'
import { oneOffTiming } from './timings'
import { variantsOf, type Variant } from './variants'

export interface ScheduleContext {
    presets: Preset[]
    layout: Layout
    zone: Zone
    /** The bridge has no zone, and `zone` is the phone's. */
    lacksZone: boolean
    /** The bridge's rules know delays and time windows. */
    canUseRules: boolean
    savesRules: boolean
    /** Null where the bridge cannot follow the sun. */
    daylight: Daylight | null
    /** The pause that Away gives an alarm, by its id. */
    awayPauses: Record<string, Pause>
}

export interface ScheduleItem extends SyncItem {
    /** What its resources, and then each of its fallbacks, make the lights do. */
    variants: Variant[]
    /** Why even the first variant has limitations, if it has any. */
    limitReason: ErrorCode
    /** The last of an alarm's dates that the bridge has space for. Null if all fit. */
    coveredUntil: string | null
}

export function withAwayPause(
    schedule: Schedule,
    { awayPauses }: ScheduleContext,
): Schedule {
    const pause = awayPauses[schedule.id]
    return pause && schedule.kind === 'alarm'
        ? withPause(schedule, pause)
        : schedule
}

/** What the bridge must hold for an alarm, a timer or an event, from `plannedAt` onwards. */
export function scheduleSyncItem(
    saved: Schedule,
    context: ScheduleContext,
    plannedAt: number,
    maxDates = Infinity,
): ScheduleItem {
    const { presets, layout, zone, daylight, canUseRules, savesRules } = context
    const today = wallTimeAt(plannedAt, zone).date
    const paused = withAwayPause(saved, context)
    const coveredUntil = lastCoveredDate(paused, today, maxDates)
    const schedule = hasDates(paused)
        ? withCoveredDates(paused, today, coveredUntil)
        : paused

    const { id, enabled, action } = schedule
    const changes = enabled
        ? withLoopsEnded(actionChanges(action, presets, layout), layout)
        : {}
    const variants = isEmptyObject(changes)
        ? []
        : variantsOf(schedule, {
              changes,
              lights: layout.lights,
              zone,
              plannedAt,
              canUseRules,
              savesRules,
              daylightId: daylight?.sensorId ?? '',
              knowsDaylight: daylight?.hasLocation ?? false,
          })
    const [resources = [], ...fallbacks] = variants.map(
        (variant) => variant.resources,
    )
    const item = createSyncItem({
        id,
        resources,
        fallbacks,
        oneOff:
            schedule.kind === 'alarm'
                ? null
                : {
                      dueAt: dueAt(schedule),
                      timing: oneOffTiming(schedule, zone),
                  },
        errorCode: enabled ? errorCodeFor(schedule, variants, context) : null,
    })
    return {
        ...item,
        ...(hasDates(schedule) && { reorder: orderDateOperations }),
        variants,
        coveredUntil,
        limitReason: limitReasonOf(variants[0], daylight),
    }
}

/** The variant that the bridge was last given. */
export function heldVariant(
    { variants }: ScheduleItem,
    { fallback }: SyncRecord,
): Variant | undefined {
    return variants[fallback?.level ?? 0]
}

function limitReasonOf(
    best: Variant | undefined,
    daylight: Daylight | null,
): ErrorCode {
    if (isEqual(best?.limitations, ['amber'])) return 'manyFades'
    return daylight ? 'noSunLocation' : 'bridgeTooOld'
}

function errorCodeFor(
    schedule: Schedule,
    variants: Variant[],
    { lacksZone, canUseRules, daylight }: ScheduleContext,
): ErrorCode | null {
    if (variants.length === 0) return 'noLights'
    if (lacksZone) return 'noTimeZone'
    if (hasDates(schedule) && !canUseRules) return 'bridgeTooOld'
    if (schedule.kind !== 'alarm' || schedule.trigger.kind === 'time')
        return null
    if (daylight === null) return 'bridgeTooOld'
    return daylight.hasLocation ? null : 'noSunLocation'
}
