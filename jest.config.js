const { availableParallelism } = require('node:os')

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

const FLOW = { syntax: 'flow', jsx: true, enums: true, components: true }

// Expo's packages expect the compiler to fill in the platform's name.
const swcFor = (platform, parser) => [
    '@swc/jest',
    {
        jsc: {
            parser,
            target: 'es2022',
            transform: {
                react: { runtime: 'automatic' },
                optimizer: {
                    simplify: false,
                    globals: { envs: { EXPO_OS: JSON.stringify(platform) } },
                },
            },
        },
    },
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
    // Only the app's React code needs Babel, for React Compiler. SWC is many times faster.
    transform: {
        '/node_modules/.+\\.js$': swcFor(platform, FLOW),
        '/node_modules/.+\\.tsx?$': swcFor(platform),
        '/(src/(store|bridge|domain|i18n)|dev/fake-bridge)/.+\\.ts$':
            swcFor(platform),
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
        '/node_modules/.+/(commonjs|cjs)/.+\\.js$',
    ],
})

const logic = {
    displayName: 'logic',
    testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
    testPathIgnorePatterns: ['<rootDir>/src/phone/'],
    sandboxInjectedGlobals,
    setupFilesAfterEnv: [SILENT_CONSOLE],
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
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
    // Screen tests spend a third of their time waiting, in which one more worker can run.
    maxWorkers: availableParallelism() + 1,
    workerIdleMemoryLimit: '2GB',
    // Freeing that much memory can take longer than the default half second.
    workerGracefulExitTimeout: 3000,
}
