import { AppError, failWith } from '../../../domain/common/appError'
import { PRODUCTS, type Product } from '../../../domain/effects/product'
import type { Billing, Offer, PurchaseOutcome } from '../../../services/billing'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk, RootState } from '../../types'
import { entitlementsDropped, ownershipVerified } from './effectsSlice'
import { selectEntitlement, selectIsOwned } from './selectors'

export function loadOffers(): AppThunk<Promise<Offer[]>> {
    return callBilling((billing) => billing.getProducts())
}

export function buyEffect(
    product: Product,
): AppThunk<Promise<PurchaseOutcome>> {
    return async (dispatch) => {
        const outcome = await dispatch(
            callBilling((billing) => billing.buy(product)),
        )
        if (outcome === 'bought') await dispatch(saveOwnership(product, true))
        return outcome
    }
}

/** Gives the effects that are owned afterwards. */
export function restorePurchases(): AppThunk<Promise<Product[]>> {
    return async (dispatch, getState) => {
        await dispatch(callBilling((billing) => billing.restore()))
        await dispatch(verifyPurchases())
        return selectOwned(getState())
    }
}

/** Asks the app store which effects are owned. If it is unreachable, the stored entitlements stay. */
export function verifyPurchases(): AppThunk {
    return async (dispatch, getState, { services }) => {
        // Stored data can come from another build, or have been edited.
        if (services.billing === null && selectOwned(getState()).length > 0)
            dispatch(entitlementsDropped())

        for (const product of PRODUCTS) {
            const before = selectEntitlement(getState(), product)
            const isOwned = await dispatch(
                callBilling((billing) => billing.isOwned(product)),
            )
            // A stale "not owned" must not undo a purchase that finished meanwhile.
            if (isOwned || selectEntitlement(getState(), product) === before)
                await dispatch(saveOwnership(product, isOwned))
        }
    }
}

function selectOwned(state: RootState): Product[] {
    return PRODUCTS.filter((product) => selectIsOwned(state, product))
}

function saveOwnership(product: Product, owned: boolean): AppThunk {
    return (dispatch, _getState, { services }) => {
        const verifiedAt = new Date(services.clock.now()).toISOString()
        return dispatch(
            saveEdit(ownershipVerified({ product, owned, verifiedAt })),
        )
    }
}

function callBilling<T>(
    ask: (billing: Billing) => Promise<T>,
): AppThunk<Promise<T>> {
    return async (_dispatch, _getState, { services: { billing } }) => {
        if (billing === null) throw new AppError('noStore')
        return ask(billing).catch(failWith('storeUnreachable'))
    }
}
