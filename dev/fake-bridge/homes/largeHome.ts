import { range } from 'es-toolkit'
import type { ById, FakeHome, WireGroup, WireLight, WireScene } from '../wire'
import { aFakeLight, type LightKind } from './aFakeLight'
import { evenLook, homeOf } from './homeOf'

type Cycle<T> = [T, ...T[]]

const ROOMS: Cycle<{ kind: string; size: number }> = [
    { kind: 'Living room', size: 8 },
    { kind: 'Bedroom', size: 3 },
    { kind: 'Kitchen', size: 6 },
    { kind: 'Office', size: 4 },
    { kind: 'Bathroom', size: 2 },
    { kind: 'Garden', size: 7 },
    { kind: 'Hallway', size: 5 },
    { kind: 'Garage', size: 1 },
    { kind: 'Dining', size: 4 },
]
const KINDS: Cycle<LightKind> = [
    'color',
    'white',
    'color',
    'dimmable',
    'color',
    'white',
    'colorOnly',
    'color',
    'white',
    'color',
    'dimmable',
    'plug',
]
const LOOKS = {
    Relax: { bri: 144, ct: 447 },
    Bright: { bri: 254, ct: 250 },
    Dimmed: { bri: 60, ct: 366 },
}

function nth<T>(cycle: Cycle<T>, index: number): T {
    return cycle[index % cycle.length] ?? cycle[0]
}

function numberedLight(index: number): [string, WireLight] {
    const id = String(index + 1)
    return [
        id,
        aFakeLight(nth(KINDS, index), `Light ${id}`, { on: index % 3 !== 2 }),
    ]
}

/** Rooms of one to eight lights, with three scenes each. Forty lights fill nine. */
export function largeHome(lightCount: number): FakeHome {
    const withoutRoom = range(lightCount).map(numberedLight)
    const lights = Object.fromEntries(withoutRoom)
    const groups: ById<Partial<WireGroup>> = {}
    const scenes: ById<Partial<WireScene>> = {}
    while (withoutRoom.length > 0) {
        const index = Object.keys(groups).length
        const { kind, size } = nth(ROOMS, index)
        const floor = Math.floor(index / ROOMS.length) + 1
        const members = Object.fromEntries(withoutRoom.splice(0, size))
        const group = String(index + 1)
        groups[group] = {
            name: floor === 1 ? kind : `${kind} ${String(floor)}`,
            class: kind,
            lights: Object.keys(members),
        }
        for (const [name, look] of Object.entries(LOOKS)) {
            scenes[`room${group}${name}`] = {
                name,
                group,
                lightstates: evenLook(members, look),
            }
        }
    }
    return homeOf({ lights, groups, scenes })
}
