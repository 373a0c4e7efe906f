const ES_MODULE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@reduxjs',
    'immer',
    'react-redux',
    '@shopify/flash-list',
    '@sentry',
    '@bacons',
    'color[/-]',
]

const SILENT_CONSOLE = '<rootDir>/src/test/silentConsole.ts'

// Screens and the phone's services run once for each platform.
const onPhone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/src/phone/**/*.test.ts',
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
        SILENT_CONSOLE,
        '<rootDir>/src/test/phoneEnvironment.ts',
    ],
    transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
    ],
})

const logic = {
    displayName: 'logic',
    setupFilesAfterEnv: [SILENT_CONSOLE],
    testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
    testPathIgnorePatterns: ['<rootDir>/src/phone/'],
}

module.exports = {
    projects: [logic, onPhone('ios'), onPhone('android')],
    // With a cold cache, a file's first test compiles the whole app.
    testTimeout: 300_000,
    workerIdleMemoryLimit: '2GB',
}
