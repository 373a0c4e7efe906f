import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import {
    DEFAULT_EFFECT_SETTINGS,
    type EffectSettings,
} from '../../../domain/effects/settings'
import type { Product } from '../../../domain/effects/product'

export interface Entitlement {
    owned: boolean
    /** ISO instant. */
    verifiedAt: string
}

interface EffectsState {
    settings: EffectSettings
    /** The app store's last answers. They are never exported. */
    entitlements: Partial<Record<Product, Entitlement>>
}

interface SettingsChange {
    effect: Product
    change: Partial<EffectSettings[Product]>
}

const initialState: EffectsState = {
    settings: DEFAULT_EFFECT_SETTINGS,
    entitlements: {},
}

export const effectsSlice = createSlice({
    name: 'effects',
    initialState,
    reducers: {
        effectTuned({ settings }, { payload }: PayloadAction<SettingsChange>) {
            Object.assign(settings[payload.effect], payload.change)
        },
        ownershipVerified(
            { entitlements },
            {
                payload: { product, ...entitlement },
            }: PayloadAction<Entitlement & { product: Product }>,
        ) {
            entitlements[product] = entitlement
        },
        entitlementsDropped(state) {
            state.entitlements = {}
        },
    },
})

export const { effectTuned, ownershipVerified, entitlementsDropped } =
    effectsSlice.actions
