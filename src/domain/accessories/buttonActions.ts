import { compact, uniq } from 'es-toolkit'
import {
    MAX_CYCLE_PRESETS,
    type ButtonAction,
    type ButtonActionKind,
} from './setup'
import { dayAndNight, inTimeOrder } from './timeSlots'

const DEFAULT_SLEEP_MINUTES = 20

/** The action after the owner has chosen another kind. It keeps the presets that it can. */
export function changeActionKind(
    action: ButtonAction,
    kind: ButtonActionKind,
): ButtonAction {
    if (kind === action.kind) return action
    const presetIds = presetIdsOfButton(action)
    switch (kind) {
        case 'preset':
            return { kind, presetId: presetIds[0] ?? null }
        case 'cycle':
            return { kind, presetIds: presetIds.slice(0, MAX_CYCLE_PRESETS) }
        case 'byTime':
            return { kind, slots: dayAndNight(presetIds) }
        case 'sleepTimer':
            return { kind, minutes: DEFAULT_SLEEP_MINUTES }
        default:
            return { kind }
    }
}

export function presetIdsOfButton(action: ButtonAction): string[] {
    if (action.kind === 'cycle') return action.presetIds
    if (action.kind === 'byTime')
        return uniq(
            compact(inTimeOrder(action.slots).map(({ presetId }) => presetId)),
        )
    return action.kind === 'preset' ? compact([action.presetId]) : []
}

/** Whether the action simply switches the room on, at some time, for want of a preset. */
export function lacksPreset(action: ButtonAction): boolean {
    if (action.kind === 'byTime')
        return action.slots.some(({ presetId }) => presetId === null)
    if (action.kind === 'cycle') return action.presetIds.length === 0
    return action.kind === 'preset' && action.presetId === null
}
