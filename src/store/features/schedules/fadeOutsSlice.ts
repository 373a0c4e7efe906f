import {
    createSelector,
    createSlice,
    isAnyOf,
    type PayloadAction,
} from '@reduxjs/toolkit'
import { isEmptyObject, mapValues, omit } from 'es-toolkit'
import type { Home } from '../../../domain/lights/home'
import type { LightChanges } from '../../../domain/lights/light'
import { stateAfter } from '../../../domain/lights/lightChange'
import { foregroundChanged } from '../../core/async/phoneEvents'
import { statusChanged } from '../../core/connection/statusSlice'
import { commandsIssued } from '../../core/home/pendingCommandsSlice'
import { selectHome } from '../../core/home/selectors'
import type { RootState } from '../../types'

const initialState: LightChanges = {}

/** How bright the lights that are fading out still are. The bridge reports them as off from the first second. */
export const fadeOutsSlice = createSlice({
    name: 'fadeOuts',
    initialState,
    reducers: {
        fadeOutsRead: (_state, { payload }: PayloadAction<LightChanges>) =>
            payload,
    },
    extraReducers: (builder) =>
        builder
            .addCase(commandsIssued, (state, { payload: commands }) => {
                const commandedIds = Object.keys(state).filter((id) =>
                    commands.some(({ expected }) => id in expected),
                )
                return commandedIds.length > 0
                    ? omit(state, commandedIds)
                    : state
            })
            // Nothing keeps the levels current in the background, or offline.
            .addMatcher(
                isAnyOf(foregroundChanged, statusChanged),
                () => initialState,
            ),
})

export const { fadeOutsRead } = fadeOutsSlice.actions

/** For showing only. A command must go by what the bridge believes, which `selectHome` gives. */
export const selectHomeWithFadeOuts = createSelector(
    [selectHome, (state: RootState) => state.fadeOuts],
    (home, levels): Home => {
        if (isEmptyObject(levels)) return home
        const lights = mapValues(home.lights, (light) => {
            const level = levels[light.id]
            return level && !light.state.on
                ? { ...light, state: stateAfter(light.state, level) }
                : light
        })
        return { ...home, lights }
    },
)
