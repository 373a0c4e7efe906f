import type { Address } from '../domain/connection/address'

export interface Discovery {
    /** The addresses at which a bridge may be; none without Wi-Fi. */
    candidates: () => Promise<Address[]>
}
