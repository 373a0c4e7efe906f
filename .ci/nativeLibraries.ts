// Checks what the app's native code relies on in its libraries' source.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { check } from './check'

function readLibrary(file: string): string {
    return readFileSync(path.join('node_modules', file), 'utf8')
}

check("each button of Android's widget keeps its own PendingIntent", () => {
    const source = readLibrary(
        'react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
    )

    assert.match(source, /intent\.setData\(.*clickableView\.getId\(\)/)
    assert.doesNotMatch(source, /currentTimeMillis|FLAG_CANCEL_CURRENT/)
})

check('React Native listens for the colour scheme that iOS posts', () => {
    const swift = readFileSync(
        'modules/color-scheme/ios/ColorSchemeSubscriber.swift',
        'utf8',
    )
    const constants = readLibrary('react-native/React/Base/RCTConstants.m')
    const appearance = readLibrary(
        'react-native/React/CoreModules/RCTAppearance.mm',
    )

    for (const name of [
        'RCTUserInterfaceStyleDidChangeNotification',
        'RCTUserInterfaceStyleDidChangeNotificationTraitCollectionKey',
    ]) {
        const literal = new RegExp(`${name} = @(".*")`).exec(constants)?.[1]
        assert.ok(literal && swift.includes(literal), name)
        assert.ok(appearance.includes(name), name)
    }
})

check('iOS links the subscriber that posts the colour scheme', () => {
    const linked = execFileSync(
        path.resolve('node_modules/.bin/expo-modules-autolinking'),
        ['resolve', '--platform', 'apple', '--json'],
        { encoding: 'utf8' },
    )

    assert.match(linked, /"ColorSchemeSubscriber"/)
})
