import { createVirtualClock } from '../../harness/virtualClock'
import { createFakeBridge } from '../fakeBridge'
import { aFakeLight, homeOf } from '../homes'
import type { StateChange, WireLight } from '../wire'

const LOOPING = aFakeLight('color', 'Desk', { on: true, effect: 'colorloop' })
const IKEA = aFakeLight('ikeaWhite', 'Desk', { on: true })

async function shownAfter(light: WireLight, ...commands: StateChange[]) {
    const clock = createVirtualClock(0)
    const bridge = createFakeBridge({
        clock,
        home: homeOf({ lights: { 1: light } }),
    })
    for (const body of commands) bridge.call('PUT', '/lights/1/state', body)
    await clock.delay(1000)
    return bridge.light('1')
}

describe('a light in the colour loop', () => {
    it('goes on looping when it is sent a white', async () => {
        expect(await shownAfter(LOOPING, { ct: 200 })).toMatchObject({
            effect: 'colorloop',
        })
    })

    it('loses a white that comes with the end of the loop', async () => {
        expect(await shownAfter(LOOPING, { effect: 'none', ct: 200 })).toEqual({
            on: true,
            bri: 254,
            colormode: 'ct',
            ct: 366,
        })
    })

    it('shows a white that follows the end of the loop', async () => {
        expect(
            await shownAfter(LOOPING, { effect: 'none' }, { ct: 200 }),
        ).toMatchObject({ ct: 200 })
    })
})

describe('an IKEA light', () => {
    it('drops the brightness that comes with a new white', async () => {
        expect(await shownAfter(IKEA, { bri: 40, ct: 300 })).toMatchObject({
            bri: 254,
            ct: 300,
        })
    })

    it('takes both without a transition', async () => {
        expect(
            await shownAfter(IKEA, { bri: 40, ct: 300, transitiontime: 0 }),
        ).toMatchObject({ bri: 40, ct: 300 })
    })
})
