import type { FakeBridge } from './fakeBridge'
import { OTHER_APP } from './simulation/model'
import { ask, testBench } from './testBench'
import type { WireSensor } from './wire'

const askAsOtherApp = (bridge: FakeBridge, method: string, address: string) =>
    ask(bridge, method, `/api/${OTHER_APP}${address}`)

it('passes the reply to a read through the edit', async () => {
    const { bridge } = testBench()
    bridge.distort(({ path }, reply) => (path.endsWith('/groups') ? {} : reply))
    expect(await askAsOtherApp(bridge, 'GET', '/groups')).toEqual({})
    expect(await askAsOtherApp(bridge, 'GET', '/lights')).toHaveProperty('1')
})

it('leaves the reply to a write alone', async () => {
    const { bridge } = testBench()
    bridge.distort(() => ({}))
    expect(await askAsOtherApp(bridge, 'DELETE', '/groups/1')).toHaveProperty(
        '0.success',
    )
})

it('hands the edit a copy, so the bridge keeps its data', async () => {
    const { bridge } = testBench()
    bridge.distort((_, reply) =>
        Object.assign((reply as WireSensor).config, { on: false }),
    )
    await askAsOtherApp(bridge, 'GET', '/sensors/1')
    expect(bridge.sensors()[1]?.config.on).toBe(true)
})

it('ends only the distortion whose stop function is called', async () => {
    const { bridge } = testBench()
    bridge.distort(() => 'first')
    const stop = bridge.distort(() => 'second')
    stop()
    expect(await askAsOtherApp(bridge, 'GET', '/groups')).toBe('first')
})

it('ends every distortion when the faults are cleared', async () => {
    const { bridge } = testBench()
    bridge.distort(() => ({}))
    bridge.clearFaults()
    expect(await askAsOtherApp(bridge, 'GET', '/groups')).toHaveProperty('1')
})
