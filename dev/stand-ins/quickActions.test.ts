import { createFakeQuickActions } from './quickActions'

it('delivers the tap that launched the app to the first listener only', () => {
    const quickActions = createFakeQuickActions()
    const listener = jest.fn()

    quickActions.tap('allOff')
    quickActions.onPress(listener)
    quickActions.onPress(listener)

    expect(listener.mock.calls).toEqual([['allOff']])
})

it('delivers a tap to a running app', () => {
    const quickActions = createFakeQuickActions()
    const listener = jest.fn()
    quickActions.onPress(listener)

    quickActions.tap('allOff')

    expect(listener.mock.calls).toEqual([['allOff']])
})
