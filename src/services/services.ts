import type { Battery } from './battery'
import type { Billing } from './billing'
import type { Clock } from './clock'
import type { CrashReports } from './crashReports'
import type { Discovery } from './discovery'
import type { Files } from './files'
import type { Haptics } from './haptics'
import type { KeepAwake } from './keepAwake'
import type { Lifecycle } from './lifecycle'
import type { Locale } from './locale'
import type { Location } from './location'
import type { Microphone } from './microphone'
import type { Network } from './network'
import type { SystemPalette } from './palette'
import type { Picker } from './picker'
import type { QuickActions } from './quickActions'
import type { Secrets } from './secrets'
import type { Storage } from './storage'
import type { Transport } from './transport'
import type { Widget } from './widget'

/** All that the app needs from a phone. The entry point hands it in. */
export interface Services {
    transport: Transport
    discovery: Discovery
    network: Network
    secrets: Secrets
    storage: Storage
    lifecycle: Lifecycle
    battery: Battery
    clock: Clock
    locale: Locale
    location: Location
    microphone: Microphone
    keepAwake: KeepAwake
    haptics: Haptics
    /** Null where the publisher has connected no store. */
    billing: Billing | null
    files: Files
    widget: Widget
    quickActions: QuickActions
    crashReports: CrashReports
    newUuid: () => string
    systemPalette: SystemPalette
    Picker: Picker
}
