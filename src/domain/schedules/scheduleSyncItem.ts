import type { ErrorCode } from '../common/appError'
import { withLoopsEnded } from '../lights/colorLoop'
import { hasColor } from '../lights/lightChange'
import type { Layout } from '../lights/target'
import { actionChanges } from '../presets/action'
import type { Preset } from '../presets/preset'
import type { BridgeAction, DesiredResource } from '../sync/resource'
import { createSyncItem, type SyncItem } from '../sync/syncItem'
import { REPEAT_PART, tagFor } from '../sync/tag'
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

    const changes = withLoopsEnded(
        actionChanges(schedule.action, presets, layout),
        layout,
    )
    const steps = stepsOf(schedule, changes, layout.lights, zone)
    return createSyncItem({
        id,
        oneOff,
        resources: resourcesOf(steps, id, daylight),
        errorCode: obstacleTo(steps, context),
    })
}

// A schedule or rule makes one short request, so the changes go into a scene.
function resourcesOf(
    steps: Step[],
    itemId: string,
    daylight: Daylight | null,
): DesiredResource[] {
    return steps.flatMap((step): DesiredResource[] => {
        const { part, changes, timing } = step
        const sceneTag = tagFor(itemId, part)
        const tags = needsRepeat(step, steps)
            ? [sceneTag, tagFor(itemId, REPEAT_PART)]
            : [sceneTag]
        return [
            { type: 'scene', tag: sceneTag, changes },
            ...tags.map((tag) => automationOf(tag, sceneTag, timing, daylight)),
        ]
    })
}

// The colour that comes with the end of a colour loop can be lost, so it must be sent
// twice. The start and the main part of a fade usually do that between them.
function needsRepeat(step: Step, steps: Step[]): boolean {
    const others = steps.filter((other) => other !== step)
    return Object.entries(step.changes).some(
        ([id, { endsLoop }]) =>
            endsLoop &&
            !others.some((other) => hasColor(other.changes[id] ?? {})),
    )
}

function automationOf(
    tag: string,
    sceneTag: string,
    timing: Step['timing'],
    daylight: Daylight | null,
): DesiredResource {
    const actions: [BridgeAction] = [{ kind: 'recallScene', sceneId: sceneTag }]
    if (!isSunTiming(timing)) return { type: 'schedule', tag, timing, actions }
    const conditions = sunConditions(timing, daylight?.sensorId ?? '')
    return { type: 'rule', tag, conditions, actions }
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
