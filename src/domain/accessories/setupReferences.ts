import { mapValues } from 'es-toolkit'
import type { AccessorySetup, ButtonAction } from './setup'

type ReplaceId = (id: string) => string | null

/** The set-up with other ids for its room and its presets. Null drops one. */
export function replaceInSetup(
    setup: AccessorySetup,
    replace: { requiredGroup: ReplaceId; preset: ReplaceId },
): AccessorySetup {
    const withPreset = <Part extends { presetId: string | null }>(
        part: Part,
    ): Part => ({
        ...part,
        presetId: part.presetId === null ? null : replace.preset(part.presetId),
    })

    function inAction(action: ButtonAction): ButtonAction {
        switch (action.kind) {
            case 'preset':
                return withPreset(action)
            case 'cycle':
                return {
                    ...action,
                    presetIds: action.presetIds.flatMap(
                        (id) => replace.preset(id) ?? [],
                    ),
                }
            case 'byTime':
                return { ...action, slots: action.slots.map(withPreset) }
            default:
                return action
        }
    }

    const groupId =
        setup.groupId === null ? null : replace.requiredGroup(setup.groupId)
    return setup.kind === 'motion'
        ? { ...setup, groupId, slots: setup.slots.map(withPreset) }
        : {
              ...setup,
              groupId,
              buttons: setup.buttons.map((button) =>
                  mapValues(button, inAction),
              ),
          }
}
