import { createSelector } from '@reduxjs/toolkit'
import { pick } from 'es-toolkit'
import { withAbsentMembers } from '../../../domain/lights/knownGroups'
import { joinSnapshots } from '../../../domain/snapshot/merge'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
import type { UserData } from '../../../domain/userData/userData'
import { referencesIn } from '../../../domain/userData/uses'
import { selectUserData } from '../../core/userData/selectors'
import { selectSyncRecords } from '../../sync/selectors'
import type { RootState } from '../../types'

/** The user data without the schedules that are still being deleted from the bridge. */
export const selectKeptUserData = createSelector(
    [selectUserData, selectSyncRecords],
    (userData, records): UserData => ({
        ...userData,
        schedules: userData.schedules.filter(
            ({ id }) => !records[id]?.isDeleting,
        ),
    }),
)

/** All that the owner has, with what still waits to come over from another bridge. */
export const selectSnapshot = createSelector(
    [(state: RootState) => state.saved, selectKeptUserData],
    (saved, userData): Snapshot => {
        const {
            pendingBridgeChange,
            bridge,
            knownLights,
            knownGroups,
            syncRecords,
        } = saved
        const used = referencesIn(userData)
        const current: Snapshot = {
            userData,
            bridgeId: bridge?.id ?? null,
            lights: Object.values(knownLights).map((light) =>
                pick(light, ['id', 'name', 'uniqueId']),
            ),
            // A group that another app deleted is not made again, unless something refers to it.
            groups: knownGroups
                .filter(
                    ({ group, absence }) =>
                        !absence?.isConfirmed || used.group.has(group.id),
                )
                .map(withAbsentMembers),
            doneIds: userData.schedules
                .map(({ id }) => id)
                .filter((id) => syncRecords[id]?.status.kind === 'done'),
            remoteAddress: bridge?.remote?.address ?? null,
        }
        return pendingBridgeChange
            ? joinSnapshots(pendingBridgeChange, current)
            : current
    },
)
