import { inProcessDevice } from '../../../dev/world/devices'
import { BRIDGE_HOST } from '../../../dev/world/world'
import { MINUTE, SECOND } from '../../domain/time'
import { anAlarm, aPreset } from '../../test/builders'
import {
    aStrangerAt,
    credentialOf,
    pairAgain,
    recordStatuses,
    REMOTE_ADDRESS,
    setUpRemote,
} from '../../test/connection'
import { aPairedWorld } from '../../test/world'
import { presetSaved } from '../library/librarySlice'
import { switchLights } from '../lights/commands'
import { saveEdit, saveNow } from '../persistence/savedData'
import { syncBridge } from '../placements/sync'
import { saveSchedule } from '../schedules/manage'
import { selectBridge } from './selectors'

describe('"Pair again" shows', () => {
    // A bridge answers a read of its config whatever the credential.
    it('steadily once the credential is revoked', async () => {
        const world = await aPairedWorld()
        const statuses = recordStatuses(world.app)
        world.bridge.switches.latencyMs = 20

        world.bridge.revoke(credentialOf(world))
        await world.clock.delay(2 * MINUTE)

        expect(statuses).toEqual(['local', 'revoked'])
    })

    it('when the phone has lost the credential', async () => {
        const { phone, clock, launch } = await aPairedWorld()
        phone.secrets.items.clear()

        const app = await launch()
        await clock.delay(SECOND)

        expect(app.state().status).toBe('revoked')
    })

    it('when our bridge has a new certificate', async () => {
        const { app, bridge, clock, net } = await aPairedWorld()

        net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock, 'renewed'))
        await clock.delay(5 * SECOND)

        expect(app.state().status).toBe('newCertificate')
    })

    it('when a bridge that was paired over HTTP now serves only HTTPS', async () => {
        const { app, bridge, clock } = await aPairedWorld({
            generation: 'httpOnly',
        })

        bridge.switches.generation = 'httpBlocked'
        await clock.delay(5 * SECOND)

        expect(app.state().status).toBe('newCertificate')
    })
})

describe('"Pair again" does not show', () => {
    it('for another bridge at our address', async () => {
        const world = await aPairedWorld()
        const statuses = recordStatuses(world.app)

        aStrangerAt(world, BRIDGE_HOST)
        await world.clock.delay(10 * SECOND)

        expect(statuses).toEqual(['local', 'offline'])
    })

    it('for a secure store that is locked for a while', async () => {
        const { app, phone, clock } = await aPairedWorld()
        const statuses = recordStatuses(app)

        phone.secrets.setLocked(true)
        phone.network.join('wifi')
        await clock.delay(5 * SECOND)
        phone.secrets.setLocked(false)
        await clock.delay(5 * SECOND)

        expect(statuses).toEqual(['local', 'offline', 'local'])
    })

    it('for one change that the credential has no right to make', async () => {
        const { app, bridge, clock, net } = await aPairedWorld()
        const statuses = recordStatuses(app)
        const device = inProcessDevice(bridge, clock)
        const body = JSON.stringify([{ error: { type: 1 } }])
        net.wifi.set(BRIDGE_HOST, async (request) => ({
            ...(await device(request)),
            ...(request.method === 'PUT' && { body }),
        }))

        await Promise.allSettled([app.dispatch(switchLights('all', false))])

        expect(statuses).toEqual(['local'])
    })
})

describe('pairing the same bridge again', () => {
    it('trusts its new certificate', async () => {
        const world = await aPairedWorld()
        const { app, bridge, clock, net } = world
        net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock, 'renewed'))
        await clock.delay(5 * SECOND)

        await pairAgain(world)
        await clock.delay(SECOND)

        expect(app.state().status).toBe('local')
    })

    it('keeps the library and the remote host', async () => {
        const world = await aPairedWorld()
        await world.app.dispatch(saveEdit(presetSaved(aPreset())))
        await setUpRemote(world)

        await pairAgain(world)

        const state = world.app.state()
        expect(state.saved.library.presets).toEqual([aPreset()])
        expect(selectBridge(state)?.remote?.address).toEqual(REMOTE_ADDRESS)
    })

    it('rewrites the schedules with the new credential', async () => {
        const world = await aPairedWorld()
        const { app, bridge, clock } = world
        const old = credentialOf(world)
        await app.dispatch(saveSchedule(anAlarm()))
        await app.dispatch(syncBridge())
        bridge.revoke(old)
        await clock.delay(5 * SECOND)

        await pairAgain(world)
        await clock.delay(5 * SECOND)

        const schedules = JSON.stringify(bridge.schedules())
        expect(schedules).toContain(credentialOf(world))
        expect(schedules).not.toContain(old)
    })

    it('stores no old credential that it reads in a schedule', async () => {
        const world = await aPairedWorld()
        const { app, bridge, clock, phone } = world
        const old = credentialOf(world)
        await app.dispatch(saveSchedule(anAlarm()))
        await app.dispatch(syncBridge())
        bridge.switches.latencyMs = 20

        await pairAgain(world)
        bridge.switches.refusing = true
        await clock.delay(5 * SECOND)
        await app.dispatch(saveNow())

        expect(JSON.stringify([...phone.storage.items])).not.toContain(old)
    })

    it('is refused over HTTP once it was paired over HTTPS', async () => {
        const world = await aPairedWorld({ generation: 'both' })

        world.bridge.switches.generation = 'httpOnly'

        await expect(pairAgain(world)).rejects.toThrow('notEncrypted')
    })
})
