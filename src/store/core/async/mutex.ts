import { Mutex } from 'es-toolkit'

export interface AppMutex {
    run: <T>(work: () => Promise<T>) => Promise<T>
    /** Like `run`, but callers that arrive while one is still waiting share its run. */
    coalesce: (work: () => Promise<void>) => Promise<void>
    /** Whether such a shared run is waiting. */
    hasWaitingRun: () => boolean
    /** Whether any work is waiting. */
    isContended: () => boolean
}

/**
 * Work that holds a mutex may take only those further down this list. Taking its
 * own, or one above, can deadlock.
 */
export interface Mutexes {
    /** Taps on the widget and on quick actions. */
    widget: AppMutex
    /** What the phone reports of the geofence. */
    geofenceReports: AppMutex
    /** Telling the phone which geofence to watch. */
    geofenceSetup: AppMutex
    /** Starting an effect, and restoring its room. */
    effects: AppMutex
    /** An import, or a change of bridge. */
    snapshot: AppMutex
    /** Reading and writing the bridge's scenes, schedules, rules and sensors. */
    sync: AppMutex
    /** The owner's edits to groups, each with its question. */
    groupEdits: AppMutex
    /** Reading and editing lights and groups. */
    lightsAndGroups: AppMutex
    /** Reading the colours of other apps' scenes for their tiles. */
    sceneStates: AppMutex
}

export function createMutexes(): Mutexes {
    return {
        widget: createMutex(),
        geofenceReports: createMutex(),
        geofenceSetup: createMutex(),
        effects: createMutex(),
        snapshot: createMutex(),
        sync: createMutex(),
        groupEdits: createMutex(),
        lightsAndGroups: createMutex(),
        sceneStates: createMutex(),
    }
}

function createMutex(): AppMutex {
    const mutex = new Mutex()
    let waitingRun: Promise<void> | null = null
    let waitingCount = 0

    async function run<T>(work: () => Promise<T>): Promise<T> {
        waitingCount += 1
        await mutex.acquire()
        waitingCount -= 1
        try {
            return await work()
        } finally {
            mutex.release()
        }
    }

    function coalesce(work: () => Promise<void>): Promise<void> {
        waitingRun ??= run(() => {
            waitingRun = null
            return work()
        })
        return waitingRun
    }

    return {
        run,
        coalesce,
        hasWaitingRun: () => waitingRun !== null,
        isContended: () => waitingCount > 0,
    }
}
