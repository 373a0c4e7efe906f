import { mapValues, pickBy } from 'es-toolkit'
import type { LightChanges } from '../lights/light'
import { setStatus, undoActions } from '../rules/actions'
import { everyDay, hasStatus, whenSunChanges } from '../rules/conditions'
import { ruleFor, scheduleFor, sensorFor } from '../rules/resources'
import { delayedStage, NO_STAGE, sceneStage, type Stage } from '../rules/stage'
import type { BridgeAction, Condition, DesiredResource } from '../sync/resource'
import { numbered, tagFor } from '../sync/tag'
import { secondsOf } from '../time/time'
import { nextSkipOf } from '../time/wallTime'
import { endOf } from './end'
import type { Fade } from './fade'
import { PARTS, TIMERS, type PlanContext } from './parts'
import type { AlarmEnd, Schedule } from './schedule'
import { onceAt } from './timings'

/** A rule fires when its window opens. This one is closed again before the next start can come. */
const WINDOW_SEC = 30

/** Switches off all that the fade switches on. */
export function offChanges({ main, plugs }: Fade): LightChanges {
    const lit = pickBy({ ...main, ...plugs }, ({ on }) => on === true)
    return mapValues(lit, () => ({ on: false }))
}

/**
 * What switches an alarm's lights off again, on the days on which it has started. An end
 * that comes during the fade also stops the timers that `laterActions` started.
 */
export function endStage(
    schedule: Schedule,
    fade: Fade,
    laterActions: BridgeAction[],
    context: PlanContext,
): Stage {
    const end = endOf(schedule)
    const tag = tagFor(schedule.id, PARTS.end)
    const off = sceneStage(tag, offChanges(fade))
    if (!end || off.actions.length === 0) return NO_STAGE
    if (end.kind === 'after')
        return delayedStage(
            off,
            tagFor(schedule.id, TIMERS.end),
            fade.lengthSec + end.minutes * 60,
        )

    const started = setStatus(tag, 1)
    return {
        actions: [started],
        resources: [
            ...off.resources,
            sensorFor(tag, [end, off.resources]),
            ruleFor(
                numbered(tag),
                [hasStatus(tag, 1), ...whenEnding(end, context)],
                [...off.actions, ...undoActions([started, ...laterActions])],
            ),
            ...(end.kind === 'time'
                ? forSkippedHour(end.time, tag, context)
                : []),
        ],
    }
}

function whenEnding(
    end: Exclude<AlarmEnd, { kind: 'after' }>,
    { daylightId }: PlanContext,
): Condition[] {
    if (end.kind !== 'time') return whenSunChanges(end.kind, daylightId, 0)
    const fromSec = secondsOf(end.time)
    return [everyDay(fromSec, fromSec + WINDOW_SEC)]
}

// In the night whose clocks skip the end, the lights would otherwise stay on for a day.
function forSkippedHour(
    time: string,
    sceneTag: string,
    { zone, plannedAt }: PlanContext,
): DesiredResource[] {
    const instant = nextSkipOf(time, zone, plannedAt)
    if (instant === null) return []
    return [
        scheduleFor(numbered(sceneTag), onceAt(instant, zone), {
            kind: 'recallScene',
            sceneId: sceneTag,
        }),
    ]
}
