import { pick } from 'es-toolkit'
import type {
    AccessorySetup,
    ButtonAction,
    TimeSlot,
} from '../accessories/setup'
import { replaceInSetup } from '../accessories/setupReferences'
import type {
    FileAccessorySetup,
    FileButtonAction,
} from '../accessories/setupSchema'
import type { Resolve } from './fileActions'

// The schema has made sure that each kind has its own fields.

export function readAccessorySetup(
    setup: FileAccessorySetup,
    resolve: Resolve,
): AccessorySetup {
    const { kind, buttons = [], slots = [], darkLevel = null } = setup
    const shared = pick(setup, ['id', 'name', 'groupId'])
    return replaceInSetup(
        kind === 'motion'
            ? {
                  ...shared,
                  kind,
                  darkLevel,
                  slots: slots.map((slot) => ({
                      ...readTimeSlot(slot),
                      minutes: slot.minutes,
                  })),
              }
            : {
                  ...shared,
                  kind,
                  buttons: buttons.map(({ press, hold }) => ({
                      press: readButtonAction(press),
                      hold: readButtonAction(hold),
                  })),
              },
        {
            requiredGroup: (id) => resolve('groups', id),
            preset: (id) => resolve('presets', id),
        },
    )
}

function readButtonAction({
    kind,
    presetId = null,
    presetIds = [],
    slots = [],
    minutes = 0,
}: FileButtonAction): ButtonAction {
    switch (kind) {
        case 'preset':
            return { kind, presetId }
        case 'cycle':
            return { kind, presetIds }
        case 'byTime':
            return { kind, slots: slots.map(readTimeSlot) }
        case 'sleepTimer':
            return { kind, minutes }
        default:
            return { kind }
    }
}

function readTimeSlot({
    start,
    presetId = null,
}: Pick<TimeSlot, 'start'> & Partial<TimeSlot>): TimeSlot {
    return { start, presetId }
}
