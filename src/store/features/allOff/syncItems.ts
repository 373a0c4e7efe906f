import { createSelector } from '@reduxjs/toolkit'
import { compact } from 'es-toolkit'
import { allOffSyncItem } from '../../../domain/presets/allOffSyncItem'
import { selectSyncLayout } from '../../core/home/selectors'
import type { ItemKind } from '../../sync/itemKind'
import { selectSceneId } from '../../sync/selectors'
import type { RootState } from '../../types'

const selectAllOffItem = createSelector([selectSyncLayout], allOffSyncItem)

export const allOffKind: ItemKind = {
    selectItems: createSelector([selectAllOffItem], (item) => compact([item])),
}

/** The scene that switches off all but the exempt lights, if the bridge holds one. */
export function selectAllOffSceneId(state: RootState): string | null {
    const item = selectAllOffItem(state)
    return item && selectSceneId(state, item)
}
