import type { ItemKind } from '../../sync/itemKind'
import { endOverduePause } from './pause'
import { selectAccessoryItems } from './selectors'
import { syncTakeover } from './takeover'

export const accessoryKind: ItemKind = {
    selectItems: selectAccessoryItems,
    beforeSync: (id) => async (dispatch) => {
        await dispatch(syncTakeover(id))
        await dispatch(endOverduePause(id))
    },
}
