import { omit } from 'es-toolkit'
import { ignoring } from '../../../domain/common/appError'
import type { LightChanges } from '../../../domain/lights/light'
import {
    catchUpActions,
    fadeOutLevels,
    stopActions,
    wasStoredFor,
    type RunningFade,
} from '../../../domain/schedules/midFiring'
import { firingsBetween } from '../../../domain/schedules/nextFirings'
import type { Schedule } from '../../../domain/schedules/schedule'
import { heldVariant } from '../../../domain/schedules/scheduleSyncItem'
import { leadSec } from '../../../domain/schedules/timings'
import type { SyncItem } from '../../../domain/sync/syncItem'
import { isStoredPart } from '../../../domain/sync/tag'
import { SECOND } from '../../../domain/time/time'
import type { Clock } from '../../../services/clock'
import {
    bridgeNow,
    selectCalendar,
    selectPlausibleSkewMs,
} from '../../core/bridgeResources/calendar'
import { selectHeld } from '../../core/bridgeResources/selectors'
import { refreshHome } from '../../core/home/refresh'
import { selectHasCommandAfter, selectLights } from '../../core/home/selectors'
import { selectSyncRecord } from '../../sync/selectors'
import type { AppThunk, RootState } from '../../types'
import { selectScheduleEntry } from './entries'
import { runUpdated } from './scheduleRunsSlice'

// The reconciler runs the writes here, so they hold the `sync` mutex, and are tried again like any other.

/** A timer runs by the phone's clock, and all else by the bridge's. */
export function nowFor(
    { kind }: Schedule,
    state: RootState,
    clock: Clock,
): number {
    return kind === 'timer' ? clock.now() : bridgeNow(state, clock)
}

/** A schedule that reaches the bridge after its start goes on from where it would be by now. */
export function catchUp({ id, hash }: SyncItem): AppThunk {
    return async (dispatch, getState, { bridge, services: { clock } }) => {
        const state = getState()
        const entry = selectScheduleEntry(state, id)
        const variant =
            entry && heldVariant(entry.item, selectSyncRecord(state, id))
        // After another edit, the next round has the say.
        if (!variant || entry.item.hash !== hash) return

        const { schedule, fade } = variant
        const now = nowFor(schedule, state, clock)
        const until = now + leadSec(schedule) * SECOND
        // A simpler variant knows of no skip, but a fade that the owner stopped must stay so.
        const [firing, wanted] = [schedule, entry.schedule].map((each) =>
            firingsBetween(each, selectCalendar(state), now, until).at(-1),
        )
        if (!firing || !wanted) return

        await dispatch(refreshHome())
        const leftMs = firing.fadeEndsAt - nowFor(schedule, state, clock)
        const actions = catchUpActions(
            fade,
            selectHeld(state, id),
            selectLights(getState()),
            Math.round(leftMs / SECOND),
        )
        for (const action of actions)
            await bridge.perform(action).catch(ignoring('lightOff', 'missing'))
    }
}

/** The lights run a fade by themselves, so taking its schedule off the bridge would not end it. */
export function stopInterruptedFade(id: string): AppThunk {
    return async (dispatch, getState, { bridge, services: { clock } }) => {
        const state = getState()
        const fade = state.saved.scheduleRuns[id]?.fadeToStop
        if (!fade) return

        if (bridgeNow(state, clock) < fade.endsAt) {
            const levels = await dispatch(readFadeOutLevels(id, fade))
            // One light that refuses must not keep the alarm on the bridge.
            for (const action of stopActions(
                fade,
                selectHeld(state, id),
                levels,
            ))
                await bridge
                    .perform(action)
                    .catch(ignoring('lightOff', 'missing', 'refused'))
        }
        dispatch(runUpdated({ id, fadeToStop: null }))
    }
}

/** How bright the lights still are that a schedule is fading out. */
export function readFadeOutLevels(
    id: string,
    fade: RunningFade,
): AppThunk<Promise<LightChanges>> {
    return async (_dispatch, getState, { bridge, services: { clock } }) => {
        const stored = selectHeld(getState(), id).find(isStoredPart)
        const scene = stored && (await bridge.readResource(stored))
        if (scene?.type !== 'scene' || !wasStoredFor(fade, scene)) return {}

        const before = await bridge.readSceneChanges(scene.id)
        const state = getState()
        const startedAt = fade.startedAt - selectPlausibleSkewMs(state)
        // A command ends a light's fade.
        const commandedIds = fade.fallingIds.filter((lightId) =>
            selectHasCommandAfter(state, lightId, startedAt),
        )
        return omit(
            fadeOutLevels(fade, before, bridgeNow(state, clock)),
            commandedIds,
        )
    }
}
