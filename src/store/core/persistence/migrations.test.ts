import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { tagPrefixFor } from '../../../domain/sync/tag'
import { DAY, MINUTE } from '../../../domain/time/time'
import { aBackup, importText, statusesIn } from '../../../test/backup'
import { anInstallation } from '../../../test/installations'
import { hideAll } from '../../../test/oddReplies'
import { heldBy, NOTHING_HELD } from '../../../test/onBridge'
import installationV1 from '../../../test/samples/installation-v1.json'
import { editAndSync } from '../../../test/schedules'
import { litNames } from '../../../test/study'
import { deleteSchedule } from '../../features/schedules/manage'
import { selectScheduleViews } from '../../features/schedules/selectors'
import { selectLights } from '../home/selectors'

const STATUSES = {
    'wake-up': 'active',
    dusk: 'active',
    'lights-off': 'active',
    'switched-off': 'off',
    timer: 'active',
    coming: 'active',
    done: 'done',
}

const EVENING_LIGHTS = ['Bedside', 'Shelf', 'Sofa']

/** They colour the bedside light, so their scenes must now end a colour loop too. */
const COLORING_IDS = ['wake-up', 'coming', 'evening']

/** Returns a function that lists the items whose scenes, schedules or rules have changed since. */
function watchItems(bridge: FakeBridge) {
    const ids = [...Object.keys(STATUSES), 'evening']
    const heldOf = (id: string) =>
        [bridge.scenes(), bridge.schedules(), bridge.rules()]
            .flatMap((list) => Object.entries<object>(list))
            .map((entry) => JSON.stringify(entry))
            .filter((json) => json.includes(tagPrefixFor(id)))
            .join()
    const before = ids.map(heldOf)
    return () => ids.filter((id, index) => heldOf(id) !== before[index])
}

describe('an update from version 1', () => {
    it('shows each schedule as it was', async () => {
        const { open } = await anInstallation(installationV1)

        expect(statusesIn(await open())).toEqual(STATUSES)
    })

    it('knows its schedules also on a bridge that hides who owns them', async () => {
        const { open } = await anInstallation(installationV1, {
            quirks: { opaqueOwners: true },
        })

        expect(statusesIn(await open())).toEqual(STATUSES)
    })

    it('gives its fade the new rules', async () => {
        const { clock, open, closeApp } = await anInstallation(installationV1)
        const { app } = await open()
        const views = selectScheduleViews(app.state(), clock.now())
        await closeApp()

        await clock.delay(DAY)

        expect(views.flatMap(({ limitations }) => limitations)).toEqual([])
    })

    it('starts its fade once', async () => {
        const { bridge, clock, open, closeApp } =
            await anInstallation(installationV1)
        await open()
        await closeApp()

        await clock.delay(DAY)

        expect(
            bridge
                .deliveries()
                .filter(
                    ({ lightId, transitionMs }) =>
                        lightId === '1' && transitionMs === 30 * MINUTE,
                ),
        ).toMatchObject([{ source: 'rule' }])
    })

    it('rewrites only the items that colour a light', async () => {
        const { bridge, open } = await anInstallation(installationV1)
        const rewrittenIds = watchItems(bridge)

        await open()

        expect(rewrittenIds()).toEqual(COLORING_IDS)
    })

    it('rewrites no more though its first replies list no lights', async () => {
        const { bridge, open } = await anInstallation(installationV1)
        const rewrittenIds = watchItems(bridge)
        hideAll(bridge, 'lights')

        await open()

        expect(rewrittenIds()).toEqual(COLORING_IDS)
    })

    it('shows its schedules while offline', async () => {
        const { phone, open } = await anInstallation(installationV1)
        phone.network.join('none')

        const harness = await open()

        expect(statusesIn(harness)).toEqual(STATUSES)
    })

    it('shows its lights while offline', async () => {
        const { phone, open } = await anInstallation(installationV1)
        phone.network.join('none')

        const harness = await open()

        expect(selectLights(harness.app.state())).toEqual(
            installationV1.cache.lights,
        )
    })

    it('rewrites no more when it was offline at first', async () => {
        const { bridge, phone, open, closeApp } =
            await anInstallation(installationV1)
        const rewrittenIds = watchItems(bridge)
        phone.network.join('none')
        await open()
        await closeApp()

        phone.network.join('wifi')

        expect(statusesIn(await open())).toEqual(STATUSES)
        expect(rewrittenIds()).toEqual(COLORING_IDS)
    })

    it('can remove all that version 1 put on the bridge', async () => {
        const harness = await (await anInstallation(installationV1)).open()

        await editAndSync(harness.app, deleteSchedule('timer'))
        await importText(harness, aBackup())

        expect(heldBy(harness.bridge)).toEqual(NOTHING_HELD)
    })
})

describe('before the app is opened after the update', () => {
    it('carries out a tap on the widget', async () => {
        const { bridge, clock, phone, start } =
            await anInstallation(installationV1)
        start('background')

        await phone.widget.tap('preset:evening')
        await clock.delay(MINUTE)

        expect(litNames(bridge)).toEqual(EVENING_LIGHTS)
    })

    it('acts on arriving home', async () => {
        const { bridge, clock, phone, start } =
            await anInstallation(installationV1)
        start('background')

        await phone.location.report('inside')
        await clock.delay(MINUTE)

        expect(litNames(bridge)).toEqual(EVENING_LIGHTS)
    })

    it('leaves the iOS widget a way to apply its preset', async () => {
        const { clock, phone, start } = await anInstallation(installationV1)

        start('background')
        await clock.delay(MINUTE)

        expect(phone.widget.shown()?.plans).toHaveProperty(['preset:evening'])
    })
})
