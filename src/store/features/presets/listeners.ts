import { withoutUnusedPresets } from '../../../domain/userData/removals'
import { whenChanged } from '../../core/async/predicates'
import { selectIsLoaded } from '../../core/persistence/savedData'
import { selectUserData } from '../../core/userData/selectors'
import { unusedPresetsDropped } from '../../core/userData/userDataSlice'
import type { StartListening } from '../../types'

export function addPresetListeners(startListening: StartListening): void {
    // Only at the start is it certain that no open editor holds an implicit preset.
    startListening({
        predicate: whenChanged(selectIsLoaded),
        effect: (_action, api) => {
            // The first edit makes Immer freeze all the user data, for which a launch should not wait.
            const userData = selectUserData(api.getState())
            if (withoutUnusedPresets(userData) !== userData)
                api.dispatch(unusedPresetsDropped())
        },
    })
}
