import { createSelector } from '@reduxjs/toolkit'
import {
    AppError,
    errorCodeOf,
    ignoreAppErrors,
    isTransient,
    type ErrorCode,
} from '../../../domain/common/appError'
import type { Group } from '../../../domain/lights/group'
import type { KnownLight } from '../../../domain/lights/knownLights'
import { isPendingGroup } from '../../../domain/lights/pending'
import { asCreatable } from '../../../domain/snapshot/matchGroups'
import { requireBridge } from '../../core/connection/selectors'
import { groupWritten } from '../../core/home/knownGroupsSlice'
import { readHome } from '../../core/home/refresh'
import {
    selectAbsentGroups,
    selectAbsentLights,
    selectGroups,
    selectKnownLights,
} from '../../core/home/selectors'
import { groupRemoved } from '../../core/userData/actions'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectReferences } from '../../core/userData/selectors'
import type { AppThunk, RootState } from '../../types'
import { groupsFailed } from './groupFailuresSlice'

/** A pending group all of whose lights are on the bridge. */
interface DueGroup {
    group: Group
    /** Why the last try to create it failed. */
    errorCode: ErrorCode | null
}

const selectPendingGroups = createSelector([selectAbsentGroups], (groups) =>
    groups.filter(isPendingGroup),
)

/** The lights for which an item or a pending group waits. */
export const selectAwaitedLights = createSelector(
    [selectAbsentLights, selectPendingGroups, selectReferences],
    (lights, groups, used): KnownLight[] => {
        const members = new Set(groups.flatMap(({ lightIds }) => lightIds))
        return lights.filter(
            ({ id, isPending }) =>
                members.has(id) || (isPending === true && used.light.has(id)),
        )
    },
)

// Created any sooner, a group would lack lights, and so would whatever aims at it.
export const selectDueGroups = createSelector(
    [
        selectPendingGroups,
        selectKnownLights,
        (state: RootState) => state.groupFailures,
    ],
    (groups, lights, failures): DueGroup[] =>
        groups
            .filter(({ lightIds }) =>
                lightIds.every((id) => lights[id]?.absence === null),
            )
            .map((group) => ({ group, errorCode: failures[group.id] ?? null })),
)

/** Creates the groups that are due. One that the bridge has refused waits for `retryFailedGroups`. */
export function createDueGroups(): AppThunk {
    return createGroupsWhere(
        ({ errorCode }) => errorCode === null || isTransient(errorCode),
    )
}

export function retryFailedGroups(): AppThunk {
    return createGroupsWhere(() => true)
}

/** Gives up on the groups that failed. Whatever aims at one gets its lights. */
export function skipFailedGroups(): AppThunk {
    return (dispatch, getState) => {
        const failed = selectDueGroups(getState()).filter(
            ({ errorCode }) => errorCode !== null,
        )
        return dispatch(
            saveEdit(...failed.map(({ group }) => groupRemoved(group))),
        )
    }
}

function createGroupsWhere(isChosen: (due: DueGroup) => boolean): AppThunk {
    const selectChosen = (state: RootState): Group[] =>
        selectDueGroups(state)
            .filter(isChosen)
            .map(({ group }) => group)

    return (dispatch, getState, { mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            if (selectChosen(getState()).length === 0) return
            try {
                // This also finds a group that was created, though the reply was lost.
                await dispatch(readHome())
                for (const group of selectChosen(getState()))
                    await dispatch(createGroup(group))
            } catch (error) {
                const ids = selectChosen(getState()).map(({ id }) => id)
                dispatch(groupsFailed({ ids, errorCode: errorCodeOf(error) }))
                throw error
            }
        })
}

// A refusal concerns this group alone. Any other failure would hit the next groups too.
function createGroup(group: Group): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        try {
            const draft = asCreatable(
                group,
                requireBridge(getState()),
                selectGroups(getState()),
            )
            if (!draft) throw new AppError('noLights')
            const bridgeGroupId = await bridge.createGroup(draft)
            dispatch(groupWritten({ ...draft, bridgeGroupId }))
        } catch (error) {
            ignoreAppErrors(error)
            const errorCode = errorCodeOf(error)
            if (isTransient(errorCode)) throw error
            dispatch(groupsFailed({ ids: [group.id], errorCode }))
        }
    }
}
