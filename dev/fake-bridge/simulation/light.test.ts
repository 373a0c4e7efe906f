import { MINUTE, SECOND, testBench } from '../testBench'
import type { StateChange } from '../wire'

const TWO_MINUTES = 1200

/** What the light shows a minute after the last of commands a minute apart. */
function after(id: string, ...commands: StateChange[]) {
    const { bridge, pass } = testBench()
    for (const command of commands) {
        bridge.call('PUT', `/lights/${id}/state`, command)
        pass(MINUTE)
    }
    return bridge.light(id)
}

it('a light comes back as bright as it was', () => {
    expect(
        after('1', { on: true, bri: 90 }, { on: false }, { on: true }).bri,
    ).toBe(90)
})

it('after going off with a transition, a light comes back at its minimum', () => {
    expect(
        after('1', { on: true }, { on: false, transitiontime: 4 }, { on: true })
            .bri,
    ).toBe(1)
})

it('a fade from off starts at the old brightness', () => {
    expect(
        after('1', { on: true, bri: 54, transitiontime: TWO_MINUTES }).bri,
    ).toBe(154)
})

it('halfway through a fade, brightness and colour are halfway', () => {
    const look = after(
        '1',
        { on: true, bri: 1, ct: 400 },
        { bri: 201, ct: 200, transitiontime: TWO_MINUTES },
    )
    expect(look).toMatchObject({ bri: 101, ct: 300 })
})

it('a light that fades out stays lit until the end', () => {
    const { bridge, pass } = testBench()
    bridge.setLight('3', { on: true, bri: 101 })
    bridge.call('PUT', '/lights/3/state', { on: false, transitiontime: 100 })
    pass(9 * SECOND)
    expect(bridge.light('3')).toEqual({ on: true, bri: 11 })
    pass(SECOND)
    expect(bridge.light('3').on).toBe(false)
})

it('switching off ends a fade', () => {
    expect(
        after('1', { on: true, bri: 9, transitiontime: 6000 }, { on: false })
            .on,
    ).toBe(false)
})

it('xy wins over the other colour forms', () => {
    expect(
        after('1', { on: true, hue: 0, ct: 200, xy: [0.3, 0.3] }).colormode,
    ).toBe('xy')
})

it('a colour outside the gamut moves to the nearest inside', () => {
    expect(after('1', { on: true, xy: [0.9, 0.3] }).xy).toEqual([
        0.6915, 0.3083,
    ])
})

it('the colour-only light ignores hue and saturation', () => {
    const blue = { on: true, hue: 46_920, sat: 254 }
    expect(after('1', blue).colormode).toBe('hs')
    expect(after('5', blue).colormode).toBe('xy')
})
