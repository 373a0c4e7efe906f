import { createSelector } from '@reduxjs/toolkit'
import { pick, unionBy } from 'es-toolkit'
import { allAbsentSince } from '../../../domain/lights/absence'
import {
    withAbsentMembers,
    type KnownGroup,
} from '../../../domain/lights/knownGroups'
import { isPendingGroup } from '../../../domain/lights/pending'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
import { filterItems } from '../../../domain/userData/items'
import { withoutUnusedPresets } from '../../../domain/userData/removals'
import type { UserData } from '../../../domain/userData/userData'
import { referencesIn } from '../../../domain/userData/uses'
import { selectKnownGroups } from '../../core/home/selectors'
import { selectUserData } from '../../core/userData/selectors'
import { selectSyncRecords } from '../../sync/selectors'
import type { RootState } from '../../types'

/** The user data without the items that are still being deleted from the bridge. */
export const selectKeptUserData = createSelector(
    [selectUserData, selectSyncRecords],
    (userData, records): UserData => ({
        ...userData,
        ...filterItems(userData, ({ id }) => !records[id]?.isDeleting),
    }),
)

/** All that the owner has, with the lights and groups that are absent or pending. */
export const selectSnapshot = createSelector(
    [(state: RootState) => state.saved, selectKeptUserData],
    (saved, keptUserData): Snapshot => {
        const { bridge, knownLights, knownGroups, syncRecords } = saved
        const userData = withoutUnusedPresets(keptUserData)
        const used = referencesIn(userData)
        return {
            userData,
            bridgeId: bridge?.id ?? null,
            lights: Object.values(knownLights).map((light) =>
                pick(light, ['id', 'name', 'uniqueId']),
            ),
            // A group that another app deleted is not made again, unless something refers to it.
            groups: knownGroups
                .filter(
                    ({ group, absence }) =>
                        !absence?.isConfirmed ||
                        used.group.has(group.id) ||
                        isPendingGroup(group),
                )
                .map(withAbsentMembers),
            doneIds: userData.schedules
                .map(({ id }) => id)
                .filter((id) => syncRecords[id]?.status.kind === 'done'),
            remoteAddress: bridge?.remote?.address ?? null,
        }
    },
)

/** The known groups that this bridge has listed at some time. */
export const selectEverListedGroups = createSelector(
    [selectKnownGroups],
    (known): KnownGroup[] =>
        known.filter(({ group }) => !isPendingGroup(group)),
)

/** The snapshot with every group that a reset took, however long ago that was. */
export function selectSnapshotBeforeReset(state: RootState): Snapshot {
    const snapshot = selectSnapshot(state)
    const knownGroups = selectEverListedGroups(state)
    const resetAt = allAbsentSince(knownGroups)
    if (resetAt === null) return snapshot

    const lostGroups = knownGroups
        .filter(({ absence }) => absence?.since === resetAt)
        .map(({ group }) => group)
    return {
        ...snapshot,
        groups: unionBy(snapshot.groups, lostGroups, ({ id }) => id),
    }
}
