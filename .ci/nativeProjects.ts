// Checks the Android and iOS projects that the app config generates.
import plist from '@expo/plist'
import { AndroidConfig } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import identifiers from '../src/phone/widget/identifiers.json'
import { check } from './check'
import { prebuildInCopy } from './prebuild'
import { linesWithBadSyntax } from './swiftSyntax'

const ANDROID = 'android/app/src/main'
const APP_INFO = 'ios/Evenglow/Info.plist'
const IOS_PERMISSIONS = new Set([
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
])

const root = prebuildInCopy()

function read(file: string): string {
    return readFileSync(path.join(root, file), 'utf8')
}

function readPlist(file: string): Record<string, unknown> {
    return structuredClone(plist.parse(read(file)) as Record<string, unknown>)
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(root, ANDROID, 'AndroidManifest.xml'),
    )
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
    return AndroidConfig.Manifest.getMainApplicationOrThrow(
        await readManifest(),
    )
}

check('Android asks only for the permissions that the app uses', async () => {
    const { manifest } = await readManifest()
    const asked = manifest['uses-permission']
        ?.filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))

    assert.deepEqual(
        new Set(asked),
        new Set([
            'ACCESS_BACKGROUND_LOCATION',
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'RECEIVE_BOOT_COMPLETED',
            'RECORD_AUDIO',
        ]),
    )
})

check('Android allows plain HTTP in a release', async () => {
    assert.equal(
        (await readApplication()).$['android:usesCleartextTraffic'],
        'true',
    )
})

check(
    'Android targets a version that needs no local-network permission',
    () => {
        assert.match(
            read('android/gradle.properties'),
            /^android\.targetSdkVersion=36$/m,
        )
    },
)

check("a shrunk Android release keeps WorkManager's constructors", () => {
    assert.ok(
        read('android/app/proguard-rules.pro').includes(
            '-keep class androidx.work.** { <init>(...); }',
        ),
    )
})

check('Android backs nothing up', async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false')
})

check("Android's pickers have the app's accent, by day and by night", () => {
    assert.match(
        read(`${ANDROID}/res/values/styles.xml`),
        /"colorAccent">@color\/accent/,
    )
    assert.match(read(`${ANDROID}/res/values/colors.xml`), /"accent">#855318/)
    assert.match(
        read(`${ANDROID}/res/values-night/colors.xml`),
        /"accent">#FDB975/,
    )
})

check('Android has the widget, closed to other apps', async () => {
    const { receiver } = await readApplication()
    const widget = receiver?.find(
        ({ $ }) => $['android:name'] === `.widget.${identifiers.androidWidget}`,
    )

    assert.equal(widget?.$['android:exported'], 'false')
})

check('iOS asks only for the permissions that the app uses', () => {
    const asked = Object.keys(readPlist(APP_INFO)).filter((key) =>
        key.includes('UsageDescription'),
    )

    assert.deepEqual(new Set(asked), IOS_PERMISSIONS)
})

for (const language of ['en', 'de']) {
    check(`iOS explains each permission in ${language}`, () => {
        const texts = read(
            `ios/Evenglow/Supporting/${language}.lproj/InfoPlist.strings`,
        )

        assert.deepEqual(new Set(texts.match(/\bNS\w+/g)), IOS_PERMISSIONS)
    })
}

check('iOS claims no background mode', () => {
    assert.equal(readPlist(APP_INFO).UIBackgroundModes, undefined)
})

for (const file of [APP_INFO, 'targets/widget/Info.plist']) {
    check(`${file} leaves trust to the transport's pin`, () => {
        assert.deepEqual(readPlist(file).NSAppTransportSecurity, {
            NSAllowsArbitraryLoads: true,
        })
    })
}

check('iOS starts JavaScript on a launch with no window', () => {
    const appDelegate = read('ios/Evenglow/AppDelegate.swift')

    assert.match(appDelegate, /let factory = .*initializeReactHost/s)
    assert.deepEqual(linesWithBadSyntax(appDelegate), [])
})

check('iOS embeds the widget', () => {
    assert.match(
        read('ios/Evenglow.xcodeproj/project.pbxproj'),
        /EvenglowWidget\.appex in Embed/,
    )
})

for (const file of [
    'ios/Evenglow/Evenglow.entitlements',
    'ios/.targets/EvenglowWidget/generated.entitlements',
]) {
    check(`${file} holds the App Group and nothing else`, () => {
        assert.deepEqual(readPlist(file), {
            'com.apple.security.application-groups': [identifiers.appGroup],
        })
    })
}

check("the widget's Swift names the same App Group", () => {
    assert.ok(
        read('targets/widget/_shared/SharedStore.swift').includes(
            `"${identifiers.appGroup}"`,
        ),
    )
})
