import { AppError } from '../common/appError'
import { setStatus } from '../rules/actions'
import type { BridgeAction, BridgeResource } from '../sync/resource'
import { DAY, HOUR, MINUTE, SECOND } from '../time/time'
import { instantAt, shiftDate, wallTimeAt, type Zone } from '../time/wallTime'
import { motionTags, NOT_PAUSED } from './motionResources'
import { MORNING_TIME } from './setup'

export const PAUSE_LENGTHS = ['hour', 'morning'] as const

export type PauseLength = (typeof PAUSE_LENGTHS)[number]

/** A bridge's timer is shorter than a day. */
const LONGEST_PAUSE_MS = DAY - MINUTE

/** The timer starts first, so that a pause which is cut off halfway still ends by itself. */
export function pauseActions(
    accessoryId: string,
    held: BridgeResource[],
    length: PauseLength,
    { now, zone }: { now: number; zone: Zone },
): BridgeAction[] {
    const { pause, pauseTimer, countdown } = motionTags(accessoryId)
    const lengthMs =
        length === 'hour'
            ? HOUR
            : Math.min(nextMorning(now, zone) - now, LONGEST_PAUSE_MS)
    return [
        {
            kind: 'startTimer',
            scheduleId: idOf(pauseTimer, held),
            delaySec: Math.ceil(lengthMs / SECOND),
        },
        setStatus(idOf(pause, held), Math.round((now + lengthMs) / MINUTE)),
        { kind: 'stopTimer', scheduleId: idOf(countdown, held) },
    ]
}

export function resumeAction(
    accessoryId: string,
    held: BridgeResource[],
): BridgeAction {
    return setStatus(idOf(motionTags(accessoryId).pause, held), NOT_PAUSED)
}

function nextMorning(now: number, zone: Zone): number {
    const { date, time } = wallTimeAt(now, zone)
    const morning = {
        date: shiftDate(date, time < MORNING_TIME ? 0 : 1),
        time: MORNING_TIME,
    }
    return instantAt(morning, zone) ?? Infinity
}

function idOf(tag: string, held: BridgeResource[]): string {
    const resource = held.find((each) => each.tag === tag)
    if (!resource) throw new AppError('missing')
    return resource.id
}
