import { ignoreAppErrors } from '../../../domain/common/appError'
import type { StartListening } from '../../types'
import { appStarted, foregroundChanged } from '../async/phoneEvents'
import { loadSavedData } from './savedData'

export function addPersistenceListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch }) => dispatch(loadSavedData()),
    })
    // The system may end an app in the background without warning, so it stores at once.
    startListening({
        actionCreator: foregroundChanged,
        effect: async ({ payload: isInForeground }, { extra }) => {
            if (isInForeground) return
            await extra.services.lifecycle
                .finishInBackground(extra.persistence.flushAll)
                .catch(ignoreAppErrors)
        },
    })
}
