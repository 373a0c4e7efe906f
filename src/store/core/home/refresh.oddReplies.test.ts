import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { MINUTE, SECOND } from '../../../domain/time/time'
import {
    applying,
    exportText,
    importText,
    uninstall,
} from '../../../test/backup'
import { anAlarm } from '../../../test/builders'
import { leaveAppFor } from '../../../test/harness'
import {
    hideAll,
    hideLight,
    hideMember,
    misreportLight,
    zeroUniqueId,
} from '../../../test/oddReplies'
import { withApp } from '../../../test/schedules'
import { aStudy, DESK, litNames, STUDY_LIGHTS } from '../../../test/study'
import { draftPreset } from '../../features/presets/drafts'
import { saveSchedule } from '../../features/schedules/manage'

const ODD_REPLIES: [string, (bridge: FakeBridge) => void][] = [
    [
        'no groups',
        (bridge) => {
            hideAll(bridge, 'groups')
        },
    ],
    [
        'no lights',
        (bridge) => {
            hideAll(bridge, 'lights')
        },
    ],
    [
        'one light too few',
        (bridge) => {
            hideLight(bridge, DESK)
        },
    ],
    [
        'one member too few',
        (bridge) => {
            hideMember(bridge, DESK)
        },
    ],
    [
        'a unique id of zeros',
        (bridge) => {
            zeroUniqueId(bridge, DESK)
        },
    ],
    [
        'a light with no state',
        (bridge) => {
            misreportLight(bridge, DESK, { state: undefined })
        },
    ],
]

describe.each(ODD_REPLIES)(
    'when the bridge lists %s for a while',
    (_, begin) => {
        async function duringOddReplies() {
            const harness = await aStudy()
            const before = harness.userData()
            harness.bridge.requests.length = 0
            begin(harness.bridge)
            await harness.waitForPolls()
            return { ...harness, before }
        }

        it('leaves the user data as it is', async () => {
            const { userData, before } = await duringOddReplies()

            expect(userData()).toBe(before)
        })

        it('writes nothing to the bridge in nine minutes', async () => {
            const { bridge, ...harness } = await duringOddReplies()

            await leaveAppFor(harness, 9 * MINUTE)

            expect(
                bridge.requests.filter(({ method }) => method !== 'GET'),
            ).toEqual([])
        })

        it('fires the whole alarm though the app is closed meanwhile', async () => {
            const { litInTheMorning } = await duringOddReplies()

            expect(await litInTheMorning()).toEqual(STUDY_LIGHTS)
        })

        it('shows nothing as missing or changed afterwards', async () => {
            const harness = await duringOddReplies()

            harness.bridge.clearFaults()
            await harness.waitForPolls()

            expect(harness.missingNames()).toEqual([])
            expect(harness.status()?.kind).toBe('active')
        })

        it('applies the whole preset from the widget later, with no visit to the app', async () => {
            const harness = await duringOddReplies()
            await harness.closeApp()
            harness.bridge.clearFaults()

            harness.start('background')
            await harness.phone.widget.tap('preset:preset')
            await harness.clock.delay(5 * SECOND)

            expect(litNames(harness.bridge)).toEqual(STUDY_LIGHTS)
        })

        it('keeps the whole of a preset that is edited meanwhile', async () => {
            const { app, before } = await duringOddReplies()

            const draft = await app().dispatch(draftPreset({ id: 'preset' }))

            expect([draft]).toEqual(before.presets)
        })

        it('fires the whole of an alarm that is edited meanwhile', async () => {
            const { edit, litInTheMorning } = await duringOddReplies()

            await edit(
                saveSchedule(
                    anAlarm({ action: applying('preset'), fadeMin: 10 }),
                ),
            )

            expect(await litInTheMorning()).toEqual(STUDY_LIGHTS)
        })

        it('makes an export from which a reinstall gets everything back', async () => {
            const harness = await duringOddReplies()
            const text = await exportText(withApp(harness))
            harness.bridge.clearFaults()
            uninstall(harness)
            harness.bridge.factoryReset()
            for (const name of ['Porch', ...STUDY_LIGHTS])
                harness.bridge.joinLight(aFakeLight('color', name))
            await harness.pairAgain()

            await importText(withApp(harness), text)

            expect(await harness.litInTheMorning()).toEqual(STUDY_LIGHTS)
        })
    },
)
