import { targetLights } from '../../../domain/lights/target'
import { selectHome } from '../../core/home/selectors'
import { switchLights } from '../../core/lights/commands'
import { saveEdit } from '../../core/userData/saveEdit'
import { exemptionChanged } from '../../core/userData/userDataSlice'
import type { AppThunk } from '../../types'

/**
 * Call it before All off. It gives the thunk that switches the same lights on again,
 * or null if none is on.
 */
export function prepareUndoAllOff(): AppThunk<AppThunk | null> {
    return (_dispatch, getState) => {
        const lightIds = targetLights('all', selectHome(getState()))
            .filter(({ state }) => state.on)
            .map(({ id }) => id)
        if (lightIds.length === 0) return null
        return switchLights({ lightIds, groupIds: [] }, true)
    }
}

export function setExempt(lightId: string, isExempt: boolean): AppThunk {
    return saveEdit(exemptionChanged({ lightId, isExempt }))
}
