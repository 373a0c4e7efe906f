import { largeHome } from '../../../../dev/fake-bridge/homes'
import type { RunningApp } from '../../../../dev/harness/runningApp'
import { exportText, importText } from '../../../test/backup'
import { BALCONY, BEDSIDE, GROUPS, WARDROBE } from '../../../test/demoHome'
import { aPairedHarness, leaveAppFor } from '../../../test/harness'
import { groupNamed } from '../../../test/presets'
import { LONG_ABSENCE_MS } from '../../../test/study'
import { roomFolded } from '../../core/preferences/preferencesSlice'
import { moveRoom, selectCollapsedRoomIds, selectRooms } from './rooms'

const roomNames = (app: RunningApp) =>
    selectRooms(app.state()).map(({ name }) => name)

describe('the order of the rooms', () => {
    const BEDROOM_FIRST = ['Bedroom', 'Living room', 'Kitchen', 'Hallway']

    async function withBedroomFirst() {
        const harness = await aPairedHarness()
        await harness.app.dispatch(
            moveRoom(groupNamed(harness.app, 'Bedroom').id, 0),
        )
        return harness
    }

    it('outlasts a restart', async () => {
        const { launch } = await withBedroomFirst()

        expect(roomNames(await launch())).toEqual(BEDROOM_FIRST)
    })

    it('comes back from a backup, also for a room whose lights have changed', async () => {
        const backup = await exportText(await withBedroomFirst())
        const second = await aPairedHarness()
        second.bridge.call('PUT', `/groups/${GROUPS.bedroom}`, {
            lights: [BEDSIDE, WARDROBE, BALCONY],
        })

        await importText(second, backup)

        expect(roomNames(second.app)).toEqual(BEDROOM_FIRST)
    })

    it('keeps no deleted room in the backup', async () => {
        const harness = await withBedroomFirst()
        harness.bridge.call('DELETE', `/groups/${GROUPS.bedroom}`)
        await leaveAppFor(harness, LONG_ABSENCE_MS)

        expect(await exportText(harness)).not.toContain('Bedroom')
    })
})

it.each([
    [12, 0],
    [13, 3],
])(
    'starts a home of %i lights with %i rooms folded',
    async (lights, folded) => {
        const { app } = await aPairedHarness({ home: largeHome(lights) })

        expect(selectCollapsedRoomIds(app.state())).toHaveLength(folded)
    },
)

it('keeps a room of a large home open once it is unfolded', async () => {
    const { app, closeApp, launch } = await aPairedHarness({
        home: largeHome(13),
    })
    const { id } = groupNamed(app, 'Kitchen')

    app.dispatch(roomFolded({ id, isCollapsed: false }))
    await closeApp()

    expect(selectCollapsedRoomIds((await launch()).state())).not.toContain(id)
})
