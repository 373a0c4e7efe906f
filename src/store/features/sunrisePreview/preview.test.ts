import { SECOND } from '../../../domain/time/time'
import {
    BEDSIDE,
    FLOOR_LAMP,
    IKEA_BOOKSHELF,
    PANTRY,
    WARDROBE,
} from '../../../test/demoHome'
import { statesOf } from '../../../test/presets'
import {
    aScheduleHarness,
    DEEP_RED,
    saveSunrise,
    SUNRISE,
} from '../../../test/schedules'
import { previewSunrise } from './preview'

const IDS = [FLOOR_LAMP, IKEA_BOOKSHELF, PANTRY, BEDSIDE, WARDROBE]

async function aPreview() {
    const harness = await aScheduleHarness()
    const { app, bridge, clock, edit } = harness
    await edit(saveSunrise(statesOf(IDS, { on: true, bri: 220, ct: 250 })))
    const looks = () => IDS.map((id) => bridge.light(id))
    const before = looks()
    const controller = new AbortController()
    const playing = app().dispatch(previewSunrise(SUNRISE, controller.signal))

    async function looksAfterwards() {
        await playing
        await clock.delay(2 * SECOND)
        return looks()
    }
    return { ...harness, before, controller, looksAfterwards }
}

it('plays from deep red to the preset in 20 seconds', async () => {
    const { bridge, clock } = await aPreview()

    await clock.delay(0.8 * SECOND)
    expect(bridge.light(FLOOR_LAMP)).toMatchObject({ bri: 1, xy: DEEP_RED })
    await clock.delay(19 * SECOND)
    expect(bridge.light(FLOOR_LAMP)).toMatchObject({ bri: 220, ct: 250 })
})

it('restores lit and dark lights afterwards', async () => {
    const { before, looksAfterwards } = await aPreview()

    expect(await looksAfterwards()).toEqual(before)
})

it('restores them when it is stopped halfway', async () => {
    const { clock, controller, before, looksAfterwards } = await aPreview()

    await clock.delay(8 * SECOND)
    controller.abort()

    expect(await looksAfterwards()).toEqual(before)
})

it('restores them when the owner leaves the app', async () => {
    const { clock, phone, before, looksAfterwards } = await aPreview()

    await clock.delay(14 * SECOND)
    phone.lifecycle.setForeground(false)

    expect(await looksAfterwards()).toEqual(before)
})

it('leaves off a light that someone switches off meanwhile', async () => {
    const { bridge, clock, looksAfterwards } = await aPreview()

    await clock.delay(5 * SECOND)
    bridge.setLight(FLOOR_LAMP, { on: false })
    await looksAfterwards()

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})
