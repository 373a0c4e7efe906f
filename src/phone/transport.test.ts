import { BridgeTransport } from '../../modules/bridge-transport'
import type { TransportRequest } from '../services/transport'
import { transport } from './transport'

jest.mock('../../modules/bridge-transport', () => ({
    BridgeTransport: {
        request: jest.fn(),
    },
}))

const native = jest.mocked(BridgeTransport)

const request: TransportRequest = {
    url: 'https://127.0.0.1/api/secret/lights/1/state',
    method: 'PUT',
    body: '{"on":true}',
    timeoutMs: 2000,
    pin: 'ab12',
}

beforeEach(() => {
    jest.resetAllMocks()

    native.request.mockResolvedValue({
        outcome: 'answered',
        status: 200,
        body: '[]',
    })
})

it('hands over the whole request, with its pin', async () => {
    await transport.request(request)

    expect(native.request).toHaveBeenCalledWith(
        request.url,
        'PUT',
        '{"on":true}',
        2000,
        'ab12',
    )
})

it.each([
    ['ab12', 'ab12'],
    [undefined, null],
])('gives the native fingerprint %s as %s', async (seen, fingerprint) => {
    const reply = { outcome: 'answered', status: 200, body: '[]' } as const
    native.request.mockResolvedValue({ ...reply, fingerprint: seen })

    expect(await transport.request(request)).toEqual({ ...reply, fingerprint })
})

it('passes on the kind of a failure', async () => {
    native.request.mockResolvedValue({ outcome: 'wrongCertificate' })

    expect(await transport.request(request)).toEqual({
        outcome: 'wrongCertificate',
    })
})

it('keeps nothing of a native error', async () => {
    native.request.mockRejectedValue(new Error(request.url))

    expect(await transport.request(request)).toEqual({ outcome: 'failed' })
})

it('sends nothing when no time is left', async () => {
    const result = await transport.request({ ...request, timeoutMs: 0 })

    expect(result).toEqual({ outcome: 'timeout' })
    expect(native.request).not.toHaveBeenCalled()
})
