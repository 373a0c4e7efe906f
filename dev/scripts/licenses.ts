import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { dependencies } from '../../package.json'

interface Manifest {
    version: string
    license?: string
}

interface Entry {
    name: string
    version: string
    /** Null where the package names none. */
    license: string | null
    /** Null where the package ships no licence file. */
    text: string | null
}

const ROOT = path.join(__dirname, '../..')
const OUTPUT = 'src/screens/about/licenses.json'

function entryOf(name: string): Entry {
    const folder = path.join(ROOT, 'node_modules', name)
    const read = (file: string): string =>
        readFileSync(path.join(folder, file), 'utf8')

    const { version, license } = JSON.parse(read('package.json')) as Manifest
    const textFile = readdirSync(folder).find((file) =>
        /^licen[cs]e(\.md|\.txt)?$/i.test(file),
    )
    return {
        name,
        version,
        license: license ?? null,
        text: textFile ? read(textFile).replaceAll('\r\n', '\n').trim() : null,
    }
}

const entries = Object.keys(dependencies).map(entryOf)
writeFileSync(path.join(ROOT, OUTPUT), `${JSON.stringify(entries, null, 4)}\n`)
console.log(`Wrote ${String(entries.length)} licences to ${OUTPUT}`)
