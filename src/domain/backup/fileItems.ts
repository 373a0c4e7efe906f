import { array } from 'yup'
import { accessorySetupSchema } from '../accessories/setupSchema'
import type { Snapshot } from '../snapshot/snapshot'
import type { ItemLists } from '../userData/userData'
import { readAccessorySetup } from './fileAccessories'
import type { Resolve } from './fileActions'
import { readAlarm, readEvent, writeAlarm, writeEvent } from './fileSchedules'
import type { BackupFile } from './fileSchema'
import { alarmSchema, eventSchema } from './scheduleSchemas'

// How each of the `ItemLists` is checked, read and written in a backup.

/** A new list has the same name as in the user data. It is optional, since earlier backups lack it. */
export const itemsShape = {
    alarms: array(alarmSchema.required()).required(),
    events: array(eventSchema.required()).required(),
    accessories: array(accessorySetupSchema),
}

type FileItems = Pick<BackupFile, keyof typeof itemsShape>

export function readItems(file: FileItems, resolve: Resolve): ItemLists {
    const { alarms, events, accessories = [] } = file
    return {
        schedules: [
            ...alarms.map((alarm) => readAlarm(alarm, resolve)),
            ...events.map((event) => readEvent(event, resolve)),
        ],
        accessorySetups: accessories.map((setup) =>
            readAccessorySetup(setup, resolve),
        ),
    }
}

export function writeItems(snapshot: Snapshot): Required<FileItems> {
    const { schedules, accessorySetups } = snapshot.userData
    return {
        alarms: schedules
            .filter((item) => item.kind === 'alarm')
            .map(writeAlarm),
        events: schedules
            .filter((item) => item.kind === 'event')
            .map((event) => writeEvent(event, snapshot)),
        accessories: accessorySetups,
    }
}
