import { planEach } from '../../bridge/plans'
import {
    createBeatDetector,
    SAMPLE_MS,
    type Beat,
} from '../../domain/effects/beats'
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
            const frame = lavaFrame(lamp, palette, round + index, stepMs)
            // Running ahead of a slow bridge would drop the frames of the same lamps in each round.
            await Promise.all([
                dispatch(sendFrame(lamp, frame, stepMs)),
                services.transport.delay(stepMs / lamps.length),
            ])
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
        const startedAt = clock.now()

        function flash(beat: Beat, palette: string[]): void {
            const count = lampsPerBeat(beat, lamps.length)
            for (let sent = 0; sent < count; sent += 1) {
                const { lamp, round } = rotation.next().value
                const frame = musicFrame(lamp, palette, beat, round)
                void dispatch(sendFrame(lamp, frame, beatLengthMs(beat)))
            }
        }

        try {
            while (!signal.aborted) {
                const { palette, sensitivity } =
                    selectEffectSettings(getState()).music
                const levelDb = listening.level()
                if (levelDb === null) throw new ProblemError('microphoneBusy')

                const beat = detect(levelDb, clock.now(), sensitivity)
                meter.emit({ levelDb, isBeat: beat !== null })
                if (beat) flash(beat, palette)
                // Counted from the start, so that a late timer does not thin out the readings.
                const lateMs = (clock.now() - startedAt) % SAMPLE_MS
                await transport.delay(SAMPLE_MS - lateMs)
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
function sendFrame(lamp: Light, change: LightChange, lifeMs: number): AppThunk {
    return async (_dispatch, _getState, { bridge, services }) => {
        const expiresAt = services.clock.now() + lifeMs
        for (const command of planEach({ [lamp.id]: change }, 'frame'))
            await bridge
                .command({ ...command, expiresAt })
                .catch(ignoreProblems)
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
