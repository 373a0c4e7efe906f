const { availableParallelism } = require('node:os')

// These need only their types stripped and their imports converted, which SWC does
// many times faster than Babel.
const PLAIN_FOLDERS = ['src/(store|bridge|services|domain|i18n)/', 'dev/']
const PLAIN_PACKAGES = [
    '@reduxjs',
    '@sentry',
    '@shopify/flash-list',
    'color[/-]',
    'immer',
    'react-native-(gesture-handler|reanimated)',
    'react-redux',
    'standard-navigation',
]
// These need Expo's Babel preset, for Flow and for the platform's name.
const PRESET_PACKAGES = ['@?react-native', '@?expo', '@bacons']

const SWC = [
    '@swc/jest',
    {
        jsc: {
            target: 'es2022',
            transform: { react: { runtime: 'automatic' } },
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
    transform: {
        [`^(?!.*/node_modules/).*/(${PLAIN_FOLDERS.join('|')}).+\\.ts$`]: SWC,
        [`/node_modules/(${PLAIN_PACKAGES.join('|')}).+\\.[jt]sx?$`]: SWC,
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${[...PLAIN_PACKAGES, ...PRESET_PACKAGES].join('|')})`,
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
    transform: { '\\.ts$': SWC },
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
