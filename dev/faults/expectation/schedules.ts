import type { TZDate } from '@date-fns/tz'
import { set } from 'date-fns/set'
import { getTimes } from 'suncalc'
import type { Alarm, Schedule } from '../../../src/domain/schedules/schedule'
import { MINUTE_MS } from '../../fake-bridge/simulation/wallClock'
import { canLoop, commandsOf, isIkea, isPlug, type Command } from './actions'
import { POSITION, type Expectation, type Setup } from './expectation'

/** A timer starts when its request gets through, which can take several tries. */
const TOLERANCE_MS = { alarm: 10_000, event: 10_000, timer: MINUTE_MS }
/** By default, the bridge's dawn is this long after sunrise, and its dusk before sunset. */
const SUN_OFFSET_MS = 30 * MINUTE_MS

type TimedCommand = Command & { at: number; isRepeat?: boolean }

export const expectSchedules: Expectation = (setup, days) =>
    setup.userData.schedules
        .filter(({ enabled }) => enabled)
        .flatMap((schedule) =>
            withRepeats(
                timedCommandsOf(schedule, setup, days),
                schedule,
                setup,
            ).map((command) => ({
                ...command,
                itemId: schedule.id,
                toleranceMs: TOLERANCE_MS[schedule.kind],
            })),
        )

function timedCommandsOf(
    schedule: Schedule,
    setup: Setup,
    days: TZDate[],
): TimedCommand[] {
    const commands = commandsOf(schedule.action, setup)
    if (schedule.kind !== 'alarm') {
        const at = Date.parse(
            schedule.kind === 'event' ? schedule.at : schedule.endsAt,
        )
        return commands.map((command) => ({ ...command, at }))
    }
    return days
        .filter((day) =>
            schedule.weekdays.some((weekday) => weekday === day.getDay()),
        )
        .map((day) => startOn(day, schedule))
        .flatMap((at) => commands.map((command) => ({ ...command, at })))
        .flatMap((command) =>
            withFade(command, schedule.fadeMin * MINUTE_MS, setup),
        )
}

/** A fade sends each colour twice anyway, except that IKEA's lights get theirs only at its start. */
function withRepeats(
    commands: TimedCommand[],
    schedule: Schedule,
    setup: Setup,
): TimedCommand[] {
    const fades = schedule.kind === 'alarm' && schedule.fadeMin > 0
    const first = commands.filter(
        ({ transitionMs }) => !fades || transitionMs === 0,
    )
    const isRepeated = first.some(
        ({ lightId, state }) =>
            state.on &&
            canLoop(lightId, setup) &&
            (!fades || isIkea(lightId, setup)),
    )
    const repeats = first.map((command) => ({ ...command, isRepeat: true }))
    return isRepeated ? [...commands, ...repeats] : commands
}

function withFade(
    command: TimedCommand,
    fadeMs: number,
    setup: Setup,
): TimedCommand[] {
    if (fadeMs === 0 || isPlug(command.lightId, setup))
        return [{ ...command, at: command.at + fadeMs }]

    const minimum = { ...command, state: { on: true, bri: 1 }, transitionMs: 0 }
    const fade = { ...command, transitionMs: fadeMs }
    return command.state.on ? [minimum, fade] : [fade]
}

/** A fade ends at an alarm's time, but starts at its dusk or dawn. */
function startOn(day: TZDate, { trigger, fadeMin }: Alarm): number {
    if (trigger.kind === 'time') {
        const [hours, minutes] = trigger.time.split(':').map(Number)
        return set(day, { hours, minutes }).getTime() - fadeMin * MINUTE_MS
    }
    const { sunrise, sunset } = getTimes(day, POSITION.lat, POSITION.lng)
    const sunAt =
        trigger.kind === 'dawn'
            ? Number(sunrise) + SUN_OFFSET_MS
            : Number(sunset) - SUN_OFFSET_MS
    return sunAt + trigger.delayMin * MINUTE_MS
}
