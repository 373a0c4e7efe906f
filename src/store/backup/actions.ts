import { createAction } from '@reduxjs/toolkit'
import type { Belongings } from '../../domain/backup/belongings'
import type { RemoteAccess } from '../../domain/bridge'
import type { Library } from '../../domain/library'
import type { SavedState } from '../reducers'

interface Replacement {
    library: Library
    remote: RemoteAccess | null
    /** The events that have already fired, each with its instant. */
    done: { itemId: string; dueAt: number }[]
}

export const libraryReplaced = createAction<Replacement>(
    'backup/libraryReplaced',
)

/** The replacement could not be stored, so all is put back. */
export const replacementUndone = createAction<SavedState>(
    'backup/replacementUndone',
)

/** The app moves to another bridge, or a reset one, on which none of the old ids means anything. */
export const bridgeLeft = createAction<Belongings>('backup/bridgeLeft')
