import { BridgeTransport } from '../../modules/bridge-transport'
import { createEmitter } from '../services/emitter'
import type { TransportRequest } from '../services/transport'
import { transport } from './transport'

jest.mock('../../modules/bridge-transport', () => ({
    BridgeTransport: {
        request: jest.fn(),
        openStream: jest.fn(),
        closeStream: jest.fn(),
        addListener: jest.fn(),
    },
}))

const native = jest.mocked(BridgeTransport)

const request: TransportRequest = {
    url: 'https://127.0.0.1/api/secret/lights/1/state',
    method: 'PUT',
    body: '{"on":true}',
    timeoutMs: 2000,
    pin: 'ab12',
    headers: { 'hue-application-key': 'secret' },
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
        request.headers,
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

describe('a stream', () => {
    function aStream(opening = Promise.resolve()) {
        const events = createEmitter<{ id: number; text?: string }>()
        native.openStream.mockReturnValue(opening)
        native.addListener.mockImplementation((_name, listener) => ({
            remove: events.subscribe(listener),
        }))
        const closing = new AbortController()
        const texts: string[] = []
        const ended = transport.stream({
            url: 'https://127.0.0.1/eventstream/clip/v2',
            pin: 'ab12',
            headers: { 'hue-application-key': 'secret' },
            onText: (text) => texts.push(text),
            signal: closing.signal,
        })
        const id = native.openStream.mock.lastCall?.[0] ?? 0
        return { id, emit: events.emit, closing, texts, ended }
    }

    it('passes on its own text until it ends', async () => {
        const { id, emit, texts, ended } = aStream()

        emit({ id: id - 1, text: 'of an earlier stream' })
        emit({ id, text: ': hi' })
        emit({ id })
        await ended

        expect(texts).toEqual([': hi'])
    })

    it('is closed natively, and passes on nothing more', async () => {
        const { id, emit, closing, texts, ended } = aStream()

        closing.abort()
        emit({ id, text: 'late' })
        await ended

        expect(texts).toEqual([])
        expect(native.closeStream).toHaveBeenCalledWith(id)
    })

    it('keeps nothing of a native error', async () => {
        const { ended } = aStream(Promise.reject(new Error('secret')))

        await expect(ended).resolves.toBeUndefined()
    })
})
