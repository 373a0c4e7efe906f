import { MINUTE, SECOND } from '../../domain/time/time'
import { aPreset } from '../../test/builders'
import { aHomeWithEffects } from '../../test/effects'
import { aPairedHarness, requestTo } from '../../test/harness'
import { ownSceneIds } from '../../test/onBridge'
import { firstIds, statesOf } from '../../test/presets'
import { presetSaved } from '../core/userData/userDataSlice'
import { startEffect } from '../features/effects/session'
import { syncBridge } from './syncBridge'

it('stores no scene for a preset that the phone could not store', async () => {
    const { app, bridge, phone, clock } = await aPairedHarness()
    phone.storage.faults.failsWrites = true

    app.dispatch(
        presetSaved(aPreset({ states: statesOf(firstIds(5), { on: true }) })),
    )
    await clock.delay(2 * MINUTE)

    expect(ownSceneIds(bridge)).toEqual([])
})

it('removes the scene of an effect that failed to start during a round', async () => {
    const { app, bridge, clock } = await aHomeWithEffects()
    // The round has read the scenes, and then waits out three timeouts.
    for (const fault of ['lostRequest', 'lostReply', 'lostRequest'] as const)
        bridge.failNext(fault, requestTo('GET', '/sensors'))
    const round = app.dispatch(syncBridge())
    await clock.delay(SECOND)

    bridge.failNext('truncated', requestTo('POST', '/scenes'))
    await expect(app.dispatch(startEffect('lava'))).rejects.toThrow('badReply')
    await round
    await clock.delay(2 * MINUTE)

    expect(ownSceneIds(bridge)).toEqual([])
})
