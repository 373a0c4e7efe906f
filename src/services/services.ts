import type { Clock } from './clock'
import type { Discovery } from './discovery'
import type { Lifecycle } from './lifecycle'
import type { Locale } from './locale'
import type { Network } from './network'
import type { SystemPalette } from './palette'
import type { Picker } from './picker'
import type { Secrets } from './secrets'
import type { Storage } from './storage'
import type { Transport } from './transport'

/** All that the app needs from a phone. The entry point hands it in. */
export interface Services {
    transport: Transport
    discovery: Discovery
    network: Network
    secrets: Secrets
    storage: Storage
    lifecycle: Lifecycle
    clock: Clock
    locale: Locale
    newUuid: () => string
    systemPalette: SystemPalette
    Picker: Picker
}
