import { retry } from 'es-toolkit'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { familyHome, parseHome } from '../fake-bridge/homes'
import { startFakeBridge } from '../fake-bridge/start'
import type { FakeHome } from '../fake-bridge/wire'
import { startExpo } from '../scripts/expo'
import { launchChromium } from './chromium'
import { createStage, type Tour } from './stage'
import { accessories } from './tours/accessories'
import { anyHome } from './tours/anyHome'
import { bridgeChange } from './tours/bridgeChange'
import { effects } from './tours/effects'
import { geofence } from './tours/geofence'
import { groups } from './tours/groups'
import { lights } from './tours/lights'
import { outsideChanges } from './tours/outsideChanges'
import { pictures } from './tours/pictures'
import { presets } from './tours/presets'
import { remote } from './tours/remote'
import { schedules } from './tours/schedules'
import { settings } from './tours/settings'
import { setup } from './tours/setup'
import { today } from './tours/today'
import { v2 } from './tours/v2'
import { widget } from './tours/widget'

// npm run screenshots -- [--tours lights,presets] [--looks light,dark,narrow]
//                        [--homes demo,family,capture.json]

const TOURS = {
    setup,
    lights,
    anyHome,
    groups,
    accessories,
    presets,
    schedules,
    today,
    geofence,
    widget,
    remote,
    effects,
    settings,
    outsideChanges,
    v2,
    bridgeChange,
    pictures,
}

const LOOKS = [
    {
        name: 'light',
        colorScheme: 'light',
        language: 'en',
        width: 390,
        height: 844,
    },
    {
        name: 'dark',
        colorScheme: 'dark',
        language: 'en',
        width: 390,
        height: 844,
    },
    {
        name: 'narrow',
        colorScheme: 'light',
        language: 'de',
        width: 320,
        height: 640,
    },
    {
        name: 'german',
        colorScheme: 'light',
        language: 'de',
        width: 390,
        height: 844,
    },
] as const

interface Ports {
    app: number
    /** Where the preview looks for the bridge. */
    bridge: number
}

interface NamedHome {
    /** Goes into the names of its screenshots. */
    suffix: string
    home?: FakeHome
}

function loadHome(nameOrFile: string): NamedHome {
    if (nameOrFile === 'demo') return { suffix: '' }
    if (nameOrFile === 'family')
        return { suffix: '-family', home: familyHome() }
    return {
        suffix: `-${path.parse(nameOrFile).name}`,
        home: parseHome(readFileSync(nameOrFile, 'utf8')),
    }
}

async function freePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1')
    await once(server, 'listening')
    const { port } = server.address() as AddressInfo
    await once(server.close(), 'close')
    return port
}

const urlOf = (port: number): string => `http://localhost:${String(port)}`

/** Gives the errors of the tour and of the page. */
async function runTour(
    ports: Ports,
    tour: Tour,
    look: (typeof LOOKS)[number],
    { home, suffix }: NamedHome,
): Promise<string[]> {
    const { bridge, server } = await startFakeBridge({ port: 0, home })
    // Several tours run at once, so each browser is led to a bridge of its own.
    const browser = await launchChromium([
        `--host-resolver-rules=MAP 127.0.0.1:${String(ports.bridge)} 127.0.0.1:${String(server.port)}`,
    ])
    const { colorScheme, language, width, height } = look
    const page = await browser.newPage({
        colorScheme,
        locale: language,
        viewport: { width, height },
        deviceScaleFactor: 2,
    })
    const stage = createStage(
        page,
        bridge,
        language,
        (name) => `screenshots/${name}${suffix}-${look.name}.png`,
    )
    const errors: string[] = []
    page.setDefaultTimeout(20_000)
    page.on('pageerror', (error) => errors.push(error.message))
    page.on(
        'console',
        (message) => message.type() === 'error' && errors.push(message.text()),
    )

    try {
        // The first visit waits for the bundle to be built.
        await page.goto(urlOf(ports.app), { timeout: 600_000 })
        await tour(stage)
    } catch (error) {
        errors.push(String(error))
        await stage.shoot(`failed-${tour.name}`)
    }
    await browser.close()
    await server.close()
    return errors
}

function report(run: string, errors: string[]): void {
    const verdict = errors.length > 0 ? 'failed' : 'ok'
    console.log([`${run}: ${verdict}`, ...new Set(errors)].join('\n  '))
    if (errors.length > 0) process.exitCode = 1
}

async function main(): Promise<void> {
    const { values } = parseArgs({
        options: {
            tours: { type: 'string' },
            looks: { type: 'string', default: 'light,dark,narrow' },
            homes: { type: 'string', default: 'demo' },
        },
    })
    const isWanted = (name: string, list?: string): boolean =>
        list?.split(',').includes(name) ?? true
    const looks = LOOKS.filter(({ name }) => isWanted(name, values.looks))
    const ports = { app: await freePort(), bridge: await freePort() }
    // With this, Expo does not reload the page when a file changes.
    process.env.CI = '1'
    const expo = startExpo(
        ['--localhost', '--port', String(ports.app)],
        ports.bridge,
        'ignore',
    )

    try {
        await retry(() => fetch(`${urlOf(ports.app)}/status`), {
            retries: 120,
            delay: 1000,
        })
        for (const [name, tour] of Object.entries(TOURS).filter(([key]) =>
            isWanted(key, values.tours),
        )) {
            for (const homeName of values.homes.split(','))
                await Promise.all(
                    looks.map(async (look) => {
                        const home = loadHome(homeName)
                        report(
                            `${name}${home.suffix}, ${look.name}`,
                            await runTour(ports, tour, look, home),
                        )
                    }),
                )
        }
    } finally {
        expo.kill()
    }
}

// A fake bridge can leave a timer for its next schedule, which would keep Node running.
void main().then(() => process.exit())
