import { isEmptyObject } from 'es-toolkit'
import { looksLike } from '../../../domain/lights/compareStates'
import type { Lights } from '../../../domain/lights/light'
import { withReportedState } from '../../../domain/lights/readings'
import type { V2Events } from '../../../domain/v2/resource'
import type { AppThunk } from '../../types'
import { waitForState } from '../async/predicates'
import { homeRead } from '../home/actions'
import { refreshHome } from '../home/refresh'
import {
    selectAreCommandsSettled,
    selectConfirmedLights,
    selectHasCommandAfter,
    selectLight,
} from '../home/selectors'
import { eventsReceived } from '../home/streamSlice'
import { selectLightIdsByV2Id } from './selectors'

/** The bridge holds an event back for up to a second, and the remote route may take eight more. */
const MAX_EVENT_AGE_MS = 10_000

export function applyEvents(events: V2Events): AppThunk {
    return async (dispatch, _getState, { mutexes, services }) => {
        const at = services.clock.now()
        dispatch(eventsReceived({ ...events, at }))

        const [, isAllApplied] = await Promise.all([
            events.needsReading ? dispatch(refreshHome()) : Promise.resolve(),
            // A reading that is under way may be older than these events, so it must end first.
            mutexes.lightsAndGroups.run(() =>
                Promise.resolve(dispatch(applyLightStates(events, at))),
            ),
        ])
        if (isAllApplied) return

        await dispatch(waitForState(selectAreCommandsSettled))
        await dispatch(refreshHome())
    }
}

/**
 * False if a reading must decide: an event is about an unknown light, or contradicts a
 * command that may be newer.
 */
function applyLightStates(
    { lightStates }: V2Events,
    receivedAt: number,
): AppThunk<boolean> {
    return (dispatch, getState) => {
        const state = getState()
        const lights = selectConfirmedLights(state)
        const idsByV2Id = selectLightIdsByV2Id(state)
        const changed: Lights = {}
        let isAllApplied = true

        for (const { id: v2Id, state: reported } of lightStates) {
            const id = idsByV2Id.get(v2Id) ?? ''
            const light = changed[id] ?? lights[id]
            if (!light) {
                isAllApplied = false
                continue
            }
            const after = withReportedState(light, reported)
            if (
                selectHasCommandAfter(state, id, receivedAt - MAX_EVENT_AGE_MS)
            ) {
                const shown = selectLight(state, id) ?? light
                isAllApplied &&= looksLike(
                    after.state,
                    shown.state,
                    light.abilities.gamut,
                )
            } else if (after !== light) {
                changed[id] = after
            }
        }

        const { knownLights, knownGroups } = state.saved
        if (!isEmptyObject(changed))
            dispatch(
                homeRead({
                    lights: { ...lights, ...changed },
                    knownLights,
                    knownGroups,
                }),
            )
        return isAllApplied
    }
}
