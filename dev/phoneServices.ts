import Constants from 'expo-constants'
import { phoneServices } from '../src/phone/phoneServices'
import type { Services } from '../src/services/services'
import { fakeBridgeAddress } from './fakeBridgeAddress'
import { createFakeBilling } from './stand-ins/billing'

const devServerHost =
    Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'

/** The development build: the real phone, with a fake store, and the fake bridge beside any real one. */
export const services: Services = {
    ...phoneServices,
    billing: createFakeBilling(),
    discovery: {
        candidates: async () => [
            fakeBridgeAddress(devServerHost),
            ...(await phoneServices.discovery.candidates()),
        ],
    },
}
