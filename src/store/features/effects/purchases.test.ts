import type { RunningApp } from '../../../../dev/harness/runningApp'
import { PRODUCTS } from '../../../domain/effects/product'
import { MINUTE, SECOND } from '../../../domain/time/time'
import {
    aHomeWithEffects,
    aRunningEffect,
    visibleStates,
} from '../../../test/effects'
import { aHarness, aPairedHarness } from '../../../test/harness'
import {
    buyEffect,
    loadOffers,
    restorePurchases,
    verifyPurchases,
} from './purchases'
import { selectIsOwned, selectRunningSession } from './selectors'
import { startEffect } from './session'

const owned = (app: RunningApp) =>
    PRODUCTS.filter((product) => selectIsOwned(app.state(), product))

it('a purchase unlocks that effect only', async () => {
    const { app } = await aPairedHarness()

    await app.dispatch(buyEffect('music'))

    expect(owned(app)).toEqual(['music'])
})

it.each(['refuses', 'cancels'] as const)(
    'a store that %s unlocks nothing',
    async (mode) => {
        const { app, phone } = await aPairedHarness()
        phone.billing.setMode(mode)

        await app.dispatch(buyEffect('lava'))

        expect(owned(app)).toEqual([])
    },
)

it('buying from an unreachable store fails with that reason', async () => {
    const { app, phone } = await aPairedHarness()
    phone.billing.setMode('unreachable')

    await expect(app.dispatch(buyEffect('lava'))).rejects.toThrow(
        'storeUnreachable',
    )
})

it.each(PRODUCTS)('%s does not start unless it is owned', async (effect) => {
    const { app } = await aPairedHarness()

    await expect(app.dispatch(startEffect(effect))).rejects.toThrow('notOwned')
})

it('Restore finds what was bought on another phone', async () => {
    const { app, phone } = await aPairedHarness()
    phone.billing.setOwned('lava', true)

    expect(await app.dispatch(restorePurchases())).toEqual(['lava'])
})

it('a launch with the store unreachable keeps what was last verified', async () => {
    const { phone, launch } = await aHomeWithEffects()
    phone.billing.setMode('unreachable')

    expect(owned(await launch())).toEqual(['lava', 'music'])
})

it('a running effect goes on while the store is unreachable', async () => {
    const { app, phone, clock } = await aRunningEffect('lava', 3)

    phone.billing.setMode('unreachable')
    await clock.delay(2 * MINUTE)

    expect(selectRunningSession(app.state())?.effect).toBe('lava')
})

it.each(PRODUCTS)(
    'a refund ends %s within a minute, and restores the room',
    async (effect) => {
        const { phone, bridge, clock, before } = await aRunningEffect(effect, 3)

        phone.billing.setOwned(effect, false)
        await clock.delay(MINUTE)

        expect(visibleStates(bridge)).toEqual(before)
    },
)

it('a refunded effect is locked when the owner comes back to the app', async () => {
    const { app, phone, clock } = await aHomeWithEffects()
    phone.lifecycle.setForeground(false)
    phone.billing.setOwned('lava', false)

    phone.lifecycle.setForeground(true)
    await clock.delay(SECOND)

    expect(owned(app)).toEqual(['music'])
})

it('a slow answer from before a purchase does not undo it', async () => {
    const { app, phone, clock } = await aPairedHarness()
    phone.billing.isOwned = () => clock.delay(SECOND).then(() => false)

    await Promise.all([
        app.dispatch(verifyPurchases()),
        app.dispatch(buyEffect('lava')),
    ])

    expect(owned(app)).toEqual(['lava'])
})

describe('with no store connected', () => {
    async function anAppOnAnOwnersData(where?: 'background') {
        const { phone, killApp } = await aHomeWithEffects()
        killApp()
        const harness = aHarness({
            services: { billing: null, storage: phone.storage },
        })
        const app = harness.start(where)
        await harness.clock.delay(SECOND)
        return app
    }

    it('stored entitlements unlock nothing', async () => {
        expect(owned(await anAppOnAnOwnersData())).toEqual([])
    })

    it('an effect does not start even before the entitlements are checked', async () => {
        const app = await anAppOnAnOwnersData('background')

        await expect(app.dispatch(startEffect('lava'))).rejects.toThrow(
            'notOwned',
        )
    })

    it('there are no prices', async () => {
        const app = await anAppOnAnOwnersData()

        await expect(app.dispatch(loadOffers())).rejects.toThrow('noStore')
    })

    it('nothing can be bought', async () => {
        const app = await anAppOnAnOwnersData()

        await expect(app.dispatch(buyEffect('lava'))).rejects.toThrow('noStore')
    })
})
