import type { ClockTiming, Trigger } from '../domain/cue'
import { findMark } from '../domain/mark'
import { readRecall, recallRequest } from './command'
import { readPattern, writePattern } from './timePattern'
import { fieldsOf, instantOf, textOf, type Fields } from './wire'

export function readSchedule(
    id: string,
    schedule: Fields,
    credential: string,
): Trigger {
    const command = fieldsOf(schedule.command)
    return {
        resource: 'schedules',
        id,
        name: textOf(schedule.name) ?? `#${id}`,
        mark: findMark(textOf(schedule.description)),
        enabled: schedule.status !== 'disabled',
        timing: readPattern(
            textOf(schedule.localtime) ?? '',
            instantOf(schedule.starttime),
        ),
        sceneId: readRecall(command),
        createdAt: instantOf(schedule.created),
        hasOurCredential:
            textOf(command.address)?.startsWith(`/api/${credential}/`) ?? false,
    }
}

export interface NewSchedule {
    mark: string
    sceneId: string
    timing: ClockTiming
}

export function writeSchedule(
    { mark, sceneId, timing }: NewSchedule,
    credential: string,
    now: number,
): object {
    return {
        name: 'Evenglow',
        // The bridge adds a number to a name that is taken, so the mark goes here.
        description: mark,
        localtime: writePattern(timing, now),
        ...writeScheduleRecall(sceneId, credential),
        recycle: false,
        // Left behind as "disabled", a schedule is the only proof that it fired.
        ...(timing.kind === 'weekly' ? {} : { autodelete: false }),
    }
}

export function writeScheduleRecall(
    sceneId: string,
    credential: string,
): object {
    const { path, method, body } = recallRequest(sceneId)
    return { command: { address: `/api/${credential}${path}`, method, body } }
}
