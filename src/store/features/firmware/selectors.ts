import { createSelector } from '@reduxjs/toolkit'
import { asInstalling, type Firmware } from '../../../domain/firmware/firmware'
import { selectStatus } from '../../core/connection/selectors'
import { selectIsOutdated } from '../../core/home/selectors'
import type { RootState } from '../../types'

export const selectIsBridgeUpdating = (state: RootState): boolean =>
    state.firmware.isBridgeUpdating

/** The bridge is silent because of its update, which is no fault. */
export const selectIsBridgeRestarting = (state: RootState): boolean =>
    selectIsBridgeUpdating(state) &&
    (selectStatus(state) === 'offline' || selectIsOutdated(state))

// A bridge can restart before it has told that it is installing.
export const selectFirmware = createSelector(
    [(state: RootState) => state.firmware.current, selectIsBridgeRestarting],
    (firmware, isRestarting): Firmware | null =>
        firmware && isRestarting ? asInstalling(firmware) : firmware,
)
