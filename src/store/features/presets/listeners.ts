import { whenChanged } from '../../core/async/predicates'
import { selectIsLoaded } from '../../core/persistence/savedData'
import { unusedPresetsDropped } from '../../core/userData/userDataSlice'
import type { StartListening } from '../../types'

export function addPresetListeners(startListening: StartListening): void {
    // Only at the start is it certain that no open editor holds an implicit preset.
    startListening({
        predicate: whenChanged(selectIsLoaded),
        effect: (_action, { dispatch }) => {
            dispatch(unusedPresetsDropped())
        },
    })
}
