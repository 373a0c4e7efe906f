import { isSunTiming, type Timing, type Trigger } from '../domain/cue'
import { ignoring, ProblemError } from '../domain/problem'
import type { Daylight } from '../domain/sun'
import type { BridgeClient } from './client'
import { readRule, writeRule } from './rules'
import { readSchedule, writeSchedule } from './schedules'
import { mapResources } from './wire'

const READERS = { schedules: readSchedule, rules: readRule }

/** Every schedule, and those rules that Evenglow wrote on this phone or another. */
export async function readTriggers(client: BridgeClient): Promise<Trigger[]> {
    const [schedules, rules] = await Promise.all([
        client.get('/schedules'),
        client.get('/rules'),
    ])
    const credential = await client.credential()
    return [
        ...mapResources(schedules, (id, schedule) =>
            readSchedule(id, schedule, credential),
        ),
        ...mapResources(rules, (id, rule) =>
            readRule(id, rule, credential),
        ).filter(({ mark }) => mark !== null),
    ]
}

export interface NewTrigger {
    mark: string
    sceneId: string
    timing: Timing
}

export async function createTrigger(
    client: BridgeClient,
    { timing, ...recall }: NewTrigger,
    { now, daylight }: { now: number; daylight: Daylight | null },
): Promise<void> {
    if (!isSunTiming(timing)) {
        await client.create(
            '/schedules',
            writeSchedule(
                { ...recall, timing },
                await client.credential(),
                now,
            ),
        )
        return
    }
    if (daylight === null) throw new ProblemError('bridgeTooOld')
    if (!daylight.hasLocation) throw new ProblemError('noSunLocation')
    await client.create(
        '/rules',
        writeRule({ ...recall, timing }, daylight.sensorId),
    )
}

/** Ids are reused, so this first makes sure that the id still names the same thing. */
export async function deleteTrigger(
    client: BridgeClient,
    { resource, id, mark, name }: Trigger,
): Promise<void> {
    const path = `/${resource}/${id}`
    const fields = await client.get(path).catch(ignoring('missing'))
    if (!fields) return

    const current = READERS[resource](id, fields, await client.credential())
    if (current.mark === mark && current.name === name)
        await client.remove(path)
}
