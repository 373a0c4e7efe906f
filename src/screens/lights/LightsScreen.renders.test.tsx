import { screen, waitFor } from '@testing-library/react-native'
import { noop } from 'es-toolkit'
import { BRIDGE_HOST } from '../../../dev/harness/harness'
import { refreshHome } from '../../store/core/home/refresh'
import { COUNTER } from '../../test/demoHome'
import { isSwitchOn } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

/** Returns a function that lists the sliders that have re-rendered since, which shows in new props. */
async function watchRows() {
    await screen.findByText('Local')
    const sliders = () =>
        screen.getAllByRole('adjustable').map(({ props }) => props)
    const before = new Set(sliders())
    return () =>
        sliders()
            .filter((props) => !before.has(props))
            .map((props): unknown => props['aria-label'])
}

it('draws the list before any reply', async () => {
    const { net, openApp } = await aPairedInstall()
    net.wifi.set(BRIDGE_HOST, () => new Promise(noop))

    await openApp()

    expect(
        await screen.findByRole('button', { name: /Floor lamp.*72%/ }),
    ).toBeOnTheScreen()
})

it('renders no unrelated row when one light changes', async () => {
    const { bridge, openApp } = await aPairedInstall()
    const app = await openApp()
    const redrawn = await watchRows()

    bridge.setLight(COUNTER, { on: false })
    await app.dispatch(refreshHome())

    await waitFor(() => {
        expect(isSwitchOn('Counter')).toBe(false)
    })
    expect(redrawn()).toEqual([
        'Kitchen brightness',
        'Counter brightness',
        'Downstairs brightness',
    ])
})

it('renders no row for a poll that finds nothing new', async () => {
    const { clock, openApp } = await aPairedInstall()
    const app = await openApp()
    const redrawn = await watchRows()

    await app.dispatch(refreshHome())
    await clock.delay(0)

    expect(redrawn()).toEqual([])
})
