import * as ExpoLocation from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { Platform } from 'react-native'

import { BridgeTransport } from '../../modules/bridge-transport'
import { regionIdOf } from '../domain/geofence/geofence'
import type { Location, LocationAccess } from '../services/location'

/** The OS stores this name. Changing it would end the geofence of every existing installation. */
const TASK = 'evenglow-home-boundary'

export const location: Location = {
    access,
    requestForegroundAccess,
    requestAccess: async () => {
        if ((await requestForegroundAccess()) === 'foregroundOnly') {
            await ExpoLocation.requestBackgroundPermissionsAsync()
        }
        return access()
    },
    position: async () => {
        const { coords } = await ExpoLocation.getCurrentPositionAsync({
            accuracy: ExpoLocation.Accuracy.High,
        })
        return { lat: coords.latitude, lng: coords.longitude }
    },
    watch: (region) =>
        ExpoLocation.startGeofencingAsync(TASK, [
            {
                identifier: regionIdOf(region),
                latitude: region.lat,
                longitude: region.lng,
                radius: region.radiusM,
            },
        ]),
    uptimeMs: () => BridgeTransport.uptimeMs(),
    reportsAfterEveryRestart: Platform.OS === 'android',
    // expo-location's own call for this throws on Android without access.
    unwatch: async () => {
        try {
            await TaskManager.unregisterTaskAsync(TASK)
        } catch (error) {
            // It also throws if no geofence was registered.
            if (await TaskManager.isTaskRegisteredAsync(TASK)) throw error
        }
    },
    onReport: (handler) => {
        const { Inside, Outside } = ExpoLocation.GeofencingRegionState
        TaskManager.defineTask<{ region: ExpoLocation.LocationRegion }>(
            TASK,
            async ({ data, error }) => {
                if (error) return
                // Not the event type: iOS calls an unknown state an exit.
                const { state, identifier = '' } = data.region
                if (state === Inside) await handler('inside', identifier)
                if (state === Outside) await handler('outside', identifier)
            },
        )
    },
}

async function requestForegroundAccess(): Promise<LocationAccess> {
    await ExpoLocation.requestForegroundPermissionsAsync()
    return access()
}

async function access(): Promise<LocationAccess> {
    // First, because iOS reports every permission as denied while location is off.
    if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'switchedOff'

    const { status, granted, android, ios } =
        await ExpoLocation.getForegroundPermissionsAsync()
    if (status === ExpoLocation.PermissionStatus.UNDETERMINED)
        return 'undecided'
    if (!granted) return 'denied'
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') {
        return 'approximate'
    }

    const background = await ExpoLocation.getBackgroundPermissionsAsync()
    return background.granted ? 'granted' : 'foregroundOnly'
}
