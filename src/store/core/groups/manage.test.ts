import { aFakeLight, homeOf } from '../../../../dev/fake-bridge/homes'
import type { WireGroup } from '../../../../dev/fake-bridge/wire'
import type { GroupDraft } from '../../../domain/lights/group'
import { SECOND } from '../../../domain/time/time'
import {
    BALCONY,
    COUNTER,
    DEMO_GROUP_COUNT,
    FLOOR_LAMP,
    GROUPS,
    IKEA_BOOKSHELF,
    PLUG,
    SOFA,
} from '../../../test/demoHome'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { groupNamed } from '../../../test/presets'
import { refreshHome } from '../home/refresh'
import { selectGroups } from '../home/selectors'
import { saveGroup } from './manage'

const corner: GroupDraft = {
    name: 'Corner',
    kind: 'group',
    roomClass: null,
    lightIds: [FLOOR_LAMP, BALCONY],
}

function aHarnessWith(group: Partial<WireGroup>) {
    const lights = { 1: aFakeLight('color', 'Desk') }
    return aPairedHarness({
        home: homeOf({ lights, groups: { 1: { lights: ['1'], ...group } } }),
    })
}

it.each([
    ['Room', 'room'],
    ['Zone', 'zone'],
    ['LightGroup', 'group'],
    ['Luminaire', 'fixed'],
    ['Entertainment', 'fixed'],
])('lists the bridge’s %s as kind %s', async (type, kind) => {
    const { app } = await aHarnessWith({ type })

    expect(selectGroups(app.state())).toMatchObject([{ kind }])
})

it('hides the groups that other apps keep for their rules', async () => {
    const { app } = await aHarnessWith({ recycle: true })

    expect(selectGroups(app.state())).toEqual([])
})

it('creates a zone whose lights stay in their rooms', async () => {
    const { app, bridge } = await aPairedHarness()

    await app.dispatch(saveGroup({ ...corner, kind: 'zone', roomClass: 'TV' }))

    expect(bridge.groups()).toMatchObject({
        [GROUPS.livingRoom]: {
            lights: [FLOOR_LAMP, SOFA, IKEA_BOOKSHELF, PLUG],
        },
        [GROUPS.next]: {
            name: 'Corner',
            type: 'Zone',
            class: 'TV',
            lights: [FLOOR_LAMP, BALCONY],
        },
    })
})

it('creates a group on the oldest bridge', async () => {
    const { app, bridge } = await aPairedHarness({ apiVersion: '1.10.0' })

    await app.dispatch(saveGroup(corner))

    expect(bridge.groups()[GROUPS.next]).toMatchObject({
        type: 'LightGroup',
        lights: [FLOOR_LAMP, BALCONY],
    })
})

it('makes no second group on a retry after a lost reply', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.failNext('lostReply', requestTo('POST', '/groups'))
    await expect(app.dispatch(saveGroup(corner))).rejects.toThrow('noAnswer')

    await app.dispatch(saveGroup(corner))

    expect(Object.keys(bridge.groups())).toHaveLength(DEMO_GROUP_COUNT + 1)
})

it('sends only the name when a room is renamed', async () => {
    const { app, bridge } = await aPairedHarness()
    const kitchen = groupNamed(app, 'Kitchen')

    await app.dispatch(saveGroup({ ...kitchen, name: 'Galley' }, kitchen.id))

    const writes = bridge.requests.filter(({ method }) => method === 'PUT')
    expect(writes.map(({ body }) => body)).toEqual([{ name: 'Galley' }])
})

it('still knows a group whose name and lights changed while the app was ended', async () => {
    const { app, bridge, clock, closeApp, launch } = await aPairedHarness()
    const kitchen = groupNamed(app, 'Kitchen')
    const draft = { ...kitchen, name: 'Galley', lightIds: [COUNTER] }
    bridge.failNext('lostReply', ({ body }) =>
        JSON.stringify(body).includes('lights'),
    )
    void app.dispatch(saveGroup(draft, kitchen.id))
    await clock.delay(SECOND)
    await closeApp()

    const reopened = await launch()
    await reopened.dispatch(refreshHome())

    expect(groupNamed(reopened, 'Galley')).toEqual(draft)
})

it('renames a fitting, whose lights the bridge lets nobody change', async () => {
    const { app, bridge } = await aHarnessWith({ type: 'Luminaire' })
    const fitting = groupNamed(app, 'Group')

    await app.dispatch(saveGroup({ ...fitting, name: 'Pendant' }, fitting.id))

    expect(bridge.groups()[1]?.name).toBe('Pendant')
})
