import { largeHome } from '../../../../dev/fake-bridge/homes'
import { SECOND } from '../../../domain/time/time'
import { aPreset, aProfile } from '../../../test/builders'
import { pathsSentBy } from '../../../test/commands'
import {
    firstIds,
    statesOf,
    storePresets,
    SPACE_FOR_ONE_PRESET,
} from '../../../test/presets'
import { aPairedHarness } from '../../../test/harness'
import {
    profileSaved,
    widgetSlotsSaved,
} from '../../core/userData/userDataSlice'
import { applyPreset } from './apply'

const presetOf = (id: string, lightCount: number) =>
    aPreset({
        id,
        states: statesOf(firstIds(lightCount), { on: true, bri: 99 }),
    })

it.each([
    ['the widget', widgetSlotsSaved([{ kind: 'preset', presetId: 'newer' }])],
    ['a profile', profileSaved(aProfile({ arrivePresetId: 'newer' }))],
])('gives the only free scene to the preset that %s uses', async (_, use) => {
    const harness = await aPairedHarness({ limits: SPACE_FOR_ONE_PRESET })
    await storePresets(harness.app, presetOf('older', 5), presetOf('newer', 5))

    harness.app.dispatch(use)
    await harness.clock.delay(SECOND)

    expect(
        await pathsSentBy(harness.bridge, () =>
            harness.app.dispatch(applyPreset('newer')),
        ),
    ).toHaveLength(1)
})

it('applies a preset of 150 lights in one request', async () => {
    const harness = await aPairedHarness({ home: largeHome(150) })
    await storePresets(harness.app, presetOf('all', 150))

    expect(
        await pathsSentBy(harness.bridge, () =>
            harness.app.dispatch(applyPreset('all')),
        ),
    ).toHaveLength(1)
})

it('gives a scene to a preset that had to go light by light', async () => {
    const { app, bridge, clock } = await aPairedHarness({
        limits: SPACE_FOR_ONE_PRESET,
    })
    await storePresets(app, presetOf('older', 5), presetOf('newer', 5))

    await app.dispatch(applyPreset('newer'))
    await clock.delay(SECOND)

    expect(
        await pathsSentBy(bridge, () => app.dispatch(applyPreset('newer'))),
    ).toHaveLength(1)
})
