import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { NO_CHOICES } from '../../../domain/snapshot/preview'
import { setUpAgain } from '../../../test/backup'
import { leaveAppFor } from '../../../test/harness'
import { hideAll } from '../../../test/oddReplies'
import { heldBy, patternsOn } from '../../../test/onBridge'
import {
    aStudy,
    DESK,
    LONG_ABSENCE_MS,
    PORCH,
    STUDY_LIGHTS,
    type Study,
} from '../../../test/study'
import { installSnapshot } from '../snapshot/install'
import {
    dismissReset,
    previewSetUpAgain,
    selectIsResetSuspected,
} from './reset'

const isOffered = ({ app }: Study) => selectIsResetSuspected(app().state())

/** The bridge was reset, and the owner has paired with it again. */
async function afterReset(harness: Study) {
    harness.bridge.factoryReset()
    await harness.pairAgain()
    await harness.waitForPolls()
    return harness
}

async function addLights({ bridge, waitForPolls }: Study, names: string[]) {
    for (const name of names) {
        bridge.joinLight(aFakeLight('color', name))
        await waitForPolls()
    }
}

const IN_ANOTHER_ORDER = [
    'Porch',
    'Window',
    'Nursery',
    'Desk',
    'Shelf',
    'Ceiling',
]

describe('the offer to set up again', () => {
    it('is made after a reset', async () => {
        const harness = await aStudy()

        await afterReset(harness)

        expect(isOffered(harness)).toBe(true)
    })

    it('leaves the user data as it is', async () => {
        const harness = await aStudy()
        const before = harness.userData()

        await afterReset(harness)

        expect(harness.userData()).toEqual(before)
    })

    it('stands once the lights are back, since the rooms are not', async () => {
        const harness = await afterReset(await aStudy())

        await addLights(harness, IN_ANOTHER_ORDER)

        expect(isOffered(harness)).toBe(true)
    })

    it('ends by itself when the replies were only incomplete', async () => {
        const harness = await aStudy()
        hideAll(harness.bridge, 'lights')
        await harness.waitForPolls()

        harness.bridge.clearFaults()
        await harness.waitForPolls()

        expect(isOffered(harness)).toBe(false)
    })

    it('is not made for a new light that took a free number', async () => {
        const harness = await aStudy()

        harness.bridge.call('DELETE', `/lights/${DESK}`)
        await addLights(harness, ['Nursery'])

        expect(isOffered(harness)).toBe(false)
    })

    it('stays away after a restart once it is declined', async () => {
        const harness = await afterReset(await aStudy())

        await harness.edit(dismissReset())
        await harness.reopen()

        expect(isOffered(harness)).toBe(false)
    })

    it('ends once it is taken, though no light is back yet', async () => {
        const harness = await afterReset(await aStudy())

        await setUpAgain(harness.app())

        expect(isOffered(harness)).toBe(false)
    })

    it('is made for a reset that follows a declined offer', async () => {
        const harness = await aStudy()
        await harness.edit(dismissReset())
        await harness.waitForPolls()

        expect(isOffered(await afterReset(harness))).toBe(true)
    })
})

describe('setting up again', () => {
    it('brings the alarm back, for the lights under their new numbers', async () => {
        const harness = await afterReset(await aStudy())
        await addLights(harness, IN_ANOTHER_ORDER)

        await setUpAgain(harness.app())
        await harness.waitForPolls()

        expect(patternsOn(harness.bridge)).toEqual(['W127/T07:00:00'])
        expect(await harness.litInTheMorning()).toEqual(STUDY_LIGHTS)
    })

    it('waits for lights that are added later', async () => {
        const harness = await afterReset(await aStudy())

        await setUpAgain(harness.app())
        await addLights(harness, IN_ANOTHER_ORDER)

        expect(await harness.litInTheMorning()).toEqual(STUDY_LIGHTS)
    })

    it('brings back the groups that the reset took, and none that went before', async () => {
        const harness = await aStudy()
        const { bridge, waitForPolls } = harness
        bridge.call('POST', '/groups', {
            name: 'Outside',
            type: 'Zone',
            lights: [PORCH],
        })
        bridge.call('POST', '/groups', {
            name: 'Unwanted',
            type: 'Zone',
            lights: ['1'],
        })
        await waitForPolls()
        bridge.call('DELETE', '/groups/3')
        await waitForPolls()
        await addLights(await afterReset(harness), IN_ANOTHER_ORDER)
        await leaveAppFor(harness, LONG_ABSENCE_MS)

        await setUpAgain(harness.app())
        await waitForPolls()

        expect(Object.values(bridge.groups())).toMatchObject([
            { name: 'Study', lights: ['6', '4', '5', '2'] },
            { name: 'Outside', lights: ['1'] },
        ])
    })

    it('doubles and loses nothing on a bridge that was not reset after all', async () => {
        const harness = await aStudy()
        const before = heldBy(harness.bridge)
        hideAll(harness.bridge, 'lights')
        await harness.waitForPolls()

        await setUpAgain(harness.app())
        harness.bridge.clearFaults()
        await harness.waitForPolls()

        expect(heldBy(harness.bridge)).toEqual(before)
        expect(harness.status()?.kind).toBe('active')
    })

    it('drops no light that one reply leaves out when the owner finishes early', async () => {
        const harness = await afterReset(await aStudy())
        await setUpAgain(harness.app())
        await addLights(harness, ['Desk'])

        const preview = await harness.app().dispatch(previewSetUpAgain())

        hideAll(harness.bridge, 'lights')
        await expect(
            harness.edit(
                installSnapshot(preview, {
                    ...NO_CHOICES,
                    dropsMissingLights: true,
                }),
            ),
        ).rejects.toThrow('previewOutdated')

        expect(await harness.litInTheMorning()).toEqual(['Desk'])
    })
})
