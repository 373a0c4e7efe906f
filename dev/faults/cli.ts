import { parseArgs } from 'node:util'
import { runTrial } from './runTrial'

// npm run faults -- [--seed N] [--steps N]
// Node itself ends the run at a rejection that nothing handles.

async function main(): Promise<void> {
    const { values } = parseArgs({
        options: {
            seed: { type: 'string', default: '1' },
            steps: { type: 'string', default: '10000' },
        },
    })
    const breaches = await runTrial(Number(values.seed), Number(values.steps))

    console.log(
        `Seed ${values.seed}, ${values.steps} steps: ${breaches.length > 0 ? 'failed' : 'no breach'}`,
    )
    for (const breach of breaches) console.log(breach)
    process.exit(breaches.length > 0 ? 1 : 0)
}

void main()
