import { isUndefined, omitBy, pick, uniqBy } from 'es-toolkit'
import { hasUsableEnd } from '../schedules/end'
import type {
    Alarm,
    AlarmEnd,
    AlarmTrigger,
    Schedule,
} from '../schedules/schedule'
import { sortedDates } from '../time/wallTime'
import { BackupError } from './backupError'
import type { FileAlarm, FileEvent } from './scheduleSchemas'
import { normalizeName } from './schemaParts'

// The fields of alarms and events that may be left out, in the file and in the app alike.

export const SCHEDULE_OPTIONS = ['name', 'fadeMin', 'isSunrise'] as const
export const ALARM_OPTIONS = [
    'dates',
    'end',
    'onlyWhenDark',
    'exceptions',
    'pauses',
] as const

export function readScheduleOptions({
    name,
    fadeMin,
    isSunrise,
}: FileAlarm | FileEvent): Pick<Schedule, (typeof SCHEDULE_OPTIONS)[number]> {
    return omitBy(
        { name: name && normalizeName(name), fadeMin, isSunrise },
        isUndefined,
    )
}

export function readAlarmOptions({
    dates,
    end,
    onlyWhenDark,
    exceptions,
    pauses,
}: FileAlarm): Pick<Alarm, (typeof ALARM_OPTIONS)[number]> {
    const options = {
        dates: dates && sortedDates(dates),
        end: end && readEnd(end),
        onlyWhenDark,
        exceptions:
            exceptions &&
            uniqBy(exceptions, ({ date }) => date).map(({ date, movedTo }) => ({
                date,
                movedTo: movedTo ? pick(movedTo, ['date', 'time']) : null,
            })),
        pauses: pauses?.map((pause) => pick(pause, ['from', 'until'])),
    }
    return omitBy(options, isUndefined)
}

export function readTrigger({ sun, time }: FileAlarm): AlarmTrigger {
    return sun
        ? { kind: sun.event, delayMin: sun.delayMin }
        : { kind: 'time', time }
}

export function assertUsableEnds(alarms: FileAlarm[]): void {
    for (const [index, alarm] of alarms.entries()) {
        const { fadeMin, end } = alarm
        if (
            end &&
            !hasUsableEnd({
                trigger: readTrigger(alarm),
                end: readEnd(end),
                fadeMin,
            })
        )
            throw new BackupError(
                'outOfRange',
                `alarms[${String(index)}].end`,
                end,
            )
    }
}

// The schema has made sure that each kind has its own field.
function readEnd({
    kind,
    minutes = 0,
    time = '',
}: NonNullable<FileAlarm['end']>): AlarmEnd {
    if (kind === 'after') return { kind, minutes }
    return kind === 'time' ? { kind, time } : { kind }
}
