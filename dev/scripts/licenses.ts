import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { dependencies } from '../../package.json'

interface Manifest {
    version: string
    license?: string
    author?: string | { name: string }
}

interface Entry {
    name: string
    version: string
    /** Null where the package names none. */
    license: string | null
    text: string
}

const ROOT = path.join(__dirname, '../..')
const OUTPUT = 'src/screens/about/licenses.json'

/** React ships the standard text, in which only the copyright line is its own. */
const STANDARD_MIT = 'node_modules/react/LICENSE'

function entryOf(name: string): Entry {
    const folder = path.join(ROOT, 'node_modules', name)
    const read = (file: string): string =>
        readFileSync(path.join(folder, file), 'utf8')

    const manifest = JSON.parse(read('package.json')) as Manifest
    const textFile = readdirSync(folder).find((file) =>
        /^licen[cs]e(\.md|\.txt)?$/i.test(file),
    )
    const text = textFile ? read(textFile) : standardText(name, manifest)
    return {
        name,
        version: manifest.version,
        license: manifest.license ?? null,
        text: text.replaceAll('\r\n', '\n').trim(),
    }
}

/** For a package that names its licence, but ships no file with it. */
function standardText(name: string, { license, author }: Manifest): string {
    if (license !== 'MIT' || author === undefined)
        throw new Error(
            `${name} ships no licence text, and none is known for it.`,
        )
    const holder = typeof author === 'string' ? author : author.name
    return readFileSync(path.join(ROOT, STANDARD_MIT), 'utf8').replace(
        /^Copyright .*$/m,
        `Copyright (c) ${holder}`,
    )
}

const entries = Object.keys(dependencies).map(entryOf)
writeFileSync(path.join(ROOT, OUTPUT), `${JSON.stringify(entries, null, 4)}\n`)
console.log(`Wrote ${String(entries.length)} licences to ${OUTPUT}`)
