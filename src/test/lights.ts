import { range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { aFakeLight, homeOf } from '../../dev/fake-bridge/homes'
import type { WireLight } from '../../dev/fake-bridge/wire'
import type { RunningApp } from '../../dev/harness/runningApp'
import { groupTarget } from '../domain/lights/target'
import { selectGroups, selectLight } from '../store/core/home/selectors'
import { sentCommands } from './commands'
import { aPairedHarness } from './harness'

/** Midway from the least brightness, 1, to the most, 254. */
export const HALF_BRI = 128

/** The warmest white of the fake bridge's white lights. */
export const WARMEST_CT = 454

export function sentBodies(bridge: FakeBridge) {
    return sentCommands(bridge).map(({ body }) => body)
}

/** A light's state as the screens show it. */
export function shownState(app: RunningApp, id: string) {
    return selectLight(app.state(), id)?.state
}

export function litLights(count: number) {
    return range(count).map((index) =>
        aFakeLight('color', `Light ${String(index + 1)}`, { on: true }),
    )
}

/** By id, from 1. */
export function numbered(lights: WireLight[]) {
    return Object.fromEntries(lights.map((light, index) => [index + 1, light]))
}

export function oneRoomHome(members: WireLight[]) {
    const lights = numbered(members)
    const room = { class: 'Office', lights: Object.keys(lights) }
    return homeOf({ lights, groups: { 1: room } })
}

/** A paired harness whose one room holds these lights. */
export async function aRoomOf(lights: WireLight[]) {
    const harness = await aPairedHarness({ home: oneRoomHome(lights) })
    const ids = Object.keys(harness.bridge.lights())
    return {
        ...harness,
        ids,
        room: groupTarget(selectGroups(harness.app.state())[0]?.id ?? ''),
        /** What the lights physically show. */
        lightStates: () => ids.map((id) => harness.bridge.light(id)),
    }
}
