import { readCliOptions } from './cliOptions'
import { startFakeBridge } from './start'

const USAGE = `Usage: npm run bridge -- [--home FILE | --lights N] [--port N] [--host H]
       [--generation httpOnly|both|httpBlocked] [--zone Europe/Berlin|none]`

async function main(): Promise<void> {
    const options = readCliOptions(process.argv.slice(2))
    const { bridge, server } = await startFakeBridge(options)
    const address = `${options.host ?? '127.0.0.1'}:${String(server.port)}`
    const lightCount = Object.keys(bridge.lights()).length
    console.log(`Fake bridge with ${String(lightCount)} lights
  Bridge address    ${address}
  Lights, switches  http://${address}/
  Link button       on that page, or: curl -X POST http://${address}/dev/link-button`)
}

main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error)
    console.error(USAGE)
    process.exitCode = 1
})
