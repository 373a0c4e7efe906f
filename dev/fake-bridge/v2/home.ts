import type { Body, ById, Xy } from '../wire'

/** These ids are the same on every bridge. */
export const SCRIPTS = {
    wakeUp: 'ff8957e3-2eb9-4699-a0c8-ad2cb3ede704',
    goToSleep: '7e571ac6-f363-42e1-809a-4cbf6523ed72',
    timer: 'e73bc72d-96b1-46f8-aa57-729861f80c78',
    comingHome: 'fd60fcd1-4809-4813-b510-4a18856a595c',
    accessory: '67d9395b-4403-42cc-b5f0-740b699d67c6',
    motion: 'bba79770-19f1-11ec-9621-0242ac130002',
}

/** Only that of a switch or a motion sensor ever fires. */
interface Behavior {
    name: string
    script: keyof typeof SCRIPTS
    enabled: boolean
    configuration: Body
}

/** What a home has that API v1 does not show. */
export interface V2Home {
    /** By light id. */
    effects: ById<string>
    /** By light id, for each gradient light. Empty while it shows one colour. */
    gradients: ById<Xy[]>
    /** By scene id. */
    palettes: ById<{ colors: Xy[]; speed: number; isPlaying: boolean }>
    /** Each shows one scene all day. */
    smartScenes: ById<{ name: string; scene: string; isActive: boolean }>
    behaviors: ById<Behavior>
    contacts: ById<{ name: string; isOpen: boolean; battery: number }>
}

export interface WireResource extends Body {
    id: string
    type: string
}
