import { parseISO } from 'date-fns/parseISO'
import { pick, union, uniq } from 'es-toolkit'
import type { Target } from '../lights/target'
import type { LightAction } from '../presets/action'
import {
    nominalTime,
    type Alarm,
    type OneOffEvent,
    type Schedule,
} from '../schedules/schedule'
import type { Snapshot } from '../snapshot/snapshot'
import {
    offAction,
    presetAction,
    presetIdOf,
    targetOf,
    type Resolve,
} from './fileActions'
import {
    ALARM_OPTIONS,
    readAlarmOptions,
    readScheduleOptions,
    readTrigger,
    SCHEDULE_OPTIONS,
} from './fileScheduleOptions'
import type { FileAlarm, FileEvent } from './scheduleSchemas'

export function readAlarm(alarm: FileAlarm, resolve: Resolve): Alarm {
    const { id, fadeMin, target, presetId } = alarm
    const action = target
        ? offAction(target, 'all', resolve)
        : presetAction(presetId, resolve)
    return {
        kind: 'alarm',
        id,
        trigger: readTrigger(alarm),
        weekdays: uniq(alarm.weekdays),
        fadeMin,
        ...readScheduleOptions(alarm),
        ...readAlarmOptions(alarm),
        ...orDisabled(action, alarm.enabled),
    }
}

export function readEvent(event: FileEvent, resolve: Resolve): OneOffEvent {
    const listed: Target =
        event.targetIds.length > 0
            ? { lightIds: event.targetIds, groupIds: [] }
            : 'all'
    const action =
        event.action === 'off'
            ? offAction(event.target, listed, resolve)
            : presetAction(event.presetId, resolve)
    return {
        kind: 'event',
        id: event.id,
        at: parseISO(event.at).toISOString(),
        ...readScheduleOptions(event),
        ...orDisabled(action, event.enabled),
    }
}

export function writeAlarm(alarm: Alarm): FileAlarm {
    const { id, trigger, weekdays, enabled, action } = alarm
    const sun =
        trigger.kind === 'time'
            ? undefined
            : { event: trigger.kind, delayMin: trigger.delayMin }
    return {
        id,
        time: nominalTime(trigger),
        sun,
        weekdays,
        ...pick(alarm, [...SCHEDULE_OPTIONS, ...ALARM_OPTIONS]),
        enabled,
        presetId: presetIdOf(action),
        target: targetOf(action),
    }
}

export function writeEvent(
    event: OneOffEvent,
    { doneIds, groups }: Snapshot,
): FileEvent {
    const { id, at, enabled, action } = event
    const target = targetOf(action)
    const members = groups
        .filter((group) => target?.groupIds.includes(group.id))
        .flatMap((group) => group.lightIds)
    return {
        id,
        at,
        enabled,
        ...pick(event, SCHEDULE_OPTIONS),
        action: action.kind,
        presetId: presetIdOf(action),
        targetIds: union(target?.lightIds ?? [], members),
        target,
        state: doneIds.includes(id) ? 'done' : 'pending',
    }
}

/** A schedule that has lost its preset is kept, but disabled and with no target lights. */
function orDisabled(
    action: LightAction | null,
    enabled: boolean,
): Pick<Schedule, 'action' | 'enabled'> {
    if (action) return { action, enabled }
    return {
        action: { kind: 'off', target: { lightIds: [], groupIds: [] } },
        enabled: false,
    }
}
