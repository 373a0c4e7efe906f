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

export interface JvmTransport extends Transport {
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
    function newId(): string {
        sent += 1
        return String(sent)
    }

    function tell(...fields: (string | number | null)[]): void {
        jvm.stdin.write(fields.join('\t') + '\n')
    }

    async function ask(
        ...fields: (string | number | null)[]
    ): Promise<string[]> {
        const id = newId()
        tell(id, ...fields)
        return (await once(results, id)) as string[]
    }

    return {
        request: async ({ url, method, body, timeoutMs, pin, headers }) => {
            const encoded = Buffer.from(body ?? '').toString('base64')
            const fields = [url, method, encoded, timeoutMs, pin]
            const headerFields = Object.entries(headers ?? {}).flat()
            return toResult(await ask('request', ...fields, ...headerFields))
        },
        // Unlike the app, this waits for Kotlin to report the end, also after closing.
        stream: ({ url, pin, headers, onText, signal }) =>
            new Promise((resolve) => {
                const id = newId()
                results.on(id, (text: string) => {
                    if (text) onText(Buffer.from(text, 'base64').toString())
                    else resolve()
                })
                signal.addEventListener('abort', () => {
                    tell(id, 'closeStream')
                })
                tell(
                    id,
                    'openStream',
                    url,
                    pin,
                    ...Object.entries(headers).flat(),
                )
            }),
        isLocalHost: async (host) =>
            (await ask('isLocalHost', host))[0] === 'true',
        stop: () => jvm.stdin.end(),
    }
}
