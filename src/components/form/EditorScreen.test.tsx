import { screen, waitFor } from '@testing-library/react-native'
import { GROUPS, PANTRY } from '../../test/demoHome'
import { doubleTap, tapLabel, tapText, typeInto } from '../../test/gestures'
import { requestTo } from '../../test/harness'
import { aPairedInstall } from '../../test/wholeApp'

it('opens no new editor after a double tap on Save', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/groups')
    await tapLabel('New group')
    await typeInto('Name', 'Corner')
    await tapLabel('Balcony')

    await doubleTap(screen.getByText('Save'), () =>
        screen.findByRole('button', { name: 'New group' }),
    )

    expect(screen.queryByText('Save')).not.toBeOnTheScreen()
})

it('stays open after Back during a slow save, and then closes only itself', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${PANTRY}`)
    await tapLabel('Rename')
    await typeInto('Name', 'Larder')
    bridge.failNext('slowReply', requestTo('PUT', `/lights/${PANTRY}`))

    await tapText('Save')
    await tapLabel('Back')

    expect(await screen.findByText(/^Still saving/)).toBeOnTheScreen()
    expect(await screen.findByText('Blink to identify')).toBeOnTheScreen()
})

it('closes no other screen when a slow deletion ends after Back', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/groups')
    await tapText('Bedroom')
    bridge.failNext(
        'slowReply',
        requestTo('DELETE', `/groups/${GROUPS.bedroom}`),
    )
    await tapText('Delete group')
    await tapText('Delete')

    await tapLabel('Back')
    await waitFor(() => {
        expect(screen.queryByText('Bedroom')).not.toBeOnTheScreen()
    })
    await tapLabel('New group')

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen()
})
