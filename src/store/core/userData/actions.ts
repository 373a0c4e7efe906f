import { createAction } from '@reduxjs/toolkit'
import type { RemoteAccess } from '../../../domain/connection/bridge'
import type { Group } from '../../../domain/lights/group'
import type { KnownGroup } from '../../../domain/lights/knownGroups'
import type { KnownLights } from '../../../domain/lights/knownLights'
import type { FiredEvent } from '../../../domain/snapshot/snapshot'
import type { UserData } from '../../../domain/userData/userData'
import type { RootState } from '../../types'

interface Replacement {
    userData: UserData
    knownLights: KnownLights
    knownGroups: KnownGroup[]
    remote: RemoteAccess | null
    done: FiredEvent[]
}

export const userDataReplaced = createAction<Replacement>(
    'userData/userDataReplaced',
)

/** The replacement could not be stored, so all is put back. */
export const replacementUndone = createAction<RootState['saved']>(
    'userData/replacementUndone',
)

/** The app moves to another bridge, on which none of the old ids means anything. */
export const bridgeLeft = createAction('userData/bridgeLeft')

/** The owner removed a light from the bridge. */
export const lightRemoved = createAction<string>('userData/lightRemoved')

/** The owner deleted a group. */
export const groupRemoved = createAction<Group>('userData/groupRemoved')
