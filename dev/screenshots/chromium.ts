import { existsSync } from 'node:fs'
import path from 'node:path'
import { chromium, type Browser } from 'playwright-core'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Starts the Chromium that CHROMIUM names, or the first on the PATH. */
export function launchChromium(args: string[] = []): Promise<Browser> {
    const onPath = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    const executablePath =
        process.env.CHROMIUM ?? onPath.find((file) => existsSync(file))
    if (executablePath === undefined)
        throw new Error(
            'Chromium was not found. Install it, or set CHROMIUM to its path.',
        )
    return chromium.launch({ executablePath, args })
}
