import { BRIDGE_HOST } from '../../dev/world/world'
import { SECOND } from '../domain/time'
import {
    credentialOf,
    pairAgain,
    REMOTE_HOST,
    setUpRemote,
} from '../test/connection'
import { aPairedWorld } from '../test/world'

it('keeps the credential, the bridge id and both hosts out of reports', async () => {
    const world = await aPairedWorld()
    await setUpRemote(world)

    world.start('background')
    await world.clock.delay(SECOND)

    expect(world.phone.crashReports.privateTexts()).toEqual([
        credentialOf(world),
        world.bridge.id,
        BRIDGE_HOST,
        REMOTE_HOST,
    ])
})

it('keeps the old credential out too, which still works after pairing again', async () => {
    const world = await aPairedWorld()
    const old = credentialOf(world)

    await pairAgain(world)
    await world.clock.delay(SECOND)

    expect(world.phone.crashReports.privateTexts()).toEqual(
        expect.arrayContaining([old, credentialOf(world)]),
    )
})

it('learns the credential once a locked phone gives it up', async () => {
    const world = await aPairedWorld()
    const { phone, clock } = world
    phone.secrets.setLocked(true)
    await world.launch()
    await clock.delay(SECOND)

    phone.secrets.setLocked(false)
    await clock.delay(5 * SECOND)

    expect(phone.crashReports.privateTexts()).toContain(credentialOf(world))
})
