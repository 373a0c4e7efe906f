import type { BridgeApi } from '../../../bridge/api'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { hasApi } from '../../../domain/connection/bridge'
import type { PowerOnMode } from '../../../domain/lights/light'
import {
    consequencesOfRemoval,
    type RemovalConsequences,
} from '../../../domain/userData/consequences'
import type { AppThunk, RootState } from '../../types'
import { editHome, readHome } from '../home/refresh'
import { lightRemoved } from '../userData/actions'
import { readBeforeChange } from './readBeforeChange'

const REMOVAL_SINCE = 7

// Reads the light back, since the bridge may have changed what it was given.
function editLight(write: (bridge: BridgeApi) => Promise<void>): AppThunk {
    return (dispatch, _getState, { bridge, mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            await write(bridge)
            // The write has worked, and the next poll shows it if this reading fails.
            await dispatch(readHome()).catch(ignoreAppErrors)
        })
}

export function renameLight(id: string, name: string): AppThunk {
    return editLight((bridge) => bridge.renameLight(id, name))
}

export function setPowerOn(id: string, mode: PowerOnMode): AppThunk {
    return editLight((bridge) => bridge.setPowerOn(id, mode))
}

export function blinkLight(id: string): AppThunk {
    return (_dispatch, _getState, { bridge }) => bridge.blinkLight(id)
}

export const selectCanRemoveLights = ({ saved }: RootState): boolean =>
    saved.bridge !== null && hasApi(saved.bridge, REMOVAL_SINCE)

export function previewLightRemoval(
    id: string,
): AppThunk<Promise<RemovalConsequences>> {
    return async (dispatch) =>
        consequencesOfRemoval(id, await dispatch(readBeforeChange()))
}

export function removeLight(id: string): AppThunk {
    return editHome(async (dispatch, _getState, { bridge }) => {
        await bridge.deleteLight(id)
        dispatch(lightRemoved(id))
    })
}
