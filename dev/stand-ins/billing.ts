import type { Product } from '../../src/domain/effects/product'
import type { Billing, Offer } from '../../src/services/billing'

export type BillingMode = 'grants' | 'refuses' | 'cancels' | 'unreachable'

export interface FakeBilling extends Billing {
    setMode: (mode: BillingMode) => void
    /** As if bought on another phone, or refunded. */
    setOwned: (product: Product, isOwned: boolean) => void
}

const OFFERS: Offer[] = [
    { product: 'lava', price: '€2.99' },
    { product: 'music', price: '€3.99' },
]

export function createFakeBilling(): FakeBilling {
    const owned: Record<Product, boolean> = { lava: false, music: false }
    let mode: BillingMode = 'grants'

    function answer<T>(value: T): Promise<T> {
        return mode === 'unreachable'
            ? Promise.reject(new Error('The store is unreachable.'))
            : Promise.resolve(value)
    }

    return {
        getProducts: () => answer(OFFERS),
        buy: (product) => {
            if (mode !== 'grants') {
                return answer(mode === 'cancels' ? 'cancelled' : 'refused')
            }
            owned[product] = true
            return answer('bought')
        },
        restore: () => answer(undefined),
        isOwned: (product) => answer(owned[product]),
        setMode: (next) => {
            mode = next
        },
        setOwned: (product, isOwned) => {
            owned[product] = isOwned
        },
    }
}
