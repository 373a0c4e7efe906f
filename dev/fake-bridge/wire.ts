import type { V2Home } from './v2/home'

export type ById<T> = Record<string, T>
export type Body = Record<string, unknown>
export type Xy = [number, number]

/** What a light shows. Only the colour that `colormode` names counts. */
export interface Look {
    on: boolean
    bri?: number
    xy?: Xy
    ct?: number
    hue?: number
    sat?: number
    colormode?: 'xy' | 'ct' | 'hs'
    effect?: string
}

export interface WireLightState extends Look {
    alert?: string
    mode?: string
    reachable?: boolean
}

/** The body of a light command, and a scene's lightstate. */
export interface StateChange extends Partial<Omit<Look, 'colormode'>> {
    alert?: string
    transitiontime?: number
    /** Not allowed in a lightstate. */
    bri_inc?: number
}

export interface WireStartup {
    mode: string
    configured?: boolean
    customsettings?: StateChange
}

export interface WireUpdate {
    state: string
}

export interface WireLight {
    name: string
    type: string
    state: WireLightState
    modelid?: string
    manufacturername?: string
    productname?: string
    swversion?: string
    swupdate?: WireUpdate
    uniqueid?: string
    capabilities?: {
        control?: {
            ct?: { min: number; max: number }
            colorgamuttype?: string
            colorgamut?: [Xy, Xy, Xy]
        }
    }
    config?: { archetype?: string; startup?: WireStartup }
}

export interface WireGroup {
    name: string
    type: string
    lights: string[]
    class?: string
    recycle?: boolean
    state?: { all_on: boolean; any_on: boolean }
    action?: WireLightState
}

export interface WireScene {
    name: string
    type?: string
    group?: string
    lights: string[]
    lightstates: Readonly<ById<StateChange>>
    owner: string
    recycle: boolean
    locked: boolean
    appdata?: { version?: number; data?: string }
    lastupdated: string | null
    version: number
}

export interface WireCommand {
    address: string
    method: string
    body: Body
}

export interface WireSchedule {
    name: string
    description: string
    command: WireCommand
    localtime: string
    time?: string
    created: string
    starttime?: string
    status: string
    autodelete?: boolean
    recycle?: boolean
}

export interface WireCondition {
    address: string
    operator: string
    value?: string
}

export interface WireRule {
    name: string
    owner: string
    status: string
    conditions: WireCondition[]
    actions: WireCommand[]
    created: string
    lasttriggered: string
    timestriggered: number
    recycle?: boolean
}

export interface WireSensor {
    name: string
    type: string
    modelid?: string
    manufacturername?: string
    swversion?: string
    uniqueid?: string
    recycle?: boolean
    state: {
        buttonevent?: number | null
        dark?: boolean | null
        daylight?: boolean | null
        expectedrotation?: number | null
        flag?: boolean
        lightlevel?: number | null
        presence?: boolean | null
        status?: number
        temperature?: number | null
        lastupdated?: string
    }
    config: {
        on?: boolean
        reachable?: boolean
        configured?: boolean
        sunriseoffset?: number
        sunsetoffset?: number
        battery?: number | null
        devicemode?: string
        pending?: string[]
        sensitivity?: number
        sensitivitymax?: number
    }
}

export interface WireResourcelink {
    name: string
    description: string
    type: string
    classid: number
    owner: string
    recycle: boolean
    /** Addresses such as `/rules/3`. */
    links: string[]
}

export interface WireUser {
    name: string
    'create date': string
}

/** The part of the config that needs no credential. */
export interface WireIdentity {
    name: string
    bridgeid: string
    modelid: string
    apiversion: string
    swversion: string
    datastoreversion: string
    mac: string
    factorynew: boolean
    replacesbridgeid: string | null
    starterkitid: string
}

export interface WireConfig extends WireIdentity {
    UTC: string
    localtime: string
    timezone: string
    linkbutton: boolean
    whitelist: ById<WireUser>
    portalstate?: { signedon: boolean }
    swupdate2?: WireUpdate & {
        bridge: WireUpdate
        checkforupdate: boolean
        /** Only written. */
        install?: boolean
    }
}

export interface FakeHome {
    lights: ById<WireLight>
    groups: ById<WireGroup>
    scenes: ById<WireScene>
    schedules: ById<WireSchedule>
    rules: ById<WireRule>
    sensors: ById<WireSensor>
    resourcelinks: ById<WireResourcelink>
    config: Partial<WireConfig>
    v2?: Partial<V2Home>
}
