import {
    aDuskAlarm,
    aScheduleWorld,
    aSunlitWorld,
    BERLIN,
    heldBy,
    NOTHING_HELD,
    ownPath,
    saveSunrise,
} from '../../test/schedules'
import { deleteSchedule, giveBridgeLocation, saveSchedule } from './manage'

it('fails until the bridge has a location, and never gives it one unasked', async () => {
    const { bridge, edit, status } = await aScheduleWorld()

    await edit(saveSunrise(), saveSchedule(aDuskAlarm()))
    expect(status()).toEqual({ kind: 'failed', problem: 'noSunLocation' })
    expect(bridge.sensors()[1]?.config.configured).toBe(false)

    await edit(giveBridgeLocation(BERLIN))
    expect(status()?.kind).toBe('active')
})

it('gives the bridge only the position, and leaves the shared offsets alone', async () => {
    const { bridge, edit } = await aScheduleWorld()

    await edit(giveBridgeLocation({ lat: -34.6, lng: -58.38159 }))

    const writes = bridge.requests.filter(({ method }) => method === 'PUT')
    expect(writes.map(({ body }) => body)).toEqual([
        { lat: '034.6000S', long: '058.3816W' },
    ])
})

it('says that the rules are full, and leaves no half of a fade', async () => {
    const { bridge, edit, status } = await aSunlitWorld({
        limits: { rules: 1 },
    })

    await edit(saveSchedule(aDuskAlarm(0, { fadeMin: 10 })))

    expect(status()).toEqual({ kind: 'failed', problem: 'rulesFull' })
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('writes no rule to a bridge that is too old for its conditions', async () => {
    const { bridge, edit, status } = await aScheduleWorld({
        apiVersion: '1.13.0',
    })
    bridge.call('PUT', '/sensors/1/config', {
        lat: '052.5200N',
        long: '013.4050E',
    })

    await edit(saveSunrise(), saveSchedule(aDuskAlarm()))

    expect(status()).toEqual({ kind: 'failed', problem: 'bridgeTooOld' })
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('shows a rule that another app disabled as changed', async () => {
    const { bridge, edit, reopen, status } = await aSunlitWorld()
    await edit(saveSchedule(aDuskAlarm()))

    bridge.call('PUT', ownPath(bridge, 'rules'), { status: 'disabled' })
    await reopen()

    expect(status()).toEqual({ kind: 'changed' })
})

it('leaves no rule or scene behind when it is deleted', async () => {
    const { bridge, edit } = await aSunlitWorld()
    await edit(saveSchedule(aDuskAlarm(0, { fadeMin: 10 })))
    expect(heldBy(bridge)).toEqual({ schedules: 0, rules: 2, scenes: 2 })

    await edit(deleteSchedule('alarm'))

    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})
