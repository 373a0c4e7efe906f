import { createFakeBridge } from '../fakeBridge'

it('strips % from a name', () => {
    const bridge = createFakeBridge()

    bridge.call('PUT', '/lights/1', { name: 'Desk 50%' })

    expect(bridge.lights()['1']?.name).toBe('Desk 50')
})

it('refuses a real time zone that its capabilities do not list', () => {
    expect(
        createFakeBridge().call('PUT', '/config', {
            timezone: 'Asia/Istanbul',
        }),
    ).toMatchObject([{ error: { type: 7 } }])
})
