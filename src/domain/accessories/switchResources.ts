import { isEqual, uniqBy, uniqWith } from 'es-toolkit'
import { dimRoom, undoActions } from '../rules/actions'
import { roomIsOn } from '../rules/conditions'
import { ruleFor } from '../rules/resources'
import { tagKeyOf } from '../sync/resolveTags'
import type { Condition, DesiredResource, DesiredRule } from '../sync/resource'
import { numbered, tagFor } from '../sync/tag'
import { presetIdsOfButton } from './buttonActions'
import { branchesOf, type ButtonInput } from './buttonBranches'
import { buttonTrigger, onFirstEvent } from './buttonTriggers'
import { dialRules } from './dialRules'
import { presetScenes, type RuleContext } from './ruleContext'
import {
    BUTTON_GESTURES,
    buttonActionsOf,
    buttonsOn,
    isDimming,
    type ButtonAction,
    type SwitchSetup,
} from './setup'
import { OFF_PART } from './writeOrder'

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
    input: ButtonInput,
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
