import { largeHome } from '../../../dev/fake-bridge/homes'
import { SECOND } from '../../domain/time'
import { aPreset } from '../../test/builders'
import { pathsSentBy } from '../../test/commands'
import { firstIds, statesOf, storePresets } from '../../test/presets'
import { ownSceneIds } from '../../test/schedules'
import { aPairedWorld, type TestWorldOptions } from '../../test/world'
import { refreshHome } from '../home/refresh'
import { presetSaved } from '../library/librarySlice'
import { applyPreset, runAction } from './apply'
import { selectIsShowing } from './selectors'

const presetOf = (lampCount: number, bri = 99) =>
    aPreset({
        states: statesOf(firstIds(lampCount), { on: true, bri, ct: 480 }),
    })

async function aWorldWith(preset = presetOf(8), options?: TestWorldOptions) {
    const world = await aPairedWorld({ home: largeHome(40), ...options })
    const { app, bridge } = world
    await storePresets(app, preset)
    return {
        ...world,
        apply: () =>
            pathsSentBy(bridge, () => app.dispatch(applyPreset(preset.id))),
        levels: () => new Set(firstIds(8).map((id) => bridge.lamp(id).bri)),
    }
}

it('applies a preset of 40 lamps with one request', async () => {
    const { bridge, apply } = await aWorldWith(presetOf(40))

    expect(await apply()).toEqual(['/groups/0/action'])
    expect(firstIds(40).filter((id) => !bridge.lamp(id).on)).toEqual([])
})

it('applies a preset of three lamps light by light', async () => {
    const { apply } = await aWorldWith(presetOf(3))

    expect(await apply()).toEqual([
        '/lights/1/state',
        '/lights/2/state',
        '/lights/3/state',
    ])
})

it('touches no lamp outside the preset', async () => {
    const { bridge, apply } = await aWorldWith()

    await apply()

    expect(bridge.lampChanges().map(({ lightId }) => lightId)).toEqual(
        firstIds(8),
    )
})

it('goes light by light when another app has deleted the scene', async () => {
    const { bridge, apply, levels } = await aWorldWith()
    for (const id of ownSceneIds(bridge)) bridge.call('DELETE', `/scenes/${id}`)

    await apply()

    expect(levels()).toEqual(new Set([99]))
})

it('shows an edit that the scene does not hold yet', async () => {
    const { app, apply, levels } = await aWorldWith()
    app.dispatch(presetSaved(presetOf(8, 20)))

    expect(await apply()).not.toContain('/groups/0/action')
    expect(levels()).toEqual(new Set([20]))
})

it('uses a scene on a bridge that takes its states one by one', async () => {
    const { apply, levels } = await aWorldWith(presetOf(8), {
        apiVersion: '1.16.0',
    })

    expect(await apply()).toEqual(['/groups/0/action'])
    expect(levels()).toEqual(new Set([99]))
})

it('goes light by light on a bridge that stores no scenes', async () => {
    const { apply, levels } = await aWorldWith(presetOf(8), {
        apiVersion: '1.10.0',
    })

    expect(await apply()).toHaveLength(8)
    expect(levels()).toEqual(new Set([99]))
})

it.each([1, 8])('takes the transition time over %i lamps', async (count) => {
    const { bridge, clock, apply } = await aWorldWith({
        ...presetOf(count, 54),
        transitionSec: 60,
    })

    await apply()
    await clock.delay(30 * SECOND)

    expect(bridge.lamp('1').bri).toBe(154)
})

it('counts as showing once lamps of every type have obeyed', async () => {
    const preset = presetOf(40)
    const { app, clock, apply } = await aWorldWith(preset)
    expect(selectIsShowing(app.state(), preset)).toBe(false)

    await apply()
    await clock.delay(5 * SECOND)
    await app.dispatch(refreshHome())

    expect(selectIsShowing(app.state(), preset)).toBe(true)
})

it('says so when a preset has no lamp left', async () => {
    const { apply } = await aWorldWith(
        aPreset({ states: { 99: { on: true } } }),
    )

    await expect(apply()).rejects.toThrow('noLights')
})

it('does not take an empty selection for all lights', async () => {
    const { app } = await aPairedWorld()
    const target = { lightIds: [], groupIds: [] }

    await expect(
        app.dispatch(runAction({ kind: 'off', target })),
    ).rejects.toThrow('noLights')
})
