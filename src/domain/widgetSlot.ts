export const MAX_WIDGET_SLOTS = 4

export type WidgetSlot =
    | { kind: 'preset'; presetId: string }
    | { kind: 'allOff' }
    | { kind: 'group'; groupId: string }
    /** What a group's toggle becomes when the group goes. */
    | { kind: 'lights'; name: string; lightIds: string[] }
