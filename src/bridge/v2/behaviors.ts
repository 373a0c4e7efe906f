import { timeAt, WEEKDAYS } from '../../domain/time/time'
import type { Behavior, BehaviorScript } from '../../domain/v2/resource'
import { fieldsOf, listOf, numberOf, textOf, type Fields } from '../v1/wire'
import { referenceIdsIn, silencedConfiguration } from './accessoryConfiguration'
import { nameOf, ridOf } from './wire'

/** A script has the same id on every bridge. */
const KIND_BY_SCRIPT = new Map<unknown, Behavior['kind']>([
    ['ff8957e3-2eb9-4699-a0c8-ad2cb3ede704', 'wakeUp'],
    ['7e571ac6-f363-42e1-809a-4cbf6523ed72', 'goToSleep'],
    ['e73bc72d-96b1-46f8-aa57-729861f80c78', 'timer'],
])
const ACCESSORY_FIELDS = ['device', 'source', 'motion']
const DAY_NAMES = [
    'sunday',
    'monday',
    'tuesday',
    'wednesday',
    'thursday',
    'friday',
    'saturday',
]

export function readBehavior(id: string, instance: Fields): Behavior {
    const configuration = fieldsOf(instance.configuration)
    const kind = KIND_BY_SCRIPT.get(instance.script_id) ?? 'other'
    // In an unknown script, the same fields may mean something else.
    const timing = kind === 'other' ? {} : configuration
    const when = fieldsOf(timing.when)
    const silenced = silencedConfiguration(configuration)
    return {
        type: 'behavior',
        id,
        name: nameOf(instance),
        scriptId: textOf(instance.script_id),
        kind,
        isForAccessory: ACCESSORY_FIELDS.some((key) => key in configuration),
        enabled: instance.enabled === true,
        referenceIds: referenceIdsIn(configuration),
        configuration: JSON.stringify(configuration),
        silentConfiguration: silenced && JSON.stringify(silenced),
        time: readTime(fieldsOf(when.time_point)),
        weekdays: WEEKDAYS.filter((day) =>
            listOf(when.recurrence_days).includes(DAY_NAMES[day]),
        ),
        fadeSec:
            secondsOf(timing.fade_in_duration ?? timing.fade_out_duration) ?? 0,
        durationSec: secondsOf(timing.duration),
        places: listOf(configuration.where)
            .map(fieldsOf)
            .map(({ group, items }) => ({
                groupId: ridOf(group),
                lightIds: listOf(items).flatMap((item) => ridOf(item) ?? []),
            })),
    }
}

export function readBehaviorScript(id: string, script: Fields): BehaviorScript {
    return {
        type: 'behaviorScript',
        id,
        name: nameOf(script),
        category: textOf(fieldsOf(script.metadata).category),
    }
}

function readTime({ type, time }: Fields): string | null {
    const hour = numberOf(fieldsOf(time).hour)
    const minute = numberOf(fieldsOf(time).minute)
    if (type !== 'time' || hour === null || minute === null) return null
    return timeAt(Math.round(hour * 60 + minute))
}

function secondsOf(duration: unknown): number | null {
    const seconds = numberOf(fieldsOf(duration).seconds) ?? 0
    return seconds > 0 ? seconds : null
}
