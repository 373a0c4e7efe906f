import { isEveryLight } from '../../../domain/lights/target'
import { actionChanges, ALL_OFF } from '../../../domain/presets/action'
import { selectLayout } from '../../core/home/selectors'
import { applyChanges } from '../../core/lights/applyChanges'
import { switchLights } from '../../core/lights/commands'
import type { AppThunk } from '../../types'
import { selectAllOffSceneId } from './syncItems'

/** Switches off every light that is not exempt, with one request where it can. */
export function switchAllOff(expiresAt?: number): AppThunk {
    return (dispatch, getState) => {
        const layout = selectLayout(getState())
        if (isEveryLight('all', layout))
            return dispatch(switchLights('all', false, expiresAt))

        return dispatch(
            applyChanges(
                actionChanges(ALL_OFF, [], layout),
                selectAllOffSceneId(getState()),
                expiresAt,
                { kind: 'switch' },
            ),
        )
    }
}
