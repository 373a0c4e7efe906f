import { officialDimmerSetup } from '../../../../dev/fake-bridge/homes/fakeAccessories'
import { editWithCut } from '../../../../dev/harness/cuts'
import { IDLE_BUTTON } from '../../../domain/accessories/setup'
import {
    aButton,
    anAccessoryHarness,
    homeWithSwitch,
    officialSetup,
    SWITCH_ID,
} from '../../../test/accessories'
import { GROUPS, WARDROBE } from '../../../test/demoHome'
import { groupNamed } from '../../../test/presets'
import type { AppThunk } from '../../types'
import { deleteAccessorySetup, saveAccessorySetup } from './setups'

type AccessoryHarness = Awaited<ReturnType<typeof anAccessoryHarness>>

const OFF = aButton({ kind: 'off' })
const HIGH = aButton({ kind: 'preset', presetId: 'high' })

const homeWithOfficialSetup = () =>
    homeWithSwitch(
        'RWL021',
        officialSetup(
            'accessory',
            officialDimmerSetup(SWITCH_ID, GROUPS.bedroom),
        ),
    )

/** The official app has these two the other way round. */
const upsideDown = ({ aSwitch }: AccessoryHarness) =>
    saveAccessorySetup(aSwitch(OFF, IDLE_BUTTON, IDLE_BUTTON, HIGH), {
        takesOver: true,
    })

async function canSwitchOff({ bridge, press }: AccessoryHarness) {
    for (const button of [1, 2, 3, 4]) {
        bridge.setLight(WARDROBE, { on: true })
        const before = bridge.deliveries().length
        await press(button)
        // The order among rules is unknown, so an off that comes with an on does not count.
        const sent = bridge
            .deliveries()
            .slice(before)
            .filter(({ lightId }) => lightId === WARDROBE)
        if (sent.length > 0 && sent.every(({ state }) => !state.on)) return true
    }
    return false
}

/** Gives the writes of the edit after which a killed app leaves the switch unsafe. */
async function unsafeCuts(
    harness: AccessoryHarness,
    before: AppThunk,
    edit: AppThunk,
    isSafe = canSwitchOff,
) {
    const unsafe = []
    for (let request = 1; ; request += 1) {
        await harness.edit(before)
        const wasCut = await editWithCut(harness, harness.app(), edit, {
            cut: 'kill',
            request,
            counts: ({ method }) => method !== 'GET',
        })
        if (!(await isSafe(harness))) unsafe.push(request)
        if (!wasCut) return { unsafe, hadWrites: request > 1 }
        await harness.reopen()
    }
}

const ALL_SAFE = { unsafe: [], hadWrites: true }

describe('wherever the write is cut off, a switch can switch its light off', () => {
    it('when its on and off buttons change places', async () => {
        const harness = await anAccessoryHarness()
        const { aSwitch } = harness

        expect(
            await unsafeCuts(
                harness,
                saveAccessorySetup(aSwitch(HIGH, OFF)),
                saveAccessorySetup(aSwitch(OFF, HIGH)),
            ),
        ).toEqual(ALL_SAFE)
    })

    it('when it moves to another room, for as long as it can light the old one', async () => {
        const harness = await anAccessoryHarness()
        const setup = harness.aSwitch(aButton({ kind: 'on' }), OFF)
        const moved = {
            ...setup,
            groupId: groupNamed(harness.app(), 'Kitchen').id,
        }

        async function isSafe() {
            harness.bridge.setLight(WARDROBE, { on: false })
            return (await harness.press(1)) === 0 || canSwitchOff(harness)
        }

        expect(
            await unsafeCuts(
                harness,
                saveAccessorySetup(setup),
                saveAccessorySetup(moved),
                isSafe,
            ),
        ).toEqual(ALL_SAFE)
    })

    it('when it is taken over', async () => {
        const harness = await anAccessoryHarness({
            home: homeWithOfficialSetup(),
        })

        expect(
            await unsafeCuts(
                harness,
                deleteAccessorySetup(SWITCH_ID),
                upsideDown(harness),
            ),
        ).toEqual(ALL_SAFE)
    })

    it('when it is given back', async () => {
        const harness = await anAccessoryHarness({
            home: homeWithOfficialSetup(),
        })

        expect(
            await unsafeCuts(
                harness,
                upsideDown(harness),
                deleteAccessorySetup(SWITCH_ID),
            ),
        ).toEqual(ALL_SAFE)
    })
})
