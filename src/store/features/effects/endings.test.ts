import { isEqual, omit, once, pickBy } from 'es-toolkit'
import { groupTarget, lightTarget } from '../../../domain/lights/target'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { aPreset } from '../../../test/builders'
import {
    aRunningEffect,
    EVERY_EFFECT_AND_SIZE,
    framesOf,
    isRecall,
    mostCommandsInASecond,
    SETTLE_MS,
    visibleStates,
} from '../../../test/effects'
import { selectGroups } from '../../core/home/selectors'
import { switchLights } from '../../core/lights/commands'
import { presetSaved } from '../../core/userData/userDataSlice'
import { applyPreset } from '../presets/apply'
import { startEffect, stopEffect } from './session'

describe.each(EVERY_EFFECT_AND_SIZE)(
    '%s on %i lights',
    (effect, lightCount) => {
        const aStoppedEffect = once(async () => {
            const { app, bridge, clock, before } = await aRunningEffect(
                effect,
                lightCount,
            )
            const whilePlaying = visibleStates(bridge)
            await clock.delay(10 * SECOND)
            const framesBeforeStop = framesOf(bridge)

            await app.dispatch(stopEffect())
            await clock.delay(SETTLE_MS)
            return { bridge, before, whilePlaying, framesBeforeStop }
        })

        it('every light takes part', async () => {
            const { before, whilePlaying } = await aStoppedEffect()

            expect(
                pickBy(whilePlaying, (look, id) => isEqual(look, before[id])),
            ).toEqual({})
        })

        it('the bridge never sees more than ten commands in a second', async () => {
            const { bridge } = await aStoppedEffect()

            expect(mostCommandsInASecond(bridge)).toBeLessThanOrEqual(10)
        })

        it('Stop restores the room', async () => {
            const { bridge, before } = await aStoppedEffect()

            expect(visibleStates(bridge)).toEqual(before)
        })

        it('no frame is sent after Stop', async () => {
            const { bridge, framesBeforeStop } = await aStoppedEffect()

            expect(framesOf(bridge)).toEqual(framesBeforeStop)
        })

        it('leaving the app restores the room with one scene recall', async () => {
            const { phone, bridge, clock, before } = await aRunningEffect(
                effect,
                lightCount,
            )

            phone.lifecycle.setForeground(false)
            await clock.delay(SETTLE_MS)

            expect(bridge.requests.filter(isRecall)).toHaveLength(1)
            expect(visibleStates(bridge)).toEqual(before)
        })

        it('the other effect takes over, and restores the lights as they were before both', async () => {
            const { app, bridge, clock, before } = await aRunningEffect(
                effect,
                lightCount,
            )

            await app.dispatch(
                startEffect(effect === 'lava' ? 'music' : 'lava'),
            )
            await clock.delay(6 * SECOND)
            await app.dispatch(stopEffect())
            await clock.delay(SETTLE_MS)

            expect(visibleStates(bridge)).toEqual(before)
        })

        it('a command to one light stands, and the others are restored', async () => {
            const { app, bridge, clock, before } = await aRunningEffect(
                effect,
                lightCount,
            )

            await app.dispatch(switchLights(lightTarget('1'), false))
            await clock.delay(SETTLE_MS)

            expect(visibleStates(bridge)).toEqual({
                ...before,
                1: { on: false },
            })
        })

        it('switching the group off leaves it dark', async () => {
            const { app, bridge, clock } = await aRunningEffect(
                effect,
                lightCount,
            )
            const groupId = selectGroups(app.state())[0]?.id ?? ''

            await app.dispatch(switchLights(groupTarget(groupId), false))
            await clock.delay(SETTLE_MS)

            expect(pickBy(visibleStates(bridge), ({ on }) => on)).toEqual({})
        })

        it('a preset stands, and the lights outside it are restored', async () => {
            const { app, bridge, clock, before } = await aRunningEffect(
                effect,
                lightCount,
            )
            const reading = { on: true, bri: 222, ct: 300 }
            const preset = aPreset({ states: { 1: reading, 2: reading } })
            app.dispatch(presetSaved(preset))

            await app.dispatch(applyPreset(preset.id))
            await clock.delay(SETTLE_MS)

            expect(visibleStates(bridge)).toMatchObject({
                ...omit(before, ['1', '2']),
                ...preset.states,
            })
        })

        it('the room is restored when a lost connection returns', async () => {
            const { bridge, clock, before } = await aRunningEffect(
                effect,
                lightCount,
            )

            bridge.switches.unreachable = true
            await clock.delay(MINUTE)
            bridge.switches.unreachable = false
            await clock.delay(SETTLE_MS)

            expect(visibleStates(bridge)).toEqual(before)
        })

        it.each([
            ['has no space for a scene', { limits: { scenes: 0 } }],
            ['stores a scene light by light', { apiVersion: '1.16.0' }],
            ['is too old for scenes', { apiVersion: '1.10.0' }],
        ])(
            'leaving restores the room on a bridge that %s',
            async (_, options) => {
                const { phone, bridge, clock, before } = await aRunningEffect(
                    effect,
                    lightCount,
                    options,
                )

                phone.lifecycle.setForeground(false)
                await clock.delay(SETTLE_MS)

                expect(visibleStates(bridge)).toEqual(before)
            },
        )
    },
)
