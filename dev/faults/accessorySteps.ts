import { compact, range } from 'es-toolkit'
import { nextStepFor } from '../../src/domain/accessories/accessoryView'
import { changeActionKind } from '../../src/domain/accessories/buttonActions'
import {
    BUTTON_ACTION_KINDS,
    DARK_LEVELS,
    type AccessorySetup,
    type ButtonAction,
    type TimeSlot,
} from '../../src/domain/accessories/setup'
import { selectGroups } from '../../src/store/core/home/selectors'
import {
    selectAccessorySetups,
    selectPresets,
} from '../../src/store/core/userData/selectors'
import { pauseMotion } from '../../src/store/features/accessories/pause'
import {
    deleteAccessorySetup,
    saveAccessorySetup,
} from '../../src/store/features/accessories/setups'
import {
    selectAccessoryView,
    selectAccessoryViews,
} from '../../src/store/features/accessories/views'
import { DEMO_DIMMER, DEMO_MOTION } from '../fake-bridge/homes/fakeAccessories'
import { anyName } from './randomItems'
import type { FaultRun, Step } from './run'

function anyPresetId({ app, random }: FaultRun): string | null {
    return random.pick(selectPresets(app.state()))?.id ?? null
}

function anySlots(run: FaultRun): TimeSlot[] {
    return run.random
        .some(['00:00', '06:30', '07:00', '22:15'])
        .map((start) => ({ start, presetId: anyPresetId(run) }))
}

export function anyButtonAction(run: FaultRun): ButtonAction {
    const { random } = run
    const kind = random.pick(BUTTON_ACTION_KINDS) ?? 'none'
    const presetIds = compact(
        range(random.between(0, 3)).map(() => anyPresetId(run)),
    )
    return kind === 'byTime'
        ? { kind, slots: anySlots(run) }
        : changeActionKind({ kind: 'cycle', presetIds }, kind)
}

function anyIdentity(
    run: FaultRun,
    id: string,
): Pick<AccessorySetup, 'id' | 'name' | 'groupId'> {
    return {
        id,
        name: anyName(run),
        groupId: run.random.pick(selectGroups(run.app.state()))?.id ?? null,
    }
}

export async function saveSetup(
    { app, editLog }: FaultRun,
    setup: AccessorySetup,
): Promise<void> {
    // The screen lets nobody edit a set-up that is being deleted.
    if (selectAccessoryView(app.state(), setup.id)?.isBeingDeleted) return
    await editLog.follow(
        setup.id,
        setup,
        app.dispatch(
            saveAccessorySetup(setup, { takesOver: setup.kind === 'switch' }),
        ),
    )
}

/** An import can bring a set-up for a switch that was given back. It waits until the owner taps Take over. */
export async function takeOverImportedSetups(run: FaultRun): Promise<void> {
    for (const view of selectAccessoryViews(run.app.state())) {
        if (view.setup && !view.canGiveBack && nextStepFor(view) === 'takeOver')
            await saveSetup(run, view.setup)
    }
}

/** What people do with the demo home's dimmer and motion sensor. */
export const ACCESSORY_STEPS: Record<string, Step> = {
    saveSwitch: (run) =>
        saveSetup(run, {
            kind: 'switch',
            ...anyIdentity(run, DEMO_DIMMER.address),
            buttons: range(run.random.between(1, 4)).map(() => ({
                press: anyButtonAction(run),
                hold: anyButtonAction(run),
            })),
        }),
    saveMotionSensor: (run) =>
        saveSetup(run, {
            kind: 'motion',
            ...anyIdentity(run, DEMO_MOTION.address),
            slots: anySlots(run).map((slot) => ({
                ...slot,
                minutes: run.random.between(1, 10),
            })),
            darkLevel: run.random.flip() ? DARK_LEVELS.default : null,
        }),
    deleteSetup({ app, random, editLog }) {
        const setup = random.pick(selectAccessorySetups(app.state()))
        return (
            setup &&
            editLog.follow(
                setup.id,
                null,
                app.dispatch(deleteAccessorySetup(setup.id)),
            )
        )
    },
    pressOrWalkPast({ bridge, random }) {
        if (random.flip()) bridge.walkPast(DEMO_MOTION.sensorId)
        else
            bridge.pressButton(
                DEMO_DIMMER.sensorId,
                random.between(1, 4),
                random.between(100, 1500),
            )
    },
    pauseMotion: ({ app }) =>
        app.dispatch(pauseMotion(DEMO_MOTION.address, 'hour')),
}
