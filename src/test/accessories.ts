import { pick } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { homeOf } from '../../dev/fake-bridge/homes'
import { demoHome } from '../../dev/fake-bridge/homes/demoHome'
import {
    aFakeMotionSensor,
    aFakeSwitch,
    DEMO_DIMMER,
    DEMO_MOTION,
    withDaylightSensor,
} from '../../dev/fake-bridge/homes/fakeAccessories'
import type { HomeParts } from '../../dev/fake-bridge/homes/homeOf'
import type { WireSensor } from '../../dev/fake-bridge/wire'
import type {
    ButtonAction,
    ButtonSetup,
    MotionSetup,
    SwitchSetup,
} from '../domain/accessories/setup'
import { SECOND } from '../domain/time/time'
import {
    draftDefaultSetup,
    saveAccessorySetup,
} from '../store/features/accessories/setups'
import { selectAccessoryView } from '../store/features/accessories/views'
import { aPreset } from './builders'
import { BEDSIDE, WARDROBE } from './demoHome'
import type { TestHarnessOptions } from './harness'
import { groupNamed, statesOf, storePresets } from './presets'
import { aScheduleHarness } from './schedules'

export const SWITCH_ID = DEMO_DIMMER.address
export const MOTION_ID = DEMO_MOTION.address

/** The brightness of the harness's presets, and of the ready-made looks that a default set-up uses. */
export const LEVELS = {
    high: 250,
    mid: 150,
    low: 20,
    reading: 235,
    supper: 150,
    nightLight: 3,
}

/** The demo home with this switch in place of its dimmer, and nothing set up by the official app. */
export function homeWithSwitch(
    modelId = 'RWL021',
    {
        config,
        ...parts
    }: Partial<Omit<HomeParts, 'config'>> & {
        config?: WireSensor['config']
    } = {},
) {
    const sensors = withDaylightSensor([
        ...aFakeSwitch(modelId, 'Switch', SWITCH_ID, config),
        ...aFakeMotionSensor('Sensor', MOTION_ID),
    ])
    return homeOf({ ...demoHome(), schedules: {}, v2: {}, sensors, ...parts })
}

/** For `homeWithSwitch`: a set-up that the official app has made. */
export function officialSetup(
    script: 'motion' | 'accessory',
    configuration: Record<string, unknown>,
) {
    const theirs = { name: 'Theirs', script, enabled: true, configuration }
    return { v2: { behaviors: { theirs } } }
}

export const setupsOn = (bridge: FakeBridge) => [
    bridge.rules(),
    bridge.v2().behaviors,
]

export function aButton(
    press: ButtonAction,
    hold: ButtonAction = { kind: 'none' },
) {
    return { press, hold }
}

/** The bedroom is dark at first, and has the presets "high", "mid" and "low". */
export async function anAccessoryHarness(options: TestHarnessOptions = {}) {
    const harness = await aScheduleHarness({
        home: homeWithSwitch(),
        ...options,
    })
    const { app, bridge, clock, edit } = harness
    const groupId = groupNamed(app(), 'Bedroom').id
    const presets = Object.entries(pick(LEVELS, ['high', 'mid', 'low'])).map(
        ([id, bri]) =>
            aPreset({
                id,
                name: id,
                groupId,
                states: statesOf([BEDSIDE, WARDROBE], { on: true, bri }),
            }),
    )
    await storePresets(app(), ...presets)

    function view(id = SWITCH_ID) {
        const found = selectAccessoryView(app().state(), id)
        if (!found) throw new Error(`The app does not show ${id}.`)
        return found
    }

    /** A light's brightness, or 0 while it is off. */
    function level(lightId = WARDROBE) {
        const { on, bri = 0 } = bridge.light(lightId)
        return on ? bri : 0
    }

    async function levelAfter(ms: number) {
        await clock.delay(ms)
        return level()
    }

    return {
        ...harness,
        groupId,
        presets,
        view,
        level,
        levelAfter,
        aSwitch: (...buttons: ButtonSetup[]): SwitchSetup => ({
            kind: 'switch',
            id: SWITCH_ID,
            name: 'Switch',
            groupId,
            buttons,
        }),
        aSensor: (changes: Partial<MotionSetup> = {}): MotionSetup => ({
            kind: 'motion',
            id: MOTION_ID,
            name: 'Sensor',
            groupId,
            slots: [{ start: '07:00', presetId: 'high', minutes: 5 }],
            darkLevel: null,
            ...changes,
        }),
        /** As when the owner chooses the bedroom. */
        setUp: async (id = SWITCH_ID, takesOver = false) => {
            const setup = await app().dispatch(
                draftDefaultSetup(view(id).accessory, groupId, String),
            )
            await edit(saveAccessorySetup(setup, { takesOver }))
        },
        /** These two give the bedroom's level a moment later. */
        press: (button: number, forMs?: number) => {
            bridge.pressButton(DEMO_DIMMER.sensorId, button, forMs)
            return levelAfter((forMs ?? 0) + 4 * SECOND)
        },
        walkPast: () => {
            bridge.walkPast(DEMO_MOTION.sensorId)
            return levelAfter(2 * SECOND)
        },
    }
}
