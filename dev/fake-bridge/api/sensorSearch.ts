import { bridgeTime, lowestFreeId } from '../simulation/model'
import { stamp } from '../simulation/wallClock'
import type { Body } from '../wire'
import type { Entry } from './replies'
import type { Call } from './route'

const FINDS_MS = 10_000
const SEARCH_MS = 40_000

export function startSensorSearch({ model, address }: Call): Entry[] {
    const { sensorSearch: search, sensors, events } = model
    search.lastscan = 'active'
    search.foundIds = []
    events.cancel('sensor search')
    events.add(model.now + FINDS_MS, 'sensor search', () => {
        for (const sensor of search.waiting.splice(0)) {
            const id = lowestFreeId(sensors)
            sensors.set(id, sensor)
            search.foundIds.push(id)
        }
    })
    events.add(model.now + SEARCH_MS, 'sensor search', () => {
        search.lastscan = stamp(bridgeTime(model))
    })
    return [{ success: { [address]: 'Searching for new devices' } }]
}

export function viewNewSensors({
    model: { sensorSearch, sensors },
}: Call): Body {
    const finds = sensorSearch.foundIds
        .filter((id) => sensors.has(id))
        .map((id) => [id, { name: sensors.get(id)?.name }] as const)
    return { ...Object.fromEntries(finds), lastscan: sensorSearch.lastscan }
}
