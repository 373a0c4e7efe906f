import { execFileSync, spawn } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import type {
    Transport,
    TransportFailure,
    TransportResult,
} from '../../src/services/transport'

const MODULE =
    'modules/bridge-transport/android/src/main/java/app/evenglow/transport'
const SOURCES = [
    `${MODULE}/BridgeClient.kt`,
    `${MODULE}/Exchange.kt`,
    `${MODULE}/NetworkChoice.kt`,
    `${MODULE}/Pinning.kt`,
    '.ci/jvm/Driver.kt',
]

export interface JvmTransport extends Pick<Transport, 'request'> {
    /** Opens no connection. */
    isLocalHost: (host: string) => Promise<boolean>
    stop: () => void
}

function kotlinTool(name: string): string {
    const home = process.env.KOTLIN_HOME
    if (!home)
        throw new Error("Set KOTLIN_HOME to the Kotlin compiler's folder.")
    return path.join(home, 'bin', name)
}

function toResult([
    outcome,
    status,
    body = '',
    fingerprint,
]: string[]): TransportResult {
    if (outcome !== 'answered') return { outcome: outcome as TransportFailure }
    return {
        outcome,
        status: Number(status),
        body: Buffer.from(body, 'base64').toString(),
        fingerprint: fingerprint || null,
    }
}

/** Compiles Android's transport and runs it on a desktop JVM. */
export function startJvmTransport(): JvmTransport {
    const classes = mkdtempSync(path.join(tmpdir(), 'evenglow-kotlin-'))
    process.on('exit', () => {
        rmSync(classes, { recursive: true })
    })
    execFileSync(
        kotlinTool('kotlinc'),
        ['-Werror', '-d', classes, ...SOURCES],
        {
            stdio: 'inherit',
        },
    )
    const jvm = spawn(
        kotlinTool('kotlin'),
        ['-classpath', classes, 'DriverKt'],
        {
            stdio: ['pipe', 'pipe', 'inherit'],
        },
    )

    const results = new EventEmitter().setMaxListeners(0)
    createInterface(jvm.stdout).on('line', (line) => {
        const [id = '', ...fields] = line.split('\t')
        results.emit(id, ...fields)
    })

    let sent = 0
    async function ask(
        ...fields: (string | number | null)[]
    ): Promise<string[]> {
        sent += 1
        const id = String(sent)
        jvm.stdin.write([id, ...fields].join('\t') + '\n')
        return (await once(results, id)) as string[]
    }

    return {
        request: async ({ url, method, body, timeoutMs, pin }) => {
            const encoded = Buffer.from(body ?? '').toString('base64')
            return toResult(await ask(url, method, encoded, timeoutMs, pin))
        },
        isLocalHost: async (host) => (await ask(host))[0] === 'true',
        stop: () => jvm.stdin.end(),
    }
}
