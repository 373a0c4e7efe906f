import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { WARDROBE } from './demoHome'

export const NOTHING_HELD = { schedules: 0, rules: 0, scenes: 0 }

function ownIds(resources: Record<string, { name: string }>) {
    return Object.keys(resources).filter((id) =>
        resources[id]?.name.startsWith('Evenglow'),
    )
}

/** How much of Evenglow's the bridge holds. */
export function heldBy(bridge: FakeBridge) {
    return {
        schedules: ownIds(bridge.schedules()).length,
        rules: ownIds(bridge.rules()).length,
        scenes: ownSceneIds(bridge).length,
    }
}

export function ownSceneIds(bridge: FakeBridge) {
    return ownIds(bridge.scenes())
}

/** The times of the schedules that Evenglow has put on a bridge. */
export function patternsOn(bridge: FakeBridge) {
    const schedules = bridge.schedules()
    return ownIds(schedules)
        .map((id) => schedules[id]?.localtime ?? '')
        .sort((a, b) => a.localeCompare(b))
}

/** Where another app finds the first of Evenglow's schedules, rules or scenes. */
export function ownPath(
    bridge: FakeBridge,
    resource: 'schedules' | 'rules' | 'scenes',
) {
    return `/${resource}/${ownIds(bridge[resource]())[0] ?? 'none'}`
}

/** When the bridge sent a light a command by itself, as by a schedule or a rule. */
export function firingsOf(bridge: FakeBridge, lightId = WARDROBE) {
    return bridge
        .deliveries()
        .filter((each) => each.lightId === lightId)
        .filter(({ source }) => source === 'schedule' || source === 'rule')
        .map(({ at }) => at)
}

const BERLIN_TIME = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Berlin',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
})

/** "Wed 07:00", to the nearest minute. */
export function inBerlin(instant: number) {
    return BERLIN_TIME.format(instant + 30_000)
}

/** The same, as "Wed 07:00 on". */
export function switchingsOf(bridge: FakeBridge, lightId = WARDROBE) {
    return onOffDeliveries(bridge, lightId).map(
        ({ at, state }) => `${inBerlin(at)} ${state.on ? 'on' : 'off'}`,
    )
}

/** The writes that the bridge gets during some work. */
export async function writesDuring(
    bridge: FakeBridge,
    work: () => Promise<unknown>,
) {
    const before = bridge.requests.length
    await work()
    return bridge.requests
        .slice(before)
        .filter(({ method }) => method !== 'GET')
}

/** The commands that turned a light, dark at first, on or off. */
export function onOffDeliveries(bridge: FakeBridge, lightId: string) {
    return bridge
        .deliveries()
        .filter((each) => each.lightId === lightId)
        .filter(
            ({ state }, index, all) =>
                state.on !== (all[index - 1]?.state.on ?? false),
        )
}
