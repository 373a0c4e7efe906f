import { pick } from 'es-toolkit'
import { ALL_OFF } from '../../../domain/presets/action'
import { explicitPresets } from '../../../domain/presets/preset'
import { aButton, anAccessoryHarness, LEVELS } from '../../../test/accessories'
import {
    aBackup,
    aVersion1Backup,
    importText,
    userDataIn,
} from '../../../test/backup'
import { aPreset } from '../../../test/builders'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { groupNamed } from '../../../test/presets'
import { withApp } from '../../../test/schedules'
import { saveAccessorySetup } from '../accessories/setups'
import { setExempt } from '../allOff/manage'
import { moveRoom, selectRooms } from '../overview/rooms'
import { runAction } from '../presets/apply'

describe('a version 1 file', () => {
    it('leaves a light out of All off as before', async () => {
        const harness = await aPairedHarness()
        await harness.app.dispatch(setExempt(FLOOR_LAMP, true))

        await importText(harness, aVersion1Backup())
        await harness.app.dispatch(runAction(ALL_OFF))

        expect(harness.bridge.light(FLOOR_LAMP).on).toBe(true)
    })

    it('keeps the order of the rooms', async () => {
        const harness = await aPairedHarness()
        const { app } = harness
        await app.dispatch(moveRoom(groupNamed(app, 'Kitchen').id, 0))

        await importText(harness, aVersion1Backup())

        expect(selectRooms(app.state())[0]?.name).toBe('Kitchen')
    })

    it('keeps pinned and hidden tiles, except those whose preset goes', async () => {
        const harness = await aPairedHarness()
        const [stays, goes] = [
            aPreset({ id: 'stays' }),
            aPreset({ id: 'goes' }),
        ]
        const tiles = [stays, goes].map(
            ({ id }) => ({ kind: 'preset', presetId: id }) as const,
        )
        await importText(
            harness,
            aBackup({
                presets: [stays, goes],
                pinnedTiles: tiles,
                hiddenTiles: tiles,
            }),
        )

        await importText(harness, aVersion1Backup({ presets: [stays] }))

        expect(
            pick(userDataIn(harness), ['pinnedTiles', 'hiddenTiles']),
        ).toEqual({ pinnedTiles: [tiles[0]], hiddenTiles: [tiles[0]] })
    })

    describe('that lacks the preset of a switch', () => {
        async function afterImport() {
            const harness = await anAccessoryHarness()
            const button = aButton({ kind: 'preset', presetId: 'mid' })
            await harness.edit(saveAccessorySetup(harness.aSwitch(button)))
            const { userData } = await importText(
                withApp(harness),
                aVersion1Backup(),
            )
            return { ...harness, userData }
        }

        it('leaves the switch doing the same', async () => {
            const { press } = await afterImport()

            expect(await press(1)).toBe(LEVELS.mid)
        })

        it('takes the preset’s tile away', async () => {
            const { userData } = await afterImport()

            expect(explicitPresets(userData.presets)).toEqual([])
        })
    })
})

it('takes the exemptions of a file that lists them, even if there are none', async () => {
    const harness = await aPairedHarness()
    await harness.app.dispatch(setExempt(FLOOR_LAMP, true))

    await importText(harness, aBackup({ exemptLightIds: [] }))

    expect(userDataIn(harness).exemptLightIds).toEqual([])
})
