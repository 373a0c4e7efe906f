import { isEmptyObject } from 'es-toolkit'
import { AppError, ignoreAppErrors } from '../../../domain/common/appError'
import {
    hasSameLights,
    hasSameNameAndKind,
    mergeDrafts,
    roomsLosingLights,
    type Group,
    type GroupDraft,
} from '../../../domain/lights/group'
import { withAbsentMembers } from '../../../domain/lights/knownGroups'
import { isCreatedFrom, isPendingGroup } from '../../../domain/lights/pending'
import {
    consequencesOfDraft,
    type GroupConsequences,
} from '../../../domain/userData/consequences'
import type { AppThunk, RootState } from '../../types'
import { groupWritten } from '../home/knownGroupsSlice'
import { readBeforeChange } from '../lights/readBeforeChange'
import { editHome } from '../home/refresh'
import {
    selectAbsentGroups,
    selectGroup,
    selectGroups,
    selectKnownGroup,
} from '../home/selectors'
import { groupRemoved } from '../userData/actions'
import { beginMoves, leaveOtherRooms, undoFailedMoves } from './moves'
import { moveEnded } from './movesSlice'
import { writeGroup, writeMembers } from './writeGroup'

/**
 * Creates a group, or with an id changes one. `shown` is the group as the owner saw it
 * when they began. What the draft does not change of that stays as the bridge has it.
 */
export function saveGroup(
    draft: GroupDraft,
    id: string | null = null,
    shown?: GroupDraft,
): AppThunk<Promise<Group>> {
    const save: AppThunk<Promise<Group>> = async (dispatch, getState) => {
        const { existing, wanted } = resolveDraft(getState(), draft, id, shown)
        const moveIds = await dispatch(beginMoves(wanted, existing))
        const group = existing ?? (await dispatch(addGroup(wanted)))

        // Two steps, since a group that changed in both at once is not recognised after a lost reply.
        const labelled = await dispatch(changeLabel(group, wanted))
        const saved = await dispatch(changeMembers(labelled, wanted.lightIds))
        for (const moveId of moveIds) dispatch(moveEnded(moveId))
        return saved
    }
    return (dispatch) =>
        dispatch(editHome(save)).finally(() =>
            dispatch(undoFailedMoves()).catch(ignoreAppErrors),
        )
}

/**
 * Like `saveGroup`, but asks `confirm` first, and resolves to null if that declines. Edits
 * wait for each other, so that each question knows the result of the edit before.
 */
export function confirmAndSaveGroup(
    draft: GroupDraft,
    shown: Group | undefined,
    confirm: (consequences: GroupConsequences) => Promise<boolean>,
): AppThunk<Promise<Group | null>> {
    const id = shown?.id ?? null
    return (dispatch, getState, { mutexes }) =>
        mutexes.groupEdits.run(async () => {
            const before = await dispatch(readBeforeChange())
            const { existing, wanted } = resolveDraft(
                getState(),
                draft,
                id,
                shown,
            )
            const isAgreed = await confirm(
                consequencesOfDraft(wanted, existing, before),
            )
            return isAgreed ? dispatch(saveGroup(draft, id, shown)) : null
        })
}

export function removeGroup(id: string): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        let deleted: Group | undefined
        await dispatch(
            editHome(async () => {
                const known = selectKnownGroup(getState(), id)
                if (!known || known.absence) return
                // Kept before the request. If that fails but still deletes the group, the retry no
                // longer finds it.
                deleted = withAbsentMembers(known)
                await bridge.deleteGroup(known.group.bridgeGroupId)
            }),
        )
        if (deleted) dispatch(groupRemoved(deleted))
    }
}

/** The group on the bridge that a draft is about, if any, and what it is to become. */
function resolveDraft(
    state: RootState,
    draft: GroupDraft,
    id: string | null,
    shown?: GroupDraft,
): { existing?: Group; wanted: GroupDraft } {
    if (id === null) {
        // An earlier try may have made it, and then failed or lost the reply.
        const existing = selectGroups(state).find(
            (group) =>
                hasSameNameAndKind(group, draft) &&
                (group.lightIds.length === 0 ||
                    hasSameLights(group.lightIds, draft.lightIds)),
        )
        return { existing, wanted: draft }
    }

    const existing = selectGroup(state, id)
    if (!existing) throw new AppError('missing')
    const wanted = mergeDrafts(shown ?? existing, draft, existing)
    // The bridge deletes the scenes of a group that is emptied.
    if (wanted.lightIds.length === 0 && existing.lightIds.length > 0)
        throw new AppError('lastLight')
    return { existing, wanted }
}

function addGroup(draft: GroupDraft): AppThunk<Promise<Group>> {
    return async (dispatch, getState, { bridge, services }) => {
        // No light leaves its room before the bridge has accepted the new one.
        const takesLights =
            roomsLosingLights(draft, null, selectGroups(getState())).length > 0
        const first = takesLights ? { ...draft, lightIds: [] } : draft
        // A missing group that is made again keeps its id, so its presets and alarms find it.
        const missing = selectAbsentGroups(getState()).find((group) =>
            isPendingGroup(group)
                ? isCreatedFrom(group, draft)
                : hasSameNameAndKind(group, draft),
        )
        const group = {
            ...first,
            id: missing?.id ?? services.newUuid(),
            bridgeGroupId: await bridge.createGroup(first),
        }
        // Until it has its lights, the empty room must not replace what is known of a missing one.
        if (!takesLights) dispatch(groupWritten(group))
        return group
    }
}

function changeLabel(
    group: Group,
    { name, roomClass }: GroupDraft,
): AppThunk<Promise<Group>> {
    return async (dispatch) => {
        const change = {
            ...(name !== group.name && { name }),
            ...(roomClass !== group.roomClass && { roomClass }),
        }
        if (isEmptyObject(change)) return group
        return dispatch(writeGroup(group, change))
    }
}

function changeMembers(
    group: Group,
    lightIds: string[],
): AppThunk<Promise<Group>> {
    return async (dispatch) => {
        if (group.kind === 'fixed' || hasSameLights(group.lightIds, lightIds))
            return group

        await dispatch(leaveOtherRooms({ ...group, lightIds }))
        return dispatch(writeMembers(group, lightIds))
    }
}
