import { noop } from 'es-toolkit'

/** Work may wait for a line further down this list. Waiting for its own, or one above, can deadlock. */
type Line =
    /** Taps on the widget and on quick actions. */
    | 'widget'
    /** What the phone reports of the geofence. */
    | 'reports'
    /** Telling the phone which fence to watch. */
    | 'fence'
    /** Starting an effect, and restoring its room. */
    | 'effects'
    /** An import, or a change of bridge. */
    | 'luggage'
    /** A sync, and edits that must not fall into one. */
    | 'placements'
    /** Reading and editing lights and groups. */
    | 'home'

/** Runs work of one kind strictly one after another. */
export interface Turns {
    take: <T>(line: Line, work: () => Promise<T>) => Promise<T>
    /** Like `take`, but joins a turn that is already waiting to do the same. */
    share: (line: Line, work: () => Promise<void>) => Promise<void>
}

export function createTurns(): Turns {
    const lastTurns = new Map<Line, Promise<unknown>>()
    const sharedTurns = new Map<Line, Promise<void>>()

    function take<T>(line: Line, work: () => Promise<T>): Promise<T> {
        const turn = (lastTurns.get(line) ?? Promise.resolve()).then(work)
        lastTurns.set(line, turn.catch(noop))
        return turn
    }

    function share(line: Line, work: () => Promise<void>): Promise<void> {
        const turn =
            sharedTurns.get(line) ??
            take(line, () => {
                sharedTurns.delete(line)
                return work()
            })
        sharedTurns.set(line, turn)
        return turn
    }

    return { take, share }
}
