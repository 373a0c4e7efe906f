import { systemPalette } from './palette'

// On iOS the ExpoUI module exists, but has none of Android's colour functions.
jest.mock('expo', () => ({
    ...jest.requireActual<object>('expo'),
    requireNativeModule: () => ({}),
}))

it('the real library loads on a phone without Material You', () => {
    expect(systemPalette('light')).toBeNull()
})
