import { parseArgs } from 'node:util'
import { startFakeBridge } from '../fake-bridge/start'
import { startExpo } from './expo'

async function main(args: string[]): Promise<void> {
    const { values } = parseArgs({
        args,
        strict: false,
        options: {
            port: { type: 'string', short: 'p', default: '8081' },
            host: { type: 'string', short: 'm' },
        },
    })
    // Both servers stay on this machine unless a phone is meant to reach them.
    const reach =
        values.host ??
        ['lan', 'tunnel', 'localhost', 'offline'].find((flag) => flag in values)
    const host = reach === 'lan' ? '0.0.0.0' : '127.0.0.1'

    // If the usual port is taken, any free one will do.
    const { server } = await startFakeBridge({ host }).catch(() =>
        startFakeBridge({ host, port: 0 }),
    )
    console.log(`
Evenglow
  App preview   http://localhost:${String(values.port)}
  Fake bridge   http://127.0.0.1:${String(server.port)}

Open both. Choose the bridge in the app, then click "Press link button" on the bridge's page.
For a development build on a phone: npm run dev -- --lan
`)

    const expo = startExpo(
        reach === undefined ? ['--localhost', ...args] : args,
        server.port,
        'inherit',
    )
    process.on('SIGTERM', () => expo.kill())
    expo.on('exit', (code) => process.exit(code ?? 0))
}

void main(process.argv.slice(2))
