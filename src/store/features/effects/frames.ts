import { omit } from 'es-toolkit'
import { planEach } from '../../../bridge/commands/plans'
import { errorCodeOf, type ErrorCode } from '../../../domain/common/appError'
import { loopEnding } from '../../../domain/lights/colorLoop'
import type {
    Light,
    LightChange,
    LightStates,
} from '../../../domain/lights/light'
import {
    stateAfter,
    withoutDoubleFade,
} from '../../../domain/lights/lightChange'
import { SECOND } from '../../../domain/time/time'
import { selectHasCommandSince } from '../../core/home/selectors'
import type { AppThunk } from '../../types'
import { interruptEffect } from './session'

// Frames for a busy bridge are retried until they expire or are replaced, so they never fail as
// "busy". The effect ends instead once this many frames, over this long, have gone unaccepted.
const MAX_UNACCEPTED_FRAMES = 8
const MAX_UNACCEPTED_MS = 8 * SECOND

export type SendFrame = (
    light: Light,
    frame: LightChange,
    expiresInMs: number,
) => AppThunk

/** Sends one session's frames. It ends the session if a light was switched off, or no frame gets through. */
export function createFrameSender(
    lights: Light[],
    signal: AbortSignal,
): SendFrame {
    // Only these get "on". Any other light refuses its frame once someone has switched it off.
    const unlitIds = new Set(
        lights.filter(({ state }) => !state.on).map(({ id }) => id),
    )
    // The states in which the frames so far have left the lights.
    const states: LightStates = {}
    // Both are counted since the last frame that the bridge accepted.
    const failedIds = new Set<string>()
    let sendTimes: number[] = []

    function isStalled(now: number): boolean {
        const [first = now] = sendTimes
        return (
            sendTimes.length > MAX_UNACCEPTED_FRAMES &&
            now - first > MAX_UNACCEPTED_MS
        )
    }

    function handleFailure(id: string, errorCode: ErrorCode): AppThunk<void> {
        return (dispatch) => {
            if (signal.aborted || errorCode === 'tooLate') return
            failedIds.add(id)
            if (errorCode === 'lightOff') dispatch(interruptEffect(null))
            else if (failedIds.size === lights.length)
                dispatch(interruptEffect(errorCode))
        }
    }

    return (light, frame, expiresInMs) =>
        async (dispatch, getState, { services }) => {
            const now = services.clock.now()
            if (isStalled(now)) {
                dispatch(interruptEffect('busy'))
                return
            }
            sendTimes.push(now)

            const { id } = light
            const state = states[id] ?? light.state
            const changes = changesFor(
                { ...light, state },
                unlitIds.has(id) ? frame : omit(frame, ['on']),
            )
            const before = getState()
            try {
                for (const change of changes)
                    await dispatch(send(id, change, now + expiresInMs, signal))
            } catch (error) {
                dispatch(handleFailure(id, errorCodeOf(error)))
                return
            }
            failedIds.clear()
            sendTimes = []
            // A command issued meanwhile may have replaced the frame in the queue.
            if (selectHasCommandSince(getState(), before, id)) return
            unlitIds.delete(id)
            states[id] = changes.reduce(stateAfter, state)
        }
}

/** What must be sent, in order, for the light to show the whole frame. */
function changesFor(
    { state, abilities }: Light,
    frame: LightChange,
): LightChange[] {
    const change =
        abilities.fadesOneAtATime && frame.bri !== state.bri
            ? withoutDoubleFade(frame)
            : frame
    return state.isLooping ? [loopEnding(change), change] : [change]
}

function send(
    id: string,
    change: LightChange,
    expiresAt: number,
    signal: AbortSignal,
): AppThunk {
    return async (_dispatch, _getState, { bridge }) => {
        for (const command of planEach({ [id]: change }, 'frame'))
            await bridge.send({ ...command, expiresAt, signal })
    }
}
