import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import path from 'node:path'

// The second half of `npm run pictures`. It needs ImageMagick: `convert` on the PATH, or the
// program that MAGICK names.

const STORE_PICTURES = ['lights', 'room', 'alarms', 'today', 'light', 'effects']
const DOCS_PICTURES = [
    ...STORE_PICTURES,
    'presets',
    'away',
    'switch',
    'geofence',
    'import',
]
const LOOK_OF_LOCALE = { 'en-US': 'light', 'de-DE': 'german' }

/** A palette makes a screenshot much smaller. */
const WITH_PALETTE = ['-dither', 'FloydSteinberg', '-colors', '255']

const screenshotOf = (name: string, look: string): string =>
    `screenshots/pictures/${name}-family-${look}.png`

function convert(from: string, to: string, options: string[]): void {
    mkdirSync(path.dirname(to), { recursive: true })
    execFileSync(process.env.MAGICK ?? 'convert', [
        from,
        ...options,
        '-strip',
        to,
    ])
}

for (const name of DOCS_PICTURES)
    convert(
        screenshotOf(name, 'light'),
        `docs/images/${name}.png`,
        WITH_PALETTE,
    )

for (const [locale, look] of Object.entries(LOOK_OF_LOCALE)) {
    const folder = `metadata/${locale}/images`
    convert('assets/icon.png', `${folder}/icon.png`, ['-resize', '512x512'])
    for (const [index, name] of STORE_PICTURES.entries())
        convert(
            screenshotOf(name, look),
            `${folder}/phoneScreenshots/${String(index + 1)}.png`,
            WITH_PALETTE,
        )
}
