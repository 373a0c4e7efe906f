import type { LightChanges } from '../../../domain/lights/light'
import { isStoredPart } from '../../../domain/sync/tag'
import { bridgeNow } from '../../core/bridgeResources/calendar'
import { selectHeld } from '../../core/bridgeResources/selectors'
import { selectSchedules } from '../../core/userData/selectors'
import type { AppThunk } from '../../types'
import { readFadeOutLevels } from './midFiring'
import { selectRunningFade } from './selectors'

/** How bright the lights still are that any schedule is fading out. With no such fade, it asks the bridge nothing. */
export function readFadeOuts(): AppThunk<Promise<LightChanges>> {
    return async (dispatch, getState, { services: { clock } }) => {
        const state = getState()
        const withFadeOut = selectSchedules(state).filter(({ id }) =>
            selectHeld(state, id).some(isStoredPart),
        )

        const levels: LightChanges = {}
        for (const { id } of withFadeOut) {
            const fade = selectRunningFade(state, id, bridgeNow(state, clock))
            if (fade)
                Object.assign(
                    levels,
                    await dispatch(readFadeOutLevels(id, fade)),
                )
        }
        return levels
    }
}
