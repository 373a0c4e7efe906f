import { followSun } from './daylight'
import type { Model } from './model'
import { planRules } from './ruleEngine'
import { replanClockSchedules } from './scheduler'

export function moveToZone(model: Model, timeZone: string): void {
    model.timeZone = timeZone
    replanClockSchedules(model)
    planRules(model)
}

/** Timers, fades and delays need no care here: they run on the injected clock. */
export function jumpClock(model: Model, ms: number): void {
    model.clockSkewMs += ms
    replanClockSchedules(model)
    planRules(model)
    for (const [id, sensor] of model.sensors) {
        if (sensor.type === 'Daylight') followSun(model, id, sensor)
    }
}
