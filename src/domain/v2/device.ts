export interface V2Device {
    type: 'device'
    id: string
    name: string
    /** The number of one of its sensors in API v1. */
    sensorId: string | null
    serviceIds: string[]
}

/** One of the things that a device reports. */
export type V2Service = { id: string; deviceId: string | null } & (
    | { type: 'connectivity'; address: string | null; isConnected: boolean }
    | { type: 'power'; batteryPercent: number | null }
    | { type: 'contact'; isOpen: boolean | null; changedAt: number | null }
)
