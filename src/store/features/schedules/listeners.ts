import { isEqual } from 'es-toolkit'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { isLit, type LightChanges } from '../../../domain/lights/light'
import { isStoredPart } from '../../../domain/sync/tag'
import { whenAny } from '../../core/async/predicates'
import { bridgeNow } from '../../core/bridgeResources/calendar'
import { selectHeld } from '../../core/bridgeResources/selectors'
import { homeRead, pollSucceeded } from '../../core/home/actions'
import { isPolling } from '../../core/home/listeners'
import { selectConfirmedLights } from '../../core/home/selectors'
import { selectSchedules } from '../../core/userData/selectors'
import type { ListenerApi, RootState, StartListening } from '../../types'
import { fadeOutsRead } from './fadeOutsSlice'
import { readFadeOutLevels } from './midFiring'
import { selectRunningFade } from './selectors'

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
            if (isPolling(api)) await readFadeOuts(api).catch(ignoreAppErrors)
        },
    })
}

async function readFadeOuts(api: ListenerApi): Promise<void> {
    const state = api.getState()
    const now = bridgeNow(state, api.extra.services.clock)
    const withFadeOut = selectSchedules(state).filter(({ id }) =>
        selectHeld(state, id).some(isStoredPart),
    )

    const levels: LightChanges = {}
    for (const { id } of withFadeOut) {
        const fade = selectRunningFade(state, id, now)
        if (fade)
            Object.assign(
                levels,
                await api.pause(api.dispatch(readFadeOutLevels(id, fade))),
            )
    }
    if (!isEqual(levels, api.getState().fadeOuts))
        api.dispatch(fadeOutsRead(levels))
}
