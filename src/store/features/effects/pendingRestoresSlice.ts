import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'
import { isEmptyObject, isEqual, mapValues, omit, pick } from 'es-toolkit'
import type {
    PendingRestore,
    PendingRestores,
} from '../../../domain/effects/pendingRestore'
import type { LightChange } from '../../../domain/lights/light'
import {
    commandsSettled,
    type Intent,
    type SettledCommand,
} from '../../core/home/pendingCommandsSlice'
import { bridgeLeft, lightRemoved } from '../../core/userData/actions'

/** By light id. Null removes a light's restore. */
export type RestoreUpdates = Record<string, PendingRestore | null>

const initialState: PendingRestores = {}

function update(
    state: PendingRestores,
    updates: RestoreUpdates,
): PendingRestores {
    const next: PendingRestores = {}
    for (const [id, restore] of Object.entries({ ...state, ...updates })) {
        if (restore && !isEqual(restore.change, {})) next[id] = restore
    }
    // An unchanged state is not stored again.
    return isEqual(next, state) ? state : next
}

function afterCommand(
    restore: PendingRestore,
    change: LightChange,
    intent?: Intent,
): PendingRestore | null {
    if (intent?.kind === 'dim' || isEqual(change, {})) return restore
    return intent?.kind === 'switch' || change.on === false
        ? { ...restore, change: omit(restore.change, ['on']) }
        : null
}

function afterSettled(
    state: PendingRestores,
    { succeeded, expected, intent }: SettledCommand,
): PendingRestores {
    if (!succeeded || isEmptyObject(state)) return state
    return update(
        state,
        mapValues(state, (restore, id) =>
            afterCommand(restore, expected[id] ?? {}, intent),
        ),
    )
}

/** It is stored before an effect's first frame, so that it outlasts a killed app. */
export const pendingRestoresSlice = createSlice({
    name: 'pendingRestores',
    initialState,
    reducers: {
        restoresUpdated: (state, { payload }: PayloadAction<RestoreUpdates>) =>
            update(state, payload),
        /** The owner dimmed these lights, and no effect plays on them. */
        brightnessChosen: (state, { payload: ids }: PayloadAction<string[]>) =>
            update(
                state,
                mapValues(pick(state, ids), ({ change, output }) => ({
                    change: omit(change, ['on', 'bri']),
                    output,
                })),
            ),
    },
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(lightRemoved, (state, { payload: id }) =>
                update(state, { [id]: null }),
            )
            // A command that sets a light ends its restore, whether it is that restore or the owner's.
            .addCase(commandsSettled, (state, { payload }) =>
                payload.reduce(afterSettled, original(state)),
            ),
})

export const { restoresUpdated, brightnessChosen } =
    pendingRestoresSlice.actions
