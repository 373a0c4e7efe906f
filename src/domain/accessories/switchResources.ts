import { isEqual, uniqBy, uniqWith } from 'es-toolkit'
import { ALL_LIGHTS } from '../lights/group'
import { DEFAULT_TRANSITION_MS } from '../lights/light'
import { isEveryLight } from '../lights/target'
import { actionChanges, ALL_OFF } from '../presets/action'
import { dimRoom, setStatus, switchRoom, undoActions } from '../rules/actions'
import { hasStatus, roomIsOn } from '../rules/conditions'
import { ruleFor, sensorFor, timerFor } from '../rules/resources'
import { sceneStage } from '../rules/stage'
import { tagKeyOf } from '../sync/resolveTags'
import type {
    BridgeAction,
    Condition,
    DesiredResource,
    DesiredRule,
    DesiredScene,
} from '../sync/resource'
import { numbered, tagFor, TIMER_PART } from '../sync/tag'
import { presetIdsOfButton } from './buttonActions'
import { buttonTrigger, onFirstEvent } from './buttonTriggers'
import { dialRules } from './dialRules'
import { presetScenes, type RuleContext } from './ruleContext'
import {
    BUTTON_GESTURES,
    buttonActionsOf,
    buttonsOn,
    isDimming,
    type ButtonAction,
    type ButtonGesture,
    type SwitchSetup,
} from './setup'
import { slotWindows } from './timeSlots'
import { OFF_PART } from './writeOrder'

const DIM_STEPS = { press: 30, hold: 56 }

/** A held button repeats each 800 ms, so each step runs into the next. */
const HOLD_TRANSITION_MS = 900

/** One press or hold of one button. */
interface Input extends RuleContext {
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

export function switchResources(
    setup: SwitchSetup,
    context: RuleContext,
): DesiredResource[] {
    const buttons = buttonsOn(context.accessory, setup)
    const scenes = presetScenes(
        buttonActionsOf({ ...setup, buttons }).flatMap(presetIdsOfButton),
        context,
    )
    const ofButtons = buttons.flatMap((button, index) => [
        ...BUTTON_GESTURES.flatMap((gesture, offset) =>
            inputResources(
                button[gesture],
                buttonTrigger(context.accessory, index, button, gesture),
                {
                    ...context,
                    gesture,
                    scenes,
                    number: `${String(index + 1)}${String(offset)}`,
                },
            ),
        ),
        ...(isDimming(button.hold) ? [stopDimmingRule(index, context)] : []),
    ])
    const all = [
        ...scenes.values(),
        ...ofButtons,
        ...dialRules(context),
        resetRule(ofButtons, context),
    ]
    return uniqBy(all, tagKeyOf).filter(
        (each) => each.type !== 'rule' || each.actions.length > 0,
    )
}

function inputResources(
    action: ButtonAction,
    trigger: Condition[],
    input: Input,
): DesiredResource[] {
    return branchesOf(action, input).flatMap(
        ({ conditions = [], actions, switchesOff, resources = [] }, index) => {
            const part = (switchesOff ? OFF_PART : 'p') + input.number
            const tag = numbered(tagFor(input.accessory.id, part), index)
            return [
                ...resources,
                ruleFor(tag, [...trigger, ...conditions], actions),
            ]
        },
    )
}

function branchesOf(action: ButtonAction, input: Input): Branch[] {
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
    { scenes, room }: Input,
): BridgeAction {
    const scene = scenes.get(presetId)
    return scene
        ? { kind: 'recallScene', sceneId: scene.tag }
        : switchRoom(room, true)
}

function dimBranch(sign: 1 | -1, { room, gesture }: Input): Branch {
    const transitionMs =
        gesture === 'hold' ? HOLD_TRANSITION_MS : DEFAULT_TRANSITION_MS
    return { actions: [dimRoom(room, sign * DIM_STEPS[gesture], transitionMs)] }
}

// A sensor holds the step that comes next.
function cycleBranches(presetIds: string[], input: Input): Branch[] {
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

function allOffBranch({ accessory, layout }: Input): Branch {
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
function sleepBranch(minutes: number, { accessory, room }: Input): Branch {
    const tag = numbered(tagFor(accessory.id, TIMER_PART))
    return {
        resources: [timerFor(tag, switchRoom(room, false))],
        actions: [
            { kind: 'startTimer', scheduleId: tag, delaySec: minutes * 60 },
            dimRoom(room, -DIM_STEPS.press),
        ],
    }
}

function stopDimmingRule(
    index: number,
    { accessory, room }: RuleContext,
): DesiredRule {
    return ruleFor(
        numbered(tagFor(accessory.id, 'h'), index),
        onFirstEvent(accessory, index, 'longRelease'),
        [dimRoom(room, 0)],
    )
}

/** When the room goes off, by whatever means, the cycles start again and the sleep timer ends. */
function resetRule(
    resources: DesiredResource[],
    { accessory, room }: RuleContext,
): DesiredRule {
    const started = resources.flatMap((each) =>
        each.type === 'rule' ? each.actions : [],
    )
    return ruleFor(
        numbered(tagFor(accessory.id, 'e')),
        [roomIsOn(room, false)],
        uniqWith(undoActions(started), isEqual),
    )
}
