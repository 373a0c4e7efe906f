import { noop } from 'es-toolkit'

type Line =
    | 'home'
    | 'placements'
    | 'geofence'
    | 'fence'
    | 'widget'
    | 'effects'
    | 'luggage'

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
