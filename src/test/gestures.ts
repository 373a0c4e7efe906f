import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { PICKER_PATTERNS } from '../../dev/stand-ins/TypedPicker'

// What a person does to the app. Each waits for its control to appear.

type Name = string | RegExp
type Target = ReturnType<typeof screen.getByText>

/** If several elements have the text, taps the last, which is the one in a dialog. */
export async function tapText(text: Name) {
    const matches = await screen.findAllByText(text)
    await userEvent.press(matches.at(-1) ?? screen.getByText(text))
}

export async function tapLabel(label: Name) {
    await userEvent.press(await screen.findByLabelText(label))
}

export async function tick(name: Name) {
    await userEvent.press(await screen.findByRole('checkbox', { name }))
}

let doubleTapCount = 0

/** Two quick taps on one spot. `findNext` waits for what the first puts under the finger. */
export async function doubleTap(
    target: Target,
    findNext: () => Promise<Target>,
) {
    doubleTapCount += 1
    // Far apart, so that one test's taps never count towards the next one's.
    const start = doubleTapCount * 10_000
    const touchAt = (timestamp: number) => ({
        nativeEvent: { pageX: 300, pageY: 80, timestamp },
    })
    await fireEvent(target, 'press', touchAt(start))
    await fireEvent(await findNext(), 'press', touchAt(start + 150))
}

export async function typeInto(label: Name, text: string) {
    await userEvent.paste(await screen.findByLabelText(label), text)
}

export async function flipSwitch(name: Name) {
    await screen.findByLabelText(name)
    await fireEvent(
        screen.getByLabelText(name),
        'valueChange',
        !isSwitchOn(name),
    )
}

// The native switches of the two platforms name their props differently.
export function isSwitchOn(name: Name) {
    const { props } = screen.getByLabelText(name)
    return (props.value ?? props.on) === true
}

export function isSwitchEnabled(name: Name) {
    const { props } = screen.getByLabelText(name)
    return props.disabled !== true && props.enabled !== false
}

export async function slideTo(name: Name, value: number) {
    const control = await screen.findByLabelText(name)
    const [slider = control] = control.queryAll(
        ({ type }) => type === 'RNCSlider',
    )
    await fireEvent(slider, 'valueChange', value)
}

/** Opens the date or time field with this label, and picks "2027-03-01" or "07:30". */
export async function pick(label: string, value: string) {
    await tapLabel(new RegExp(`^${label}: `))
    await typeInto(
        value.includes(':') ? PICKER_PATTERNS.time : PICKER_PATTERNS.date,
        value,
    )
    await tapText('OK')
}

export async function openTab(title: string) {
    // Paper's bar ignores presses until it has been laid out.
    const layout = { width: 400, height: 80 }
    await fireEvent(
        await screen.findByTestId('bottom-navigation-bar'),
        'layout',
        { nativeEvent: { layout } },
    )
    await tapLabel(title)
}

export async function openMenuEntry(title: string) {
    await tapLabel('Open menu')
    await tapText(title)
}
