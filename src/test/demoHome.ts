import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { demoHome } from '../../dev/fake-bridge/homes'

// The home that a harness has unless it is given another.

// The living room. All but the plug are lit.
export const FLOOR_LAMP = '1'
export const SOFA = '2'
export const IKEA_BOOKSHELF = '3'
export const PLUG = '4'

// The kitchen. The pantry is off, and has no colour or white.
export const COUNTER = '5'
export const DINING_TABLE = '6'
export const PANTRY = '7'

// The bedroom, which is dark. The wardrobe has only whites.
export const BEDSIDE = '8'
export const WARDROBE = '9'

// The hallway. The entrance is lit, and the stairs are unreachable.
export const ENTRANCE = '10'
export const STAIRS = '11'

/** A gradient strip that is off, and in no room. */
export const BALCONY = '12'

/** The number that the next new light gets. */
export const NEW_LIGHT = '13'

/** The bridge's numbers. `next` is the one that a new group gets. */
export const GROUPS = {
    livingRoom: '1',
    kitchen: '2',
    bedroom: '3',
    hallway: '4',
    downstairs: '5',
    next: '6',
}

export const DAYLIGHT_SENSOR = '1'

export const DEMO_LIGHT_COUNT = 12
export const DEMO_GROUP_COUNT = 5
export const DEMO_SCENE_COUNT = 5

/** The floor lamp's brightness at the start, and halfway through a fade-out. */
export const FLOOR_LAMP_BRI = 183
export const HALF_FLOOR_LAMP_BRI = 92

/** A light's state at the start. */
export function demoState(id: string) {
    const light = demoHome().lights[id]
    if (!light) throw new Error(`The demo home has no light ${id}.`)
    return light.state
}

/** Another app tells the bridge that it is in Berlin. */
export function locateInBerlin(bridge: FakeBridge) {
    bridge.call('PUT', `/sensors/${DAYLIGHT_SENSOR}/config`, {
        lat: '052.5200N',
        long: '013.4050E',
    })
}
