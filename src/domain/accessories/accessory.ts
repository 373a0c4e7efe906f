import { compact } from 'es-toolkit'

export const ACCESSORY_MODELS = [
    'dimmer',
    'dimmer2021',
    'smartButton',
    'tapDial',
    'wallModule',
    'tap',
    'friendsOfHue',
    'motion',
    'contact',
    'other',
] as const

export type AccessoryModel = (typeof ACCESSORY_MODELS)[number]

export type SensorRole =
    'switch' | 'dial' | 'presence' | 'lightLevel' | 'temperature'

export const RADIO_ADDRESS = /^[\da-f]{2}(:[\da-f]{2}){7}$/

const LOW_BATTERY_PERCENT = 15

/** A switch or a sensor as the owner knows it. API v1 lists one as up to three sensors. */
export interface Accessory {
    /**
     * The address part of its `uniqueid`, which is the same on any bridge. A contact sensor,
     * which only API v2 lists, has the id of its device there.
     */
    id: string
    name: string
    model: AccessoryModel
    sensorIds: Partial<Record<SensorRole, string>>
    /** The sensor that bears its name. Null where only API v2 lists it. */
    primaryId: string | null
    buttonCount: number
    canHold: boolean
}

/** Null stands for what an accessory does not have, or has not reported yet. */
export interface AccessoryState {
    batteryPercent: number | null
    isReachable: boolean | null
    /** Any app can switch a sensor off, which freezes it. */
    isSwitchedOff: boolean
    /** The last press, motion, opening or closing, on the bridge's clock. */
    lastUsedAt: number | null
    /** Counted from 0. */
    lastButton: number | 'dial' | null
    seesMotion: boolean
    isOpen: boolean | null
    celsius: number | null
    /** On the bridge's logarithmic scale. */
    lightLevel: number | null
    /** It is pending until the sensor wakes up and receives it. */
    sensitivity: { level: number; max: number; isPending: boolean } | null
    /** On the bridge's clock. */
    pausedUntil: number | null
}

export const UNKNOWN_ACCESSORY_STATE: AccessoryState = {
    batteryPercent: null,
    isReachable: null,
    isSwitchedOff: false,
    lastUsedAt: null,
    lastButton: null,
    seesMotion: false,
    isOpen: null,
    celsius: null,
    lightLevel: null,
    sensitivity: null,
    pausedUntil: null,
}

export interface AccessoryReading {
    accessory: Accessory
    state: AccessoryState
}

/** An accessory that API v1 does not list. */
export function unlistedAccessory(
    identity: Pick<Accessory, 'id' | 'name' | 'model'>,
): Accessory {
    return {
        ...identity,
        sensorIds: {},
        primaryId: null,
        buttonCount: 0,
        canHold: false,
    }
}

/** The sensors through which a person sets something off. */
export function inputSensorIds({ sensorIds }: Accessory): string[] {
    return compact([sensorIds.switch, sensorIds.dial, sensorIds.presence])
}

export function hasLowBattery({ batteryPercent }: AccessoryState): boolean {
    return batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT
}

export function luxOf(lightLevel: number): number {
    return lightLevel <= 0 ? 0 : 10 ** ((lightLevel - 1) / 10_000)
}
