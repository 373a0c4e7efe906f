export interface QueuedEvent {
    at: number
    key: string
    run: () => void
}

/** What the bridge will do by itself, in time order. It replaces timers. */
export class EventQueue {
    private events: QueuedEvent[] = []

    add(at: number, key: string, run: () => void): void {
        const before = this.events.findLastIndex((it) => it.at <= at)
        this.events.splice(before + 1, 0, { at, key, run })
    }

    cancel(key: string): void {
        this.events = this.events.filter((it) => it.key !== key)
    }

    clear(): void {
        this.events = []
    }

    nextAt(): number {
        return this.events[0]?.at ?? Infinity
    }

    takeDue(now: number): QueuedEvent | undefined {
        const [next] = this.events
        return next && next.at <= now ? this.events.shift() : undefined
    }
}
