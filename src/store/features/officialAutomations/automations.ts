import { createSelector } from '@reduxjs/toolkit'
import { planPatch } from '../../../bridge/commands/patches'
import {
    officialAutomations,
    type OfficialAutomation,
} from '../../../domain/v2/officialAutomation'
import { selectGroups } from '../../core/home/selectors'
import { sendCommands } from '../../core/lights/commands'
import {
    selectLightIdsByV2Id,
    selectV2Resources,
} from '../../core/v2/selectors'
import type { AppThunk, RootState } from '../../types'

const selectCurrent = createSelector(
    [selectV2Resources, selectGroups, selectLightIdsByV2Id],
    officialAutomations,
)

const selectCached = createSelector(
    [(state: RootState) => state.cache.officialAutomations],
    (cached): OfficialAutomation[] =>
        cached.map((each) => ({ ...each, canSwitch: false })),
)

/**
 * The official app's wake-ups, go-to-sleeps, timers and other automations. While API v2 is
 * out of reach, they are as last read, and cannot be switched.
 */
export function selectOfficialAutomations(
    state: RootState,
): OfficialAutomation[] {
    const current = selectCurrent(state)
    return current.length > 0 ? current : selectCached(state)
}

export function switchOfficialAutomation(
    id: string,
    enabled: boolean,
): AppThunk {
    return sendCommands([planPatch({ type: 'behavior', id, enabled })])
}
