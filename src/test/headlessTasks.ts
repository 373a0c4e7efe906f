import type * as ReactNative from 'react-native'

/** A module's exports are read-only, so this replaces the whole registry. */
export function spyOnHeadlessTasks() {
    const reactNative = jest.requireActual<typeof ReactNative>('react-native')
    const registry = { ...reactNative.AppRegistry }
    jest.spyOn(reactNative, 'AppRegistry', 'get').mockReturnValue(registry)
    return jest.spyOn(registry, 'registerHeadlessTask').mockReturnValue()
}
