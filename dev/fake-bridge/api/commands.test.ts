import { HOUR, MINUTE, testBench } from '../testBench'

describe('bri_inc', () => {
    it.each([
        ['/lights/1/state', { bri_inc: 30 }, 130],
        ['/groups/1/action', { bri_inc: -30 }, 70],
        ['/lights/1/state', { bri_inc: 254 }, 254],
        ['/lights/1/state', { bri_inc: -254 }, 1],
        ['/lights/1/state', { bri_inc: 30, bri: 10 }, 10],
    ])('on %s, %j takes a brightness of 100 to %i', (path, body, bri) => {
        const { bridge } = testBench()
        bridge.setLight('1', { on: true, bri: 100 })
        bridge.call('PUT', path, body)
        expect(bridge.light('1').bri).toBe(bri)
    })

    it.each([
        [0, 150],
        [10, 160],
    ])('of %i stops a fade that has reached 150 at %i', (step, bri) => {
        const { bridge, pass } = testBench()
        bridge.setLight('1', { on: true, bri: 100 })
        bridge.call('PUT', '/lights/1/state', {
            bri: 200,
            transitiontime: 6000,
        })
        pass(5 * MINUTE)
        bridge.call('PUT', '/lights/1/state', { bri_inc: step })
        pass(HOUR)
        expect(bridge.light('1').bri).toBe(bri)
    })

    it.each([
        ['beyond 254', 7, '1', { on: true, bri_inc: 255 }],
        ['for a light that is off', 201, '1', { bri_inc: 1 }],
        ['for a plug', 6, '4', { on: true, bri_inc: 1 }],
    ])('%s earns error %i', (_, type, id, body) => {
        expect(testBench().errors('PUT', `/lights/${id}/state`, body)).toEqual([
            type,
        ])
    })
})
