import { planEach } from '../../bridge/plans'
import { createBeatDetector, SAMPLE_MS } from '../../domain/effects/beats'
import { lavaFrame, lavaStepMs } from '../../domain/effects/lava'
import {
    beatLengthMs,
    lampsPerBeat,
    musicFrame,
} from '../../domain/effects/music'
import type { Light, LightChange } from '../../domain/light'
import { ignoreProblems, ProblemError } from '../../domain/problem'
import type { Product } from '../../domain/product'
import type { AppThunk } from '../types'
import { selectEffectSettings } from './selectors'

/** Sends frames until the signal says stop. Settings are read at each step, so they apply live. */
type Player = (lamps: Light[], signal: AbortSignal) => AppThunk

// Each lamp has its own moment in a step, and its own place in the palette, so the room flows.
const playLava: Player =
    (lamps, signal) =>
    async (dispatch, getState, { services }) => {
        for (const { lamp, index, round } of inRotation(lamps)) {
            if (signal.aborted) return

            const { palette, speed } = selectEffectSettings(getState()).lava
            const stepMs = lavaStepMs(speed, lamps.length)
            const slotMs = stepMs / lamps.length
            dispatch(
                sendFrame(
                    lamp,
                    lavaFrame(lamp, palette, round + index, stepMs),
                    slotMs,
                ),
            )
            await services.transport.delay(slotMs)
        }
    }

const playMusic: Player =
    (lamps, signal) =>
    async (dispatch, getState, { services, meter }) => {
        const { microphone, clock, transport } = services
        const listening = await microphone.listen().catch(() => {
            throw new ProblemError('microphoneBusy')
        })
        const detect = createBeatDetector()
        const rotation = inRotation(lamps)
        let beatCount = 0

        try {
            while (!signal.aborted) {
                const { palette, sensitivity } =
                    selectEffectSettings(getState()).music
                const levelDb = listening.level()
                const beat = detect(levelDb, clock.now(), sensitivity)
                meter.report({ levelDb, isBeat: beat !== null })
                if (beat) {
                    const color = palette[beatCount % palette.length] ?? ''
                    beatCount += 1
                    for (
                        let sent = 0;
                        sent < lampsPerBeat(beat, lamps.length);
                        sent += 1
                    ) {
                        const { lamp, round } = rotation.next().value
                        dispatch(
                            sendFrame(
                                lamp,
                                musicFrame(lamp, color, beat, round),
                                beatLengthMs(beat),
                            ),
                        )
                    }
                }
                await transport.delay(SAMPLE_MS)
            }
        } finally {
            await listening.stop()
        }
    }

export const PLAYERS: Record<Product, Player> = {
    lava: playLava,
    music: playMusic,
}

// A frame that fails is simply missed. A lost connection shows in the status, which ends the show.
function sendFrame(
    lamp: Light,
    change: LightChange,
    lifeMs: number,
): AppThunk<void> {
    return (_dispatch, _getState, { bridge, services }) => {
        for (const command of planEach({ [lamp.id]: change }, 'frame')) {
            void bridge
                .command({
                    ...command,
                    expiresAt: services.clock.now() + lifeMs,
                })
                .catch(ignoreProblems)
        }
    }
}

function* inRotation(
    lamps: Light[],
): Generator<{ lamp: Light; index: number; round: number }, never> {
    for (let round = 0; ; round += 1) {
        for (const [index, lamp] of lamps.entries())
            yield { lamp, index, round }
    }
}
