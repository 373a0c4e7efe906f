import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { BridgeTransport } from '../../modules/bridge-transport'

// Stands in for netinfo's native half, so import this before netinfo.

jest.mock('../../modules/bridge-transport', () => ({
    BridgeTransport: { bypassedWifi: jest.fn() },
}))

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
    jest.mocked(BridgeTransport.bypassedWifi).mockResolvedValue(null)
}

export function connect(type: string, details: object = {}) {
    connectUnnoticed(type, details)
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
}

/** Joins a /30. Android then makes mobile data its default network. iOS still reports the Wi-Fi. */
export function connectWithoutInternet(address: string) {
    if (Platform.OS === 'ios') {
        connect('wifi', {
            ipAddress: address,
            subnet: [255, 255, 255, 252].join('.'),
        })
        return
    }
    connect('cellular')
    jest.mocked(BridgeTransport.bypassedWifi).mockResolvedValue({
        address,
        prefixLength: 30,
    })
}

export function homeAddress(host: number) {
    return `192.168.1.${String(host)}`
}
