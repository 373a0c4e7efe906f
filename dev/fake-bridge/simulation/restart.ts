import { newDaylightSensor } from './daylight'
import { OTHER_APP, type Model } from './model'
import { restartRadio } from './radio'
import { restartRules } from './ruleEngine'

export function restart(model: Model): void {
    model.restartCount += 1
    model.linkButtonUntil = -Infinity
    restartRadio(model)
    restartRules(model)
}

export function factoryReset(model: Model): void {
    for (const username of model.users.keys()) {
        if (username !== OTHER_APP) model.users.delete(username)
    }
    model.lights.clear()
    model.groups.clear()
    model.scenes.clear()
    model.schedules.clear()
    model.rules.clear()
    model.resourcelinks.clear()
    model.ruleEngine.changedAt.clear()
    model.sensors = new Map([['1', newDaylightSensor()]])
    model.location = {}
    model.v2.behaviors = {}
    model.v2.contacts = {}
    model.search = { ...model.search, lastscan: 'none', foundIds: [] }
    model.events.clear()
    restart(model)
}
