import { AppError } from '../../domain/common/appError'
import type { LightIdMap } from '../../domain/lights/knownLights'
import { firesOnTime } from '../../domain/sync/compare'
import type {
    BridgeResource,
    BridgeSchedule,
    DesiredSchedule,
} from '../../domain/sync/resource'
import {
    findTag,
    isSupportingPart,
    letterOf,
    TIMER_PART,
} from '../../domain/sync/tag'
import type { Timing } from '../../domain/sync/timing'
import { readAction, writeAction, type WireAction } from './actions'
import type { V1Client } from './client'
import { readLightRequest } from './lightRequests'
import { readPattern, writePattern } from './timePattern'
import { fieldsOf, instantOf, textOf, type Fields } from './wire'

export function readSchedule(
    id: string,
    schedule: Fields,
    credential: string,
    lightIds: LightIdMap,
): BridgeSchedule {
    const command = fieldsOf(schedule.command)
    const action = readAction(command, lightIds)
    const lightRequest = readLightRequest(command, lightIds)
    const tag = findTag(textOf(schedule.description))
    return {
        type: 'schedule',
        id,
        name: textOf(schedule.name) ?? `#${id}`,
        tag,
        hasOurCredential:
            textOf(command.address)?.startsWith(`/api/${credential}/`) ?? false,
        // The bridge itself starts and ends a supporting schedule, which is no change to it.
        enabled: schedule.status !== 'disabled' || isSupportingPart({ tag }),
        createdAt: instantOf(schedule.created),
        timing:
            letterOf({ tag }) === TIMER_PART
                ? { kind: 'byRule' }
                : readPattern(
                      textOf(schedule.localtime) ?? '',
                      instantOf(schedule.starttime),
                  ),
        actions: action && [action],
        ...(lightRequest && { lightRequest }),
    }
}

export async function createSchedule(
    client: V1Client,
    desired: DesiredSchedule,
): Promise<string> {
    const { tag, timing } = desired
    return client.create('/schedules', {
        name: 'Evenglow',
        // The bridge adds a number to a name that is taken, so the tag goes here.
        description: tag,
        command: await commandOf(client, desired),
        ...timeFields(timing, client.clock.now()),
        recycle: false,
        // Left behind as "disabled", a schedule is the only proof that it fired.
        ...(timing.kind === 'weekly' ? {} : { autodelete: false }),
    })
}

export async function updateSchedule(
    client: V1Client,
    held: BridgeResource,
    desired: DesiredSchedule,
): Promise<void> {
    // Any edit may restart a timer, so it always gets the time that is left.
    const keepsTime =
        desired.timing.kind !== 'countdown' && firesOnTime(held, desired)
    await client.put(`/schedules/${held.id}`, {
        command: await commandOf(client, desired),
        ...(keepsTime ? {} : timeFields(desired.timing, client.clock.now())),
    })
}

function timeFields(timing: Timing, now: number): object {
    // The bridge refuses a past date, but would count a timer from now.
    if (timing.kind === 'countdown' && timing.endsAt <= now)
        throw new AppError('tooLate')
    // Without the status, diyHue leaves a schedule disabled.
    return {
        localtime: writePattern(timing, now),
        status: timing.kind === 'byRule' ? 'disabled' : 'enabled',
    }
}

async function commandOf(
    client: V1Client,
    { actions }: DesiredSchedule,
): Promise<WireAction> {
    const action = writeAction(actions[0], client.lightIds())
    return {
        ...action,
        address: `/api/${await client.credential()}${action.address}`,
    }
}
