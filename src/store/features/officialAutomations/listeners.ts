import { isEqual } from 'es-toolkit'
import { officialAutomations } from '../../../domain/v2/officialAutomation'
import { whenChanged } from '../../core/async/predicates'
import { selectGroups, selectIsStreamOpen } from '../../core/home/selectors'
import { selectLightIdsByV2Id } from '../../core/v2/selectors'
import type { StartListening } from '../../types'
import { officialAutomationsRead } from './automationsSlice'

/** Keeps the cache current with what the bridge has confirmed. */
export function addOfficialAutomationListeners(
    startListening: StartListening,
): void {
    startListening({
        predicate: whenChanged(
            selectIsStreamOpen,
            (state) => state.v2.resources,
        ),
        effect: (_action, api) => {
            const state = api.getState()
            if (!selectIsStreamOpen(state)) return

            const automations = officialAutomations(
                state.v2.resources,
                selectGroups(state),
                selectLightIdsByV2Id(state),
            )
            if (!isEqual(automations, state.cache.officialAutomations))
                api.dispatch(officialAutomationsRead(automations))
        },
    })
}
