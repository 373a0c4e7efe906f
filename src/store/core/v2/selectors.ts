import { createSelector } from '@reduxjs/toolkit'
import { isEmptyObject } from 'es-toolkit'
import { appIdsOf, joinLights } from '../../../domain/v2/join'
import type {
    V2Light,
    V2Resource,
    V2Resources,
} from '../../../domain/v2/resource'
import type { RootState } from '../../types'
import { selectLightIdMap } from '../home/selectors'

/** The resources as the owner should see them: with the changes that are still under way. */
export const selectV2Resources = createSelector(
    [(state: RootState) => state.v2],
    ({ resources, patches }): V2Resources => {
        const patched = { ...resources }
        for (const { patch } of patches) {
            const resource = patched[patch.id]
            if (resource?.type === patch.type)
                patched[patch.id] = { ...resource, ...patch } as V2Resource
        }
        return patched
    },
)

export const selectHasV2 = createSelector(
    [selectV2Resources],
    (resources) => !isEmptyObject(resources),
)

export const selectV2Lights = createSelector(
    [selectV2Resources, selectLightIdMap],
    joinLights,
)

export const selectV2Light = (
    state: RootState,
    lightId: string,
): V2Light | undefined => selectV2Lights(state)[lightId]

export const selectLightIdsByV2Id = createSelector([selectV2Lights], appIdsOf)
