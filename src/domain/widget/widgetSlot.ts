import type { Layout } from '../lights/home'
import { targetLights, type Target } from '../lights/target'
import { groupOfTarget } from '../presets/action'
import type { SleepTimerLength } from '../schedules/sleepTimer'

export const MAX_WIDGET_SLOTS = 4

export type WidgetSlot =
    | { kind: 'preset'; presetId: string }
    | { kind: 'allOff' }
    | ({ kind: 'sleepTimer'; target: Target } & SleepTimerLength)
    | { kind: 'group'; groupId: string }
    /** A toggle for chosen lights, and what a group's toggle becomes when the group goes. */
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

/** The button that switches a target: all lights off, or some lights on and off. */
export function switchSlot(
    target: Target,
    name: string,
    layout: Layout,
): WidgetSlot {
    if (target === 'all') return { kind: 'allOff' }
    const group = groupOfTarget(target, layout.groups)
    if (group) return { kind: 'group', groupId: group.id }
    const lightIds = targetLights(target, layout).map(({ id }) => id)
    return { kind: 'lights', name, lightIds }
}
