import { findResource, resourcesOfType, type V2Resources } from '../v2/resource'
import {
    UNKNOWN_ACCESSORY_STATE,
    unlistedAccessory,
    type AccessoryReading,
} from './accessory'

/** Only API v2 lists these, so no rule can use them. */
export function contactSensorsIn(resources: V2Resources): AccessoryReading[] {
    return resourcesOfType(resources, 'contact').flatMap(
        ({ deviceId, isOpen, changedAt }) => {
            const device = findResource(resources, 'device', deviceId)
            if (!device) return []
            const isOwn = (service: { deviceId: string | null }): boolean =>
                service.deviceId === deviceId
            return [
                {
                    accessory: unlistedAccessory({
                        id: device.id,
                        name: device.name,
                        model: 'contact',
                    }),
                    state: {
                        ...UNKNOWN_ACCESSORY_STATE,
                        isOpen,
                        lastUsedAt: changedAt,
                        batteryPercent:
                            resourcesOfType(resources, 'power').find(isOwn)
                                ?.batteryPercent ?? null,
                        isReachable:
                            resourcesOfType(resources, 'connectivity').find(
                                isOwn,
                            )?.isConnected ?? null,
                    },
                },
            ]
        },
    )
}
