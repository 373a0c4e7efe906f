import { DeviceEventEmitter, NativeModules } from 'react-native'

// Stands in for netinfo's native half, so import this before netinfo.

interface NativeState {
    type: string
    isConnected: boolean
    details: object
}

let state: NativeState = { type: 'none', isConnected: false, details: {} }

Object.assign(NativeModules.RNCNetInfo as object, {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: () => Promise.resolve(state),
})

/** As while the app is suspended: it gets no event. */
export function connectUnnoticed(type: string, details: object = {}) {
    state = { type, isConnected: type !== 'none', details }
}

export function connect(type: string, details: object = {}) {
    connectUnnoticed(type, details)
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
}

export function homeAddress(host: number) {
    return `192.168.1.${String(host)}`
}
