import { ALL_LIGHTS } from '../lights/group'
import { DEFAULT_TRANSITION_MS } from '../lights/light'
import { isEveryLight } from '../lights/target'
import { actionChanges, ALL_OFF } from '../presets/action'
import { dimRoom, setStatus, switchRoom } from '../rules/actions'
import { hasStatus, roomIsOn } from '../rules/conditions'
import { sensorFor, timerFor } from '../rules/resources'
import { sceneStage } from '../rules/stage'
import type {
    BridgeAction,
    Condition,
    DesiredResource,
    DesiredScene,
} from '../sync/resource'
import { numbered, tagFor, TIMER_PART } from '../sync/tag'
import type { RuleContext } from './ruleContext'
import type { ButtonAction, ButtonGesture } from './setup'
import { slotWindows } from './timeSlots'
import { OFF_PART } from './writeOrder'

const DIM_STEPS = { press: 30, hold: 56 }

/** A held button repeats each 800 ms, so each step runs into the next. */
const HOLD_TRANSITION_MS = 900

/** One press or hold of one button. */
export interface ButtonInput extends RuleContext {
    gesture: ButtonGesture
    /** Tells this input's parts from those of the switch's other inputs. */
    number: string
    scenes: Map<string | null, DesiredScene>
}

/** What an input does under some conditions. Each becomes one rule. */
interface Branch {
    conditions?: Condition[]
    actions: BridgeAction[]
    switchesOff?: boolean
    /** What its actions refer to, besides the presets' scenes. */
    resources?: DesiredResource[]
}

export function branchesOf(action: ButtonAction, input: ButtonInput): Branch[] {
    const { room } = input
    const on = { actions: [switchRoom(room, true)] }
    const off = { actions: [switchRoom(room, false)], switchesOff: true }

    switch (action.kind) {
        case 'none':
            return []
        case 'on':
            return [on]
        case 'off':
            return [off]
        case 'toggle':
            return [
                { ...on, conditions: [roomIsOn(room, false)] },
                { ...off, conditions: [roomIsOn(room, true)] },
            ]
        case 'brighter':
            return [dimBranch(1, input)]
        case 'dimmer':
            return [dimBranch(-1, input)]
        case 'preset':
            return [{ actions: [recallOrSwitchOn(action.presetId, input)] }]
        case 'byTime':
            return slotWindows(action.slots).map(({ slot, conditions }) => ({
                conditions,
                actions: [recallOrSwitchOn(slot.presetId, input)],
            }))
        case 'cycle':
            return cycleBranches(
                action.presetIds.filter((id) => input.scenes.has(id)),
                input,
            )
        case 'allOff':
            return [{ ...allOffBranch(input), switchesOff: true }]
        case 'sleepTimer':
            return [sleepBranch(action.minutes, input)]
    }
}

function recallOrSwitchOn(
    presetId: string | null,
    { scenes, room }: ButtonInput,
): BridgeAction {
    const scene = scenes.get(presetId)
    return scene
        ? { kind: 'recallScene', sceneId: scene.tag }
        : switchRoom(room, true)
}

function dimBranch(sign: 1 | -1, { room, gesture }: ButtonInput): Branch {
    const transitionMs =
        gesture === 'hold' ? HOLD_TRANSITION_MS : DEFAULT_TRANSITION_MS
    return { actions: [dimRoom(room, sign * DIM_STEPS[gesture], transitionMs)] }
}

// A sensor holds the step that comes next.
function cycleBranches(presetIds: string[], input: ButtonInput): Branch[] {
    const { length } = presetIds
    if (length < 2)
        return [{ actions: [recallOrSwitchOn(presetIds[0] ?? null, input)] }]

    const tag = tagFor(input.accessory.id, `c${input.number}`)
    return presetIds.map((presetId, step) => ({
        resources: [sensorFor(tag, length)],
        conditions: [hasStatus(tag, step)],
        actions: [
            recallOrSwitchOn(presetId, input),
            setStatus(tag, (step + 1) % length),
        ],
    }))
}

function allOffBranch({ accessory, layout }: ButtonInput): Branch {
    if (isEveryLight('all', layout))
        return {
            actions: [
                {
                    kind: 'switchGroup',
                    bridgeGroupId: ALL_LIGHTS,
                    on: false,
                },
            ],
        }
    return sceneStage(
        tagFor(accessory.id, OFF_PART),
        actionChanges(ALL_OFF, [], layout),
    )
}

// The room dims a little, which shows that the timer has started.
function sleepBranch(
    minutes: number,
    { accessory, room }: ButtonInput,
): Branch {
    const tag = numbered(tagFor(accessory.id, TIMER_PART))
    return {
        resources: [timerFor(tag, switchRoom(room, false))],
        actions: [
            { kind: 'startTimer', scheduleId: tag, delaySec: minutes * 60 },
            dimRoom(room, -DIM_STEPS.press),
        ],
    }
}
