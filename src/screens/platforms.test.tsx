import { screen } from '@testing-library/react-native'
import { Dimensions, Keyboard, StyleSheet, type ViewStyle } from 'react-native'
import { aFakeLight } from '../../dev/fake-bridge/homes'
import { refreshHome } from '../store/core/home/refresh'
import { FLOOR_LAMP, SOFA } from '../test/demoHome'
import { tapText, typeInto } from '../test/gestures'
import { percentagesInsideSurfaces } from '../test/surfaces'
import { aPairedInstall } from '../test/wholeApp'

// What goes wrong on a phone, but not in the browser preview.

/** The screens that the acceptance checks do not open, each with a text that it shows. */
const OTHER_SCREENS = [
    [`/light?id=${FLOOR_LAMP}`, 'Blink to identify'],
    ['/add-lights', 'Search'],
    ['/room-order', 'Hallway'],
    ['/edit-group', 'Zone'],
    ['/alarm', 'New alarm'],
    ['/profile', 'Only after dark'],
    ['/remote-guide', /Forward TCP port/],
    ['/widget-settings', 'Add a button'],
    ['/bridge-space', '5 of 200'],
] as const

it.each(OTHER_SCREENS)('draws %s', async (path, text) => {
    const { openApp } = await aPairedInstall()

    await openApp(path)

    expect(await screen.findAllByText(text)).not.toEqual([])
})

it('draws a room', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/groups')

    await tapText('Bedroom')

    expect(await screen.findByText('Members')).toBeOnTheScreen()
})

it('limits a dialog by the screen’s height, not by a share of its own', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/settings')

    await tapText('Language')

    const { props } = await screen.findByTestId('modal-surface')
    const maxHeight = StyleSheet.flatten(props.style as ViewStyle)?.maxHeight
    expect(maxHeight).toBeCloseTo(0.86 * Dimensions.get('window').height)
    expect(percentagesInsideSurfaces()).toEqual([])
})

it('sizes a timer’s quick durations by their row', async () => {
    const { openApp } = await aPairedInstall()

    await openApp('/timer')

    await screen.findByText('45 min')
    expect(percentagesInsideSurfaces()).toEqual([])
})

it('closes the keyboard, which would cover a toast', async () => {
    const { openApp } = await aPairedInstall()
    await openApp(`/rename-light?id=${FLOOR_LAMP}`)
    await typeInto('Name', ' ')
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear()

    await tapText('Save')

    await screen.findByText('Not saved. Check the marked fields.')
    expect(dismiss).toHaveBeenCalled()
})

it('hands no switch on to other lights when rows are recycled', async () => {
    const { bridge, openApp } = await aPairedInstall()
    const app = await openApp()
    await screen.findByText('Local')
    const namesBySwitch = () =>
        new Map(
            screen.container
                .queryAll(({ type }) => type.endsWith('Switch'))
                .map((each) => [each, String(each.props.accessibilityLabel)]),
        )
    const before = namesBySwitch()

    bridge.call('DELETE', `/lights/${SOFA}`)
    bridge.joinLight(aFakeLight('color', 'Newcomer'))
    await app.dispatch(refreshHome())
    await screen.findByText('Newcomer')

    const handedOn = [...namesBySwitch()].filter(
        ([each, name]) => before.has(each) && before.get(each) !== name,
    )
    expect([...before.values()]).toContain('Sofa')
    expect(handedOn.map(([, name]) => name)).toEqual([])
})
