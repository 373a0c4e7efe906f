import { isEqual, uniq } from 'es-toolkit'
import type {
    ButtonAction,
    SwitchSetup,
} from '../../src/domain/accessories/setup'
import { HOUR, MINUTE, SECOND } from '../../src/domain/time/time'
import { saveGroup } from '../../src/store/core/groups/manage'
import { selectGroups } from '../../src/store/core/home/selectors'
import { saveEdit } from '../../src/store/core/userData/saveEdit'
import { presetSaved } from '../../src/store/core/userData/userDataSlice'
import { saveAccessorySetup } from '../../src/store/features/accessories/setups'
import { DEMO_DIMMER, DEMO_MOTION } from '../fake-bridge/homes/fakeAccessories'
import { CUTS, editWithCut } from '../harness/cuts'
import { anyButtonAction, saveSetup } from './accessorySteps'
import { anyName, anyPreset } from './randomItems'
import type { FaultRun } from './run'
import { reopen, sync } from './settle'

const LIGHT = '9'
const BUTTONS = [1, 2, 3, 4]
const EDITS = 6
const MINUTES_UNTIL_OFF = 2

/** A new group, and a preset for it with a random brightness. */
async function addRoom(
    run: FaultRun,
): Promise<{ groupId: string | null; presetId: string; bri: number }> {
    const { app, random, editLog } = run
    const [name, bri] = [anyName(run), random.between(150, 254)]
    const preset = {
        ...anyPreset(run),
        groupId: null,
        states: { [LIGHT]: { on: true, bri } },
    }
    await app.dispatch(
        saveGroup({ name, kind: 'group', roomClass: null, lightIds: [LIGHT] }),
    )
    await editLog.follow(
        preset.id,
        preset,
        app.dispatch(saveEdit(presetSaved(preset))),
    )
    const group = selectGroups(app.state()).find((each) => each.name === name)
    return { groupId: group?.id ?? null, presetId: preset.id, bri }
}

/** Each brightness that the light is sent within this time. 0 is off. */
async function levelsWithin(
    { bridge, clock }: FaultRun,
    ms: number,
    act: () => void,
): Promise<number[]> {
    const before = bridge.deliveries().length
    act()
    await clock.delay(ms)
    return bridge
        .deliveries()
        .slice(before)
        .filter(({ lightId }) => lightId === LIGHT)
        .map(({ state: { on, bri = 0 } }) => (on ? bri : 0))
}

/** The buttons that send the lit light this brightness, and no other. */
async function buttonsThatSend(
    run: FaultRun,
    level: number,
): Promise<number[]> {
    const found: number[] = []
    for (const button of BUTTONS) {
        run.bridge.setLight(LIGHT, { on: true, bri: 50 })
        const levels = await levelsWithin(run, 5 * SECOND, () => {
            run.bridge.pressButton(DEMO_DIMMER.sensorId, button)
        })
        if (isEqual(uniq(levels), [level])) found.push(button)
    }
    return found
}

/** The off button moves in each edit, which is cut off at a random request and then finished. */
export async function switchAfterCut(run: FaultRun): Promise<void> {
    const { random, editLog, counts } = run
    const { groupId, presetId, bri } = await addRoom(run)
    const withOffOn = (offButton: number): SwitchSetup => {
        const fixed: Record<number, ButtonAction> = {
            [offButton]: { kind: 'off' },
            [5 - offButton]: { kind: 'preset', presetId },
        }
        const buttons = BUTTONS.map((button) => ({
            press: fixed[button] ?? anyButtonAction(run),
            hold: anyButtonAction(run),
        }))
        return {
            kind: 'switch',
            id: DEMO_DIMMER.address,
            name: 'Dimmer',
            groupId,
            buttons,
        }
    }
    await saveSetup(run, withOffOn(4))
    await sync(run)

    for (let edit = 0; edit < EDITS; edit += 1) {
        const offButton = 1 + (edit % BUTTONS.length)
        const setup = withOffOn(offButton)
        const editing = editWithCut(run, run.app, saveAccessorySetup(setup), {
            cut: random.pick(CUTS) ?? 'kill',
            request: random.between(8, 60),
        })
        await editLog.follow(setup.id, setup, editing)
        counts.cuts += Number(await editing)
        run.killApp()
        if ((await buttonsThatSend(run, 0)).length === 0)
            throw new Error('After a cut, no button switches the light off')

        await reopen(run)
        run.killApp()
        if (!(await buttonsThatSend(run, bri)).includes(5 - offButton))
            throw new Error('A button does not recall its preset')
        await reopen(run)
    }
}

export async function motionWithAppClosed(run: FaultRun): Promise<void> {
    const { bridge, clock } = run
    const { groupId, presetId, bri } = await addRoom(run)
    await saveSetup(run, {
        kind: 'motion',
        id: DEMO_MOTION.address,
        name: 'Sensor',
        groupId,
        slots: [{ start: '00:00', presetId, minutes: MINUTES_UNTIL_OFF }],
        darkLevel: null,
    })
    await sync(run)
    run.killApp()
    // By then, any pause has ended.
    await clock.delay(2 * HOUR)
    bridge.setLight(LIGHT, { on: false })

    const levels = await levelsWithin(
        run,
        MINUTES_UNTIL_OFF * MINUTE + 20 * SECOND,
        () => {
            bridge.walkPast(DEMO_MOTION.sensorId)
        },
    )

    if (!isEqual(levels, [bri, bri - 128, 0]))
        throw new Error(
            `Motion sent ${levels.join()} for a preset of ${String(bri)}`,
        )
    await reopen(run)
}
