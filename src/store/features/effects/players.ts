import { AppError, failWith } from '../../../domain/common/appError'
import {
    createBeatDetector,
    SAMPLE_MS,
    type Beat,
} from '../../../domain/effects/beats'
import { lavaFrame, lavaStepMs } from '../../../domain/effects/lava'
import {
    beatLengthMs,
    lightsPerBeat,
    musicFrame,
} from '../../../domain/effects/music'
import type { Product } from '../../../domain/effects/product'
import type { Light } from '../../../domain/lights/light'
import type { AppThunk } from '../../types'
import { createFrameSender } from './frames'
import { selectDimmedTo, selectEffectSettings } from './selectors'

/** Sends frames until the signal aborts. Settings are read at each step, so they apply live. */
type Player = (lights: Light[], signal: AbortSignal) => AppThunk

// The lights are staggered in time and across the palette, so the colours seem to flow.
const playLava: Player =
    (lights, signal) =>
    async (dispatch, getState, { services }) => {
        const sendFrame = createFrameSender(lights, signal)
        for (const { light, index, round } of inRotation(lights)) {
            if (signal.aborted) return

            const { palette, speed } = selectEffectSettings(getState()).lava
            const stepMs = lavaStepMs(speed, lights.length)
            const bri = selectDimmedTo(getState())[light.id]
            const frame = lavaFrame(light, palette, round + index, stepMs, bri)
            // Wait for the bridge too. Otherwise a slow one would drop the same lights'
            // frames in every round.
            await Promise.all([
                dispatch(sendFrame(light, frame, stepMs)),
                services.clock.delay(stepMs / lights.length),
            ])
        }
    }

const playMusic: Player =
    (lights, signal) =>
    async (dispatch, getState, { services, meter }) => {
        const { microphone, clock } = services
        const listening = await microphone
            .listen()
            .catch(failWith('microphoneBusy'))
        const sendFrame = createFrameSender(lights, signal)
        const detect = createBeatDetector()
        const rotation = inRotation(lights)
        const startedAt = clock.now()

        function flash(beat: Beat, palette: string[]): void {
            const count = lightsPerBeat(beat, lights.length)
            for (let sent = 0; sent < count; sent += 1) {
                const { light, round } = rotation.next().value
                const bri = selectDimmedTo(getState())[light.id]
                const frame = musicFrame(light, palette, beat, round, bri)
                void dispatch(sendFrame(light, frame, beatLengthMs(beat)))
            }
        }

        try {
            while (!signal.aborted) {
                const { palette, sensitivity } =
                    selectEffectSettings(getState()).music
                const levelDb = listening.level()
                if (levelDb === null) throw new AppError('microphoneBusy')

                const beat = detect(levelDb, clock.now(), sensitivity)
                meter.emit({ levelDb, isBeat: beat !== null })
                if (beat) flash(beat, palette)
                // Counted from the start, so that a late timer does not thin out the readings.
                const lateMs = (clock.now() - startedAt) % SAMPLE_MS
                await clock.delay(SAMPLE_MS - lateMs)
            }
        } finally {
            await listening.stop()
        }
    }

export const PLAYERS: Record<Product, Player> = {
    lava: playLava,
    music: playMusic,
}

function* inRotation(
    lights: Light[],
): Generator<{ light: Light; index: number; round: number }, never> {
    for (let round = 0; ; round += 1) {
        for (const [index, light] of lights.entries())
            yield { light, index, round }
    }
}
