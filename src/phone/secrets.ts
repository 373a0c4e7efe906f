import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'
import type { Secrets } from '../services/secrets'
import { appGroup } from './widget/identifiers.json'

// targets/widget/Keychain.swift reads the same items.
const KEYCHAIN: SecureStore.SecureStoreOptions = {
    accessGroup: appGroup,
    // A geofence event arrives while the phone is locked.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

const options = Platform.OS === 'ios' ? KEYCHAIN : {}

export const secrets: Secrets = {
    read: (bridgeId) => SecureStore.getItemAsync(bridgeId, options),
    write: (bridgeId, credential) =>
        SecureStore.setItemAsync(bridgeId, credential, options),
    remove: (bridgeId) => SecureStore.deleteItemAsync(bridgeId, options),
}
