import { MINUTE } from '../../../domain/time/time'
import { outcomesIn } from '../../../test/background'
import { statusesIn } from '../../../test/backup'
import { anAlarm } from '../../../test/builders'
import { anInstallation, SAMPLE_HOME } from '../../../test/installations'
import { heldBy, patternsOn } from '../../../test/onBridge'
import bridgeChangeV1 from '../../../test/samples/installation-v1-bridge-change.json'
import unfinishedV1 from '../../../test/samples/installation-v1-unfinished.json'
import { litNames } from '../../../test/study'
import { applyPreset } from '../../features/presets/apply'

describe('what version 1 left unfinished', () => {
    it('is finished: a moved alarm, a refused one and a deletion', async () => {
        const { bridge, open } = await anInstallation(unfinishedV1)

        expect(statusesIn(await open())).toEqual({
            'wake-up': 'active',
            refused: 'active',
        })
        expect(patternsOn(bridge)).toEqual([
            'PT00:01:00',
            'PT00:01:00',
            'W127/T06:44:55',
            'W127/T22:00:00',
        ])
        expect(heldBy(bridge).scenes).toBe(5)
    })

    it('shows as failed while offline', async () => {
        const { phone, open } = await anInstallation(unfinishedV1)
        phone.network.join('none')

        expect(statusesIn(await open())).toEqual({
            'wake-up': 'failed',
            refused: 'failed',
            deleted: 'failed',
        })
    })

    it('keeps the reason why a geofence event failed', async () => {
        const { open } = await anInstallation(unfinishedV1)

        expect(outcomesIn((await open()).app)).toEqual([
            { kind: 'failed', errorCode: 'tooLate' },
        ])
    })

    it('runs what it can of a change of bridge, beside what was made meanwhile', async () => {
        const { saved } = bridgeChangeV1
        const library = { ...saved.library, schedules: [anAlarm()] }
        const sample = { ...bridgeChangeV1, saved: { ...saved, library } }
        const { bridge, open } = await anInstallation(sample, {
            parts: { lights: { 1: SAMPLE_HOME.lights[3] } },
        })

        const harness = await open()
        await harness.app.dispatch(applyPreset('evening'))

        expect(litNames(bridge)).toEqual(['Sofa'])
        expect(statusesIn(harness)).toEqual({
            'wake-up': 'failed',
            alarm: 'active',
        })
    })

    it('ends a change of bridge once the lights have joined', async () => {
        const { 3: sofa, ...others } = SAMPLE_HOME.lights
        const { bridge, clock, open } = await anInstallation(bridgeChangeV1, {
            parts: { lights: { 1: sofa } },
        })
        await open()

        for (const light of Object.values(others)) bridge.joinLight(light)
        await clock.delay(MINUTE)

        expect(Object.values(bridge.groups())).toMatchObject([
            { name: 'Bedroom', lights: ['2', '3'] },
        ])
        expect(patternsOn(bridge)).toEqual([
            'PT00:01:00',
            'PT00:01:00',
            'W127/T06:29:55',
        ])
    })
})
