import { isSunTiming, type Timing, type Trigger } from '../domain/cue'
import { ignoring, ProblemError } from '../domain/problem'
import type { Daylight } from '../domain/sun'
import type { BridgeClient } from './client'
import { switchDaylightOn } from './daylight'
import { readRule, writeRule, writeRuleRecall } from './rules'
import { readSchedule, writeSchedule, writeScheduleRecall } from './schedules'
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
    // The bridge refuses a past date, but would count a timer from now.
    if (timing.kind === 'countdown' && timing.endsAt <= now)
        throw new ProblemError('tooLate')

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
    // The sensor goes first, or the rule could take the sensor's catching up for a dusk or dawn.
    if (daylight.isSwitchedOff) await switchDaylightOn(client, daylight)
    await client.create(
        '/rules',
        writeRule({ ...recall, timing }, daylight.sensorId),
    )
}

/** Has a trigger recall another scene. */
export async function redirectTrigger(
    client: BridgeClient,
    trigger: Trigger,
    sceneId: string,
): Promise<void> {
    if (!(await isStillThere(client, trigger)))
        throw new ProblemError('missing')

    const recall =
        trigger.resource === 'rules'
            ? writeRuleRecall(sceneId)
            : writeScheduleRecall(sceneId, await client.credential())
    await client.put(pathOf(trigger), recall)
}

export async function deleteTrigger(
    client: BridgeClient,
    trigger: Trigger,
): Promise<void> {
    if (await isStillThere(client, trigger))
        await client.remove(pathOf(trigger))
}

// Ids are reused, so by now this one may name something else.
async function isStillThere(
    client: BridgeClient,
    trigger: Trigger,
): Promise<boolean> {
    const fields = await client.get(pathOf(trigger)).catch(ignoring('missing'))
    if (!fields) return false

    const { resource, id, mark, name, createdAt } = trigger
    const current = READERS[resource](id, fields, await client.credential())
    return (
        current.mark === mark &&
        current.name === name &&
        current.createdAt === createdAt
    )
}

function pathOf({ resource, id }: Trigger): string {
    return `/${resource}/${id}`
}
