import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { check } from './check'
import { linesWithBadSyntax } from './swiftSyntax'

const files = ['modules', 'targets']
    .flatMap((folder) =>
        readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) =>
            path.join(folder, file),
        ),
    )
    .filter((file) => file.endsWith('.swift'))

check('the parser notices a missing brace', () => {
    assert.notDeepEqual(linesWithBadSyntax('func a() { if b { c() }'), [])
})

for (const file of files) {
    check(`${file} parses`, () => {
        assert.deepEqual(linesWithBadSyntax(readFileSync(file, 'utf8')), [])
    })
}
