export interface Appointment {
    at: number
    topic: string
    run: () => void
}

/** What the bridge will do by itself, in time order. It replaces timers. */
export class Agenda {
    private appointments: Appointment[] = []

    add(at: number, topic: string, run: () => void): void {
        const before = this.appointments.findLastIndex((it) => it.at <= at)
        this.appointments.splice(before + 1, 0, { at, topic, run })
    }

    cancel(topic: string): void {
        this.appointments = this.appointments.filter((it) => it.topic !== topic)
    }

    clear(): void {
        this.appointments = []
    }

    takeDue(now: number): Appointment | undefined {
        const [next] = this.appointments
        return next && next.at <= now ? this.appointments.shift() : undefined
    }
}
