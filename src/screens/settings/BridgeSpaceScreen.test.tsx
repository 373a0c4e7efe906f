import { screen } from '@testing-library/react-native'
import { tagFor } from '../../domain/sync/tag'
import { tapText } from '../../test/gestures'
import { heldBy } from '../../test/onBridge'
import { aPairedInstall } from '../../test/wholeApp'

it('frees the space of a stranded scene once the owner agrees', async () => {
    const { bridge, openApp } = await aPairedInstall()
    bridge.call('POST', '/scenes', {
        name: 'Evenglow',
        lights: ['1'],
        recycle: false,
        appdata: { version: 1, data: tagFor('old-preset') },
    })
    await openApp('/bridge-space')
    await screen.findByText('6 of 200')

    await tapText('Clean up')
    await tapText('Remove')

    expect(await screen.findByText('5 of 200')).toBeOnTheScreen()
    expect(heldBy(bridge).scenes).toBe(0)
})
