import { randomUUID } from 'expo-crypto'
import type { Services } from '../services/services'
import { battery } from './battery'
import { clock } from './clock'
import { crashReports } from './crashReports'
import { discovery } from './discovery'
import { files } from './files'
import { haptics } from './haptics'
import { keepAwake } from './keepAwake'
import { lifecycle } from './lifecycle'
import { locale } from './locale'
import { location } from './location'
import { microphone } from './microphone'
import { network } from './network'
import { systemPalette } from './palette'
import { quickActions } from './quickActions'
import { secrets } from './secrets'
import { storage } from './storage'
import { SystemPicker } from './SystemPicker'
import { transport } from './transport'
import { widget } from './widget/widget'

export const phoneServices: Services = {
    transport,
    discovery,
    network,
    secrets,
    storage,
    lifecycle,
    battery,
    clock,
    locale,
    location,
    microphone,
    keepAwake,
    haptics,
    // A publisher hands in a store here: see docs/developers/effects.md.
    billing: null,
    files,
    widget,
    quickActions,
    crashReports,
    newUuid: randomUUID,
    systemPalette,
    Picker: SystemPicker,
}
