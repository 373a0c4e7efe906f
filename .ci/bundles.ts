// Checks what `npm run build` left in dist/.
import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { check } from './check'

interface Metadata {
    fileMetadata: Record<'android' | 'ios', { bundle: string }>
}

interface SourceMap {
    sources: string[]
    debugId: string
}

// A source map names each file from the project's root.
const NOT_FOR_RELEASE =
    /^\/(dev\/|src\/test\/|src\/.*\.test\.tsx?$|node_modules\/react-native-web\/)/

function readJson(file: string): unknown {
    return JSON.parse(readFileSync(file, 'utf8'))
}

const { fileMetadata } = readJson('dist/metadata.json') as Metadata

for (const platform of ['android', 'ios'] as const) {
    const bundle = path.join('dist', fileMetadata[platform].bundle)
    const { sources, debugId } = readJson(`${bundle}.map`) as SourceMap
    const megabytes = (statSync(bundle).size / 1e6).toFixed(2)

    check(`the ${platform} bundle is Hermes bytecode (${megabytes} MB)`, () => {
        assert.equal(path.extname(bundle), '.hbc')
    })

    check(`the ${platform} bundle holds the phone's own transport`, () => {
        assert.ok(sources.includes('/src/phone/transport.ts'))
    })

    check(`the ${platform} bundle names its source map for Sentry`, () => {
        assert.ok(readFileSync(bundle).includes(`sentry-dbid-${debugId}`))
    })

    check(`the ${platform} bundle holds nothing from dev/ or the tests`, () => {
        assert.deepEqual(
            sources.filter((source) => NOT_FOR_RELEASE.test(source)),
            [],
        )
    })
}
