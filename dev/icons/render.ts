// Draws assets/*.png from the SVG files here: npx tsx dev/icons/render.ts
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { badgeSvg, LIGHT } from '../../src/screens/widget/artwork'
import type { WidgetButton } from '../../src/services/widget'
import { launchChromium } from '../screenshots/chromium'

interface Picture {
    html: string
    width: number
    height: number
}

const ASSETS = path.join(__dirname, '../../assets')

function layer(name: string, scale: number, filter = 'none'): string {
    const svg = readFileSync(path.join(__dirname, `${name}.svg`), 'base64')
    const style = `position: absolute; width: 100%; scale: ${String(scale)}; filter: ${filter}`
    return `<img style="${style}" src="data:image/svg+xml;base64,${svg}">`
}

function square(html: string, size = 1024): Picture {
    return { html, width: size, height: size }
}

function actionIcon(kind: WidgetButton['kind']): Picture {
    const badge = badgeSvg({ kind, colors: [] }, LIGHT)
    return square(
        `<div style="padding: 20%; background: ${LIGHT.badge}">${badge}</div>`,
        432,
    )
}

// Bars stand for the labels, so that one picture serves every language.
function widgetPreview(): Picture {
    const tiles = [
        badgeSvg({ kind: 'preset', colors: ['#FFD98F', '#F57B35'] }, LIGHT),
        badgeSvg({ kind: 'preset', colors: ['#FF8FB1', '#7A6BFF'] }, LIGHT),
        badgeSvg({ kind: 'toggle', colors: [] }, LIGHT),
        badgeSvg({ kind: 'allOff', colors: [] }, LIGHT),
    ].map(
        (
            badge,
        ) => `<div style="flex: 1; padding: 30px 36px; border-radius: 36px; background: ${LIGHT.tile}">
            <img style="display: block" src="data:image/svg+xml;base64,${btoa(badge)}">
            <div style="height: 10px; margin-top: 14px; border-radius: 5px; background: ${LIGHT.text}44"></div>
        </div>`,
    )
    const style = `display: flex; gap: 12px; height: 160px; padding: 12px; border-radius: 48px; background: ${LIGHT.background}`
    return {
        html: `<div style="${style}">${tiles.join('')}</div>`,
        width: 640,
        height: 184,
    }
}

const wholeIcon = layer('sky', 1.5) + layer('sun', 1)

const PICTURES: Record<string, Picture> = {
    icon: square(wholeIcon),
    // Android shows the middle two thirds of an adaptive icon's layers.
    'adaptive-background': square(layer('sky', 1)),
    'adaptive-foreground': square(layer('sun', 2 / 3)),
    'adaptive-monochrome': square(layer('sun', 2 / 3, 'brightness(0)')),
    'splash-light': square(
        `<div style="position: absolute; inset: 0; clip-path: circle(46%)">${wholeIcon}</div>`,
    ),
    'splash-dark': square(layer('sun', 1, 'drop-shadow(0 0 64px #F57B35AA)')),
    'action-preset': actionIcon('preset'),
    'action-all-off': actionIcon('allOff'),
    'action-toggle': actionIcon('toggle'),
    'widget-preview': widgetPreview(),
}

async function render(): Promise<void> {
    const browser = await launchChromium()
    try {
        const page = await browser.newPage()
        for (const [name, { html, ...size }] of Object.entries(PICTURES)) {
            await page.setViewportSize(size)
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
