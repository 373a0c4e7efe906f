import { uniq } from 'es-toolkit'
import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import type { RunningApp } from '../../../../dev/harness/runningApp'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { sentCommands } from '../../../test/commands'
import {
    COUNTER,
    ENTRANCE,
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
    SETTLE_MS,
} from '../../../test/effects'
import { groupNamed } from '../../../test/presets'
import { switchLights } from '../../core/lights/commands'
import { effectTuned } from './effectsSlice'
import { selectInterruption, selectRunningSession } from './selectors'
import { startEffect, stopEffect } from './session'

const running = (app: RunningApp) => selectRunningSession(app.state())?.effect
const playedLights = (bridge: FakeBridge) =>
    uniq(framesOf(bridge).map(({ lightId }) => lightId))

function chooseGroup(app: RunningApp, name: string) {
    const groupId = groupNamed(app, name).id
    app.dispatch(effectTuned({ effect: 'lava', change: { groupId } }))
}

it('a new effect plays in the most colourful room, without its plug', async () => {
    const { app, bridge, clock } = await aHomeWithEffects()

    await app.dispatch(startEffect('lava'))
    await clock.delay(6 * SECOND)

    expect(playedLights(bridge)).toEqual([FLOOR_LAMP, SOFA, IKEA_BOOKSHELF])
})

it('an unreachable light of the chosen group is left out', async () => {
    const { app, bridge, clock } = await aHomeWithEffects()
    chooseGroup(app, 'Hallway')

    await app.dispatch(startEffect('lava'))
    await clock.delay(6 * SECOND)

    expect(playedLights(bridge)).toEqual([ENTRANCE])
})

it('a home with no groups plays on all its lights', async () => {
    const { app, bridge, clock } = await aRoomWithEffects(3)
    bridge.call('DELETE', '/groups/1')

    await app.dispatch(startEffect('lava'))
    await clock.delay(6 * SECOND)

    expect(playedLights(bridge)).toEqual(['1', '2', '3'])
})

it('a group with no usable light is refused', async () => {
    const { app, bridge } = await aHomeWithEffects()
    chooseGroup(app, 'Hallway')
    bridge.setLight(ENTRANCE, { reachable: false })

    await expect(app.dispatch(startEffect('lava'))).rejects.toThrow('noLights')
})

it('a command to a light of another room does not end the effect', async () => {
    const { app } = await aHomeWithEffects()
    await app.dispatch(startEffect('lava'))

    await app.dispatch(switchLights(lightTarget(COUNTER), false))

    expect(running(app)).toBe('lava')
})

it('the screen stays awake only while an effect runs', async () => {
    const { app, phone } = await aRoomWithEffects(3)
    const held = [phone.keepAwake.isHeld()]

    for (const step of [
        startEffect('lava'),
        startEffect('music'),
        stopEffect(),
    ]) {
        await app.dispatch(step)
        held.push(phone.keepAwake.isHeld())
    }

    expect(held).toEqual([false, true, true, false])
})

it('a stop also ends a start that is under way', async () => {
    const { app } = await aRoomWithEffects(3)

    await Promise.all([
        app.dispatch(startEffect('lava')),
        app.dispatch(stopEffect()),
    ])

    expect(running(app)).toBeUndefined()
})

describe.each([
    ['the lights are being read', 10],
    ['the scene is being stored', 45],
])('leaving the app while %s', (_, afterMs) => {
    async function anAbandonedStart(lightCount: number) {
        const harness = await aRoomWithEffects(lightCount)
        void harness.app.dispatch(startEffect('lava'))
        await harness.clock.delay(afterMs)
        harness.phone.lifecycle.setForeground(false)
        await harness.clock.delay(SETTLE_MS)
        return harness
    }

    it.each(ROOM_SIZES)('changes none of %i lights', async (lightCount) => {
        const { bridge } = await anAbandonedStart(lightCount)

        expect(sentCommands(bridge)).toEqual([])
    })

    it('leaves no scene once the owner is back', async () => {
        const { phone, bridge, clock } = await anAbandonedStart(3)

        phone.lifecycle.setForeground(true)
        await clock.delay(5 * SECOND)

        expect(bridge.scenes()).toEqual({})
    })
})

it('a start whose reply was lost leaves no scene', async () => {
    const { app, bridge, clock } = await aRoomWithEffects(3)
    bridge.failNext('lostReply', ({ method }) => method === 'POST')

    await expect(app.dispatch(startEffect('lava'))).rejects.toThrow('noAnswer')
    await clock.delay(SETTLE_MS)

    expect(bridge.scenes()).toEqual({})
})

describe('the microphone', () => {
    it('can be asked for with a prompt that hides the app', async () => {
        const { app, phone, clock } = await aRoomWithEffects(3)
        phone.microphone.requestAccess = async () => {
            phone.lifecycle.setForeground(false)
            await clock.delay(3 * SECOND)
            void clock.delay(20).then(() => {
                phone.lifecycle.setForeground(true)
            })
            return true
        }

        await app.dispatch(startEffect('music'))
        await clock.delay(SECOND)

        expect(running(app)).toBe('music')
    })

    it('is reported if it cannot be started', async () => {
        const { app, phone, clock } = await aRoomWithEffects(3)
        phone.microphone.fail()

        await app.dispatch(startEffect('music'))
        await clock.delay(SECOND)

        expect(selectInterruption(app.state())?.errorCode).toBe(
            'microphoneBusy',
        )
    })

    it('does not end Lava by failing late', async () => {
        const { app, phone, clock } = await aRoomWithEffects(3)
        phone.microphone.listen = () =>
            clock
                .delay(5 * SECOND)
                .then(() => Promise.reject(new Error('Busy')))
        await app.dispatch(startEffect('music'))

        await app.dispatch(startEffect('lava'))
        await clock.delay(10 * SECOND)

        expect(running(app)).toBe('lava')
    })

    it('is released when Lava takes over', async () => {
        const { app, phone } = await aRunningEffect('music', 3)

        await app.dispatch(startEffect('lava'))

        expect(phone.microphone.isListening()).toBe(false)
    })

    it('has its leftover recording deleted at launch', async () => {
        const { phone } = await aRoomWithEffects(3)

        expect(phone.microphone.cleanUps()).toBe(1)
    })
})
