import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { isEqual, omit } from 'es-toolkit'
import {
    doneRecord,
    NEW_RECORD,
    type SyncRecord,
    type SyncRecords,
} from '../../domain/sync/syncRecord'
import { bridgeLeft, userDataReplaced } from '../core/userData/actions'

export type RecordChange = { id: string } & Partial<SyncRecord>

const initialState: SyncRecords = {}

const WRITE_REQUEST: Partial<SyncRecord> = {
    status: { kind: 'saving' },
    isWriteRequested: true,
}

export const syncRecordsSlice = createSlice({
    name: 'syncRecords',
    initialState,
    reducers: {
        recordsAdded(state, { payload: ids }: PayloadAction<string[]>) {
            for (const id of ids) state[id] ??= NEW_RECORD
        },
        recordUpdated(
            state,
            { payload: { id, ...change } }: PayloadAction<RecordChange>,
        ) {
            update(state, id, change)
        },
        recordsUpdated(state, { payload }: PayloadAction<RecordChange[]>) {
            for (const { id, ...change } of payload) update(state, id, change)
        },
        recordsRemoved: (state, { payload: ids }: PayloadAction<string[]>) =>
            ids.length > 0 ? omit(state, ids) : state,
        /** The owner wants these items on the bridge as they are here, whatever became of them there. */
        writeRequested(state, { payload: ids }: PayloadAction<string[]>) {
            for (const id of ids) update(state, id, WRITE_REQUEST)
        },
        deletionRequested(state, { payload: id }: PayloadAction<string>) {
            update(state, id, { ...WRITE_REQUEST, isDeleting: true })
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(userDataReplaced, (state, { payload }) => {
                for (const [id, { status }] of Object.entries(state)) {
                    update(state, id, { isDeleting: false })
                    if (status.kind === 'failed')
                        update(state, id, { status: { kind: 'saving' } })
                    if (status.kind === 'missing' || status.kind === 'changed')
                        update(state, id, WRITE_REQUEST)
                }
                for (const { itemId, dueAt } of payload.done)
                    update(state, itemId, doneRecord(dueAt))
            }),
})

function update(
    state: SyncRecords,
    id: string,
    change: Partial<SyncRecord>,
): void {
    const record = { ...NEW_RECORD, ...state[id], ...change }
    if (!isEqual(state[id], record)) state[id] = record
}

export const {
    recordsAdded,
    recordUpdated,
    recordsUpdated,
    recordsRemoved,
    writeRequested,
    deletionRequested,
} = syncRecordsSlice.actions
