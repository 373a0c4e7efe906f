import hash from '@emotion/hash'
import type { WireSchedule } from '../wire'
import { bridgeTime, type Model } from './model'
import { deleteResource } from './resources'
import {
    nextFiring,
    parseRandomOffset,
    parseTimePattern,
    type TimePattern,
} from './timePattern'
import { stamp } from './wallClock'

function totalRuns(pattern: TimePattern): number {
    if (pattern.kind === 'timer') return pattern.runs
    return pattern.kind === 'once' ? 1 : Infinity
}

function expire(model: Model, id: string, schedule: WireSchedule): void {
    const staysEnabled =
        model.quirks.diyHueSchedules &&
        parseTimePattern(schedule.localtime)?.kind === 'once'
    if (schedule.autodelete !== false) deleteResource(model, 'schedules', id)
    else if (!staysEnabled) schedule.status = 'disabled'
}

/** Seeded by the pattern and the time, so identical patterns fire together, as on a real bridge. */
function randomOffsetMs(
    { quirks }: Model,
    localtime: string,
    dueAt: number,
): number {
    const share = Number.parseInt(hash(localtime + stamp(dueAt)), 36) / 2 ** 32
    const factors = { later: share, earlier: -share, either: 2 * share - 1 }
    return Math.round(
        parseRandomOffset(localtime) * factors[quirks.randomOffsets ?? 'later'],
    )
}

/** Replaces the schedule's next firing, which restarts a timer. */
export function planSchedule(
    model: Model,
    id: string,
    run = 1,
    after = bridgeTime(model),
): void {
    const key = `/schedules/${id}`
    model.events.cancel(key)
    const schedule = model.schedules.get(id)
    if (schedule?.status !== 'enabled') return
    const pattern = parseTimePattern(schedule.localtime)
    if (!pattern) return
    const dueAt = nextFiring(pattern, after, model.timeZone)
    if (dueAt === null) return
    const at = Math.max(
        bridgeTime(model),
        dueAt + randomOffsetMs(model, schedule.localtime, dueAt),
    )

    if (pattern.kind === 'timer') schedule.starttime = stamp(bridgeTime(model))
    model.events.add(at - model.clockSkewMs, key, () => {
        // One that fires early must not fire again when it is due.
        const earlyMs = Math.max(0, dueAt - at)
        if (run < totalRuns(pattern))
            planSchedule(model, id, run + 1, bridgeTime(model) + earlyMs)
        else expire(model, id, schedule)
        const { method, address, body } = schedule.command
        model.perform({ method, path: address, body, source: 'schedule' })
    })
}

/** Plans dated and weekly schedules afresh. Timers keep their remaining time. */
export function replanClockSchedules(model: Model): void {
    for (const [id, { localtime }] of model.schedules) {
        if (parseTimePattern(localtime)?.kind !== 'timer')
            planSchedule(model, id)
    }
}
