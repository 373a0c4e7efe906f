import { screen, waitFor, within } from '@testing-library/react-native'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { widgetSlotsSaved } from '../../store/core/userData/userDataSlice'
import { FLOOR_LAMP } from '../../test/demoHome'
import { doubleTap, tapLabel, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

const findInPreview = async (text: string) =>
    within(await screen.findByLabelText('Preview of the widget')).findByText(
        text,
    )

async function openWithAllOff() {
    const harness = await aPairedInstall()
    await harness.app.dispatch(saveEdit(widgetSlotsSaved([{ kind: 'allOff' }])))
    await harness.openApp('/widget-settings')
    return harness
}

async function addButton(room: string, tile = 'On or off') {
    await tapText('Add a button')
    await tapLabel(`${tile}, ${room}`)
}

it('shows a new button in the preview and on the widget', async () => {
    const { phone } = await openWithAllOff()

    await addButton('Kitchen')

    expect(await findInPreview('Kitchen')).toBeOnTheScreen()
    expect(phone.widget.shown()?.buttons).toMatchObject([
        { label: 'All off' },
        { label: 'Kitchen' },
    ])
})

it('makes a button of another app’s scene', async () => {
    const { phone, bridge } = await openWithAllOff()
    await addButton('Living room', 'Film night')
    await findInPreview('Film night')

    phone.quickActions.tap(phone.widget.shown()?.buttons[1]?.key ?? '')

    await waitFor(() => {
        expect(bridge.light(FLOOR_LAMP).bri).toBe(60)
    })
})

it('adds no button twice', async () => {
    await openWithAllOff()

    await addButton('All lights', 'Off')

    await screen.findByText('The widget already has that button.')
    expect(screen.getByText('Buttons (1 of 4)')).toBeOnTheScreen()
})

it('offers no fifth button', async () => {
    await openWithAllOff()

    for (const room of ['Kitchen', 'Bedroom', 'Hallway']) await addButton(room)

    expect(await screen.findByText('Buttons (4 of 4)')).toBeOnTheScreen()
    expect(screen.queryByText('Add a button')).not.toBeOnTheScreen()
})

it('invites set-up once the last button is removed', async () => {
    const { phone } = await openWithAllOff()

    await tapLabel('Remove All off')

    expect(await findInPreview('Choose buttons in Evenglow')).toBeOnTheScreen()
    expect(phone.widget.shown()?.buttons).toEqual([])
})

it('says in the app why a quick action failed', async () => {
    const { phone, bridge } = await openWithAllOff()
    bridge.switches.refusing = true

    phone.quickActions.tap('allOff')

    expect(
        await screen.findByText('The bridge refused the change.'),
    ).toBeOnTheScreen()
})

it('removes one button after a double tap on its ×', async () => {
    const { phone } = await openWithAllOff()
    await addButton('Kitchen')

    await doubleTap(await screen.findByLabelText('Remove All off'), () =>
        screen.findByLabelText('Remove Kitchen'),
    )

    expect(phone.widget.shown()?.buttons).toMatchObject([{ label: 'Kitchen' }])
})
