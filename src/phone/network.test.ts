import {
    connect,
    connectUnnoticed,
    connectWithoutInternet,
    homeAddress,
} from '../test/nativeNetInfo'
import { network } from './network'

const HOME = { ipAddress: homeAddress(20) }

const fetched = jest.fn(() => Promise.reject(new Error('No internet.')))
globalThis.fetch = fetched

async function changesAfter(happening: () => void) {
    connect('wifi', HOME)
    const changes: string[] = []
    const unsubscribe = network.onChange((kind) => changes.push(kind))
    await network.current()
    happening()
    unsubscribe()
    return changes
}

it.each([
    ['wifi', 'wifi'],
    ['ethernet', 'wifi'],
    ['cellular', 'other'],
    ['vpn', 'other'],
    ['unknown', 'other'],
    ['none', 'none'],
])('%s counts as %s', async (type, kind) => {
    connect(type)

    expect(await network.current()).toBe(kind)
})

it('an app just woken learns the present network, not the last one seen', async () => {
    connect('wifi', HOME)
    await network.current()
    connectUnnoticed('cellular')

    expect(await network.current()).toBe('other')
})

it('neither the first report nor a weaker signal is a change', async () => {
    const changes = await changesAfter(() => {
        connect('wifi', { ...HOME, strength: 40 })
    })

    expect(changes).toEqual([])
})

it('each move to another type of network is reported once', async () => {
    const changes = await changesAfter(() => {
        for (const type of ['cellular', 'cellular', 'vpn', 'none'])
            connect(type)
    })

    expect(changes).toEqual(['other', 'other', 'none'])
})

it('a move from one Wi-Fi to the next is reported', async () => {
    const changes = await changesAfter(() => {
        connect('wifi', { ipAddress: homeAddress(77) })
    })

    expect(changes).toEqual(['wifi'])
})

it('no server is asked whether the internet is reachable', async () => {
    connect('wifi', HOME)
    await network.current()

    expect(fetched).not.toHaveBeenCalled()
})

it('counts a Wi-Fi without internet as Wi-Fi', async () => {
    connectWithoutInternet(homeAddress(21))

    expect(await network.current()).toBe('wifi')
})
