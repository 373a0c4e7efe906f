import type {
    Accessory,
    AccessoryReading,
} from '../domain/accessories/accessory'
import type { RuleIdentity, Takeover } from '../domain/accessories/otherSetups'
import { ignoring } from '../domain/common/appError'
import { hasApi, type Bridge } from '../domain/connection/bridge'
import type { Behavior, V2Resource } from '../domain/v2/resource'
import { readAccessories } from './v1/accessories'
import type { V1Client } from './v1/client'
import { writeRuleStatus } from './v1/otherRules'
import {
    deleteSensor,
    isSensorSearchRunning,
    startSensorSearch,
    switchSensorOn,
    writeSensitivity,
    writeSensorName,
} from './v1/sensors'
import {
    deleteDevice,
    readOfficialSetups,
    restoreBehavior,
    silenceBehavior,
    writeDeviceName,
} from './v2/accessories'
import type { V2Client } from './v2/client'

const V2_SINCE = 48

/** The part of `BridgeApi` that is about switches and sensors. */
export interface AccessoryApi {
    readAccessories: () => Promise<AccessoryReading[]>
    renameAccessory: (accessory: Accessory, name: string) => Promise<void>
    deleteAccessory: (accessory: Accessory) => Promise<void>
    setSensitivity: (sensorId: string, level: number) => Promise<void>
    switchSensorOn: (sensorId: string) => Promise<void>
    startAccessorySearch: () => Promise<void>
    isAccessorySearchRunning: () => Promise<boolean>

    /** Empty only where the bridge has no API v2. */
    readOfficialSetups: () => Promise<V2Resource[]>
    silenceBehavior: (behavior: Behavior) => Promise<void>
    restoreBehavior: (stored: Takeover['behaviors'][number]) => Promise<void>
    switchOtherRule: (rule: RuleIdentity, enabled: boolean) => Promise<void>
}

export function createAccessoryApi(
    v1: V1Client,
    v2: V2Client,
    bridge: () => Bridge,
): AccessoryApi {
    return {
        readAccessories: () => readAccessories(v1),
        renameAccessory: ({ id, primaryId }, name) =>
            primaryId === null
                ? writeDeviceName(v2, id, name)
                : writeSensorName(v1, primaryId, name),
        async deleteAccessory({ id, primaryId, sensorIds }) {
            if (primaryId === null) await deleteDevice(v2, id)
            for (const sensorId of Object.values(sensorIds))
                await deleteSensor(v1, sensorId)
        },
        setSensitivity: (id, level) => writeSensitivity(v1, id, level),
        switchSensorOn: (id) => switchSensorOn(v1, id),
        startAccessorySearch: () => startSensorSearch(v1),
        isAccessorySearchRunning: () => isSensorSearchRunning(v1),

        async readOfficialSetups() {
            if (bridge().pin === null || !hasApi(bridge(), V2_SINCE)) return []
            return (
                (await readOfficialSetups(v2).catch(ignoring('missing'))) ?? []
            )
        },
        silenceBehavior: (behavior) => silenceBehavior(v2, behavior),
        restoreBehavior: (stored) => restoreBehavior(v2, stored),
        switchOtherRule: (rule, enabled) => writeRuleStatus(v1, rule, enabled),
    }
}
