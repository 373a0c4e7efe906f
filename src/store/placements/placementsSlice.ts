import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { isEqual, omit, union, without } from 'es-toolkit'
import { UNPLACED, type Placement } from '../../domain/placement'
import {
    bridgeLeft,
    libraryReplaced,
    replacementUndone,
} from '../backup/actions'
import { bridgePaired } from '../connection/bridgeSlice'

interface PlacementsState {
    byItem: Record<string, Placement>
    /** Schedules that the owner has deleted, but that the bridge may still hold. */
    deleting: string[]
}

const initialState: PlacementsState = { byItem: {}, deleting: [] }

export const placementsSlice = createSlice({
    name: 'placements',
    initialState,
    reducers: {
        /** The bridge is about to be given something of these items. */
        itemsClaimed({ byItem }, { payload }: PayloadAction<string[]>) {
            for (const itemId of payload) byItem[itemId] ??= UNPLACED
        },
        placementNoted(
            { byItem },
            {
                payload: { itemId, ...news },
            }: PayloadAction<{ itemId: string } & Partial<Placement>>,
        ) {
            const placement = { ...UNPLACED, ...byItem[itemId], ...news }
            if (!isEqual(byItem[itemId], placement)) byItem[itemId] = placement
        },
        /** These items are to be written again, whatever became of them. */
        rewriteRequested(state, { payload }: PayloadAction<string[]>) {
            reopen(state, payload)
        },
        deletionRequested(state, { payload }: PayloadAction<string>) {
            state.deleting = union(state.deleting, [payload])
            reopen(state, [payload])
        },
        /** The bridge holds nothing of this item any more. */
        itemReleased(state, { payload }: PayloadAction<string>) {
            state.byItem = omit(state.byItem, [payload])
        },
        scheduleErased(state, { payload }: PayloadAction<string>) {
            state.byItem = omit(state.byItem, [payload])
            state.deleting = without(state.deleting, payload)
        },
    },
    extraReducers: (builder) =>
        builder
            // Schedules hold the credential that they were written with.
            .addCase(bridgePaired, (state) => {
                reopen(state, Object.keys(state.byItem))
            })
            .addCase(bridgeLeft, () => initialState)
            .addCase(libraryReplaced, (state, { payload }) => {
                state.deleting = []
                reopen(state, Object.keys(state.byItem))
                for (const { itemId, dueAt } of payload.done) {
                    state.byItem[itemId] = {
                        ...UNPLACED,
                        dueAt,
                        result: { state: 'done' },
                    }
                }
            })
            .addCase(
                replacementUndone,
                (_state, { payload }) => payload.placements,
            ),
})

function reopen({ byItem }: PlacementsState, itemIds: string[]): void {
    for (const itemId of itemIds) {
        const placement = byItem[itemId]
        if (placement) placement.digest = UNPLACED.digest
    }
}

export const {
    itemsClaimed,
    placementNoted,
    rewriteRequested,
    deletionRequested,
    itemReleased,
    scheduleErased,
} = placementsSlice.actions
