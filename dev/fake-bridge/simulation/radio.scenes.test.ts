import { SECOND, testBench } from '../testBench'

const MESSAGE_MS = 40
const LIGHTS = ['1', '2', '3', '4']

function delayOfTapAfterScenes(sceneCount: number, queuesWholeScenes = false) {
    const { bridge, create, pass } = testBench({
        quirks: { queuesWholeScenes },
    })
    for (let count = 0; count < sceneCount; count += 1)
        create('/scenes', { name: 'Scene', lights: LIGHTS })
    bridge.call('PUT', '/lights/1/state', { on: true })
    pass(SECOND)
    return bridge.lightChanges().map(({ at }) => at % SECOND)[0]
}

it('makes a light command wait for one message of each new scene', () => {
    expect(delayOfTapAfterScenes(3)).toBe(3 * MESSAGE_MS)
})

it('makes it wait for all their lights on a bridge that queues whole scenes', () => {
    expect(delayOfTapAfterScenes(3, true)).toBe(3 * LIGHTS.length * MESSAGE_MS)
})
