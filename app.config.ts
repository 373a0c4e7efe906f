import type { ExpoConfig } from 'expo/config'
import type { WithAndroidWidgetsParams } from 'react-native-android-widget'
import english from './assets/locales/en.json'
import { version } from './package.json'
import { androidWidget, appGroup } from './src/phone/widget/identifiers.json'

const APP_ID = 'app.evenglow'
/** Each upload to a store needs a higher one. */
const BUILD_NUMBER = 3
const BACKGROUND = { light: '#FFF8F4', dark: '#19120C' }
const PRIMARY = { light: '#855318', dark: '#FDB975' }

const androidWidgets: WithAndroidWidgetsParams = {
    widgets: [
        {
            name: androidWidget,
            label: 'Evenglow',
            minWidth: '180dp',
            minHeight: '40dp',
            targetCellWidth: 4,
            targetCellHeight: 1,
            resizeMode: 'horizontal|vertical',
            previewImage: './assets/widget-preview.png',
        },
    ],
}

const actionIcon = (name: string): object => ({
    foregroundImage: `./assets/action-${name}.png`,
})

const plugins: ExpoConfig['plugins'] = [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
        'expo-splash-screen',
        {
            image: './assets/splash-light.png',
            imageWidth: 192,
            backgroundColor: BACKGROUND.light,
            dark: {
                image: './assets/splash-dark.png',
                backgroundColor: BACKGROUND.dark,
            },
        },
    ],
    '@react-native-vector-icons/material-design-icons',
    [
        'expo-build-properties',
        {
            android: {
                // The first bridges speak only plain HTTP.
                usesCleartextTraffic: true,
                // From 37 on, the app must also ask for ACCESS_LOCAL_NETWORK.
                targetSdkVersion: 36,
                // The widget library brings WorkManager 2.8, whose own rules let R8
                // drop constructors that it needs. A release would crash at launch.
                extraProguardRules:
                    '-keep class androidx.work.** { <init>(...); }',
            },
        },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
        'expo-location',
        {
            isAndroidBackgroundLocationEnabled: true,
            isAndroidForegroundServiceEnabled: false,
            locationAlwaysPermission: false,
            locationFullAccuracyPermission: false,
            motionUsagePermission: false,
        },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    [
        '@sentry/react-native/expo',
        {
            organization: process.env.SENTRY_ORG,
            project: process.env.SENTRY_PROJECT,
            disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN,
        },
    ],
    [
        'expo-quick-actions',
        {
            androidIcons: {
                action_preset: actionIcon('preset'),
                action_all_off: actionIcon('all-off'),
                action_toggle: actionIcon('toggle'),
            },
        },
    ],
    ['react-native-android-widget', androidWidgets],
    '@bacons/apple-targets',
    ['./src/plugins/withAccentColor', PRIMARY],
    './src/plugins/withBackgroundLaunch',
    './src/plugins/withoutBackgroundModes',
]

const config: ExpoConfig = {
    name: 'Evenglow',
    slug: 'evenglow',
    scheme: 'evenglow',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: PRIMARY.light,
    locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
    experiments: { reactCompiler: true },
    extra: { sentryDsn: process.env.EVENGLOW_SENTRY_DSN },
    android: {
        package: APP_ID,
        versionCode: BUILD_NUMBER,
        // A backup would hold the home's coordinates.
        allowBackup: false,
        adaptiveIcon: {
            backgroundImage: './assets/adaptive-background.png',
            foregroundImage: './assets/adaptive-foreground.png',
            monochromeImage: './assets/adaptive-monochrome.png',
        },
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.VIBRATE',
        ],
    },
    ios: {
        bundleIdentifier: APP_ID,
        buildNumber: String(BUILD_NUMBER),
        appleTeamId: process.env.EVENGLOW_APPLE_TEAM_ID,
        config: { usesNonExemptEncryption: false },
        entitlements: { 'com.apple.security.application-groups': [appGroup] },
        infoPlist: {
            ...english.ios,
            // No bridge has a certificate that iOS trusts, and the owner chooses
            // its host name. NSAllowsLocalNetworking would cancel this key.
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
        },
        privacyManifests: {
            NSPrivacyAccessedAPITypes: [
                {
                    NSPrivacyAccessedAPIType:
                        'NSPrivacyAccessedAPICategoryUserDefaults',
                    // Within the app, and within its App Group.
                    NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
                },
            ],
        },
    },
    plugins,
}

export default config
