import { DAY, MINUTE } from '../../../domain/time/time'
import { slotKey } from '../../../domain/widget/widgetSlot'
import {
    importText,
    switchedOffWithin,
    switchingOff,
    userDataIn,
} from '../../../test/backup'
import {
    aHarnessWithKitchen,
    backupWith,
    targeting,
} from '../../../test/backupGroups'
import { litNames } from '../../../test/study'
import { selectGroups } from '../../core/home/selectors'
import {
    retryFailedGroups,
    selectDueGroups,
    skipFailedGroups,
} from '../snapshot/pendingGroups'

describe('a group for which the bridge has no space', () => {
    async function afterRefusal() {
        const harness = await aHarnessWithKitchen({ groups: 1 })
        await importText(harness, backupWith({ lightIds: ['1', '3'] }))
        return harness
    }

    it('is reported, also after a restart', async () => {
        const harness = await afterRefusal()

        const app = await harness.launch()
        await harness.clock.delay(MINUTE)

        expect(selectDueGroups(app.state())).toMatchObject([
            { group: { name: 'Study' }, errorCode: 'groupsFull' },
        ])
    })

    it('still means its lights to an alarm', async () => {
        expect(await switchedOffWithin(await afterRefusal(), DAY)).toEqual([
            'A',
            'C',
        ])
    })

    it('still means its lights to the widget', async () => {
        const { bridge, clock, phone } = await afterRefusal()

        await phone.widget.tap(slotKey({ kind: 'group', groupId: 'group' }))
        await clock.delay(MINUTE)

        expect(litNames(bridge)).toEqual(['A', 'C'])
    })

    it('is created at a retry', async () => {
        const harness = await afterRefusal()
        harness.bridge.call('DELETE', '/groups/1')

        await harness.app.dispatch(retryFailedGroups())

        expect(Object.values(harness.bridge.groups())).toMatchObject([
            { name: 'Study', lights: ['1', '3'] },
        ])
        expect(userDataIn(harness)).toMatchObject(
            targeting(selectGroups(harness.app.state())[0]?.id ?? ''),
        )
    })

    it('gives way to its lights when the owner skips it', async () => {
        const harness = await afterRefusal()

        await harness.app.dispatch(skipFailedGroups())

        expect(userDataIn(harness)).toMatchObject({
            presets: [{ groupId: null }],
            schedules: [{ enabled: true, action: switchingOff(['1', '3']) }],
            widgetSlots: [
                { kind: 'lights', name: 'Study', lightIds: ['1', '3'] },
            ],
        })
    })
})
