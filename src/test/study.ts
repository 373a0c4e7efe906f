import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { SECOND, MINUTE } from '../domain/time/time'
import {
    selectAbsentGroups,
    selectAbsentLights,
} from '../store/core/home/selectors'
import { REGION } from './background'
import { applying, homeWithLights, seed, switchingOff } from './backup'
import { anAlarm, aPreset, aProfile } from './builders'
import { groupNamed, statesOf } from './presets'
import { aScheduleHarness } from './schedules'

/** The lights 1 to 4, which make up group 1. The porch is in no group. */
export const STUDY_LIGHTS = ['Ceiling', 'Desk', 'Shelf', 'Window']
export const DESK = '2'
export const PORCH = '5'

/** Over the ten minutes after which the app believes that a light or group is gone. */
export const LONG_ABSENCE_MS = 11 * MINUTE

export function litNames(bridge: FakeBridge) {
    return Object.entries(bridge.lights())
        .filter(([id]) => bridge.light(id).on)
        .map(([, { name }]) => name)
        .sort((a, b) => a.localeCompare(b))
}

/** A dark study, which a preset, an alarm at 07:00, a profile and the widget all use. */
export async function aStudy() {
    const lights = ['1', '2', '3', '4']
    const harness = await aScheduleHarness({
        home: homeWithLights([...STUDY_LIGHTS, 'Porch'], {
            1: { name: 'Study', class: 'Office', lights },
        }),
    })
    const { app, bridge, clock, phone } = harness
    const waitForPolls = () => clock.delay(5 * SECOND)
    const study = groupNamed(app(), 'Study')
    phone.location.setAccess('granted')
    const states = statesOf(lights, { on: true, bri: 200 })
    await seed(
        { app: app() },
        {
            presets: [aPreset({ groupId: study.id, states })],
            schedules: [anAlarm({ action: applying('preset') })],
            geoHome: { ...REGION, enabled: true },
            geoProfiles: [
                aProfile({
                    arrivePresetId: 'preset',
                    leave: switchingOff([DESK], [study.id]),
                }),
            ],
            widgetSlots: [
                { kind: 'preset', presetId: 'preset' },
                { kind: 'group', groupId: study.id },
                { kind: 'lights', name: 'Desk', lightIds: [DESK] },
            ],
        },
    )
    await waitForPolls()

    return {
        ...harness,
        study,
        waitForPolls,
        userData: () => app().state().saved.userData,
        missingNames: () =>
            [
                ...selectAbsentGroups(app().state()),
                ...selectAbsentLights(app().state()),
            ].map(({ name }) => name),
        /** Closes the app, and names the lights that are lit after the alarm. */
        litInTheMorning: async () => {
            await harness.closeApp()
            await harness.waitUntil('2027-01-13T06:01:00Z')
            return litNames(bridge)
        },
    }
}

export type Study = Awaited<ReturnType<typeof aStudy>>
