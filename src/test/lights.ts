import { range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { aLamp, homeOf } from '../../dev/fake-bridge/homes'
import type { WireLight } from '../../dev/fake-bridge/wire'
import type { RunningApp } from '../../dev/world/runningApp'
import { groupTarget } from '../domain/target'
import { selectGroups, selectLight } from '../store/home/selectors'
import { sentCommands } from './commands'
import { aPairedWorld } from './world'

export function sentBodies(bridge: FakeBridge) {
    return sentCommands(bridge).map(({ body }) => body)
}

/** A lamp's state as the screens show it. */
export function shownState(app: RunningApp, id: string) {
    return selectLight(app.state(), id)?.state
}

export function litLamps(count: number) {
    return range(count).map((index) =>
        aLamp('color', `Lamp ${String(index + 1)}`, { on: true }),
    )
}

/** By id, from 1. */
export function numbered(lamps: WireLight[]) {
    return Object.fromEntries(lamps.map((lamp, index) => [index + 1, lamp]))
}

export function oneRoomHome(lamps: WireLight[]) {
    const lights = numbered(lamps)
    const room = { class: 'Office', lights: Object.keys(lights) }
    return homeOf({ lights, groups: { 1: room } })
}

/** A paired world whose one room holds these lamps. */
export async function aRoomOf(lamps: WireLight[]) {
    const world = await aPairedWorld({ home: oneRoomHome(lamps) })
    const ids = Object.keys(world.bridge.lights())
    return {
        ...world,
        ids,
        room: groupTarget(selectGroups(world.app.state())[0]?.id ?? ''),
        /** What the lamps physically show. */
        looks: () => ids.map((id) => world.bridge.lamp(id)),
    }
}
