import { mapValues, pickBy } from 'es-toolkit'
import type { LightChanges } from '../lights/light'
import type { BridgeAction, Condition, DesiredResource } from '../sync/resource'
import { tagFor } from '../sync/tag'
import { minutesOf, WEEKDAYS } from '../time/time'
import { nextSkipOf } from '../time/wallTime'
import { endOf } from './end'
import type { Fade } from './fade'
import {
    delayed,
    hasStatus,
    NO_STAGE,
    numbered,
    PARTS,
    sceneStage,
    sensorFor,
    setStatus,
    TIMERS,
    type PlanContext,
    type Stage,
} from './parts'
import type { AlarmEnd, Schedule } from './schedule'
import { whenSunChanges } from './sunRule'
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
        return delayed(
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
            {
                type: 'rule',
                tag: numbered(tag),
                conditions: [hasStatus(tag, 1), ...whenEnding(end, context)],
                actions: [
                    ...off.actions,
                    ...undoing([started, ...laterActions]),
                ],
            },
            ...(end.kind === 'time'
                ? forSkippedHour(end.time, tag, context)
                : []),
        ],
    }
}

/** Stops the timers that these actions start, and resets the sensors that they set. */
export function undoing(actions: BridgeAction[]): BridgeAction[] {
    return actions.flatMap((action): BridgeAction[] => {
        if (action.kind === 'startTimer')
            return [{ kind: 'stopTimer', scheduleId: action.scheduleId }]
        return action.kind === 'setStatus'
            ? [setStatus(action.sensorId, 0)]
            : []
    })
}

function whenEnding(
    end: Exclude<AlarmEnd, { kind: 'after' }>,
    { daylightId }: PlanContext,
): Condition[] {
    if (end.kind !== 'time') return whenSunChanges(end.kind, daylightId, 0)
    const fromSec = minutesOf(end.time) * 60
    return [
        {
            kind: 'timeWindow',
            weekdays: [...WEEKDAYS],
            fromSec,
            toSec: fromSec + WINDOW_SEC,
        },
    ]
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
        {
            type: 'schedule',
            tag: numbered(sceneTag),
            timing: onceAt(instant, zone),
            actions: [{ kind: 'recallScene', sceneId: sceneTag }],
        },
    ]
}
