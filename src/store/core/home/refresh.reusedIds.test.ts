import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { groupTarget, lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import type { RegionSide } from '../../../services/location'
import { applying } from '../../../test/backup'
import { anAlarm, aPreset } from '../../../test/builders'
import { setUpRemote } from '../../../test/connection'
import { statesOf, storePresets } from '../../../test/presets'
import { withApp } from '../../../test/schedules'
import { aStudy, DESK, PORCH, type Study } from '../../../test/study'
import { applyPreset } from '../../features/presets/apply'
import { saveSchedule } from '../../features/schedules/manage'
import { adjustLights, switchLights } from '../lights/commands'
import { removeLight } from '../lights/manage'

type Step = (harness: Study) => Promise<unknown>

/** Each gives the numbers of the lights that one of the study's old ids would now reach. */
const REUSES: Record<string, (bridge: FakeBridge) => string[]> = {
    light: (bridge) => {
        bridge.call('DELETE', `/lights/${DESK}`)
        return [bridge.joinLight(aFakeLight('color', 'Nursery'))]
    },
    group: (bridge) => {
        bridge.call('DELETE', '/groups/1')
        bridge.call('POST', '/groups', {
            name: 'Outside',
            type: 'Room',
            lights: [PORCH],
        })
        return [PORCH]
    },
}

const crossing =
    (from: RegionSide, to: RegionSide): Step =>
    async ({ phone }) => {
        // On the home Wi-Fi, leaving would be ignored.
        phone.network.join('other')
        await phone.location.report(from)
        await phone.location.report(to)
    }

const WITH_NO_SCREEN: Record<string, Step> = {
    'a preset button': ({ phone }) => phone.widget.tap('preset:preset'),
    'a group button': ({ phone, study }) =>
        phone.widget.tap(`group:${study.id}`),
    'a light button': ({ phone }) => phone.widget.tap(`lights:${DESK}`),
    arriving: crossing('outside', 'inside'),
    leaving: crossing('inside', 'outside'),
    'an alarm': ({ litInTheMorning }) => litInTheMorning(),
}

const ON_SCREEN: Record<string, Step> = {
    'a preset': ({ app }) => app().dispatch(applyPreset('preset')),
    'a group’s switch': ({ app, study }) =>
        app().dispatch(switchLights(groupTarget(study.id), true)),
    'a light’s slider': ({ app }) =>
        app().dispatch(adjustLights(lightTarget(DESK), { bri: 9 })),
    'a new alarm': async ({ edit, litInTheMorning }) => {
        await edit(
            saveSchedule(anAlarm({ id: 'new', action: applying('preset') })),
        )
        await litInTheMorning()
    },
    'the iOS widget': async ({ bridge, clock, phone }) => {
        for (const plan of Object.values(phone.widget.shown()?.plans ?? {})) {
            for (const { path, body, pauseMs } of 'requests' in plan
                ? plan.requests
                : plan.whenOff) {
                bridge.call('PUT', path, JSON.parse(body))
                await clock.delay(pauseMs)
            }
        }
    },
}

/** A preset of so few lights has no scene, so it addresses them by number. */
async function aStudyWithSmallPreset() {
    const harness = await aStudy()
    await setUpRemote(withApp(harness))
    await storePresets(
        harness.app(),
        aPreset({
            groupId: harness.study.id,
            states: statesOf(['1', DESK], { on: true }),
        }),
    )
    return harness
}

async function commandsReaching({ bridge, clock }: Study, ids: string[]) {
    await clock.delay(5 * SECOND)
    return bridge.deliveries().filter(({ lightId }) => ids.includes(lightId))
}

describe.each(Object.entries(REUSES))('a %s that got a used id', (_, reuse) => {
    it.each(Object.entries(ON_SCREEN))(
        'is not reached by %s',
        async (_, step) => {
            const harness = await aStudyWithSmallPreset()
            const ids = reuse(harness.bridge)
            await harness.waitForPolls()

            await step(harness)

            expect(await commandsReaching(harness, ids)).toEqual([])
        },
    )

    it.each(Object.entries(WITH_NO_SCREEN))(
        'while the app was closed is not reached by %s',
        async (_, step) => {
            const harness = await aStudyWithSmallPreset()
            await harness.closeApp()
            const ids = reuse(harness.bridge)
            harness.start('background')

            await step(harness)

            expect(await commandsReaching(harness, ids)).toEqual([])
        },
    )
})

it('removes no light that got the number since the last poll', async () => {
    const { app, bridge } = await aStudy()
    REUSES.light?.(bridge)

    await expect(app().dispatch(removeLight(DESK))).rejects.toThrow('missing')

    expect(bridge.lights()[DESK]?.name).toBe('Nursery')
})

it('takes no new, empty room for an emptied one that had its id', async () => {
    const { bridge, waitForPolls, missingNames } = await aStudy()
    bridge.call('PUT', '/groups/1', { lights: [] })
    await waitForPolls()

    bridge.call('DELETE', '/groups/1')
    bridge.call('POST', '/groups', {
        name: 'Nursery',
        type: 'Room',
        lights: [],
    })
    await waitForPolls()

    expect(missingNames()).toEqual(['Study'])
})
