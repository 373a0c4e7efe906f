import type { LightState, Xy } from '../lights/light'
import type { Weekday } from '../time/time'
import type { V2Device, V2Service } from './device'

// What only API v2 tells. Ids are v2's own UUIDs, unless a name says otherwise.

export interface V2Light {
    type: 'light'
    id: string
    bridgeLightId: string | null
    /** The effects that the light can run by itself, such as "candle". */
    effects: string[]
    effect: string | null
    /** 0 for a light that shows no gradient. */
    maxGradientColors: number
    gradient: Xy[]
}

/** A room, a zone, or the bridge's group of all lights. */
export interface V2Group {
    type: 'group'
    id: string
    bridgeGroupId: string | null
    hasAllLights: boolean
}

export interface V2Scene {
    type: 'scene'
    id: string
    v1Id: string | null
    name: string
    groupId: string | null
    palette: Xy[]
    /** From 0 to 1. */
    speed: number
    isPlaying: boolean
}

/** Shows different scenes in the course of the day. */
export interface V2SmartScene {
    type: 'smartScene'
    id: string
    name: string
    groupId: string | null
    isActive: boolean
}

/** What the official app has set up: an automation, or what a switch or sensor does. */
export interface Behavior {
    type: 'behavior'
    id: string
    name: string | null
    scriptId: string | null
    kind: 'wakeUp' | 'goToSleep' | 'timer' | 'other'
    isForAccessory: boolean
    enabled: boolean
    /** The ids of all that it names. */
    referenceIds: string[]
    /** JSON that the app only stores, to give it back to the bridge. */
    configuration: string
    /** The same with every button doing nothing. Null where no such form is known. */
    silentConfiguration: string | null
    /** "HH:MM" on the bridge's clock. A wake-up's fade ends then, and a go-to-sleep's begins. */
    time: string | null
    /** Empty if it does not repeat. */
    weekdays: Weekday[]
    fadeSec: number
    /** How long a timer runs. */
    durationSec: number | null
    /** With no lights named, a place means its whole group. */
    places: { groupId: string | null; lightIds: string[] }[]
}

export interface BehaviorScript {
    type: 'behaviorScript'
    id: string
    name: string | null
    category: string | null
}

export type V2Resource =
    | V2Light
    | V2Group
    | V2Scene
    | V2SmartScene
    | Behavior
    | BehaviorScript
    | V2Device
    | V2Service

/** By id. */
export type V2Resources = Record<string, V2Resource>

/** A change that the app can make, as the new value of one field of a resource. */
export type V2Patch = { id: string } & (
    | Pick<V2Light, 'type' | 'effect'>
    | Pick<V2Light, 'type' | 'gradient'>
    | Pick<V2Scene, 'type' | 'isPlaying'>
    | Pick<V2Scene, 'type' | 'speed'>
    | Pick<V2SmartScene, 'type' | 'isActive'>
    | Pick<Behavior, 'type' | 'enabled'>
)

/** What one message of the event stream tells. */
export interface V2Events {
    changed: V2Resource[]
    deletedIds: string[]
    /** The whole state of each light whose state changed. */
    lightStates: { id: string; state: LightState }[]
    /** Something else about the lights or groups changed, such as a name. */
    needsReading: boolean
}

type OfType<Type> = Extract<V2Resource, { type: Type }>

export function resourcesOfType<Type extends V2Resource['type']>(
    resources: V2Resources,
    type: Type,
): OfType<Type>[] {
    return Object.values(resources).filter(
        (resource): resource is OfType<Type> => resource.type === type,
    )
}

/** A reference may lead nowhere, or to a resource of another type. */
export function findResource<Type extends V2Resource['type']>(
    resources: V2Resources,
    type: Type,
    id: string | null,
): OfType<Type> | undefined {
    const resource = resources[id ?? '']
    return resource?.type === type ? (resource as OfType<Type>) : undefined
}
