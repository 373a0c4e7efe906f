import type { FakeHome, WireLight } from '../wire'
import { aFakeLight } from './aFakeLight'
import { demoHome } from './demoHome'
import { homeOf, type HomeParts } from './homeOf'

const BALCONY = '12'

interface Room {
    name: string
    kind: string
    lights: WireLight[]
}

function moreRooms(): Room[] {
    const glowing = (
        name: string,
        bri: number,
        x: number,
        y: number,
    ): WireLight => aFakeLight('color', name, { on: true, bri, xy: [x, y] })
    const white = (name: string, bri: number, ct: number): WireLight =>
        aFakeLight('white', name, { on: true, bri, ct })
    const dark = (name: string): WireLight => aFakeLight('white', name)

    return [
        {
            name: 'Office',
            kind: 'Office',
            lights: [
                white('Desk', 254, 160),
                white('Reading chair', 230, 250),
                glowing('Behind the monitor', 254, 0.19, 0.24),
                aFakeLight('plug', 'Aquarium pump', { on: true }),
            ],
        },
        {
            name: 'Children’s room',
            kind: 'Kids bedroom',
            lights: [
                glowing('Night light', 25, 0.62, 0.35),
                ...['Bunk bed', 'Play corner', 'Globe'].map(dark),
            ],
        },
        {
            name: 'Bathroom',
            kind: 'Bathroom',
            lights: ['Mirror', 'Shower', 'Spot 1', 'Spot 2'].map(dark),
        },
        {
            name: 'Home cinema',
            kind: 'TV',
            lights: [
                glowing('Screen left', 170, 0.16, 0.08),
                glowing('Screen right', 170, 0.24, 0.1),
                glowing('Back wall', 140, 0.42, 0.19),
                ...['Steps', 'Bar', 'Poster'].map(dark),
            ],
        },
        {
            name: 'Garden',
            kind: 'Garden',
            lights: [
                glowing('Apple tree', 200, 0.3, 0.52),
                glowing('Pond', 180, 0.21, 0.33),
                ...['Path 1', 'Path 2', 'Path 3', 'Shed'].map(dark),
            ],
        },
        {
            name: 'Garage',
            kind: 'Garage',
            lights: ['Workbench', 'Door', 'Shelves', 'Driveway'].map(dark),
        },
    ]
}

/** The demo home, grown to 40 lights in 10 rooms. The demo backup fits it too. */
export function familyHome(): FakeHome {
    const home = demoHome()
    const groups: HomeParts['groups'] = { ...home.groups }
    for (const { name, kind, lights } of moreRooms()) {
        const ids = kind === 'Garden' ? [BALCONY] : []
        for (const light of lights) {
            const id = String(Object.keys(home.lights).length + 1)
            home.lights[id] = light
            ids.push(id)
        }
        groups[Object.keys(groups).length + 1] = {
            name,
            class: kind,
            lights: ids,
        }
    }
    return homeOf({ ...home, groups })
}
