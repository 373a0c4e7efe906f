import { largeHome } from '../../../../dev/fake-bridge/homes'
import { SECOND } from '../../../domain/time/time'
import { aPreset } from '../../../test/builders'
import { pathsSentBy } from '../../../test/commands'
import { aPairedHarness, type TestHarnessOptions } from '../../../test/harness'
import { ownSceneIds } from '../../../test/onBridge'
import {
    firstIds,
    isMarked,
    statesOf,
    storePresets,
} from '../../../test/presets'
import { refreshHome } from '../../core/home/refresh'
import { presetSaved } from '../../core/userData/userDataSlice'
import { applyPreset, runAction } from './apply'

const presetOf = (lightCount: number, bri = 99) =>
    aPreset({
        states: statesOf(firstIds(lightCount), { on: true, bri, ct: 480 }),
    })

async function aHarnessWith(
    preset = presetOf(8),
    options?: TestHarnessOptions,
) {
    const harness = await aPairedHarness({ home: largeHome(40), ...options })
    const { app, bridge } = harness
    await storePresets(app, preset)
    // The radio is busy with the new scene at first.
    await harness.clock.delay(2 * SECOND)
    return {
        ...harness,
        apply: () =>
            pathsSentBy(bridge, () => app.dispatch(applyPreset(preset.id))),
        levels: () => new Set(firstIds(8).map((id) => bridge.light(id).bri)),
    }
}

it('applies a preset of 40 lights with one request', async () => {
    const { bridge, apply } = await aHarnessWith(presetOf(40))

    expect(await apply()).toEqual(['/groups/0/action'])
    expect(firstIds(40).filter((id) => !bridge.light(id).on)).toEqual([])
})

it('applies a preset of three lights light by light', async () => {
    const { apply } = await aHarnessWith(presetOf(3))

    expect(await apply()).toEqual([
        '/lights/1/state',
        '/lights/2/state',
        '/lights/3/state',
    ])
})

it('touches no light outside the preset', async () => {
    const { bridge, apply } = await aHarnessWith()

    await apply()

    expect(bridge.lightChanges().map(({ lightId }) => lightId)).toEqual(
        firstIds(8),
    )
})

it('goes light by light when another app has deleted the scene', async () => {
    const { bridge, apply, levels } = await aHarnessWith()
    for (const id of ownSceneIds(bridge)) bridge.call('DELETE', `/scenes/${id}`)

    await apply()

    expect(levels()).toEqual(new Set([99]))
})

it('shows an edit that the scene does not hold yet', async () => {
    const { app, apply, levels } = await aHarnessWith()
    app.dispatch(presetSaved(presetOf(8, 20)))

    expect(await apply()).not.toContain('/groups/0/action')
    expect(levels()).toEqual(new Set([20]))
})

it('uses a scene on a bridge that takes its states one by one', async () => {
    const { apply, levels } = await aHarnessWith(presetOf(8), {
        apiVersion: '1.16.0',
    })

    expect(await apply()).toEqual(['/groups/0/action'])
    expect(levels()).toEqual(new Set([99]))
})

it('goes light by light on a bridge that stores no scenes', async () => {
    const { apply, levels } = await aHarnessWith(presetOf(8), {
        apiVersion: '1.10.0',
    })

    expect(await apply()).toHaveLength(8)
    expect(levels()).toEqual(new Set([99]))
})

it.each([1, 8])('takes the transition time over %i lights', async (count) => {
    const { bridge, clock, apply } = await aHarnessWith({
        ...presetOf(count, 54),
        transitionSec: 60,
    })

    await apply()
    await clock.delay(30 * SECOND)

    expect(bridge.light('1').bri).toBe((254 + 54) / 2)
})

it('counts as applied once lights of every type have changed', async () => {
    const preset = presetOf(40)
    const { app, clock, apply } = await aHarnessWith(preset)
    expect(isMarked(app, preset)).toBe(false)

    await apply()
    await clock.delay(5 * SECOND)
    await app.dispatch(refreshHome())

    expect(isMarked(app, preset)).toBe(true)
})

it('says so when a preset has no light left', async () => {
    const { apply } = await aHarnessWith(
        aPreset({ states: { 99: { on: true } } }),
    )

    await expect(apply()).rejects.toThrow('noLights')
})

it('does not take an empty selection for all lights', async () => {
    const { app } = await aPairedHarness()
    const target = { lightIds: [], groupIds: [] }

    await expect(
        app.dispatch(runAction({ kind: 'off', target })),
    ).rejects.toThrow('noLights')
})
