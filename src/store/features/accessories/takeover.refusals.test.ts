import { demoHome } from '../../../../dev/fake-bridge/homes/demoHome'
import { nextStepFor } from '../../../domain/accessories/accessoryView'
import { MINUTE } from '../../../domain/time/time'
import {
    anAccessoryHarness,
    setupsOn,
    SWITCH_ID,
} from '../../../test/accessories'
import { keepFailing } from '../../../test/connection'
import { requestTo } from '../../../test/harness'
import { rewriteItems } from '../../sync/syncBridge'
import { deleteAccessorySetup } from './setups'

it('asks what to do when the bridge refuses to take the old set-up back', async () => {
    const { bridge, setUp, edit, view } = await anAccessoryHarness({
        home: demoHome(),
    })
    await setUp(SWITCH_ID, true)
    keepFailing(bridge, 'refusal', requestTo('PUT', '/behavior_instance'))
    await edit(deleteAccessorySetup(SWITCH_ID))

    expect(nextStepFor(view())).toBe('retryOrKeep')
})

it('keeps the old set-up for a retry when the bridge refuses to take it back', async () => {
    const { bridge, setUp, edit } = await anAccessoryHarness({
        home: demoHome(),
    })
    const before = setupsOn(bridge)
    await setUp(SWITCH_ID, true)
    keepFailing(bridge, 'refusal', requestTo('PUT', '/behavior_instance'))
    await edit(deleteAccessorySetup(SWITCH_ID))

    bridge.clearFaults()
    await edit(rewriteItems([SWITCH_ID]))

    expect(setupsOn(bridge)).toEqual(before)
})

it('does not hammer a bridge that refuses to silence a switch', async () => {
    const { bridge, clock, setUp, view } = await anAccessoryHarness({
        home: demoHome(),
    })
    const isSilencing = requestTo('PUT', '/behavior_instance')
    keepFailing(bridge, 'refusal', isSilencing)

    await setUp(SWITCH_ID, true)
    await clock.delay(MINUTE / 2)

    expect(bridge.requests.filter(isSilencing).length).toBeLessThan(10)
    expect(nextStepFor(view())).toBe('release')
})
