import { screen, waitFor } from '@testing-library/react-native'
import { aFakeLight, homeOf } from '../../../dev/fake-bridge/homes'
import { saveSchedule } from '../../store/features/schedules/manage'
import {
    BALCONY,
    BEDSIDE,
    COUNTER,
    FLOOR_LAMP,
    IKEA_BOOKSHELF,
    PANTRY,
    PLUG,
    WARDROBE,
} from '../../test/demoHome'
import { switchingOff } from '../../test/backup'
import { anAlarm } from '../../test/builders'
import { flipSwitch, slideTo, tapLabel, tapText } from '../../test/gestures'
import { dragWheel, perform } from '../../test/lightGestures'
import { atTime, aWakeUp, editAndSync, saveSunrise } from '../../test/schedules'
import { litNames } from '../../test/study'
import { aPairedInstall } from '../../test/wholeApp'

// Points on the colour wheel, which is 280 dp wide.
const RED_EDGE = { x: 280, y: 140 }
const CYAN_EDGE = { x: 0, y: 140 }

/** In mireds. The track runs from warm to cool, so it starts at the coolest white's number. */
const COUNTER_WHITES = { coolest: 153, warmest: 454 }
const SRGB_RED: unknown[] = [expect.closeTo(0.64), expect.closeTo(0.33)]

const findControl = (name: string) => screen.findByRole('adjustable', { name })

it.each([
    ['a plug', PLUG, []],
    ['a plain light', PANTRY, ['Brightness']],
    ['a white light', COUNTER, ['Colour temperature', 'Brightness']],
    ['a colour light', IKEA_BOOKSHELF, ['Colour wheel', 'Brightness']],
])('offers %s only what it can do', async (_, id, expected) => {
    const { openApp } = await aPairedInstall()

    await openApp(`/light?id=${id}`)

    await screen.findByText('This light')
    expect(
        screen
            .queryAllByRole('adjustable')
            .map(({ props }): unknown => props['aria-label']),
    ).toEqual(expected)
})

it('gives a light the colour under the finger', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${IKEA_BOOKSHELF}`)

    await dragWheel(RED_EDGE)

    await waitFor(() => {
        expect(bridge.light(IKEA_BOOKSHELF).xy).toEqual(SRGB_RED)
    })
})

it('ends the warm side of the track at the warmest white of the light', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${COUNTER}`)

    await slideTo('Colour temperature', COUNTER_WHITES.coolest)

    await waitFor(() => {
        expect(bridge.light(COUNTER).ct).toBe(COUNTER_WHITES.warmest)
    })
})

it('offers the colour at which a drag ended to another light', async () => {
    const { bridge, openApp, quitApp } = await aPairedInstall()
    await openApp(`/light?id=${IKEA_BOOKSHELF}`)
    await dragWheel(CYAN_EDGE, RED_EDGE)
    await quitApp()
    await openApp(`/light?id=${BEDSIDE}`)

    await tapLabel(/saturated$/)

    await waitFor(() => {
        expect(bridge.light(BEDSIDE).xy).toEqual(SRGB_RED)
    })
})

it('lists just the schedules that act on the light', async () => {
    const { app, openApp } = await aPairedInstall()
    const other = anAlarm({
        id: 'other',
        ...atTime('09:00'),
        action: switchingOff([FLOOR_LAMP]),
    })
    await editAndSync(
        app,
        saveSunrise(),
        saveSchedule(aWakeUp()),
        saveSchedule(other),
    )

    await openApp(`/light?id=${WARDROBE}`)

    expect(await screen.findByText('Alarm 07:00')).toBeOnTheScreen()
    expect(screen.queryByText('Alarm 09:00')).not.toBeOnTheScreen()
})

it.each([
    ['another app', BALCONY, 'Balcony off', 'Rise and shine'],
    ['the official app', WARDROBE, 'Rise and shine', 'Wind down'],
])(
    'lists just those schedules of %s that act on the light',
    async (_, id, acting, other) => {
        const { openApp } = await aPairedInstall()

        await openApp(`/light?id=${id}`)

        expect(await screen.findByText(acting)).toBeOnTheScreen()
        expect(screen.queryByText(other)).not.toBeOnTheScreen()
    },
)

it('starts a sleep timer from anywhere on its row', async () => {
    const { openApp } = await aPairedInstall()
    await openApp(`/light?id=${FLOOR_LAMP}`)

    await tapText('Turns the light off after a while.')
    await tapLabel('Off in 10 minutes')

    expect(await screen.findByText(/^Turns off in (9|10):/)).toBeOnTheScreen()
})

it('leaves a light out of All off, and says so', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()
    await tapText('Counter')

    await flipSwitch('Leave out of “All off”')
    await tapLabel('Back')
    await tapText('All off')

    expect(
        await screen.findByText('All lights are off, except Counter.'),
    ).toBeOnTheScreen()
    await waitFor(() => {
        expect(litNames(bridge)).toEqual(['Counter'])
    })
})

describe('a screen reader', () => {
    it('finds a name, a role and a value on the colour wheel', async () => {
        const { openApp } = await aPairedInstall()

        await openApp(`/light?id=${FLOOR_LAMP}`)

        expect(await findControl('Colour wheel')).toHaveAccessibilityValue({
            text: /^Orange, \d+% saturated$/,
        })
    })

    it('steps round the wheel past the greens that an old light lacks', async () => {
        const old = {
            ...aFakeLight('color', 'Old', { on: true, xy: [0.409, 0.518] }),
            capabilities: { control: { colorgamuttype: 'B' } },
        }
        const { openApp } = await aPairedInstall({
            home: homeOf({ lights: { 1: old } }),
        })
        await openApp(`/light?id=${FLOOR_LAMP}`)

        for (const text of [/^Lime/, /^Green/, /^Mint/, /^Cyan/]) {
            await perform('Colour wheel', 'increment')

            expect(
                await screen.findByRole('adjustable', { value: { text } }),
            ).toBeOnTheScreen()
        }
    })

    it('dims by about 5% with one swipe', async () => {
        const { openApp } = await aPairedInstall()
        await openApp(`/light?id=${FLOOR_LAMP}`)

        await perform('Brightness', 'decrement')

        expect(await findControl('Brightness')).toHaveAccessibilityValue({
            text: '67%',
        })
    })
})
