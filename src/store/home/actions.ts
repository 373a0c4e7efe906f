import { createAction } from '@reduxjs/toolkit'
import type { Group } from '../../domain/group'
import type { Home } from '../../domain/target'

interface HomeRead extends Home {
    goneGroups: Group[]
    /** Ids that now belong to another lamp than the one that the library means. */
    reusedLightIds: string[]
}

export const homeRead = createAction<HomeRead>('home/read')

/** The owner removed a lamp from the bridge. */
export const lightRemoved = createAction<string>('home/lightRemoved')

/** The owner deleted a group. */
export const groupRemoved = createAction<Group>('home/groupRemoved')
