import { screen, waitFor } from '@testing-library/react-native'
import { BALCONY, FLOOR_LAMP } from '../test/demoHome'
import { flipSwitch, slideTo, tapLabel, tapText } from '../test/gestures'
import { groupNamed } from '../test/presets'
import { aPairedInstall } from '../test/wholeApp'

it('starts a light’s own effect, and says that it runs', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${FLOOR_LAMP}`)

    await tapLabel('Candle')

    expect(await screen.findByText('72% · Candle')).toBeOnTheScreen()
    await waitFor(() => {
        expect(bridge.v2().effects).toEqual({ [FLOOR_LAMP]: 'candle' })
    })
})

it('adds a colour to a gradient', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${BALCONY}`)

    await tapLabel('Colour 3')
    await tapText('Add a colour')

    await waitFor(() => {
        expect(bridge.v2().gradients[BALCONY]).toHaveLength(4)
    })
})

it('shows neither on a bridge without API v2', async () => {
    const { openApp } = await aPairedInstall({ hasV2: false })
    const app = await openApp(`/light?id=${BALCONY}`)

    await waitFor(() => {
        expect(app.state().status).toBe('local')
    })

    expect(screen.queryByText(/Light effects|Gradient/)).not.toBeOnTheScreen()
})

it('plays a room’s dynamic scene at a chosen speed', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    await openApp(`/group?id=${groupNamed(app, 'Living room').id}`)

    await tapLabel('Play Film night')
    await slideTo('Speed', 90)

    await waitFor(() => {
        expect(bridge.v2().palettes.filmNight).toMatchObject({
            isPlaying: true,
            speed: 0.9,
        })
    })
})

it('lists an official wake-up with its time and room', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/schedules')

    expect(
        await screen.findByText(/^Wakes you at 06:45\sBedroom/),
    ).toBeOnTheScreen()
})

it('switches an official wake-up off', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/schedules')

    await flipSwitch('Rise and shine')

    await waitFor(() => {
        expect(bridge.v2().behaviors.wakeUp?.enabled).toBe(false)
    })
})

it('lists an official timer in Today, though it has no set time', async () => {
    const { openApp } = await aPairedInstall()

    await openApp('/today')

    expect(await screen.findByText('Boiled eggs')).toBeOnTheScreen()
})
