import { countBy, isEqual, uniq, windowed } from 'es-toolkit'
import { drumAt } from '../../../../dev/stand-ins/microphone'
import { lightTarget } from '../../../domain/lights/target'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { SILENCE_DB } from '../../../services/microphone'
import { gapsBetween, sentCommands } from '../../../test/commands'
import {
    COUNTER,
    FLOOR_LAMP,
    IKEA_BOOKSHELF,
    SOFA,
} from '../../../test/demoHome'
import {
    aHomeWithEffects,
    aRoomWithEffects,
    aRunningEffect,
    framesOf,
    ROOM_SIZES,
} from '../../../test/effects'
import { switchLights } from '../../core/lights/commands'
import { effectTuned } from './effectsSlice'
import { followMeter } from './meter'
import { startEffect } from './session'

/** The fake microphone hears a drum at 120 BPM. */
const BEAT_MS = 500
const JUST_AFTER_FIRST_BEAT_MS = BEAT_MS + 10

const differentGaps = (frames: { at: number }[]) => uniq(gapsBetween(frames))

async function lavaFor(ms: number, lightCount: number, speed: number) {
    const harness = await aRoomWithEffects(lightCount)
    harness.app.dispatch(effectTuned({ effect: 'lava', change: { speed } }))
    await harness.app.dispatch(startEffect('lava'))
    // The first frames wait behind the scene that is stored at the start.
    await harness.clock.delay(SECOND)
    harness.bridge.requests.length = 0
    await harness.clock.delay(ms)
    return harness
}

describe('Lava', () => {
    it.each([
        [1, 5000],
        [3, 3000],
        [5, 1000],
    ])(
        'at speed %i gives a light a colour every %i ms',
        async (speed, stepMs) => {
            const { bridge } = await lavaFor(15 * SECOND, 4, speed)

            expect(differentGaps(framesOf(bridge, '1'))).toEqual([stepMs])
        },
    )

    it('spreads the lights evenly over a step', async () => {
        const { bridge } = await lavaFor(10 * SECOND, 3, 3)

        expect(differentGaps(framesOf(bridge))).toEqual([1000])
    })

    it('slows down evenly for forty lights', async () => {
        const { bridge } = await lavaFor(20 * SECOND, 40, 5)

        const frameCounts = countBy(
            framesOf(bridge),
            ({ lightId }) => lightId ?? '',
        )

        expect(Object.values(frameCounts)).toEqual(Array(40).fill(4))
    })

    it('starves no light on a bridge that cannot keep up', async () => {
        const { bridge, clock } = await lavaFor(0, 40, 5)
        bridge.switches.latencyMs = 500

        await clock.delay(MINUTE)

        expect(
            uniq(framesOf(bridge).map(({ lightId }) => lightId)),
        ).toHaveLength(40)
    })

    it('takes a new speed while it runs', async () => {
        const { app, bridge, clock } = await aRunningEffect('lava', 3)

        app.dispatch(effectTuned({ effect: 'lava', change: { speed: 5 } }))
        await clock.delay(2 * SECOND)

        expect(framesOf(bridge).at(-1)?.transitiontime).toBe(10)
    })
})

describe('Music', () => {
    it('changes each light of a small room on every beat', async () => {
        const { bridge } = await aRunningEffect('music', 3)

        const gaps = ['1', '2', '3'].map((id) =>
            differentGaps(framesOf(bridge, id)),
        )

        expect(gaps).toEqual([[BEAT_MS], [BEAT_MS], [BEAT_MS]])
    })

    it.each(ROOM_SIZES)(
        'changes %i lights equally often at 174 BPM',
        async (lightCount) => {
            const { app, phone, bridge, clock } =
                await aRoomWithEffects(lightCount)
            phone.microphone.play(drumAt(174))

            await app.dispatch(startEffect('music'))
            await clock.delay(20 * SECOND)

            const frameCounts = Object.keys(bridge.lights()).map(
                (id) => framesOf(bridge, id).length,
            )
            expect(Math.min(...frameCounts)).toBeGreaterThanOrEqual(
                Math.max(2, Math.max(...frameCounts) - 1),
            )
        },
    )

    it('gives a light another colour in each of its frames', async () => {
        const { bridge, clock } = await aRunningEffect('music', 40)
        await clock.delay(10 * SECOND)

        const repeats = windowed(framesOf(bridge, '1'), 2).map(([a, b]) =>
            isEqual(a?.xy, b?.xy),
        )

        expect(repeats).toEqual([false, false, false])
    })

    it('drops the frames that a slow bridge has made late', async () => {
        const { phone, bridge, clock } = await aRunningEffect('music', 40)
        bridge.switches.slow = true
        await clock.delay(5 * SECOND)
        phone.microphone.play(() => SILENCE_DB)
        await clock.delay(500)
        const sent = framesOf(bridge)

        await clock.delay(10 * SECOND)

        expect(framesOf(bridge)).toEqual(sent)
    })

    it('lets a person’s command go ahead of waiting frames', async () => {
        const { app, bridge, clock } = await aHomeWithEffects()
        await app.dispatch(startEffect('music'))
        await clock.delay(JUST_AFTER_FIRST_BEAT_MS)

        await app.dispatch(switchLights(lightTarget(COUNTER), false))
        await clock.delay(300)

        const served = sentCommands(bridge).map(({ path }) =>
            path.split('/').at(-2),
        )
        expect(served).toEqual([FLOOR_LAMP, COUNTER, SOFA, IKEA_BOOKSHELF])
    })

    it('reports twenty readings a second to the meter, with the beats marked', async () => {
        const { app, clock } = await aRunningEffect('music', 3)
        const beatFlags: boolean[] = []

        app.dispatch(followMeter(({ isBeat }) => beatFlags.push(isBeat)))
        await clock.delay(SECOND)

        expect(countBy(beatFlags, String)).toEqual({ true: 2, false: 18 })
    })

    it('keeps its readings out of the state that screens render', async () => {
        const { app, phone, clock } = await aRoomWithEffects(3)
        phone.microphone.play((ms) => -55 + Math.sin(ms))
        await app.dispatch(startEffect('music'))
        await clock.delay(SECOND)
        const state = app.state()

        await clock.delay(5 * SECOND)

        expect(app.state()).toBe(state)
    })
})
