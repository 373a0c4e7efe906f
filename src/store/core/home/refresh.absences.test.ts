import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { lightTarget } from '../../../domain/lights/target'
import { DAY, MINUTE } from '../../../domain/time/time'
import { aPreset } from '../../../test/builders'
import { leaveAppFor } from '../../../test/harness'
import { hideAll, hideLight, zeroUniqueId } from '../../../test/oddReplies'
import { groupNamed, statesOf, storePresets } from '../../../test/presets'
import {
    aStudy,
    DESK,
    litNames,
    LONG_ABSENCE_MS,
    PORCH,
    STUDY_LIGHTS,
    type Study,
} from '../../../test/study'
import { applyPreset } from '../../features/presets/apply'
import { deleteSchedule } from '../../features/schedules/manage'
import { saveGroup } from '../groups/manage'
import { switchLights } from '../lights/commands'

it('takes a light out of its room’s alarm ten minutes after it left the room', async () => {
    const { bridge, clock, litInTheMorning } = await aStudy()

    bridge.call('PUT', '/groups/1', { lights: ['1', '3', '4'] })
    await clock.delay(LONG_ABSENCE_MS)

    expect(await litInTheMorning()).toEqual(['Ceiling', 'Shelf', 'Window'])
})

it('fires an alarm whose lights return after all were missing for ten minutes', async () => {
    const { bridge, waitForPolls, litInTheMorning, ...harness } = await aStudy()
    hideAll(bridge, 'lights')
    await leaveAppFor(harness, LONG_ABSENCE_MS)

    bridge.clearFaults()
    await waitForPolls()

    expect(await litInTheMorning()).toEqual(STUDY_LIGHTS)
})

describe('a light that stays missing for ten minutes', () => {
    async function afterTenMinutes() {
        const harness = await aStudy()
        const before = harness.userData()
        hideLight(harness.bridge, DESK)
        await leaveAppFor(harness, LONG_ABSENCE_MS)
        return { ...harness, before }
    }

    it('stays in the user data, and shows as missing', async () => {
        const { userData, missingNames, before } = await afterTenMinutes()

        expect(userData()).toBe(before)
        expect(missingNames()).toEqual(['Desk'])
    })

    it('is lit by its alarm once it returns', async () => {
        const { bridge, waitForPolls, litInTheMorning } =
            await afterTenMinutes()

        bridge.clearFaults()
        await waitForPolls()

        expect(await litInTheMorning()).toEqual(STUDY_LIGHTS)
    })
})

describe.each([
    { when: 'between two polls', ms: 0 },
    { when: 'a minute later', ms: MINUTE },
    { when: 'after more than ten minutes', ms: LONG_ABSENCE_MS },
])('a light that is added again $when, under another number', ({ ms }) => {
    async function renumberDesk({ bridge, waitForPolls, ...harness }: Study) {
        bridge.call('DELETE', `/lights/${DESK}`)
        if (ms > 0) await leaveAppFor(harness, ms)
        bridge.joinLight(aFakeLight('color', 'Nursery'))
        bridge.joinLight(aFakeLight('color', 'Desk'))
        await waitForPolls()
    }

    it('is no longer missing', async () => {
        const harness = await aStudy()

        await renumberDesk(harness)

        expect(harness.missingNames()).toEqual([])
    })

    it.each([
        { kind: 'its own', ids: [DESK], lit: ['Desk'] },
        { kind: 'a shared', ids: ['1', DESK], lit: ['Ceiling', 'Desk'] },
    ])('is lit by $kind alarm again', async ({ ids, lit }) => {
        const harness = await aStudy()
        await storePresets(
            harness.app(),
            aPreset({ states: statesOf(ids, { on: true }) }),
        )

        await renumberDesk(harness)

        expect(harness.status()?.kind).toBe('active')
        expect(await harness.litInTheMorning()).toEqual(lit)
    })
})

it('recognises a light under a new number once its unique id can be read', async () => {
    const { app, bridge, waitForPolls } = await aStudy()
    bridge.call('DELETE', `/lights/${DESK}`)
    bridge.joinLight(aFakeLight('color', 'Nursery'))
    zeroUniqueId(bridge, bridge.joinLight(aFakeLight('color', 'Desk')))
    await waitForPolls()
    bridge.clearFaults()
    await waitForPolls()

    await app().dispatch(switchLights(lightTarget(DESK), true))
    await waitForPolls()

    expect(litNames(bridge)).toEqual(['Desk'])
})

describe('a room that another app deleted', () => {
    it('still reaches the lights that it had before it was emptied', async () => {
        const { app, bridge, waitForPolls } = await aStudy()
        bridge.call('PUT', '/groups/1', { lights: [] })
        await waitForPolls()
        bridge.call('DELETE', '/groups/1')
        await waitForPolls()

        await app().dispatch(applyPreset('preset'))
        await waitForPolls()

        expect(litNames(bridge)).toEqual(STUDY_LIGHTS)
    })

    it('is recognised when it is made again under another id', async () => {
        const { app, bridge, study, waitForPolls } = await aStudy()

        bridge.call('DELETE', '/groups/1')
        bridge.call('POST', '/groups', { name: 'Outside', lights: [PORCH] })
        bridge.call('POST', '/groups', {
            name: 'Study',
            type: 'Room',
            lights: [DESK],
        })
        await waitForPolls()

        expect(groupNamed(app(), 'Study')).toMatchObject({
            id: study.id,
            bridgeGroupId: '2',
        })
    })

    it('is no longer missing once the owner makes it again', async () => {
        const { app, bridge, study, waitForPolls, missingNames } =
            await aStudy()
        bridge.call('DELETE', '/groups/1')

        await app().dispatch(saveGroup(study))
        await waitForPolls()

        expect(missingNames()).toEqual([])
    })
})

describe('what has been missing for a long time', () => {
    async function missingAfter(days: number) {
        const harness = await aStudy()
        harness.bridge.call('POST', '/groups', {
            name: 'Outside',
            type: 'Zone',
            lights: [PORCH],
        })
        await harness.waitForPolls()
        for (const path of [
            '/groups/1',
            '/groups/2',
            `/lights/${DESK}`,
            `/lights/${PORCH}`,
        ])
            harness.bridge.call('DELETE', path)
        // With the alarm off, later readings find no light changed either.
        await harness.edit(deleteSchedule('alarm'))
        await leaveAppFor(harness, LONG_ABSENCE_MS)

        await harness.closeApp()
        await harness.clock.delay(days * DAY)
        await harness.reopen()
        return harness.missingNames()
    }

    it('is still known after four weeks', async () => {
        expect(await missingAfter(28)).toEqual([
            'Study',
            'Outside',
            'Desk',
            'Porch',
        ])
    })

    it('is forgotten after a month, unless something refers to it', async () => {
        expect(await missingAfter(31)).toEqual(['Study', 'Desk'])
    })
})
