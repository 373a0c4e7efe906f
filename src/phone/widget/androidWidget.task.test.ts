import { aWidgetHarness } from '../../test/background'
import { BALCONY, BEDSIDE, COUNTER, ENTRANCE } from '../../test/demoHome'
import { drawings, drawn, runTask, tapTile } from '../../test/nativeWidget'
import { androidWidget } from './androidWidget'

jest.mock('react-native-android-widget', () =>
    jest
        .requireActual<typeof import('../../test/nativeWidget')>(
            '../../test/nativeWidget',
        )
        .libraryOnAndroid(),
)

const LABELS = ['Evening', 'Kitchen', 'Balcony', 'All off']

async function aClosedApp() {
    const harness = await aWidgetHarness({
        services: { widget: androidWidget },
    })
    await harness.closeApp()

    /** The system starts a new process, runs the task at once, and ends the process with it. */
    async function tap(label: string) {
        harness.start('background')
        await tapTile(label)
        harness.killApp()
    }
    return { ...harness, tap }
}

it.each([
    ['Evening', BEDSIDE, { on: true, bri: 200 }],
    ['Kitchen', COUNTER, { on: false }],
    ['Balcony', BALCONY, { on: true }],
    ['All off', ENTRANCE, { on: false }],
])(
    'carries out "%s" from stored data, with no screen',
    async (label, lightId, state) => {
        const { tap, bridge } = await aClosedApp()

        await tap(label)

        expect(bridge.lights()[lightId]?.state).toMatchObject(state)
        expect(drawn('text')).toEqual(LABELS)
    },
)

it.each(LABELS)('shows that "%s" could not reach the bridge', async (label) => {
    const { tap, bridge } = await aClosedApp()
    bridge.switches.unreachable = true

    await tap(label)

    expect(drawn('text')).toEqual([...LABELS, 'The bridge cannot be reached.'])
})

it('draws a newly placed widget from stored data', async () => {
    const { start } = await aClosedApp()
    drawings.length = 0

    start('background')
    await runTask({ widgetAction: 'WIDGET_ADDED' })

    expect(drawn('text')).toEqual(LABELS)
})

it('names a storage failure, and does not ask to be set up again', async () => {
    const { tap, phone } = await aClosedApp()
    phone.storage.faults.failsReads = true

    await tap('All off')

    expect(drawn('text')).toEqual([expect.stringContaining('storage failed')])
})
