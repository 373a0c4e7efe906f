import type { Firmware } from '../../../domain/firmware/firmware'
import { selectStatus } from '../../core/connection/selectors'
import { selectIsOutdated } from '../../core/home/selectors'
import type { RootState } from '../../types'

export const selectFirmware = (state: RootState): Firmware | null =>
    state.firmware.current

export const selectIsBridgeUpdating = (state: RootState): boolean =>
    state.firmware.isBridgeUpdating

/** The bridge is silent because of its update, which is no fault. */
export const selectIsBridgeRestarting = (state: RootState): boolean =>
    selectIsBridgeUpdating(state) &&
    (selectStatus(state) === 'offline' || selectIsOutdated(state))
