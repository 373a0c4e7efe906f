import { createAction } from '@reduxjs/toolkit'
import type { RemoteAccess } from '../../../domain/connection/bridge'
import type { Group } from '../../../domain/lights/group'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
import type { UserData } from '../../../domain/userData/userData'
import type { RootState } from '../../types'

interface Replacement {
    userData: UserData
    remote: RemoteAccess | null
    /** The events that have already fired, each with its instant. */
    done: { itemId: string; dueAt: number }[]
}

export const userDataReplaced = createAction<Replacement>(
    'userData/userDataReplaced',
)

/** The replacement could not be stored, so all is put back. */
export const replacementUndone = createAction<RootState['saved']>(
    'userData/replacementUndone',
)

/** The app moves to another bridge, or a reset one, on which none of the old ids means anything. */
export const bridgeLeft = createAction<Snapshot>('userData/bridgeLeft')

/** The owner removed a light from the bridge. */
export const lightRemoved = createAction<string>('userData/lightRemoved')

/** The owner deleted a group. */
export const groupRemoved = createAction<Group>('userData/groupRemoved')
