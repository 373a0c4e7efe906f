import { screen, waitFor } from '@testing-library/react-native'
import { BEDSIDE, COUNTER, GROUPS, WARDROBE } from '../../test/demoHome'
import { slideTo, tapLabel, tapText, tick, typeInto } from '../../test/gestures'
import { requestTo } from '../../test/harness'
import { groupNamed } from '../../test/presets'
import { aPairedInstall } from '../../test/wholeApp'

async function openBedroom() {
    const { app, bridge, openApp } = await aPairedInstall()
    await openApp(`/group?id=${groupNamed(app, 'Bedroom').id}`)
    return bridge
}

it('recalls the room’s own scene', async () => {
    const bridge = await openBedroom()

    await tapText('Relax')

    await waitFor(() => {
        expect(bridge.light(BEDSIDE)).toMatchObject({ on: true, bri: 144 })
    })
    expect(screen.getAllByText('Relax')).toHaveLength(1)
})

it('applies a ready-made look to the room', async () => {
    const bridge = await openBedroom()

    await tapText('Work light')

    await waitFor(() => {
        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, ct: 200 })
    })
})

it('shows a saved preset as a tile of the room', async () => {
    await openBedroom()

    await tapText('Save as preset')
    await typeInto('Name', 'Lights out')
    await tapText('Save')

    expect(
        await screen.findByRole('button', { name: /^Lights out/ }),
    ).toBeOnTheScreen()
})

it('lists the room’s own lights with their controls', async () => {
    const bridge = await openBedroom()

    await slideTo('Wardrobe brightness', 50)

    await waitFor(() => {
        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 50 })
    })
})

it('starts with its members folded', async () => {
    await openBedroom()

    await screen.findByText('Members')
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen()
})

it('leaves a light in its old room when the move is refused halfway', async () => {
    const bridge = await openBedroom()
    bridge.failNext('refusal', requestTo('PUT', `/groups/${GROUPS.bedroom}`))
    await tapText('Members')

    await tick('Counter')
    await tapText('Move')

    await screen.findByText('The bridge refused the change.')
    expect(bridge.groups()[GROUPS.kitchen]?.lights).toContain(COUNTER)
    expect(screen.getByRole('checkbox', { name: 'Counter' })).not.toBeChecked()
})

it('asks before a light leaves the room’s scenes', async () => {
    const bridge = await openBedroom()
    await tapText('Members')

    await tick('Wardrobe')
    await tapText('Take out')

    await waitFor(() => {
        expect(bridge.groups()[GROUPS.bedroom]?.lights).toEqual([BEDSIDE])
    })
    expect(screen.getByRole('checkbox', { name: 'Wardrobe' })).not.toBeChecked()
})

it('renames a room that has no lights', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    bridge.call('PUT', `/groups/${GROUPS.bedroom}`, { lights: [] })
    await openApp(`/group?id=${groupNamed(app, 'Bedroom').id}`)
    await screen.findByRole('checkbox', { name: 'Bedside', checked: false })

    await tapLabel('Edit group')
    await typeInto('Name', 'Spare room')
    await tapText('Save')

    expect(await screen.findByText('Spare room')).toBeOnTheScreen()
    expect(bridge.groups()[GROUPS.bedroom]?.name).toBe('Spare room')
})

it('warns that a room goes from every app before it deletes it', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/groups')
    await tapText('Bedroom')

    await tapText('Delete group')
    await screen.findByText(/every app in your home, with its scenes/)
    await tapText('Delete')

    await screen.findByText('Rooms')
    expect(screen.queryByText('Bedroom')).not.toBeOnTheScreen()
    expect(bridge.groups()[GROUPS.bedroom]).toBeUndefined()
})

it('shows and saves every tick while the bridge is slow', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    await openApp(`/group?id=${groupNamed(app, 'Downstairs').id}`)
    bridge.failNext(
        'slowReply',
        requestTo('PUT', `/groups/${GROUPS.downstairs}`),
    )
    await tapText('Members')

    for (const name of ['Bedside', 'Wardrobe', 'Entrance', 'Stairs', 'Balcony'])
        await tick(name)

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(12)
    await waitFor(() => {
        expect(bridge.groups()[GROUPS.downstairs]?.lights).toHaveLength(12)
    })
})
