import { AppError } from '../../../domain/common/appError'
import {
    canUseRules,
    canStoreScenes,
    isOnline,
    type Bridge,
    type ConnectionStatus,
} from '../../../domain/connection/bridge'
import type { RootState } from '../../types'

export const selectBridge = (state: RootState): Bridge | null =>
    state.saved.bridge

export const selectIsPaired = (state: RootState): boolean =>
    state.storage.load === 'loaded' && state.saved.bridge !== null

export const selectStatus = (state: RootState): ConnectionStatus => state.status

/** While the app is still connecting, a tap waits for the route instead of being refused. */
export const selectIsReadOnly = ({ status }: RootState): boolean =>
    status !== 'connecting' && !isOnline(status)

export function requireBridge(state: RootState): Bridge {
    if (state.saved.bridge === null) throw new AppError('notPaired')
    return state.saved.bridge
}

/** Each alarm, timer and event needs a scene on the bridge. */
export const selectCanSchedule = ({ saved }: RootState): boolean =>
    saved.bridge !== null && canStoreScenes(saved.bridge)

/** Whether the bridge's rules know delays and time windows. */
export const selectCanUseRules = ({ saved }: RootState): boolean =>
    saved.bridge !== null && canUseRules(saved.bridge)
