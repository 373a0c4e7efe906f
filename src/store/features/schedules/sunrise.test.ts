import type { LightState } from '../../../domain/lights/light'
import type { Preset } from '../../../domain/presets/preset'
import { DAY, MINUTE } from '../../../domain/time/time'
import {
    BEDSIDE,
    FLOOR_LAMP,
    FLOOR_LAMP_BRI,
    IKEA_BOOKSHELF,
    WARDROBE,
} from '../../../test/demoHome'
import { WARMEST_CT } from '../../../test/lights'
import {
    aScheduleHarness,
    aWakeUp,
    DEEP_RED,
    saveSunrise,
} from '../../../test/schedules'
import { saveSchedule } from './manage'

const WHITE = { on: true, bri: 254, ct: 250 }

async function aMorning(states: Preset['states'], isSunrise = true) {
    const harness = await aScheduleHarness()
    await harness.edit(
        saveSunrise(states),
        saveSchedule(aWakeUp({ isSunrise })),
    )
    await harness.closeApp()

    async function lookAt(time: string, lightId: string) {
        await harness.waitUntil(`2027-01-13T${time}+01:00`)
        return harness.bridge.light(lightId)
    }
    return { ...harness, lookAt }
}

it('takes a colour light from deep red through amber to the preset', async () => {
    const { lookAt } = await aMorning({ [BEDSIDE]: WHITE })

    expect(await lookAt('06:30', BEDSIDE)).toMatchObject({
        bri: 1,
        xy: DEEP_RED,
    })
    const [x, y] = (await lookAt('06:47', BEDSIDE)).xy ?? []
    // A candle's flame, at about 1,700 K.
    expect([x, y]).toEqual([
        expect.closeTo(0.56, 1.4),
        expect.closeTo(0.4, 1.4),
    ])
    expect(await lookAt('07:00', BEDSIDE)).toMatchObject(WHITE)
})

it('starts a white light at its warmest', async () => {
    const { lookAt } = await aMorning({ [WARDROBE]: WHITE })

    expect(await lookAt('06:30', WARDROBE)).toMatchObject({
        bri: 1,
        ct: WARMEST_CT,
    })
    expect(await lookAt('07:00', WARDROBE)).toMatchObject(WHITE)
})

it('leaves off a light that someone switches off on the way', async () => {
    const { bridge, lookAt } = await aMorning({
        [BEDSIDE]: WHITE,
        [WARDROBE]: WHITE,
    })
    await lookAt('06:40', BEDSIDE)

    bridge.setLight(BEDSIDE, { on: false })

    expect((await lookAt('07:05', BEDSIDE)).on).toBe(false)
})

it('reaches the preset though the bridge restarts on the way', async () => {
    const { bridge, lookAt } = await aMorning({ [BEDSIDE]: WHITE })
    await lookAt('06:40', BEDSIDE)

    bridge.restart()

    expect(await lookAt('07:00', BEDSIDE)).toMatchObject(WHITE)
})

describe.each([
    ['a sunrise', true],
    ['an even fade', false],
])('in %s', (_, isSunrise) => {
    it('a lit light falls from where it is, while a dark one rises from its minimum', async () => {
        const dim = { ...WHITE, bri: 51 }
        const { bridge, clock, lookAt } = await aMorning(
            { [BEDSIDE]: dim, [WARDROBE]: dim },
            isSunrise,
        )
        await lookAt('06:29', BEDSIDE)
        bridge.setLight(BEDSIDE, { on: true, bri: 254 })
        await lookAt('06:30', BEDSIDE)
        const levels = []

        for (let step = 0; step < 4; step += 1) {
            levels.push([bridge.light(BEDSIDE).bri, bridge.light(WARDROBE).bri])
            await clock.delay(10 * MINUTE)
        }

        expect(levels).toEqual([
            [254, 1],
            [186, 18],
            [119, 34],
            [51, 51],
        ])
    })

    it('each morning decides anew whether a light is lit', async () => {
        const { bridge, clock, lookAt } = await aMorning(
            { [FLOOR_LAMP]: WHITE },
            isSunrise,
        )
        expect((await lookAt('06:30', FLOOR_LAMP)).bri).toBe(FLOOR_LAMP_BRI)

        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(DAY / 2)
        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(DAY / 2)

        expect(bridge.light(FLOOR_LAMP)).toMatchObject({ on: true, bri: 1 })
    })

    it('a lit light in the colour loop gets its colour', async () => {
        const { bridge, lookAt } = await aMorning(
            { [FLOOR_LAMP]: WHITE },
            isSunrise,
        )

        bridge.call('PUT', `/lights/${FLOOR_LAMP}/state`, {
            effect: 'colorloop',
        })

        expect(await lookAt('07:00', FLOOR_LAMP)).toEqual({
            ...WHITE,
            colormode: 'ct',
        })
    })

    it('a lit IKEA light gets both brightness and colour', async () => {
        const look: LightState = { on: true, bri: 254, xy: [0.45, 0.4] }
        const { lookAt } = await aMorning({ [IKEA_BOOKSHELF]: look }, isSunrise)

        expect(await lookAt('07:00', IKEA_BOOKSHELF)).toMatchObject(look)
    })
})
