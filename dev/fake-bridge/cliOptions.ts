import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { number, object, string } from 'yup'
import { largeHome, parseHome } from './homes'
import { GENERATIONS } from './network'
import type { StartOptions } from './start'
import type { FakeHome } from './wire'

const wholeNumber = number()
    .integer()
    .min(0)
    .typeError('${path} must be a number')
const ARGUMENTS = object({
    home: string(),
    host: string(),
    zone: string(),
    port: wholeNumber.max(65535).label('--port'),
    lights: wholeNumber.max(1000).label('--lights'),
    generation: string().oneOf(GENERATIONS).label('--generation'),
})

function chooseHome(file?: string, lights?: number): FakeHome | undefined {
    if (file === undefined)
        return lights === undefined ? undefined : largeHome(lights)
    if (lights !== undefined)
        throw new Error('Give --home or --lights, not both.')
    return parseHome(readFileSync(file, 'utf8'))
}

export function readCliOptions(args: string[]): StartOptions {
    const options = Object.fromEntries(
        Object.keys(ARGUMENTS.fields).map((name) => [
            name,
            { type: 'string' as const },
        ]),
    )
    const { values } = parseArgs({ args, options })
    const { home, lights, zone, ...rest } = ARGUMENTS.validateSync({
        ...values,
    })
    return { ...rest, home: chooseHome(home, lights), timeZone: zone }
}
