export const MAX_WIDGET_SLOTS = 4

export type WidgetSlot =
    | { kind: 'preset'; presetId: string }
    | { kind: 'allOff' }
    | { kind: 'group'; groupId: string }
    /** What a group's toggle becomes when the group goes. */
    | { kind: 'lights'; name: string; lightIds: string[] }

/** Names what a button does, so that a widget drawn before an edit never does something else. */
export function slotKey(slot: WidgetSlot): string {
    switch (slot.kind) {
        case 'allOff':
            return slot.kind
        case 'preset':
            return `preset:${slot.presetId}`
        case 'group':
            return `group:${slot.groupId}`
        case 'lights':
            return `lights:${slot.lightIds.join()}`
    }
}
