import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns/format'
import type { Schedule } from '../../../src/domain/schedules/schedule'
import { MINUTE_MS } from '../../fake-bridge/simulation/wallClock'
import {
    canLoop,
    commandsOf,
    DEFAULT_TRANSITION_MS,
    isPlug,
    type Command,
} from './actions'
import type { Expectation, Setup } from './expectation'
import { expectedFirings, type ExpectedFiring } from './firings'

/** A timer starts when its request gets through, which can take several tries. */
const TOLERANCE_MS = { alarm: 12_000, event: 12_000, timer: MINUTE_MS }
/** The share of a sunrise after which it turns to the colours of its preset. */
const SUNRISE_TURN = 0.6

type TimedCommand = Command & { at: number; isOptional?: boolean }

export const expectSchedules: Expectation = (setup, days) =>
    setup.userData.schedules
        .filter(({ enabled }) => enabled)
        .flatMap((schedule) =>
            expectedFirings(
                schedule,
                daysAtHome(schedule, days, setup),
            ).flatMap((firing) =>
                timedCommandsOf(schedule, firing, setup).map((command) => ({
                    ...command,
                    itemId: schedule.id,
                    startedAt: firing.startsAt,
                    toleranceMs: TOLERANCE_MS[schedule.kind],
                })),
            ),
        )

/** Without the days on which Away pauses the schedule. */
function daysAtHome(
    { id }: Schedule,
    days: TZDate[],
    { userData: { away } }: Setup,
): TZDate[] {
    if (!away?.enabled || !away.pausedAlarmIds.includes(id)) return days
    return days.filter((day) => {
        const date = format(day, 'yyyy-MM-dd')
        return date < away.firstDay || date > away.lastDay
    })
}

function timedCommandsOf(
    schedule: Schedule,
    { startsAt, offAt }: ExpectedFiring,
    setup: Setup,
): TimedCommand[] {
    const commands = commandsOf(schedule.action, setup)
    const fadeMs = (schedule.fadeMin ?? 0) * MINUTE_MS
    const fading = commands.filter(
        ({ lightId }) => fadeMs > 0 && !isPlug(lightId, setup),
    )
    // A timer or an event sends its whole look at its time, also after a fade.
    const atOnce = commands
        .filter(
            (command) => schedule.kind !== 'alarm' || !fading.includes(command),
        )
        .map((command) => ({ ...command, at: startsAt + fadeMs }))
    const mayLoop = atOnce.some(
        ({ lightId, state }) => state.on && canLoop(lightId, setup),
    )
    const repeats = mayLoop
        ? atOnce.map((command) => ({ ...command, isOptional: true }))
        : []
    const offs = commands
        .filter(({ state }) => state.on && offAt < Infinity)
        .map(({ lightId }) => ({
            lightId,
            state: { on: false },
            transitionMs: DEFAULT_TRANSITION_MS,
            at: offAt,
        }))

    const untilOff = [
        ...fading.flatMap((command) =>
            fadeCommandsOf(
                { ...command, at: startsAt, transitionMs: fadeMs },
                schedule,
            ),
        ),
        ...atOnce,
        ...repeats,
    ].filter(({ at }) => at < offAt)
    return [...untilOff, ...offs]
}

/** The start goes only to a light that is off, and the later colour leaves such a light off. */
function fadeCommandsOf(
    fade: TimedCommand,
    { isSunrise }: Schedule,
): TimedCommand[] {
    const { state, at, transitionMs } = fade
    if (!state.on) return [fade]

    const turnMs = isSunrise ? transitionMs * SUNRISE_TURN : 0
    const color = {
        ...fade,
        at: at + turnMs,
        transitionMs: transitionMs - turnMs,
        isOptional: true,
    }
    return [
        {
            ...fade,
            state: { on: true, bri: 1 },
            transitionMs: 0,
            isOptional: true,
        },
        isSunrise ? { ...fade, state: { on: true, bri: state.bri } } : fade,
        { ...color, state: { on: true, ct: state.ct } },
        { ...color, state: { on: false } },
    ]
}
