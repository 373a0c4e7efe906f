import * as Sentry from '@sentry/react-native'
import { Platform } from 'react-native'

import { crashReports } from './crashReports'

const CREDENTIAL = 'newdeveloper'
const PRIVATE = /newdeveloper|example\.org|192\.0\.2|52\.52|13\.40/
const DETAILS = `${CREDENTIAL} at home.example.org or 192.0.2.7 near 52.52001,13.40495`

const mockExtra: { sentryDsn?: unknown } = {}

// On import, Sentry starts an interval that would keep Jest's worker from exiting.
jest.mock('@sentry/react-native', () => {
    jest.useFakeTimers()
    const actual = jest.requireActual<object>('@sentry/react-native')
    jest.useRealTimers()
    return actual
})

jest.mock('expo-constants', () => ({
    get expoConfig() {
        return { version: '1.2.3', extra: mockExtra }
    },
}))

// The real SDK runs down to its call of fetch, which goes no further than this.
const upload = jest.fn<Promise<object>, [string, { body: string }]>()
const trackRejections = jest.fn<
    undefined,
    [{ onUnhandled: (id: number, error: unknown) => void }]
>()
const showCrash = jest.fn()

Object.assign(globalThis, {
    fetch: upload,
    HermesInternal: {
        hasPromise: () => true,
        enablePromiseRejectionTracker: trackRejections,
    },
})
ErrorUtils.setGlobalHandler(showCrash)

function start(privateTexts = () => [CREDENTIAL]) {
    mockExtra.sentryDsn = 'https://key@localhost/1'
    crashReports.start(privateTexts)
}

async function uploads() {
    await Sentry.flush()
    return upload.mock.calls.map(([, { body }]) => body)
}

async function sentEvents() {
    return (await uploads()).map(
        (body) =>
            JSON.parse(body.split('\n').slice(2).join('')) as Sentry.Event,
    )
}

beforeEach(() => {
    upload.mockReset().mockResolvedValue({ status: 200, headers: new Map() })
})

afterEach(async () => {
    await Sentry.close()
})

it.each([undefined, null, '', {}])(
    'with the DSN %p, Sentry never starts',
    (dsn) => {
        const before = Sentry.getClient()
        mockExtra.sentryDsn = dsn

        crashReports.start(() => [])
        crashReports.report(new Error('Broken'))

        expect(Sentry.getClient()).toBe(before)
    },
)

it('a report names the error, its place, the release and the system', async () => {
    const drawLight = () => new TypeError('Broken')
    start()

    crashReports.report(drawLight())

    const [event] = await sentEvents()
    expect(event).toMatchObject({
        release: 'evenglow@1.2.3',
        contexts: { os: { name: Platform.OS === 'ios' ? 'iOS' : 'Android' } },
        exception: { values: [{ type: 'TypeError', value: 'Broken' }] },
    })
    expect(
        event?.exception?.values?.[0]?.stacktrace?.frames?.at(-1),
    ).toMatchObject({
        function: 'drawLight',
        filename: `app:///${Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle'}`,
    })
})

it('an uncaught error is reported, and still reaches React Native', async () => {
    const error = new Error('Uncaught')
    start()

    ErrorUtils.getGlobalHandler()(error, true)

    expect(await sentEvents()).toMatchObject([{ level: 'fatal' }])
    expect(showCrash).toHaveBeenCalledWith(error, true)
})

it('an unhandled rejection is reported', async () => {
    start()

    trackRejections.mock.lastCall?.[0].onUnhandled(1, new Error('Rejected'))

    expect(await sentEvents()).toMatchObject([
        { exception: { values: [{ value: 'Rejected' }] } },
    ])
})

it.each([
    ['message', new Error(DETAILS)],
    [
        'very long message',
        new Error(`${'x '.repeat(120)}${DETAILS}`.repeat(40)),
    ],
    ['name', Object.assign(new Error('Broken'), { name: DETAILS })],
    ['cause', new Error('Broken', { cause: new Error(DETAILS) })],
    [
        'message that looks like a stack',
        new Error(
            `Broken\n at ${CREDENTIAL} (https://home.example.org/api/${CREDENTIAL}:1:2)`,
        ),
    ],
    ['thrown text', DETAILS],
    ['thrown object', { [CREDENTIAL]: DETAILS }],
])('nothing private leaves in a %s', async (_place, error) => {
    start()

    crashReports.report(error)

    expect(await uploads()).toEqual([expect.not.stringMatching(PRIVATE)])
})

it('breadcrumbs, users, tags and extras are not sent', async () => {
    start()

    Sentry.withScope((scope) => {
        scope.addBreadcrumb({ message: DETAILS })
        scope.setUser({ id: DETAILS })
        scope.setTag('bridge', DETAILS)
        scope.setExtra('bridge', DETAILS)
        scope.setContext('os', { name: DETAILS })
        crashReports.report(new Error('Broken'))
    })

    expect(await uploads()).toEqual([expect.not.stringMatching(PRIVATE)])
})

it('a credential from after the start is blanked too', async () => {
    const texts: string[] = []
    start(() => [...texts])
    texts.push(CREDENTIAL)

    crashReports.report(new Error(`Refused ${CREDENTIAL}`))

    expect(await sentEvents()).toMatchObject([
        { exception: { values: [{ value: 'Refused [private]' }] } },
    ])
})

it('Sentry is told not to note the address of the phone', async () => {
    start()

    crashReports.report(new Error('Broken'))

    expect(await sentEvents()).toMatchObject([
        { sdk: { settings: { infer_ip: 'never' } } },
    ])
})

it('nothing is sent where the private texts cannot be read', async () => {
    start(() => {
        throw new Error(DETAILS)
    })

    crashReports.report(new Error('Broken'))

    expect(await uploads()).toEqual([])
})

it('a failed upload is dropped, and not sent with the next', async () => {
    start()
    upload.mockRejectedValueOnce(new Error('Offline'))
    crashReports.report(new Error('First'))
    await uploads()
    upload.mockClear()

    crashReports.report(new Error('Second'))

    expect(await sentEvents()).toMatchObject([
        { exception: { values: [{ value: 'Second' }] } },
    ])
})
