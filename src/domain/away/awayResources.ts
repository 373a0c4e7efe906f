import { chunk } from 'es-toolkit'
import { withLoopsEnded } from '../lights/colorLoop'
import type { Layout } from '../lights/home'
import { MAX_ACTIONS_PER_RULE, setStatus } from '../rules/actions'
import {
    everyDay,
    isDaylight,
    whenSetTo,
    whenSunChanges,
} from '../rules/conditions'
import { ruleFor, scheduleFor, timerFor } from '../rules/resources'
import { sceneStage } from '../rules/stage'
import type { BridgeAction, Condition, DesiredResource } from '../sync/resource'
import { numbered, tagFor, TIMER_PART, TRIGGER_PART } from '../sync/tag'
import type { Timing } from '../sync/timing'
import { secondOfDay, secondsOf, WEEKDAYS } from '../time/time'
import { AWAY_PARTS, EVENING_ENDS, type Away } from './away'
import { gateResources, isGateOpen } from './awayGate'
import {
    awayOffChanges,
    awayOnChanges,
    EVENING_STARTS,
    lastOnSec,
    OFF_RANDOM_SEC,
    ON_RANDOM_SEC,
    SECOND_OFF_SEC,
    type AwayRoom,
} from './awayRooms'

/** What a room's two schedules set its sensor to. */
const TIME_FOR_ON = 1
const TIME_FOR_OFF = 2

/** A rule fires when its window opens. */
const SHORT_WINDOW_SEC = 60

export interface AwayContext {
    layout: Layout
    daylightId: string
    /** "2027-03-01T07:30:00". What lies before it needs nothing on the bridge. */
    plannedAt: string
}

/**
 * Schedules and rules that run every evening, and a gate that lets them reach the lights
 * only between Away's days. So their number does not depend on its length.
 */
export function awayResources(
    away: Away,
    rooms: AwayRoom[],
    context: AwayContext,
): DesiredResource[] {
    return [
        ...gateResources(away, context.plannedAt),
        ...allOffResources(away, rooms, context),
        ...rooms.flatMap((room, index) =>
            roomResources(away, room, index, context),
        ),
        ...eveningRules(away, rooms, context),
    ]
}

/** Starts each room's timer, at whose end it comes on. */
function startRoomTimers({ id }: Away, rooms: AwayRoom[]): BridgeAction[] {
    return rooms.map(({ onAfterSec }, index) => ({
        kind: 'startTimer',
        scheduleId: numbered(tagFor(id, TIMER_PART), index),
        delaySec: onAfterSec,
        randomSec: ON_RANDOM_SEC,
    }))
}

// The one at dawn is for lights that a power cut has switched on in the night.
function allOffResources(
    away: Away,
    rooms: AwayRoom[],
    { daylightId }: AwayContext,
): DesiredResource[] {
    const tag = tagFor(away.id, AWAY_PARTS.allOff)
    const { resources, actions } = sceneStage(
        tag,
        awayOffChanges(rooms.flatMap(({ lights }) => lights)),
    )
    const lateSec = secondsOf(away.bedtime) + SECOND_OFF_SEC
    const occasions = [
        [everyDay(lateSec, lateSec + SHORT_WINDOW_SEC)],
        whenSunChanges('dawn', daylightId, 0),
    ]
    return [
        ...resources,
        ...occasions.map((conditions, index) =>
            ruleFor(
                numbered(tag, index),
                [...conditions, isGateOpen(away)],
                actions,
            ),
        ),
    ]
}

// Only a schedule can be random, and only a rule can have conditions. A sensor joins the two.
function roomResources(
    away: Away,
    room: AwayRoom,
    index: number,
    { layout, daylightId }: AwayContext,
): DesiredResource[] {
    const tag = (part: string): string => numbered(tagFor(away.id, part), index)
    const sensor = tag(TRIGGER_PART)
    const when = (status: number): Condition[] => [
        ...whenSetTo(sensor, status),
        isGateOpen(away),
    ]
    const on = sceneStage(
        tag(AWAY_PARTS.on),
        withLoopsEnded(awayOnChanges(room.lights), layout),
    )
    const off = sceneStage(tag(AWAY_PARTS.off), awayOffChanges(room.lights))
    const bedtimeSec = secondsOf(away.bedtime)
    const isEvening = [
        isDaylight(false, daylightId),
        everyDay(secondsOf(EVENING_STARTS), bedtimeSec + lastOnSec(room)),
    ]
    const offTiming: Timing = {
        kind: 'weekly',
        weekdays: [...WEEKDAYS],
        secondOfDay: secondOfDay(bedtimeSec + room.offAfterSec),
        randomSec: OFF_RANDOM_SEC,
    }

    return [
        { type: 'sensor', tag: sensor },
        ...on.resources,
        ...off.resources,
        timerFor(tag(TIMER_PART), setStatus(sensor, TIME_FOR_ON)),
        ruleFor(
            tag(AWAY_PARTS.on),
            [...when(TIME_FOR_ON), ...isEvening],
            on.actions,
        ),
        scheduleFor(
            tag(AWAY_PARTS.off),
            offTiming,
            setStatus(sensor, TIME_FOR_OFF),
        ),
        ruleFor(tag(AWAY_PARTS.off), when(TIME_FOR_OFF), off.actions),
    ]
}

/** These fire at dusk, or at the start of the evening if it is dark by then. */
function eveningRules(
    away: Away,
    rooms: AwayRoom[],
    { daylightId }: AwayContext,
): DesiredResource[] {
    const tag = tagFor(away.id)
    const isEvening = [
        isDaylight(false, daylightId),
        everyDay(secondsOf(EVENING_STARTS), secondsOf(EVENING_ENDS)),
    ]
    return chunk(startRoomTimers(away, rooms), MAX_ACTIONS_PER_RULE).map(
        (actions, index) =>
            ruleFor(
                index === 0 ? tag : numbered(tag, index),
                isEvening,
                actions,
            ),
    )
}
