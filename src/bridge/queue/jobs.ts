import { isEqual, minBy, partition } from 'es-toolkit'
import {
    mergeChanges,
    overrides,
    withoutDoubleFade,
} from '../../domain/lights/lightChange'
import { GAP_MS, type AnyCommand, type Command } from '../commands/command'
import type { BridgeRequest } from '../http/exchange'

const MAX_IN_FLIGHT = 3
/** The radio takes 40 ms to send a new scene to one light. The rest leaves it time for taps. */
const NEW_SCENE_MS_PER_LIGHT = 50

/** A request that changes no light: a read, or a write to what the bridge stores. */
export interface Call {
    kind: 'call'
    request: BridgeRequest
    /** If it creates a scene, the number of lights to which the bridge then sends it. */
    sceneSize?: number
}

export type Task = AnyCommand | Call

export type RateLimit = keyof typeof GAP_MS | 'newScene'

export interface Caller {
    resolve: (reply: unknown) => void
    reject: (error: unknown) => void
}

export interface Job {
    task: Task
    lightIds: string[]
    /** All who wait for this job, including the callers of the jobs that it replaced. */
    callers: Caller[]
    attempts: number
    /** True during the pause before a retry. */
    isBackingOff: boolean
}

const PRIORITY_ORDER = ['tap', 'bulk', 'call', 'frame']
const BROADCASTS = ['group', 'scene', 'smartScene']

export function rateLimitsOf(task: Task): RateLimit[] {
    if (task.kind === 'call') {
        if (task.request.method === 'GET') return []
        return task.sceneSize ? ['write', 'newScene'] : ['write']
    }
    const kind = task.kind === 'patch' ? task.patch.type : task.kind
    return BROADCASTS.includes(kind) ? ['write', 'broadcast'] : ['write']
}

/** For how long after this task the limit holds other tasks back. */
export function gapMsAfter(task: Task, limit: RateLimit): number {
    if (limit !== 'newScene') return GAP_MS[limit]
    const sceneSize = task.kind === 'call' ? task.sceneSize : undefined
    return (sceneSize ?? 0) * NEW_SCENE_MS_PER_LIGHT
}

/** Adds a job to the waiting ones. It merges with, or replaces, those that it makes obsolete. */
export function addJob(waiting: Job[], job: Job): Job[] {
    const latest = waiting.findLast(({ task }) =>
        job.lightIds.some((id) => reaches(task, id)),
    )
    const merged = latest && merge(latest.task, job.task)
    if (latest && merged) {
        // The merged job keeps its position in the queue, so that a drag starves no light.
        latest.task = merged
        latest.lightIds = job.lightIds
        latest.attempts = job.attempts
        latest.callers.push(...job.callers)
        return waiting
    }

    const [replaced, kept] = partition(
        waiting,
        ({ task, lightIds }) =>
            lightIds.every((id) => reaches(job.task, id)) &&
            replaces(job.task, task),
    )
    job.callers.unshift(...replaced.flatMap(({ callers }) => callers))
    return [...kept, job]
}

/** The most urgent job that may be sent now. Jobs for the same light never overtake each other. */
export function nextJob(
    waiting: Job[],
    inFlight: Job[],
    activeLimits: Set<RateLimit>,
): Job | undefined {
    const isLimited = ({ task }: Job): boolean =>
        rateLimitsOf(task).some((limit) => activeLimits.has(limit))
    if (inFlight.length >= MAX_IN_FLIGHT || waiting.every(isLimited))
        return undefined

    // One slot stays free, so that a tap never waits for slow reads.
    const hasSlotForCall =
        inFlight.filter(({ task }) => task.kind === 'call').length <
        MAX_IN_FLIGHT - 1
    const claimedIds = new Set(inFlight.flatMap(idsChangedBy))
    const ready: Job[] = []
    for (const job of waiting) {
        const ids = idsChangedBy(job)
        const isBlocked =
            job.isBackingOff ||
            (job.task.kind === 'call' && !hasSlotForCall) ||
            isLimited(job) ||
            ids.some((id) => claimedIds.has(id))
        if (!isBlocked) ready.push(job)
        for (const id of ids) claimedIds.add(id)
    }
    return minBy(ready, ({ task }) =>
        PRIORITY_ORDER.indexOf(task.kind === 'call' ? 'call' : task.priority),
    )
}

function merge(older: Task, newer: Task): Command | null {
    if (!('change' in older && 'change' in newer)) return null
    if (older.kind !== newer.kind || older.id !== newer.id) return null
    if (older.priority === 'frame') return newer
    if (newer.priority === 'frame') return null
    // A colour must follow the end of a colour loop, not come with it.
    if (older.change.endsLoop) return null

    const change = mergeChanges(older.change, newer.change)
    return {
        ...newer,
        change: newer.fadesOneAtATime ? withoutDoubleFade(change) : change,
    }
}

/** For a newer task that reaches all the lights of the older one. */
function replaces(newer: Task, older: Task): boolean {
    if (newer.kind === 'call' || older.kind === 'call') return false
    if (older.priority === 'frame') return true
    if (newer.priority === 'frame') return false
    if (newer.kind === 'patch' || older.kind === 'patch')
        return setSameField(newer, older)
    // A scene need not set everything, or anything, for each of its lights.
    if (newer.kind === 'scene')
        return Object.entries(older.expected).every(([id, change]) =>
            overrides(newer.expected[id] ?? {}, change),
        )
    return older.kind === 'scene'
        ? newer.change.on === false
        : overrides(newer.change, older.change)
}

function setSameField(a: AnyCommand, b: AnyCommand): boolean {
    return (
        a.kind === 'patch' &&
        b.kind === 'patch' &&
        a.patch.id === b.patch.id &&
        isEqual(new Set(Object.keys(a.patch)), new Set(Object.keys(b.patch)))
    )
}

/** Its lights, and its resource in API v2. */
function idsChangedBy({ task, lightIds }: Job): string[] {
    return task.kind === 'patch' ? [task.patch.id, ...lightIds] : lightIds
}

function reaches(task: Task, lightId: string): boolean {
    return task.kind !== 'call' && lightId in task.expected
}
