import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit'
import { difference, omit } from 'es-toolkit'
import type { LightStates } from '../../../domain/lights/light'
import type { Scene } from '../../../domain/sync/resource'
import { bridgeResourcesRead } from '../../core/bridgeResources/bridgeResourcesSlice'
import { bridgeLeft } from '../../core/userData/actions'

export interface CachedScene extends Pick<Scene, 'revision' | 'lightIds'> {
    /** Empty for a scene that cannot be read. */
    states: LightStates
}

const initialState: Record<string, CachedScene> = {}

/** What other apps' scenes store for their lights, by scene id. The bridge's list leaves it out. */
export const sceneStatesSlice = createSlice({
    name: 'sceneStates',
    initialState,
    reducers: {
        sceneStatesRead(
            state,
            { payload }: PayloadAction<{ scene: Scene; states: LightStates }>,
        ) {
            const { id, revision, lightIds } = payload.scene
            state[id] = { revision, lightIds, states: payload.states }
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(bridgeResourcesRead, (state, { payload }) => {
                const goneIds = difference(
                    Object.keys(state),
                    payload.resources.map(({ id }) => id),
                )
                return goneIds.length > 0
                    ? omit(current(state), goneIds)
                    : state
            }),
})

export const { sceneStatesRead } = sceneStatesSlice.actions
