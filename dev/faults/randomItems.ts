import type { LightAction } from '../../src/domain/presets/action'
import type { Preset } from '../../src/domain/presets/preset'
import { hasUsableEnd } from '../../src/domain/schedules/end'
import { withException, withPause } from '../../src/domain/schedules/exceptions'
import {
    nominalTime,
    type Alarm,
    type AlarmEnd,
    type AlarmTrigger,
    type OneOffEvent,
    type Timer,
} from '../../src/domain/schedules/schedule'
import {
    MINUTE,
    MINUTES_PER_DAY,
    timeAt,
    WEEKDAYS,
} from '../../src/domain/time/time'
import { shiftDate, shiftWallTime } from '../../src/domain/time/wallTime'
import { selectGroups } from '../../src/store/core/home/selectors'
import { selectPresets } from '../../src/store/core/userData/selectors'
import { allLightIds, anyTarget } from './lightSteps'
import type { FaultRun } from './run'

/** Ids come from a small pool, so that a save is as often an edit as something new. */
export const anyId = ({ random }: FaultRun, kind: string): string =>
    `${kind}-${String(random.between(1, 5))}`

export const anyName = ({ random }: FaultRun): string =>
    `Name ${String(random.between(1, 1e6))}`

function anyPresetAction({ app, random }: FaultRun): LightAction | undefined {
    const preset = random.pick(selectPresets(app.state()))
    return preset && { kind: 'preset', presetId: preset.id }
}

export function anyAction(run: FaultRun): LightAction {
    const action = anyPresetAction(run)
    return action && run.random.flip()
        ? action
        : { kind: 'off', target: anyTarget(run) }
}

function anyTrigger({ random }: FaultRun): AlarmTrigger {
    if (random.between(0, 3) > 0)
        return {
            kind: 'time',
            time: timeAt(random.between(0, MINUTES_PER_DAY)),
        }
    return {
        kind: random.flip() ? 'dusk' : 'dawn',
        delayMin: random.between(0, 60),
    }
}

/** Soon, so that it fires amid the faults, or else with the app closed. */
function anyMinutesAhead({ random }: FaultRun): number {
    return random.between(1, random.flip() ? 10 : MINUTES_PER_DAY)
}

export function anyPreset(run: FaultRun): Preset {
    const { app, random, clock } = run
    const states = random.some(allLightIds(run)).map(
        (id) =>
            [
                id,
                {
                    on: random.flip(),
                    // The checks take 1 for the start of a fade.
                    bri: random.between(2, 254),
                    ct: random.between(153, 500),
                },
            ] as const,
    )
    const group =
        random.between(0, 3) === 0
            ? random.pick(selectGroups(app.state()))
            : null
    return {
        id: anyId(run, 'preset'),
        name: anyName(run),
        groupId: group?.id ?? null,
        states: Object.fromEntries(states),
        transitionSec: random.between(0, 2),
        createdAt: new Date(clock.now()).toISOString(),
    }
}

function anyFade({ random }: FaultRun): {
    fadeMin: number
    isSunrise: boolean
} {
    return {
        fadeMin: random.flip() ? 0 : random.between(1, 30),
        isSunrise: random.flip(),
    }
}

function anyEnd({ random }: FaultRun): AlarmEnd {
    const ends: AlarmEnd[] = [
        { kind: 'after', minutes: random.between(1, 720) },
        { kind: 'time', time: timeAt(random.between(0, MINUTES_PER_DAY)) },
        { kind: 'dusk' },
        { kind: 'dawn' },
    ]
    return random.pick(ends) ?? { kind: 'dawn' }
}

export function anyAlarm(run: FaultRun, fixed: Partial<Alarm> = {}): Alarm {
    const { random } = run
    const trigger = anyTrigger(run)
    const alarm: Alarm = {
        kind: 'alarm',
        id: anyId(run, 'alarm'),
        enabled: true,
        name: anyName(run),
        action: anyAction(run),
        trigger,
        weekdays: random.some(WEEKDAYS),
        onlyWhenDark: trigger.kind === 'time' && random.between(0, 3) === 0,
        ...anyFade(run),
        ...fixed,
    }
    const withEnd = { ...alarm, end: anyEnd(run) }
    return random.flip() && hasUsableEnd(withEnd) ? withEnd : alarm
}

/** An alarm that fades to a preset, which takes the most requests to write. */
export function anyWakeUp(run: FaultRun): Alarm {
    return anyAlarm(run, {
        action: anyPresetAction(run) ?? anyAction(run),
        fadeMin: run.random.between(1, 30),
    })
}

/** The alarm with a skip, a move by up to 90 minutes, or a pause in the coming days. */
export function withAnyException(
    { random, clock }: FaultRun,
    alarm: Alarm,
): Alarm {
    const date = shiftDate(
        new Date(clock.now()).toISOString().slice(0, 10),
        random.between(1, 4),
    )
    const usual = { date, time: nominalTime(alarm.trigger) }
    const changed = [
        withException(alarm, { date, movedTo: null }),
        withException(alarm, {
            date,
            movedTo: shiftWallTime(usual, random.between(-90, 90)),
        }),
        withPause(alarm, {
            from: date,
            until: shiftDate(date, random.between(1, 9)),
        }),
    ]
    return random.pick(changed) ?? alarm
}

export function anyEvent(run: FaultRun): OneOffEvent {
    const minute = Math.floor(run.clock.now() / MINUTE) + anyMinutesAhead(run)
    return {
        kind: 'event',
        id: anyId(run, 'event'),
        enabled: true,
        action: anyAction(run),
        ...anyFade(run),
        at: new Date(minute * MINUTE).toISOString(),
    }
}

export function anyTimer(run: FaultRun): Timer {
    const minutes = anyMinutesAhead(run)
    return {
        kind: 'timer',
        id: anyId(run, 'timer'),
        enabled: true,
        action: anyAction(run),
        ...anyFade(run),
        durationSec: minutes * 60,
        endsAt: new Date(run.clock.now() + minutes * MINUTE).toISOString(),
    }
}
