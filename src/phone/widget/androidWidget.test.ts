import { delay } from 'es-toolkit'
import type { WidgetButton, WidgetContent } from '../../services/widget'
import { drawn, drawings, runTask } from '../../test/nativeWidget'
import { androidWidget } from './androidWidget'

jest.mock('react-native-android-widget', () =>
    jest
        .requireActual<typeof import('../../test/nativeWidget')>(
            '../../test/nativeWidget',
        )
        .libraryOnAndroid(),
)

const BUTTONS: WidgetButton[] = [
    {
        key: 'preset:a',
        kind: 'preset',
        label: 'Sunset',
        colors: ['#ff8800', '#aa00ff'],
    },
    {
        key: 'preset:b',
        kind: 'preset',
        label: '<Küche> & 🌙',
        colors: ['#ffffff'],
    },
    { key: 'group:1', kind: 'toggle', label: 'Hall', colors: [] },
    { key: 'allOff', kind: 'allOff', label: 'All off', colors: [] },
]
const TAP = {
    widgetAction: 'WIDGET_CLICK',
    clickActionData: '{"key":"group:1"}',
}

const press = jest.fn()
let content: WidgetContent

beforeEach(() => {
    drawings.length = 0
    press.mockReset()
    content = {
        buttons: BUTTONS,
        failure: null,
        texts: { setUp: 'Choose buttons', failed: 'That did not work' },
        bridgeId: null,
        routes: [],
        plans: {},
    }
    androidWidget.register({ press, content: () => Promise.resolve(content) })
})

it.each([1, 2, 3, 4])(
    'draws %i buttons, each with its label and key',
    async (count) => {
        content.buttons = BUTTONS.slice(0, count)

        await runTask({ widgetAction: 'WIDGET_ADDED' })

        expect(drawn('text')).toEqual(content.buttons.map(({ label }) => label))
        expect(drawn('clickActionData')).toEqual(
            content.buttons.map(({ key }) => ({ key })),
        )
    },
)

it('leads to its settings while it has no buttons', async () => {
    content.buttons = []

    await runTask({ widgetAction: 'WIDGET_ADDED' })

    expect(drawn('text')).toEqual(['Choose buttons'])
    expect(drawn('clickActionData')).toEqual([
        { uri: 'evenglow://widget-settings' },
    ])
})

it('paints a preset in its colours', async () => {
    await runTask({ widgetAction: 'WIDGET_ADDED' })

    expect(drawn('svgString')[0]).toMatch(/#ff8800.*#aa00ff/)
})

it('has a light and a dark version', async () => {
    await runTask({ widgetAction: 'WIDGET_ADDED' })

    expect(drawings[0]).toMatchObject({
        light: { props: { backgroundColor: '#FFF8F4' } },
        dark: { props: { backgroundColor: '#19120C' } },
    })
})

it.each([
    [100, [4]],
    [200, [2, 2]],
])('at a height of %i dp has rows of %j', async (height, rows) => {
    await runTask({ widgetAction: 'WIDGET_RESIZED', height })

    expect(
        drawings[0]?.light.children?.map((row) => row.children?.length),
    ).toEqual(rows)
})

it('is redrawn when the app shows new content', async () => {
    await androidWidget.show({ ...content, buttons: BUTTONS.slice(2) })
    await delay(0)

    expect(drawn('text')).toEqual(['Hall', 'All off'])
})

it('waits for a press before it draws the outcome', async () => {
    press.mockImplementation(async () => {
        await delay(1)
        content = { ...content, failure: 'Bridge not reachable' }
    })

    await runTask(TAP)

    expect(drawn('text')).toContain('Bridge not reachable')
})

it('shows a failure when a press throws', async () => {
    press.mockRejectedValue(new Error('broken'))

    await runTask(TAP)

    expect(drawn('text')).toContain('That did not work')
})
