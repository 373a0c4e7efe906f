import type { BeforeChange } from '../../../domain/userData/consequences'
import type { AppThunk } from '../../types'
import { selectZone } from '../bridgeResources/calendar'
import { refreshHome } from '../home/refresh'
import { selectLayout } from '../home/selectors'
import { selectUserData } from '../userData/selectors'

/** Reads the bridge afresh, so that a question names what a change would really do. */
export function readBeforeChange(): AppThunk<Promise<BeforeChange>> {
    return async (dispatch, getState, { bridge, services }) => {
        await dispatch(refreshHome())
        const scenes = await bridge.readScenes()
        return {
            scenes,
            layout: selectLayout(getState()),
            userData: selectUserData(getState()),
            zone: selectZone(getState()),
            now: services.clock.now(),
        }
    }
}
