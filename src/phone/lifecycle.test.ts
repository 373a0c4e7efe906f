import * as SplashScreen from 'expo-splash-screen'
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native'
import { BridgeTransport } from '../../modules/bridge-transport'
import { createEmitter } from '../services/emitter'
import { lifecycle } from './lifecycle'

jest.mock('expo-splash-screen')
jest.mock('../../modules/bridge-transport', () => ({
    BridgeTransport: {
        beginBackgroundTask: jest.fn(),
        endBackgroundTask: jest.fn(),
    },
}))

function openTaskCount() {
    const { beginBackgroundTask, endBackgroundTask } =
        jest.mocked(BridgeTransport)
    return (
        beginBackgroundTask.mock.calls.length -
        endBackgroundTask.mock.calls.length
    )
}

const changes = createEmitter<AppStateStatus>()
jest.spyOn(AppState, 'addEventListener').mockImplementation(
    (_type, listener) => ({ remove: changes.subscribe(listener) }),
)

function goThrough(...states: AppStateStatus[]) {
    for (const state of states) {
        AppState.currentState = state
        changes.emit(state)
    }
}

beforeEach(() => {
    goThrough('active')
})

it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
] as const)('an app that is %s is in the foreground: %p', (state, expected) => {
    goThrough(state)

    expect(lifecycle.isInForeground()).toBe(expected)
})

it('leaving and coming back are reported once each', () => {
    const listener = jest.fn()
    lifecycle.onForegroundChange(listener)

    goThrough('inactive', 'background', 'inactive', 'active')

    expect(listener.mock.calls).toEqual([[false], [true]])
})

it('a system prompt on iOS is no change of foreground', () => {
    const listener = jest.fn()
    lifecycle.onForegroundChange(listener)

    goThrough('inactive', 'active')

    expect(listener).not.toHaveBeenCalled()
})

it('the app becomes active after a prompt and after the background', () => {
    const listener = jest.fn()
    lifecycle.onActive(listener)

    goThrough('inactive', 'active', 'background', 'active')

    expect(listener).toHaveBeenCalledTimes(2)
})

it('a listener that unsubscribed hears nothing', () => {
    const listener = jest.fn()
    lifecycle.onActive(listener)()
    lifecycle.onForegroundChange(listener)()

    goThrough('background', 'active')

    expect(listener).not.toHaveBeenCalled()
})

it('the splash stays until the app hides it', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled()
    expect(SplashScreen.hide).not.toHaveBeenCalled()

    lifecycle.hideSplash()

    expect(SplashScreen.hide).toHaveBeenCalled()
})

it('the settings page of the app can be opened', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings')

    await lifecycle.openSystemSettings()

    expect(openSettings).toHaveBeenCalled()
})

it('holds a background task during the work, on iOS only', async () => {
    const held = await lifecycle.finishInBackground(() =>
        Promise.resolve(openTaskCount()),
    )

    expect(held).toBe(Platform.OS === 'ios' ? 1 : 0)
})

it('leaves no background task open after work that fails', async () => {
    const work = lifecycle.finishInBackground(() =>
        Promise.reject(new Error('offline')),
    )

    await expect(work).rejects.toThrow('offline')
    expect(openTaskCount()).toBe(0)
})
