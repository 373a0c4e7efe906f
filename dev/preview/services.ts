import { randomUUID } from 'expo-crypto'
import { locale } from '../../src/phone/locale'
import { storage } from '../../src/phone/storage'
import type { Services } from '../../src/services/services'
import { fakeBridgeAddress } from '../fakeBridgeAddress'
import { realClock } from '../stand-ins/clocks'
import { createFakePhone } from '../stand-ins/phone'
import { browserFiles } from './files'
import { browserTransport } from './transport'
import { TypedPicker } from '../stand-ins/TypedPicker'

const secretKey = (bridgeId: string): string => `preview.credential.${bridgeId}`

/** The browser preview. It keeps its data, the credential too, in the browser's local storage. */
export const services: Services = {
    ...createFakePhone(realClock),
    transport: browserTransport,
    discovery: {
        candidates: () => Promise.resolve([fakeBridgeAddress('127.0.0.1')]),
    },
    storage,
    secrets: {
        read: (bridgeId) => storage.getItem(secretKey(bridgeId)),
        write: (bridgeId, credential) =>
            storage.setItem(secretKey(bridgeId), credential),
        remove: (bridgeId) => storage.setItem(secretKey(bridgeId), ''),
    },
    locale,
    files: browserFiles,
    newUuid: randomUUID,
    Picker: TypedPicker,
}
