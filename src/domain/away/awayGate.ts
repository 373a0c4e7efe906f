import { setStatus } from '../rules/actions'
import { hasStatus, whenSetTo } from '../rules/conditions'
import { ruleFor, scheduleFor, sensorFor, timerFor } from '../rules/resources'
import type {
    BridgeAction,
    BridgeResource,
    Condition,
    DesiredResource,
} from '../sync/resource'
import { numbered, tagFor, TIMER_PART } from '../sync/tag'
import { shiftDate, sortedDates } from '../time/wallTime'
import { AWAY_PARTS, EVENING_ENDS, isAwayEvening, type Away } from './away'

// A rule knows no dates. So Away's rules check a gate: a sensor that dated schedules open
// and close.

/** What a sensor may read after a restart of the bridge. It counts as closed, since the owner may be at home. */
const LOST = 0
const OPEN = 1
const CLOSED = 2

const GATE_OPENS = '12:00'
const HEARTBEAT_SEC = 10 * 60

interface GateChange {
    wallTime: string
    status: number
}

/** When the gate has yet to open and close. Empty once the last evening is over. */
export function gateChanges(away: Away, plannedAt: string): GateChange[] {
    const days = [away.firstDay, away.lastDay, ...away.skippedDays]
    return sortedDates(days.flatMap((date) => [date, shiftDate(date, 1)]))
        .filter(
            (date) =>
                isAwayEvening(date, away) !==
                isAwayEvening(shiftDate(date, -1), away),
        )
        .map((date) =>
            isAwayEvening(date, away)
                ? { wallTime: `${date}T${GATE_OPENS}:00`, status: OPEN }
                : { wallTime: `${date}T${EVENING_ENDS}:00`, status: CLOSED },
        )
        .filter(({ wallTime }) => wallTime > plannedAt)
}

export function isGateOpen({ id }: Away): Condition {
    return hasStatus(tagFor(id, AWAY_PARTS.gate), OPEN)
}

export function gateResources(
    away: Away,
    plannedAt: string,
): DesiredResource[] {
    const tag = tagFor(away.id, AWAY_PARTS.gate)
    const changes = gateChanges(away, plannedAt)
    return [
        sensorFor(tag, changes, changes[0]?.status === CLOSED ? OPEN : CLOSED),
        ...changes.map(({ wallTime, status }, index) =>
            scheduleFor(
                numbered(tag, index),
                { kind: 'once', wallTime },
                setStatus(tag, status),
            ),
        ),
        ...heartbeatResources(away, changes),
    ]
}

/** No rule sees the opening of a gate that is written open, so the app starts its heartbeat. */
export function heartbeatActions(
    desired: DesiredResource[],
    held: BridgeResource[],
): BridgeAction[] {
    const isWrittenOpen = desired.some(
        (resource) => resource.type === 'sensor' && resource.status === OPEN,
    )
    if (!isWrittenOpen) return []
    return held
        .filter((resource) => resource.type === 'rule')
        .flatMap(({ actions }) => actions ?? [])
        .filter(({ kind }) => kind === 'repeatTimer')
}

/**
 * A timer that repeats while the gate is open, and opens it again if it has lost its value.
 * A lit room would otherwise stay on until the owner is back.
 */
function heartbeatResources(
    { id }: Away,
    changes: GateChange[],
): DesiredResource[] {
    const gate = tagFor(id, AWAY_PARTS.gate)
    const heartbeat = tagFor(id, AWAY_PARTS.heartbeat)
    // The rooms' timers are numbered from 1.
    const scheduleId = tagFor(id, `${TIMER_PART}0`)
    return [
        // A new gate gets a new sensor and timer, so that the old timer cannot open it.
        sensorFor(heartbeat, changes),
        timerFor(scheduleId, setStatus(heartbeat, 1)),
        ruleFor(numbered(heartbeat, 0), whenSetTo(gate, CLOSED), [
            { kind: 'stopTimer', scheduleId },
        ]),
        ruleFor(numbered(heartbeat, 1), whenSetTo(gate, OPEN), [
            { kind: 'repeatTimer', scheduleId, intervalSec: HEARTBEAT_SEC },
        ]),
        ruleFor(
            numbered(heartbeat, 2),
            [...whenSetTo(heartbeat, 1), hasStatus(gate, LOST)],
            [setStatus(gate, OPEN)],
        ),
    ]
}
