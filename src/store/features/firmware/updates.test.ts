import { once } from 'es-toolkit'
import { homeOf } from '../../../../dev/fake-bridge/homes'
import type { Update } from '../../../../dev/fake-bridge/simulation/firmware'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { COUNTER } from '../../../test/demoHome'
import { aPairedHarness, recordValues, requestTo } from '../../../test/harness'
import { selectIsOutdated } from '../../core/home/selectors'
import type { RootState } from '../../types'
import {
    selectFirmware,
    selectIsBridgeRestarting,
    selectIsBridgeUpdating,
} from './selectors'
import { checkForUpdates, installUpdates, refreshFirmware } from './updates'

const NEW_VERSION = '1973038060'

const showsFault = (state: RootState) =>
    (state.status === 'offline' || selectIsOutdated(state)) &&
    !selectIsBridgeRestarting(state)

async function aReadyUpdate(update: Update = { bridge: NEW_VERSION }) {
    const harness = await aPairedHarness()
    harness.bridge.offerUpdate(update)
    await harness.app.dispatch(checkForUpdates())
    await harness.clock.delay(10 * SECOND)
    await harness.app.dispatch(refreshFirmware())
    return harness
}

it('finds the updates of the bridge and its lights', async () => {
    const { app } = await aReadyUpdate({
        bridge: NEW_VERSION,
        lightIds: [COUNTER],
    })

    expect(selectFirmware(app.state())).toMatchObject({
        state: 'ready',
        bridge: { state: 'ready' },
        devices: [{ name: 'Counter', state: 'ready' }],
    })
})

it('lists a motion sensor once, under its own name', async () => {
    const part = (name: string, cluster: string, primary: boolean) => ({
        name,
        uniqueid: `02:00:00:00:00:00:00:01-02-${cluster}`,
        capabilities: { primary },
        swupdate: { state: 'transferring' },
    })
    const sensors = {
        2: part('Temperature', '0402', false),
        3: part('Porch', '0406', true),
    }
    const { app } = await aPairedHarness({
        home: homeOf({ lights: {}, sensors }),
    })

    await app.dispatch(refreshFirmware())

    expect(selectFirmware(app.state())?.devices).toMatchObject([
        { name: 'Porch', state: 'downloading' },
    ])
})

it('claims nothing about a bridge that is too old to tell', async () => {
    const { app } = await aPairedHarness({ apiVersion: '1.16.0' })

    await app.dispatch(refreshFirmware())

    expect(selectFirmware(app.state())?.state).toBeNull()
})

describe('installing', () => {
    describe.each(['slowReply', 'lostReply'] as const)('with a %s', (fault) => {
        const afterInstalling = once(async () => {
            const { app, bridge, clock } = await aReadyUpdate()
            const faults = recordValues(app, showsFault)
            const restarting = recordValues(app, selectIsBridgeRestarting)
            bridge.failNext(fault, requestTo('PUT', '/config'))

            await app.dispatch(installUpdates())
            await clock.delay(MINUTE)
            return {
                app,
                faults,
                restarting,
                openStreams: bridge.streams.openCount(),
            }
        })

        it('shows a restart', async () => {
            const { restarting } = await afterInstalling()

            expect(restarting).toEqual([false, true, false])
        })

        it('shows no fault', async () => {
            const { faults } = await afterInstalling()

            expect(faults).toEqual([false])
        })

        it('ends with the new version', async () => {
            const { app } = await afterInstalling()

            expect(selectFirmware(app.state())?.bridge).toEqual({
                state: 'upToDate',
                version: NEW_VERSION,
            })
        })

        it('opens the event stream again', async () => {
            const { openStreams } = await afterInstalling()

            expect(openStreams).toBe(1)
        })
    })

    it('reads Offline if the bridge never returns', async () => {
        const { app, bridge, clock } = await aReadyUpdate()
        await app.dispatch(installUpdates())

        bridge.switches.unreachable = true
        await clock.delay(16 * MINUTE)

        expect(showsFault(app.state())).toBe(true)
    })

    it('expects no restart for an update of lights alone', async () => {
        const { app } = await aReadyUpdate({ lightIds: [COUNTER] })

        await app.dispatch(installUpdates())

        expect(selectFirmware(app.state())?.state).toBe('installing')
        expect(selectIsBridgeUpdating(app.state())).toBe(false)
    })

    it('fails, and expects no restart, when the bridge refuses', async () => {
        const { app, bridge } = await aReadyUpdate()
        bridge.switches.refusing = true

        await expect(app.dispatch(installUpdates())).rejects.toThrow('refused')

        expect(selectIsBridgeUpdating(app.state())).toBe(false)
    })
})
