import { difference } from 'es-toolkit'
import type { LightAction } from '../presets/action'
import type { Alarm, AlarmEnd, Schedule } from '../schedules/schedule'
import type { WallTime } from '../time/wallTime'
import { canSkip, type PlanEntry } from './planEntry'
import type { PlanInput } from './planInput'
import { exactSelection } from './selections'

type TimedEnd = Extract<AlarmEnd, { kind: 'after' | 'time' }>

const SUGGESTED_END: TimedEnd = { kind: 'after', minutes: 60 }

/** One edit that ends a clash. A `schedule` here is the edited one. */
export type ClashFix =
    | { kind: 'leaveOut'; schedule: Schedule }
    | { kind: 'addEnd'; schedule: Alarm; end: TimedEnd }
    | { kind: 'move'; id: string; date: string; movedTo: WallTime }
    | { kind: 'skip'; entry: PlanEntry }

export function alarmOf({ source }: PlanEntry): Alarm | undefined {
    return source.kind === 'schedule' && source.schedule.kind === 'alarm'
        ? source.schedule
        : undefined
}

/** An "off" that has other lights too gives these up. Otherwise one of the two is skipped. */
export function fixFight(
    entries: PlanEntry[],
    lightIds: string[],
    { layout, now }: PlanInput,
): ClashFix | null {
    for (const { source, look } of entries) {
        const restIds = difference(Object.keys(look), lightIds)
        if (
            source.kind === 'schedule' &&
            source.schedule.action.kind === 'off' &&
            restIds.length > 0
        ) {
            const action: LightAction = {
                kind: 'off',
                target: exactSelection(restIds, layout),
            }
            return {
                kind: 'leaveOut',
                schedule: { ...source.schedule, action },
            }
        }
    }
    return skipOneOf(entries, now)
}

/** A dusk alarm that has the time of the "off" as its own end does not fire after it. */
export function fixOnAfterOff(
    on: PlanEntry,
    off: PlanEntry,
    now: number,
): ClashFix | null {
    const alarm = alarmOf(on)
    if (!alarm) return skipOneOf([on], now)

    const offTrigger = alarmOf(off)?.trigger
    const end =
        alarm.trigger.kind === 'dusk' && offTrigger?.kind === 'time'
            ? offTrigger
            : SUGGESTED_END
    return { kind: 'addEnd', schedule: { ...alarm, end }, end }
}

function skipOneOf(entries: PlanEntry[], now: number): ClashFix | null {
    const entry = entries.find((each) => canSkip(each, now))
    return entry ? { kind: 'skip', entry } : null
}
