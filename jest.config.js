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

// Looking up a global is slow in Jest's sandbox. Boolean, Set and Symbol cannot be
// listed, because asn1js and react-native-svg declare classes of those names.
const sandboxInjectedGlobals = [
    'Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Reflect',
    'RegExp',
    'String',
    'WeakMap',
]

const SILENT_CONSOLE = '<rootDir>/src/test/silentConsole.ts'

const ON_BOTH_PLATFORMS = [
    '<rootDir>/src/phone/**/*.test.{ts,tsx}',
    '<rootDir>/src/screens/{acceptance,platforms}.test.tsx',
    '<rootDir>/src/screens/setup/*.test.tsx',
    '<rootDir>/src/components/controls/*.test.tsx',
]

const onPhone = (platform, testMatch) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    sandboxInjectedGlobals,
    setupFilesAfterEnv: [
        SILENT_CONSOLE,
        '<rootDir>/src/test/phoneEnvironment.ts',
    ],
    transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
        '/node_modules/.+/(commonjs|cjs)/.+\\.js$',
    ],
})

// Code without React needs only its types stripped and its imports converted.
const PLAIN_TYPESCRIPT = {
    configFile: false,
    presets: ['@babel/preset-typescript'],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
}

const logic = {
    displayName: 'logic',
    testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
    testPathIgnorePatterns: ['<rootDir>/src/phone/'],
    sandboxInjectedGlobals,
    setupFilesAfterEnv: [SILENT_CONSOLE],
    transform: { '\\.ts$': ['babel-jest', PLAIN_TYPESCRIPT] },
}

module.exports = {
    projects: [
        logic,
        onPhone('ios', ON_BOTH_PLATFORMS),
        onPhone('android', [
            ...ON_BOTH_PLATFORMS,
            '<rootDir>/src/**/*.test.tsx',
        ]),
    ],
    testSequencer: '<rootDir>/jest.sequencer.js',
    // With a cold cache, a platform's first test compiles the screens.
    testTimeout: 180_000,
    // Screen tests spend a third of their time waiting, which leaves enough for the main process.
    maxWorkers: '100%',
    workerIdleMemoryLimit: '2GB',
    // Freeing that much memory can take longer than the default half second.
    workerGracefulExitTimeout: 3000,
}
