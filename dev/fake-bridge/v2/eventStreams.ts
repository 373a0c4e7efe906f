import type { Clock } from '../../../src/services/clock'
import type { StreamReader } from '../http'
import type { Switches } from '../network'
import { bridgeTime, type Model } from '../simulation/model'
import { stamp } from '../simulation/wallClock'
import { eventsBetween } from './events'
import type { WireResource } from './home'
import { v2Id } from './ids'
import { viewResources } from './views'

const FRAME_GAP_MS = 1000
/** A longer timer would outlast its stream, and take a virtual clock with it. */
const LONGEST_PAUSE_MS = 60_000

export interface StreamControls {
    openCount: () => number
    /** The open streams stay open, but send nothing any more. */
    silence: () => void
    close: () => void
    /** Sends this text as it is. */
    send: (text: string) => void
}

interface EventStreams extends StreamControls {
    open: (reader: StreamReader) => Promise<void>
    /** The model is about to change. */
    noteChange: () => void
}

interface Client extends StreamReader {
    isSilenced: boolean
    end: () => void
}

function frameOf(model: Model, events: object[]): string {
    const time = bridgeTime(model)
    const id = `${String(Math.floor(time / 1000))}:0`
    const data = events.map((event, index) => ({
        creationtime: `${stamp(time)}Z`,
        id: v2Id(id, String(index)),
        ...event,
    }))
    return `id: ${id}\ndata: ${JSON.stringify(data)}\n\n`
}

/** Sends the differences between views of the model, in at most one frame a second. */
export function createEventStreams(
    clock: Clock,
    current: () => Model,
    switches: Switches,
): EventStreams {
    const clients = new Set<Client>()
    let reported = new Map<string, WireResource>()
    let restartCount = 0
    let nextFrameAt = -Infinity
    let checkAt = Infinity
    let lastDelivery = Promise.resolve()

    const view = (): typeof reported =>
        new Map(viewResources(current()).map((each) => [each.id, each]))

    function send(text: string): void {
        const receivers = [...clients].filter(({ isSilenced }) => !isSilenced)
        const lag = clock.delay(switches.latencyMs + switches.streamLagMs)
        lastDelivery = Promise.all([lastDelivery, lag]).then(() => {
            for (const client of receivers) {
                if (clients.has(client)) client.onText(text)
            }
        })
    }

    function close(): void {
        for (const client of clients) client.end()
    }

    function checkBy(time: number): void {
        const at = Math.max(time, nextFrameAt)
        if (clients.size === 0 || at >= checkAt) return
        checkAt = at
        void clock.delay(Math.max(0, Math.ceil(at - clock.now()))).then(() => {
            if (checkAt === at) check()
        })
    }

    function check(): void {
        checkAt = Infinity
        if (clients.size === 0) return
        if (switches.unreachable) {
            checkBy(clock.now() + FRAME_GAP_MS)
            return
        }

        const model = current()
        if (model.restartCount !== restartCount) close()
        const before = reported
        reported = view()
        const events = eventsBetween(before, reported)
        if (events.length > 0) {
            nextFrameAt = model.now + FRAME_GAP_MS
            send(frameOf(model, events))
        }
        checkAtNextEvent()
    }

    function checkAtNextEvent(): void {
        const { events, now } = current()
        checkBy(Math.min(events.nextAt(), now + LONGEST_PAUSE_MS))
    }

    async function open(reader: StreamReader): Promise<void> {
        if (reader.signal.aborted) return
        if (current().restartCount !== restartCount) close()
        if (clients.size === 0) reported = view()
        restartCount = current().restartCount

        await new Promise<void>((resolve) => {
            const client = { ...reader, isSilenced: false, end }
            function end(): void {
                clients.delete(client)
                resolve()
            }
            clients.add(client)
            reader.signal.addEventListener('abort', end)
            reader.onText(': hi\n\n')
            checkAtNextEvent()
        })
    }

    return {
        open,
        send,
        close,
        openCount: () => clients.size,
        noteChange: () => {
            checkBy(clock.now())
        },
        silence: () => {
            for (const client of clients) client.isSilenced = true
        },
    }
}
