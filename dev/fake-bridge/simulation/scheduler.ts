import type { WireSchedule } from '../wire'
import type { Model } from './model'
import { nextFiring, parseTimePattern, type TimePattern } from './timePattern'
import { stamp } from './wallClock'

function totalRuns(pattern: TimePattern): number {
    if (pattern.kind === 'timer') return pattern.runs
    return pattern.kind === 'once' ? 1 : Infinity
}

function expire(model: Model, id: string, schedule: WireSchedule): void {
    if (schedule.autodelete === false) schedule.status = 'disabled'
    else model.schedules.delete(id)
}

/** Replaces the schedule's next firing, which restarts a timer. */
export function planSchedule(model: Model, id: string, run = 1): void {
    const topic = `schedule ${id}`
    model.agenda.cancel(topic)
    const schedule = model.schedules.get(id)
    if (schedule?.status !== 'enabled') return
    const pattern = parseTimePattern(schedule.localtime)
    if (!pattern) return
    const at = nextFiring(pattern, model.now, model.timeZone)
    if (at === null) return

    if (pattern.kind === 'timer') schedule.starttime = stamp(model.now)
    model.agenda.add(at, topic, () => {
        if (run < totalRuns(pattern)) planSchedule(model, id, run + 1)
        else expire(model, id, schedule)
        const { method, address, body } = schedule.command
        model.perform(method, address, body)
    })
}

/** Schedules follow the new wall clock, while timers run on. */
export function moveToZone(model: Model, timeZone: string): void {
    model.timeZone = timeZone
    for (const [id, { localtime }] of model.schedules) {
        if (parseTimePattern(localtime)?.kind !== 'timer')
            planSchedule(model, id)
    }
}
