import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { anAlarm, aPreset } from '../../../test/builders'
import {
    aStrangerAt,
    credentialOf,
    pairAgain,
    recordStatuses,
    REMOTE_ADDRESS,
    setUpRemote,
} from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'
import { selectBridge } from '../../core/connection/selectors'
import { switchLights } from '../../core/lights/commands'
import { saveNow } from '../../core/persistence/savedData'
import { saveEdit } from '../../core/userData/saveEdit'
import { presetSaved } from '../../core/userData/userDataSlice'
import { syncBridge } from '../../sync/syncBridge'
import { saveSchedule } from '../schedules/manage'

describe('"Pair again" shows', () => {
    // A bridge answers a read of its config whatever the credential.
    it('steadily once the credential is revoked', async () => {
        const harness = await aPairedHarness()
        const statuses = recordStatuses(harness.app)
        harness.bridge.switches.latencyMs = 20

        harness.bridge.revoke(credentialOf(harness))
        await harness.clock.delay(2 * MINUTE)

        expect(statuses).toEqual(['local', 'revoked'])
    })

    it('when the phone has lost the credential', async () => {
        const { phone, clock, launch } = await aPairedHarness()
        phone.secrets.items.clear()

        const app = await launch()
        await clock.delay(SECOND)

        expect(app.state().status).toBe('revoked')
    })

    it('when our bridge has a new certificate', async () => {
        const { app, bridge, clock, net } = await aPairedHarness()

        net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock, 'renewed'))
        await clock.delay(5 * SECOND)

        expect(app.state().status).toBe('newCertificate')
    })

    it('when a bridge that was paired over HTTP now serves only HTTPS', async () => {
        const { app, bridge, clock } = await aPairedHarness({
            generation: 'httpOnly',
        })

        bridge.switches.generation = 'httpBlocked'
        await clock.delay(5 * SECOND)

        expect(app.state().status).toBe('newCertificate')
    })
})

describe('"Pair again" does not show', () => {
    it('for another bridge at our address', async () => {
        const harness = await aPairedHarness()
        const statuses = recordStatuses(harness.app)

        aStrangerAt(harness, BRIDGE_HOST)
        await harness.clock.delay(10 * SECOND)

        expect(statuses).toEqual(['local', 'offline'])
    })

    it('for a secure store that is locked for a while', async () => {
        const { app, phone, clock } = await aPairedHarness()
        const statuses = recordStatuses(app)

        phone.secrets.setLocked(true)
        phone.network.join('wifi')
        await clock.delay(5 * SECOND)
        phone.secrets.setLocked(false)
        await clock.delay(5 * SECOND)

        expect(statuses).toEqual(['local', 'offline', 'local'])
    })

    it('for one change that the credential has no right to make', async () => {
        const { app, bridge, clock, net } = await aPairedHarness()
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
        const harness = await aPairedHarness()
        const { app, bridge, clock, net } = harness
        net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock, 'renewed'))
        await clock.delay(5 * SECOND)

        await pairAgain(harness)
        await clock.delay(SECOND)

        expect(app.state().status).toBe('local')
    })

    it('keeps the user data and the remote host', async () => {
        const harness = await aPairedHarness()
        await harness.app.dispatch(saveEdit(presetSaved(aPreset())))
        await setUpRemote(harness)

        await pairAgain(harness)

        const state = harness.app.state()
        expect(state.saved.userData.presets).toEqual([aPreset()])
        expect(selectBridge(state)?.remote?.address).toEqual(REMOTE_ADDRESS)
    })

    it('rewrites the schedules with the new credential', async () => {
        const harness = await aPairedHarness()
        const { app, bridge, clock } = harness
        const old = credentialOf(harness)
        await app.dispatch(saveSchedule(anAlarm()))
        await app.dispatch(syncBridge())
        bridge.revoke(old)
        await clock.delay(5 * SECOND)

        await pairAgain(harness)
        await clock.delay(5 * SECOND)

        const schedules = JSON.stringify(bridge.schedules())
        expect(schedules).toContain(credentialOf(harness))
        expect(schedules).not.toContain(old)
    })

    it('stores no old credential that it reads in a schedule', async () => {
        const harness = await aPairedHarness()
        const { app, bridge, clock, phone } = harness
        const old = credentialOf(harness)
        await app.dispatch(saveSchedule(anAlarm()))
        await app.dispatch(syncBridge())
        bridge.switches.latencyMs = 20

        await pairAgain(harness)
        bridge.switches.refusing = true
        await clock.delay(5 * SECOND)
        await app.dispatch(saveNow())

        expect(JSON.stringify([...phone.storage.items])).not.toContain(old)
    })

    it('is refused over HTTP once it was paired over HTTPS', async () => {
        const harness = await aPairedHarness({ generation: 'both' })

        harness.bridge.switches.generation = 'httpOnly'

        await expect(pairAgain(harness)).rejects.toThrow('notEncrypted')
    })
})
