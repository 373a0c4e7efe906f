import { pick } from 'es-toolkit'
import { OTHER_APP } from '../simulation/model'
import type { ById, FakeHome, WireLight, WireScene } from '../wire'
import { aFakeLight } from './aFakeLight'
import { demoV2 } from './demoV2'
import { demoSensors } from './fakeAccessories'
import { evenLook, homeOf } from './homeOf'

const LIVING_ROOM = ['1', '2', '3', '4']
const KITCHEN = ['5', '6', '7']
const BEDROOM = ['8', '9']
const HALLWAY = ['10', '11']
const RELAXED = { bri: 144, ct: 447 }

function demoLights(): ById<WireLight> {
    return {
        1: aFakeLight('color', 'Floor lamp', {
            on: true,
            bri: 183,
            xy: [0.5612, 0.4042],
        }),
        2: aFakeLight('color', 'Sofa', { on: true, bri: 140, ct: 400 }),
        3: aFakeLight('colorOnly', 'Bookshelf', {
            on: true,
            bri: 102,
            xy: [0.3826, 0.1597],
        }),
        4: aFakeLight('plug', 'Fairy lights'),
        5: aFakeLight('white', 'Counter', { on: true, ct: 233 }),
        6: aFakeLight('white', 'Dining table', { on: true, bri: 203 }),
        7: aFakeLight('dimmable', 'Pantry'),
        8: aFakeLight('color', 'Bedside', { bri: 77, ct: 447 }),
        9: aFakeLight('white', 'Wardrobe'),
        10: aFakeLight('dimmable', 'Entrance', { on: true, bri: 127 }),
        11: aFakeLight('dimmable', 'Stairs', { on: true, reachable: false }),
        12: aFakeLight('color', 'Balcony', { bri: 180, xy: [0.2, 0.35] }),
    }
}

function demoScenes(lights: ById<WireLight>): ById<Partial<WireScene>> {
    return {
        relaxLivingRoom: {
            name: 'Relax',
            group: '1',
            lightstates: evenLook(pick(lights, LIVING_ROOM), RELAXED),
        },
        filmNight: {
            name: 'Film night',
            group: '1',
            lightstates: {
                1: { on: true, bri: 60, xy: [0.17, 0.09] },
                2: { on: false },
                3: { on: true, bri: 90, xy: [0.3, 0.13] },
                4: { on: false },
            },
        },
        cooking: {
            name: 'Cooking',
            group: '2',
            lightstates: evenLook(pick(lights, KITCHEN), { bri: 254, ct: 233 }),
        },
        relaxBedroom: {
            name: 'Relax',
            group: '3',
            lightstates: evenLook(pick(lights, BEDROOM), RELAXED),
        },
        welcomeHome: {
            name: 'Welcome home',
            lightstates: evenLook(pick(lights, ['1', '10', '12']), {
                bri: 220,
                ct: 366,
            }),
        },
    }
}

export function demoHome(): FakeHome {
    const lights = demoLights()
    return homeOf({
        lights,
        groups: {
            1: {
                name: 'Living room',
                class: 'Living room',
                lights: LIVING_ROOM,
            },
            2: { name: 'Kitchen', class: 'Kitchen', lights: KITCHEN },
            3: { name: 'Bedroom', class: 'Bedroom', lights: BEDROOM },
            4: { name: 'Hallway', class: 'Hallway', lights: HALLWAY },
            5: {
                name: 'Downstairs',
                type: 'Zone',
                class: 'Downstairs',
                lights: [...LIVING_ROOM, ...KITCHEN],
            },
        },
        scenes: demoScenes(lights),
        sensors: demoSensors(),
        v2: demoV2(),
        schedules: {
            1: {
                name: 'Balcony off',
                localtime: 'W127/T23:30:00',
                command: {
                    address: `/api/${OTHER_APP}/lights/12/state`,
                    method: 'PUT',
                    body: { on: false },
                },
            },
        },
    })
}
