import { createSelector } from '@reduxjs/toolkit'
import { planPatch } from '../../../bridge/commands/patches'
import { officialAutomations } from '../../../domain/v2/officialAutomation'
import { selectGroups } from '../../core/home/selectors'
import { sendCommands } from '../../core/lights/commands'
import {
    selectLightIdsByV2Id,
    selectV2Resources,
} from '../../core/v2/selectors'
import type { AppThunk } from '../../types'

/** The official app's wake-ups, go-to-sleeps, timers and other automations. Empty without API v2. */
export const selectOfficialAutomations = createSelector(
    [selectV2Resources, selectGroups, selectLightIdsByV2Id],
    officialAutomations,
)

export function switchOfficialAutomation(
    id: string,
    enabled: boolean,
): AppThunk {
    return sendCommands([planPatch({ type: 'behavior', id, enabled })])
}
