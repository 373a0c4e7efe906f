import { findGroup, type Layout } from '../lights/home'
import { presetLights, type Preset } from '../presets/preset'
import {
    slotListsOf,
    type AccessorySetup,
    type MotionSetup,
    type MotionSlot,
} from './setup'
import { hasDistinctStarts } from './timeSlots'

/** A motion sensor's times of day whose preset has no light in its room. */
export function slotsOutsideRoom(
    { groupId, slots }: MotionSetup,
    presets: Preset[],
    layout: Layout,
): MotionSlot[] {
    const lightIds = findGroup(layout, groupId)?.lightIds ?? []
    return slots.filter(({ presetId }) => {
        const preset = presets.find(({ id }) => id === presetId)
        return (
            preset &&
            !presetLights(preset, layout).some(({ id }) =>
                lightIds.includes(id),
            )
        )
    })
}

export function isValidSetup(
    setup: AccessorySetup,
    presets: Preset[],
    layout: Layout,
): boolean {
    return (
        slotListsOf(setup).every(hasDistinctStarts) &&
        (setup.kind === 'switch' ||
            slotsOutsideRoom(setup, presets, layout).length === 0)
    )
}
