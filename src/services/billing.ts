import type { Product } from '../domain/effects/product'

export interface Offer {
    product: Product
    /** As the store writes it, with its currency. */
    price: string
}

export type PurchaseOutcome = 'bought' | 'refused' | 'cancelled'

/** An app store. A call that rejects means that the store is unreachable. */
export interface Billing {
    getProducts: () => Promise<Offer[]>
    buy: (product: Product) => Promise<PurchaseOutcome>
    /** Fetches the account's purchases again, for `isOwned` to report. */
    restore: () => Promise<void>
    isOwned: (product: Product) => Promise<boolean>
}
