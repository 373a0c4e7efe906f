export type UpdateState =
    'unknown' | 'upToDate' | 'downloading' | 'ready' | 'installing'

export interface DeviceUpdate {
    id: string
    name: string
    state: UpdateState
}

export interface Firmware {
    /** Of the bridge and its devices together. Null on a bridge that is too old to tell. */
    state: UpdateState | null
    isChecking: boolean
    /** Without its maker's servers, a bridge learns of no update. */
    hasInternet: boolean
    bridge: { version: string | null; state: UpdateState }
    /** The lights, switches and sensors that have an update. */
    devices: DeviceUpdate[]
}

export function hasUpdate(state: UpdateState): boolean {
    return state !== 'unknown' && state !== 'upToDate'
}

export function canCheck({ state, isChecking }: Firmware): boolean {
    return state !== null && state !== 'installing' && !isChecking
}

export function asInstalling(firmware: Firmware): Firmware {
    return {
        ...firmware,
        state: 'installing',
        bridge: { ...firmware.bridge, state: 'installing' },
    }
}
