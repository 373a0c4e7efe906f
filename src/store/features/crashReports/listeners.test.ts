import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { SECOND } from '../../../domain/time/time'
import {
    credentialOf,
    pairAgain,
    REMOTE_HOST,
    setUpRemote,
} from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'

it('keeps the credential, the bridge id and both hosts out of reports', async () => {
    const harness = await aPairedHarness()
    await setUpRemote(harness)

    harness.start('background')
    await harness.clock.delay(SECOND)

    expect(harness.phone.crashReports.privateTexts()).toEqual([
        credentialOf(harness),
        harness.bridge.id,
        BRIDGE_HOST,
        REMOTE_HOST,
    ])
})

it('keeps the old credential out too, which still works after pairing again', async () => {
    const harness = await aPairedHarness()
    const old = credentialOf(harness)

    await pairAgain(harness)
    await harness.clock.delay(SECOND)

    expect(harness.phone.crashReports.privateTexts()).toEqual(
        expect.arrayContaining([old, credentialOf(harness)]),
    )
})

it('learns the credential once a locked phone gives it up', async () => {
    const harness = await aPairedHarness()
    const { phone, clock } = harness
    phone.secrets.setLocked(true)
    await harness.launch()
    await clock.delay(SECOND)

    phone.secrets.setLocked(false)
    await clock.delay(5 * SECOND)

    expect(phone.crashReports.privateTexts()).toContain(credentialOf(harness))
})
