import { range } from 'es-toolkit'
import { parseArgs } from 'node:util'
import { runFaults } from './runFaults'

// npm run faults -- [--seed FIRST] [--seeds COUNT] [--rounds PER_SCENARIO]
// Node itself ends the run at a failed check, as at any rejection that nothing handles.

async function main(): Promise<void> {
    const { values } = parseArgs({
        options: {
            seed: { type: 'string', default: '1' },
            seeds: { type: 'string', default: '3' },
            rounds: { type: 'string', default: '3' },
        },
    })
    const first = Number(values.seed)
    for (const seed of range(first, first + Number(values.seeds))) {
        process.stdout.write(`Seed ${String(seed)}: `)
        console.log('passed', await runFaults(seed, Number(values.rounds)))
    }
}

void main()
