import {
    connect,
    connectWithoutInternet,
    homeAddress,
} from '../test/nativeNetInfo'
import { discovery } from './discovery'

it('the candidates are the other hosts on the Wi-Fi, at the usual ports', async () => {
    const subnet = [255, 255, 255, 252].join('.')
    connect('wifi', { ipAddress: homeAddress(21), subnet })

    expect(await discovery.candidates()).toEqual([
        { host: homeAddress(22), port: null },
    ])
})

it('a phone that reports no mask is searched as a /24', async () => {
    connect('wifi', { ipAddress: homeAddress(21) })

    expect(await discovery.candidates()).toHaveLength(253)
})

it('Wi-Fi that has no address yet gives no candidates', async () => {
    connect('wifi')

    expect(await discovery.candidates()).toEqual([])
})

it('mobile data gives no candidates', async () => {
    connect('cellular', { ipAddress: homeAddress(21) })

    expect(await discovery.candidates()).toEqual([])
})

it('searches the subnet of a Wi-Fi without internet', async () => {
    connectWithoutInternet(homeAddress(21))

    expect(await discovery.candidates()).toEqual([
        { host: homeAddress(22), port: null },
    ])
})
