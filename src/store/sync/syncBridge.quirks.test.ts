import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time/time'
import { anAlarm, anEvent } from '../../test/builders'
import { WARDROBE } from '../../test/demoHome'
import { requestTo } from '../../test/harness'
import {
    firingsOf,
    heldBy,
    NOTHING_HELD,
    ownSceneIds,
    writesDuring,
} from '../../test/onBridge'
import { firstIds, statesOf } from '../../test/presets'
import {
    aDuskAlarm,
    aScheduleHarness,
    aSunlitHarness,
    aTimer,
    atTime,
    aWakeUp,
    saveSunrise,
} from '../../test/schedules'
import { saveSchedule, startTimer } from '../features/schedules/manage'
import { rewriteItems } from './syncBridge'

describe('on diyHue', () => {
    const DIY_HUE = { quirks: { diyHueSchedules: true } }

    it.each([
        ['an alarm', saveSchedule(anAlarm())],
        ['a timer', startTimer(aTimer())],
        ['an event', saveSchedule(anEvent())],
    ])('%s fires', async (_, save) => {
        const { bridge, clock, edit, closeApp } =
            await aScheduleHarness(DIY_HUE)

        await edit(save)
        await closeApp()
        await clock.delay(DAY)

        expect(firingsOf(bridge)).toHaveLength(1)
    })

    it('an event that stays enabled after it fired reads past', async () => {
        const { bridge, clock, edit, status } = await aScheduleHarness(DIY_HUE)
        await edit(saveSchedule(anEvent({ at: '2027-01-12T18:01:00Z' })))

        await clock.delay(3 * MINUTE)

        expect(firingsOf(bridge)).toHaveLength(1)
        expect(status()).toEqual({ kind: 'past' })
    })

    it('an event that stays enabled after it fired is cleared away', async () => {
        const { bridge, clock, edit } = await aScheduleHarness(DIY_HUE)
        await edit(saveSchedule(anEvent({ at: '2027-01-12T18:01:00Z' })))

        await clock.delay(3 * MINUTE)

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })
})

describe.each(['dropsDefault', 'addsDefault'] as const)(
    'on a bridge whose scenes have the quirk %s for transitions',
    (sceneTransitions) => {
        it('a fade and a plain alarm are not written again', async () => {
            const { bridge, edit } = await aScheduleHarness({
                quirks: { sceneTransitions },
            })
            await edit(
                saveSunrise(),
                saveSchedule(aWakeUp()),
                saveSchedule(anAlarm({ id: 'plain' })),
            )

            const writes = await writesDuring(bridge, () =>
                edit(rewriteItems(['alarm', 'plain'])),
            )

            expect(writes).toEqual([])
        })

        it('a fade that is only made shorter ends sooner', async () => {
            const { bridge, edit, closeApp, waitUntil } =
                await aScheduleHarness({ quirks: { sceneTransitions } })
            await edit(saveSunrise(), saveSchedule(aWakeUp()))

            await edit(
                saveSchedule(aWakeUp({ ...atTime('06:45'), fadeMin: 15 })),
            )
            await closeApp()
            await waitUntil('2027-01-13T06:45+01:00')

            expect(bridge.light(WARDROBE).bri).toBe(254)
        })
    },
)

describe('on a bridge with opaque owners', () => {
    const quirks = { opaqueOwners: true }

    it('a dusk alarm still fires today when its look is edited during the delay', async () => {
        const { bridge, clock, edit, closeApp, waitUntil, reopen } =
            await aSunlitHarness({ quirks, now: '2027-01-12T15:00+01:00' })
        await edit(saveSchedule(aDuskAlarm(60)))
        await closeApp()
        await waitUntil('2027-01-12T16:00+01:00')
        await reopen()

        await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))
        await closeApp()
        await clock.delay(HOUR)

        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 90 })
    })

    it('a scene whose reply was lost is not taken for another phone’s', async () => {
        const { app, bridge, clock, edit, upon, killApp, reopen } =
            await aScheduleHarness({ quirks })
        const saveLook = (bri: number) =>
            saveSunrise(statesOf(firstIds(5), { on: true, bri }))
        await edit(saveLook(254))
        upon(requestTo('POST', 'scenes'), killApp)

        await app().dispatch(saveLook(90))
        await clock.delay(SECOND)
        await reopen()

        expect(ownSceneIds(bridge)).toHaveLength(1)
    })
})
