import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const INPUTS = [
    'app.config.ts',
    'package.json',
    'assets',
    'modules',
    'src',
    'targets',
]

/** Generates both native projects in a copy that goes when the process ends. */
export function prebuildInCopy(): string {
    const copy = mkdtempSync(path.join(tmpdir(), 'evenglow-prebuild-'))
    process.on('exit', () => {
        rmSync(copy, { recursive: true })
    })
    for (const input of INPUTS) {
        cpSync(input, path.join(copy, input), {
            recursive: true,
            verbatimSymlinks: true,
        })
    }
    symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'))

    const expo = path.resolve('node_modules/.bin/expo')
    execFileSync(expo, ['prebuild', '--no-install'], {
        cwd: copy,
        stdio: 'inherit',
    })
    return copy
}
