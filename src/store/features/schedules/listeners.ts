import { isEqual } from 'es-toolkit'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { isLit } from '../../../domain/lights/light'
import { whenAny } from '../../core/async/predicates'
import { homeRead, pollSucceeded } from '../../core/home/actions'
import { isPolling } from '../../core/home/listeners'
import { selectConfirmedLights } from '../../core/home/selectors'
import type { ListenerApi, RootState, StartListening } from '../../types'
import { readFadeOuts } from './fadeOuts'
import { fadeOutsRead } from './fadeOutsSlice'

const selectLitCount = (state: RootState): number =>
    Object.values(selectConfirmedLights(state)).filter(isLit).length

export function addScheduleListeners(startListening: StartListening): void {
    startListening({
        predicate: whenAny(
            pollSucceeded.match,
            // A fade-out may just have begun.
            (action, state, before) =>
                homeRead.match(action) &&
                selectLitCount(state) < selectLitCount(before),
        ),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (isPolling(api))
                await refreshFadeOuts(api).catch(ignoreAppErrors)
        },
    })
}

async function refreshFadeOuts(api: ListenerApi): Promise<void> {
    const levels = await api.pause(api.dispatch(readFadeOuts()))
    if (!isEqual(levels, api.getState().fadeOuts))
        api.dispatch(fadeOutsRead(levels))
}
