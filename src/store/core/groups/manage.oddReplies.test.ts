import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { hideAll, hideMember } from '../../../test/oddReplies'
import { firstIds, groupNamed } from '../../../test/presets'
import { aStudy, DESK, PORCH } from '../../../test/study'
import { removeGroup, saveGroup } from './manage'
import { movesBegun } from './movesSlice'

const membersOfStudy = (bridge: FakeBridge) =>
    new Set(bridge.groups()['1']?.lights)

/** Gives the group as the editor shows it while the replies leave the desk out of it. */
async function withDeskLeftOut() {
    const harness = await aStudy()
    hideMember(harness.bridge, DESK)
    await harness.waitForPolls()
    return { ...harness, shown: groupNamed(harness.app(), 'Study') }
}

describe('a member that the replies leave out', () => {
    it('stays when another light is added', async () => {
        const { app, bridge, shown } = await withDeskLeftOut()
        const draft = { ...shown, lightIds: [...shown.lightIds, PORCH] }

        await app().dispatch(saveGroup(draft, shown.id, shown))

        expect(membersOfStudy(bridge)).toEqual(new Set(firstIds(5)))
    })

    it('stays when it is listed again before the editor saves', async () => {
        const { app, bridge, shown } = await withDeskLeftOut()
        bridge.clearFaults()

        await app().dispatch(
            saveGroup({ ...shown, name: 'Office' }, shown.id, shown),
        )

        expect(membersOfStudy(bridge)).toEqual(new Set(firstIds(4)))
    })

    it('stays when another light moves to a new room', async () => {
        const { app, bridge, shown } = await withDeskLeftOut()

        await app().dispatch(
            saveGroup({ ...shown, name: 'Hall', lightIds: ['4'] }),
        )

        expect(membersOfStudy(bridge)).toEqual(new Set(firstIds(3)))
    })

    it('stays in the presets of a group that the owner deletes', async () => {
        const { app, shown, userData } = await withDeskLeftOut()

        await app().dispatch(removeGroup(shown.id))

        expect(userData().presets[0]?.states).toHaveProperty(DESK)
    })
})

it('does not put back a light that another app has just taken out', async () => {
    const { app, bridge, waitForPolls } = await aStudy()
    bridge.call('PUT', '/groups/1', { lights: firstIds(3) })
    await waitForPolls()
    const shown = groupNamed(app(), 'Study')
    const draft = { ...shown, lightIds: [...shown.lightIds, PORCH] }

    await app().dispatch(saveGroup(draft, shown.id, shown))

    expect(membersOfStudy(bridge)).toEqual(new Set([...firstIds(3), PORCH]))
})

it('edits a group whose member has just been removed from the bridge', async () => {
    const { app, bridge, study } = await aStudy()
    bridge.call('DELETE', `/lights/${DESK}`)

    await app().dispatch(saveGroup({ ...study, lightIds: [PORCH] }, study.id))

    expect(membersOfStudy(bridge)).toEqual(new Set([PORCH]))
})

it('returns a stranded light to a room that was left out of some replies', async () => {
    const { app, bridge, study, waitForPolls } = await aStudy()
    bridge.call('PUT', '/groups/1', { lights: firstIds(3) })
    hideAll(bridge, 'groups')
    app().dispatch(
        movesBegun([
            {
                id: 'move',
                scenes: [],
                newRoomName: null,
                undoAttempts: 0,
                fromGroupId: study.id,
                lightIds: ['4'],
            },
        ]),
    )
    await waitForPolls()

    bridge.clearFaults()
    await waitForPolls()

    expect(membersOfStudy(bridge)).toEqual(new Set(firstIds(4)))
})
