import { largeHome } from '../../../dev/fake-bridge/homes'
import { SECOND } from '../../domain/time'
import { aPreset, aProfile } from '../../test/builders'
import { pathsSentBy } from '../../test/commands'
import { firstIds, statesOf, storePresets } from '../../test/presets'
import { aPairedWorld } from '../../test/world'
import { profileSaved, widgetSlotsSaved } from '../library/librarySlice'
import { applyPreset } from '../presets/apply'

const presetOf = (id: string, lampCount: number) =>
    aPreset({
        id,
        states: statesOf(firstIds(lampCount), { on: true, bri: 99 }),
    })

it.each([
    ['the widget', widgetSlotsSaved([{ kind: 'preset', presetId: 'newer' }])],
    ['a profile', profileSaved(aProfile({ arrivePresetId: 'newer' }))],
])('gives the only free scene to the preset that %s uses', async (_, use) => {
    // The demo home has five scenes, and twenty stay free.
    const world = await aPairedWorld({ limits: { scenes: 26 } })
    await storePresets(world.app, presetOf('older', 5), presetOf('newer', 5))

    world.app.dispatch(use)
    await world.clock.delay(SECOND)

    expect(
        await pathsSentBy(world.bridge, () =>
            world.app.dispatch(applyPreset('newer')),
        ),
    ).toHaveLength(1)
})

it('applies a preset of 150 lamps in one request', async () => {
    const world = await aPairedWorld({ home: largeHome(150) })
    await storePresets(world.app, presetOf('all', 150))

    expect(
        await pathsSentBy(world.bridge, () =>
            world.app.dispatch(applyPreset('all')),
        ),
    ).toHaveLength(1)
})

it('gives a scene to a preset that had to go light by light', async () => {
    const { app, bridge, clock } = await aPairedWorld({
        limits: { scenes: 26 },
    })
    await storePresets(app, presetOf('older', 5), presetOf('newer', 5))

    await app.dispatch(applyPreset('newer'))
    await clock.delay(SECOND)

    expect(
        await pathsSentBy(bridge, () => app.dispatch(applyPreset('newer'))),
    ).toHaveLength(1)
})
