import { createWriter, type Writer } from '../../bridge/writer'
import { requireBridge } from '../connection/selectors'
import { homeNow, selectDaylight } from '../home/calendar'
import { refreshHoldings } from '../home/refresh'
import type { AppThunk } from '../types'

/** A writer that knows what the bridge holds at this moment. */
export function openWriter(): AppThunk<Promise<Writer>> {
    return async (dispatch, getState, { bridge: client, services }) => {
        const { scenes, triggers } = await dispatch(refreshHoldings())
        const now = (): number => homeNow(getState(), services.clock)
        return createWriter({
            client,
            bridge: requireBridge(getState()),
            scenes,
            triggers,
            daylight: selectDaylight(getState()),
            now,
        })
    }
}
