import { keyBy } from 'es-toolkit'
import type { Accessory } from '../../../domain/accessories/accessory'
import {
    canSilence,
    otherAppOf,
    otherSetupsOf,
    withOtherSetups,
    type OtherSetups,
    type Takeover,
} from '../../../domain/accessories/otherSetups'
import { isOffPart } from '../../../domain/accessories/writeOrder'
import { AppError } from '../../../domain/common/appError'
import { isAutomation } from '../../../domain/sync/resource'
import type { SyncItem } from '../../../domain/sync/syncItem'
import {
    selectHeld,
    selectKnownAccessories,
} from '../../core/bridgeResources/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectAccessorySetups } from '../../core/userData/selectors'
import { deleteResources } from '../../sync/execute'
import { reconcileMakingSpace } from '../../sync/sceneSpace'
import { selectSyncRecord } from '../../sync/selectors'
import { recordUpdated } from '../../sync/syncRecordsSlice'
import type { AppThunk } from '../../types'
import {
    selectAccessoryItems,
    selectOtherRules,
    selectTakeovers,
} from './selectors'
import { takeoverEnded, takeoverUpdated } from './takeoversSlice'

/**
 * Takes an accessory over or gives it back, as the owner has asked, and keeps a new set-up off
 * one that another app uses. It is safe to repeat after any failure. The caller must hold the
 * `sync` mutex, and have read the bridge.
 */
export function syncTakeover(id: string): AppThunk {
    return async (dispatch, getState) => {
        const state = getState()
        const takeover = selectTakeovers(state)[id]
        const item = selectAccessoryItems(state).find((each) => each.id === id)
        const accessory = selectKnownAccessories(state).find(
            (each) => each.id === id,
        )
        const isWanted =
            selectAccessorySetups(state).some((each) => each.id === id) &&
            !selectSyncRecord(state, id).isDeleting

        if (takeover && !isWanted) {
            await dispatch(giveBack(id))
            dispatch(takeoverEnded(id))
        }
        if (!isWanted || !accessory || !item || item.errorCode) return

        if (takeover?.isSilenced === false) {
            await dispatch(takeOver(accessory, item, takeover))
        } else if (
            item.resources.length > 0 &&
            !selectHeld(state, id).some(isAutomation)
        ) {
            if (otherAppOf(await dispatch(readOtherSetups(accessory))))
                throw new AppError('accessoryInUse')
        }
    }
}

// While the switch changes hands, it has only our off rules. Those cannot undo the other
// app's off, and they go on working while the other app's set-up is silent.
function takeOver(
    accessory: Accessory,
    item: SyncItem,
    earlier: Takeover,
): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const { id } = accessory
        const others = await dispatch(readOtherSetups(accessory))
        if (!canSilence(others)) throw new AppError('accessoryInUse')

        // Stored first: once it is silenced, the phone has the only copy.
        const takeover = withOtherSetups(earlier, others)
        await dispatch(
            saveEdit(
                takeoverUpdated({ id, ...takeover }),
                recordUpdated({ id, isWriteRequested: true }),
            ),
        )

        if (selectHeld(getState(), id).every(isOffPart))
            await dispatch(
                reconcileMakingSpace({
                    ...item,
                    resources: item.resources.filter(isOffPart),
                }),
            )
        for (const behavior of others.behaviors)
            await bridge.silenceBehavior(behavior)
        for (const rule of others.rules)
            await bridge.switchOtherRule(rule, false)

        dispatch(
            recordUpdated({
                id,
                status: { kind: 'saving' },
                isWriteRequested: true,
            }),
        )
        dispatch(takeoverUpdated({ id, ...takeover, isSilenced: true }))
    }
}

/**
 * Restores the other app's set-up, if the accessory was taken over. Our off rules are left
 * for the caller to delete. Unless the takeover is ended, the next sync takes over again.
 */
export function giveBack(id: string): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const takeover = selectTakeovers(getState())[id]
        if (!takeover) return

        const unsilenced = { id, ...takeover, isSilenced: false }
        await dispatch(saveEdit(takeoverUpdated(unsilenced)))
        await dispatch(
            deleteResources(
                selectHeld(getState(), id).filter((each) => !isOffPart(each)),
            ),
        )
        for (const behavior of takeover.behaviors)
            await bridge.restoreBehavior(behavior)
        for (const rule of takeover.rules)
            await bridge.switchOtherRule(rule, true)
        dispatch(takeoverUpdated({ ...unsilenced, rules: [], behaviors: [] }))
    }
}

function readOtherSetups(accessory: Accessory): AppThunk<Promise<OtherSetups>> {
    return async (_dispatch, getState, { bridge }) => {
        const resources = keyBy(
            await bridge.readOfficialSetups(),
            ({ id }) => id,
        )
        return otherSetupsOf(accessory, selectOtherRules(getState()), resources)
    }
}
