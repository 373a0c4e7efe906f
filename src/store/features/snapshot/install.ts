import type { UnknownAction } from '@reduxjs/toolkit'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { hasPlainConsent } from '../../../domain/connection/remoteAccess'
import { planInstall } from '../../../domain/snapshot/planInstall'
import {
    NO_CHOICES,
    type Choices,
    type Preview,
} from '../../../domain/snapshot/preview'
import { firedEvents } from '../../../domain/snapshot/snapshot'
import { bridgeNow } from '../../core/bridgeResources/calendar'
import { refreshHome } from '../../core/home/refresh'
import {
    replacementUndone,
    userDataReplaced,
} from '../../core/userData/actions'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk } from '../../types'
import { assertStillTrue, updatePreview } from './preview'

/** Carries out a preview on the paired bridge. Resolves to false if it was cancelled in time. */
export function installSnapshot(
    preview: Preview,
    choices: Choices = NO_CHOICES,
    signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.snapshot.run(async () => {
            await dispatch(refreshHome()).catch(ignoreAppErrors)
            return mutexes.sync.run(() =>
                dispatch(replaceUserData(preview, choices, signal)),
            )
        })
}

/**
 * Stores the plan, after `firstActions`, whole or not at all. Its groups and schedules
 * then reach the bridge by themselves. The caller must hold the `sync` mutex, so that
 * no sync acts on the new data before it is stored.
 */
export function replaceUserData(
    shown: Preview,
    choices: Choices,
    signal?: AbortSignal,
    firstActions: UnknownAction[] = [],
): AppThunk<Promise<boolean>> {
    return (dispatch, getState, { mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            if (signal?.aborted) return false
            const preview = dispatch(updatePreview(shown))
            assertStillTrue(shown, preview)

            const before = getState().saved
            const replacement = dispatch(replacementFor(preview, choices))
            try {
                await dispatch(saveEdit(...firstActions, replacement))
            } catch (error) {
                dispatch(replacementUndone(before))
                throw error
            }
            if (choices.givesLocation) await dispatch(giveLocation(preview))
            return true
        })
}

function replacementFor(
    preview: Preview,
    choices: Choices,
): AppThunk<UnknownAction> {
    return (_dispatch, getState, { services }) => {
        const { snapshot, destination } = preview
        const { userData, knownLights, knownGroups } = planInstall(
            preview,
            choices,
        )
        const address = snapshot.remoteAddress
        return userDataReplaced({
            userData,
            knownLights,
            knownGroups,
            // Consent to plain HTTP was given on this phone for one address, and no file can give it.
            remote: address && {
                address,
                plain: hasPlainConsent(destination.bridge.remote, address),
            },
            done: firedEvents(snapshot, bridgeNow(getState(), services.clock)),
        })
    }
}

// If this fails, each dusk or dawn alarm says that the bridge has no location.
function giveLocation({
    snapshot,
    destination: { daylight },
}: Preview): AppThunk {
    return async (_dispatch, _getState, { bridge }) => {
        const { geoHome } = snapshot.userData
        if (daylight && geoHome)
            await bridge
                .setSunLocation(daylight, geoHome)
                .catch(ignoreAppErrors)
    }
}
