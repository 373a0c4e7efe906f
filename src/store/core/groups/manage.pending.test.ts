import { DAY, MINUTE } from '../../../domain/time/time'
import { importText, switchedOffWithin } from '../../../test/backup'
import { aHarnessWithKitchen, backupWith } from '../../../test/backupGroups'
import { selectAbsentGroups } from '../home/selectors'
import { saveGroup } from './manage'

/** An imported alarm aims at a group of A and C, for which the bridge has only now got space. */
async function withPendingGroup() {
    const harness = await aHarnessWithKitchen({ groups: 1 })
    await importText(harness, backupWith({ lightIds: ['1', '3'] }))
    harness.bridge.call('DELETE', '/groups/1')
    const [pending] = selectAbsentGroups(harness.app.state())
    if (!pending) throw new Error('No group is pending.')
    return { ...harness, pending }
}

it('keeps an alarm’s lights when a smaller group gets the name of its pending one', async () => {
    const { app, pending, ...harness } = await withPendingGroup()

    await app.dispatch(saveGroup({ ...pending, lightIds: ['1'] }))
    await harness.clock.delay(MINUTE)

    expect(await switchedOffWithin(harness, DAY)).toEqual(['A', 'C'])
})

it('takes a new group with the same name and lights for the pending one', async () => {
    const { app, pending } = await withPendingGroup()

    const created = await app.dispatch(saveGroup(pending))

    expect(created.id).toBe(pending.id)
})
