// Draws assets/*.png from the SVG files here: npx tsx dev/icons/render.ts
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { chromium } from 'playwright-core'

const SIZE = 1024
const ASSETS = path.join(__dirname, '../../assets')

function layer(name: string, scale: number, filter = 'none'): string {
    const svg = readFileSync(path.join(__dirname, `${name}.svg`), 'base64')
    const style = `position: absolute; width: 100%; scale: ${String(scale)}; filter: ${filter}`
    return `<img style="${style}" src="data:image/svg+xml;base64,${svg}">`
}

const wholeIcon = layer('sky', 1.5) + layer('sun', 1)

// Android shows the middle two thirds of an adaptive icon's layers.
const PICTURES = {
    icon: wholeIcon,
    'adaptive-background': layer('sky', 1),
    'adaptive-foreground': layer('sun', 2 / 3),
    'adaptive-monochrome': layer('sun', 2 / 3, 'brightness(0)'),
    'splash-light': `<div style="position: absolute; inset: 0; clip-path: circle(46%)">${wholeIcon}</div>`,
    'splash-dark': layer('sun', 1, 'drop-shadow(0 0 64px #F57B35AA)'),
}

function findChromium(): string {
    const found = (process.env.PATH ?? '')
        .split(path.delimiter)
        .map((folder) => path.join(folder, 'chromium'))
        .find((file) => existsSync(file))
    if (!found) throw new Error('Put chromium on the PATH to draw the icons.')
    return found
}

async function render(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromium() })
    try {
        const viewport = { width: SIZE, height: SIZE }
        const page = await browser.newPage({ viewport })
        for (const [name, html] of Object.entries(PICTURES)) {
            await page.setContent(`<body style="margin: 0">${html}</body>`)
            await page.screenshot({
                path: path.join(ASSETS, `${name}.png`),
                omitBackground: true,
            })
        }
    } finally {
        await browser.close()
    }
}

void render()
