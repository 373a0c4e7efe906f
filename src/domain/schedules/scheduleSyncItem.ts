import type { ErrorCode } from '../common/appError'
import type { Layout } from '../lights/target'
import { actionChanges } from '../presets/action'
import type { Preset } from '../presets/preset'
import type {
    BridgeAction,
    DesiredResource,
    DesiredScene,
} from '../sync/resource'
import { createSyncItem, type SyncItem } from '../sync/syncItem'
import { tagFor } from '../sync/tag'
import type { Daylight } from '../time/sun'
import type { Zone } from '../time/wallTime'
import { dueAt, type Schedule } from './schedule'
import { oneOffTiming, stepsOf, type Step } from './steps'
import { isSunTiming, sunConditions } from './sunRule'

export interface ScheduleContext {
    presets: Preset[]
    layout: Layout
    zone: Zone
    /** The bridge has no zone, and `zone` is the phone's. */
    lacksZone: boolean
    /** Null where the bridge cannot follow the sun. */
    daylight: Daylight | null
}

/** What the bridge must hold for an alarm, a timer or an event. */
export function scheduleSyncItem(
    schedule: Schedule,
    context: ScheduleContext,
): SyncItem {
    const { presets, layout, zone, daylight } = context
    const { id } = schedule
    const oneOff =
        schedule.kind === 'alarm'
            ? null
            : { dueAt: dueAt(schedule), timing: oneOffTiming(schedule, zone) }
    if (!schedule.enabled) return createSyncItem({ id, oneOff, resources: [] })

    const changes = actionChanges(schedule.action, presets, layout)
    const steps = stepsOf(schedule, changes, layout.lights, zone)
    return createSyncItem({
        id,
        oneOff,
        resources: steps.flatMap((step) => resourcesOf(step, id, daylight)),
        errorCode: obstacleTo(steps, context),
    })
}

// A schedule or rule makes one short request, so the changes go into a scene.
function resourcesOf(
    { part, changes, timing }: Step,
    itemId: string,
    daylight: Daylight | null,
): DesiredResource[] {
    const tag = tagFor(itemId, part)
    const actions: [BridgeAction] = [{ kind: 'recallScene', sceneId: tag }]
    const scene: DesiredScene = { type: 'scene', tag, changes }
    if (!isSunTiming(timing))
        return [scene, { type: 'schedule', tag, timing, actions }]
    const conditions = sunConditions(timing, daylight?.sensorId ?? '')
    return [scene, { type: 'rule', tag, conditions, actions }]
}

function obstacleTo(
    steps: Step[],
    { lacksZone, daylight }: ScheduleContext,
): ErrorCode | null {
    if (steps.length === 0) return 'noLights'
    if (lacksZone) return 'noTimeZone'
    if (!steps.some(({ timing }) => isSunTiming(timing))) return null
    if (daylight === null) return 'bridgeTooOld'
    return daylight.hasLocation ? null : 'noSunLocation'
}
