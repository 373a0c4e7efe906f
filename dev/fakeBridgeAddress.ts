import type { Address } from '../src/domain/connection/address'

/** Where `npm run dev` has started the fake bridge, given the host of the dev server. */
export function fakeBridgeAddress(host: string): Address {
    return { host, port: Number(process.env.EXPO_PUBLIC_FAKE_BRIDGE_PORT) }
}
