import js from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import importX from 'eslint-plugin-import-x'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import unusedImports from 'eslint-plugin-unused-imports'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'
import { importZones } from './eslint.layers.mjs'

const TESTS = ['**/*.test.{ts,tsx}']
const TEST_CODE = [...TESTS, 'src/test/**']

const LAYERS_WITHOUT_REACT = ['store', 'bridge', 'domain']

const NO_DEV = {
    regex: '^(\\.\\./)+dev/|^node:',
    message: 'Shipped code uses neither dev/ nor Node.',
}
const NO_REACT = {
    regex: '^(react|@react-native|expo|@expo)',
    message: 'This layer runs without React and Expo. Use a service.',
}
const NO_MANUAL_MEMO = {
    name: 'react',
    importNames: ['memo', 'useCallback', 'useMemo'],
    message: 'React Compiler does this.',
}

const HERMES_LACKS = 'Node has this, but Hermes on the phone does not.'
const LAX_DATES = 'Hermes accepts dates such as month 99. Use parseInstant.'
const MISSING_FROM_HERMES = [
    { property: 'toSorted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'RegExp', property: 'escape' },
    { object: 'Symbol', property: 'dispose' },
    { object: 'Symbol', property: 'asyncDispose' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'Locale' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'Segmenter' },
    { object: 'Intl', property: 'supportedValuesOf' },
].map((api) => ({ ...api, message: HERMES_LACKS }))

const EXTENSIONS = ['.ts', '.tsx', '.json']

function restrictImports(files, patterns) {
    return {
        files,
        ignores: TEST_CODE,
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns, paths: [NO_MANUAL_MEMO] },
            ],
        },
    }
}

export default defineConfig(
    globalIgnores([
        '**/.expo',
        'android',
        'ios',
        'dist',
        'coverage',
        '**/expo-env.d.ts',
    ]),
    js.configs.recommended,
    sonarjs.configs.recommended,
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['**/*.{ts,tsx}'],
        extends: [
            tseslint.configs.strictTypeChecked,
            react.configs.flat.recommended,
            react.configs.flat['jsx-runtime'],
            reactHooks.configs.flat.recommended,
        ],
        plugins: { 'unused-imports': unusedImports },
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        settings: { react: { version: 'detect' } },
        rules: { 'unused-imports/no-unused-imports': 'error' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_CODE,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['src/**', 'modules/**', 'index.ts'],
        ignores: TEST_CODE,
        rules: {
            // A logged request would hold the bridge credential.
            'no-console': 'error',
            'no-restricted-properties': [
                'error',
                ...MISSING_FROM_HERMES,
                { object: 'Date', property: 'parse', message: LAX_DATES },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'VariableDeclaration[kind=/using/]',
                    message: HERMES_LACKS,
                },
                {
                    selector:
                        'NewExpression[callee.name="Date"] > TemplateLiteral',
                    message: LAX_DATES,
                },
            ],
        },
    },
    restrictImports(['src/**/*.{ts,tsx}'], [NO_DEV]),
    restrictImports(
        LAYERS_WITHOUT_REACT.map((layer) => `src/${layer}/**`),
        [NO_DEV, NO_REACT],
    ),
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: TEST_CODE,
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/resolver-next': [
                importX.createNodeResolver({ extensions: EXTENSIONS }),
            ],
        },
        rules: {
            'import-x/no-restricted-paths': ['error', { zones: importZones }],
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
        },
    },
    {
        files: TESTS,
        extends: [jest.configs['flat/recommended']],
        rules: {
            'jest/consistent-test-it': ['error', { fn: 'it' }],
            'no-restricted-imports': [
                'error',
                {
                    name: '@testing-library/react-native',
                    importNames: ['fireEvent'],
                    message:
                        'Use userEvent, or a helper from src/test/gestures.',
                },
            ],
        },
    },
    {
        files: ['**/*.test.tsx'],
        extends: [testingLibrary.configs['flat/react']],
    },
    prettier,
)
