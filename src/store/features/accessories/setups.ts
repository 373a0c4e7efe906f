import type { Accessory } from '../../../domain/accessories/accessory'
import {
    defaultLooksFor,
    defaultSetup,
} from '../../../domain/accessories/defaultSetup'
import type { AccessorySetup } from '../../../domain/accessories/setup'
import { AppError } from '../../../domain/common/appError'
import { groupTarget } from '../../../domain/lights/target'
import { ON_LOOK, type Look, type LookId } from '../../../domain/presets/looks'
import { lookTiles, type Tile } from '../../../domain/presets/tile'
import { requireBridge } from '../../core/connection/selectors'
import { selectLayout } from '../../core/home/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { accessorySetupSaved } from '../../core/userData/userDataSlice'
import {
    deletionRequested,
    recordUpdated,
    writeRequested,
} from '../../sync/syncRecordsSlice'
import type { AppThunk } from '../../types'
import { ensurePreset } from '../presets/tiles'
import { selectSetupSpace } from './selectors'
import { takeoverRequested } from './takeoversSlice'

// A set-up is stored on the phone, and the reconciler then writes it to the bridge.

/** What the accessory does in this room until the owner changes it. Its looks become presets. */
export function draftDefaultSetup(
    accessory: Accessory,
    groupId: string,
    nameOfLook: (id: LookId) => string,
): AppThunk<Promise<AccessorySetup>> {
    return async (dispatch, getState) => {
        const tilesOf = (looks: Look[]): Tile[] =>
            lookTiles(
                looks,
                groupTarget(groupId),
                selectLayout(getState()),
                nameOfLook,
            )
        // No other look suits a room that has only plugs.
        const tiles = [defaultLooksFor(accessory), [ON_LOOK]]
            .map(tilesOf)
            .find(({ length }) => length > 0)
        if (!tiles) throw new AppError('noLights')

        const presetIds: string[] = []
        for (const tile of tiles)
            presetIds.push(await dispatch(ensurePreset(tile)))
        return defaultSetup(accessory, groupId, presetIds)
    }
}

/** Refuses a set-up for which the bridge has no space. With `takesOver`, other apps' set-ups are silenced. */
export function saveAccessorySetup(
    setup: AccessorySetup,
    { takesOver = false } = {},
): AppThunk {
    return async (dispatch, getState) => {
        const { id } = setup
        const bridgeId = requireBridge(getState()).id
        const errorCode = selectSetupSpace(getState(), setup)?.errorCode
        if (errorCode) throw new AppError(errorCode)
        await dispatch(
            saveEdit(
                ...(takesOver ? [takeoverRequested({ id, bridgeId })] : []),
                accessorySetupSaved(setup),
                recordUpdated({ id, isDeleting: false }),
                writeRequested([id]),
            ),
        )
    }
}

/** An accessory that was taken over goes back to the other app. */
export function deleteAccessorySetup(id: string): AppThunk {
    return saveEdit(deletionRequested(id))
}
