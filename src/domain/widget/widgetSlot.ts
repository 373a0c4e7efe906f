import { differenceBy } from 'es-toolkit'
import type { Group } from '../lights/group'
import type { Target } from '../lights/target'
import type { Preset } from '../presets/preset'
import type { SleepTimerLength } from '../schedules/sleepTimer'

export const MAX_WIDGET_SLOTS = 4

export type WidgetSlot =
    | { kind: 'preset'; presetId: string }
    | { kind: 'allOff' }
    | ({ kind: 'sleepTimer'; target: Target } & SleepTimerLength)
    | { kind: 'group'; groupId: string }
    /** What a group's toggle becomes when the group goes. */
    | { kind: 'lights'; name: string; lightIds: string[] }

/**
 * Identifies a button by its action, not its position, so that an outdated widget never
 * runs the wrong one.
 */
export function slotKey(slot: WidgetSlot): string {
    switch (slot.kind) {
        case 'allOff':
            return slot.kind
        case 'sleepTimer': {
            const { kind, target, minutes, fades } = slot
            const ids =
                target === 'all'
                    ? [target]
                    : [...target.groupIds, ...target.lightIds]
            return [kind, minutes, fades, ...ids].join(':')
        }
        case 'preset':
            return `preset:${slot.presetId}`
        case 'group':
            return `group:${slot.groupId}`
        case 'lights':
            return `lights:${slot.lightIds.join()}`
    }
}

/** The buttons that can still be added to the widget. */
export function availableSlots(
    used: WidgetSlot[],
    presets: Preset[],
    groups: Group[],
): WidgetSlot[] {
    const all: WidgetSlot[] = [
        { kind: 'allOff' },
        ...presets.map(({ id }): WidgetSlot => ({
            kind: 'preset',
            presetId: id,
        })),
        ...groups.map(({ id }): WidgetSlot => ({ kind: 'group', groupId: id })),
    ]
    return differenceBy(all, used, slotKey)
}
