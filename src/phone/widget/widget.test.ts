import { ExtensionStorage } from '@bacons/apple-targets'
import { AppState, Platform } from 'react-native'
import { HOUR } from '../../domain/time/time'
import type { WidgetContent } from '../../services/widget'
import { spyOnHeadlessTasks } from '../../test/headlessTasks'
import { iosWidget } from './iosWidget'
import { widget } from './widget'

const mockShared = new Map<string, string | undefined>()

jest.mock('@bacons/apple-targets', () => ({
    ExtensionStorage: class {
        static readonly reloadWidget = jest.fn()
        get = (key: string) => mockShared.get(key) ?? null
        set = (key: string, value?: string) => mockShared.set(key, value)
        remove = (key: string) => mockShared.delete(key)
    },
}))

const content: WidgetContent = {
    buttons: [{ key: 'allOff', kind: 'allOff', label: 'All off', colors: [] }],
    failure: null,
    texts: { setUp: 'Choose buttons', failed: 'That did not work' },
    bridgeId: '001788FFFE000001',
    routes: [{ origin: 'https://127.0.0.1:443', pin: 'ab12', timeoutMs: 2000 }],
    plans: {
        allOff: {
            requests: [
                { path: '/groups/0/action', body: '{"on":false}', pauseMs: 0 },
            ],
        },
    },
}
const handlers = { content: jest.fn(), press: jest.fn() }

function leavePress(key: string, agoMs = 0) {
    mockShared.set('pressedAt', String(Date.now() - agoMs))
    mockShared.set('pressedKey', key)
}

function becomeActive() {
    jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('active')
}

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllMocks()
    mockShared.clear()
    AppState.currentState = 'background'
    handlers.content.mockResolvedValue(content)
})

it('registers a headless task at once, on Android only', () => {
    const registerTask = spyOnHeadlessTasks()

    widget.register(handlers)

    expect(registerTask).toHaveBeenCalledTimes(
        Platform.OS === 'android' ? 1 : 0,
    )
})

describe('the iOS widget', () => {
    beforeEach(() => {
        iosWidget.register(handlers)
    })

    it('gets the content through the App Group, and is reloaded', async () => {
        await iosWidget.show(content)

        expect(JSON.parse(mockShared.get('content') ?? '')).toEqual(content)
        expect(
            jest.mocked(ExtensionStorage).reloadWidget.mock.calls,
        ).toHaveLength(1)
    })

    it('drops its own old failure when the app shows content without one', async () => {
        mockShared.set('failure', 'That did not work')

        await iosWidget.show(content)

        expect(mockShared.get('failure')).toBeUndefined()
    })

    it('runs a tap once, however often the app becomes active', async () => {
        leavePress('allOff')

        becomeActive()
        becomeActive()
        await jest.runAllTimersAsync()

        expect(handlers.press.mock.calls).toEqual([['allOff']])
    })

    it('runs the tap that launched the app', async () => {
        leavePress('allOff')
        AppState.currentState = 'active'

        iosWidget.register(handlers)
        await jest.runAllTimersAsync()

        expect(handlers.press.mock.calls).toEqual([['allOff']])
    })

    it('runs a tap that arrives just after the app became active', async () => {
        becomeActive()
        await jest.advanceTimersByTimeAsync(400)

        leavePress('allOff')
        await jest.runAllTimersAsync()

        expect(handlers.press.mock.calls).toEqual([['allOff']])
    })

    it('switches nothing for a tap left an hour ago', async () => {
        leavePress('allOff', HOUR)

        becomeActive()
        await jest.runAllTimersAsync()

        expect(handlers.press).not.toHaveBeenCalled()
    })

    it('shows why a tap failed in the app', async () => {
        handlers.content.mockResolvedValue({
            ...content,
            failure: 'Bridge not reachable',
        })
        leavePress('allOff')

        becomeActive()
        await jest.runAllTimersAsync()

        expect(mockShared.get('failure')).toBe('Bridge not reachable')
    })
})
