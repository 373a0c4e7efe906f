import { chunk, mapValues } from 'es-toolkit'
import { MAX_ACTIONS_PER_RULE, setLights, setStatus } from '../rules/actions'
import { whenSetTo } from '../rules/conditions'
import { ruleFor, sensorFor } from '../rules/resources'
import { delayedStage, NO_STAGE, sceneStage, type Stage } from '../rules/stage'
import type { BridgeAction, Condition, DesiredResource } from '../sync/resource'
import { MAIN_PART, numbered, STORED_PART, tagFor } from '../sync/tag'
import { daylightCheckOf } from './daylightCheck'
import { hasEndRule } from './end'
import { endStage } from './endResources'
import { fallingIds, type Fade } from './fade'
import { PARTS, TIMERS, type PlanContext } from './parts'
import { getsRule } from './ruleBudget'
import type { Schedule } from './schedule'
import { leadSec } from './timings'
import { triggerOf } from './trigger'

/**
 * A schedule as rules that act on a trigger. First one rule for each light puts it at its
 * minimum if it is off. Then the main rule recalls the look, and starts a timer for each
 * later step. Without `checksLights`, one rule puts all the lights at their minimum.
 */
export function ruleResources(
    schedule: Schedule,
    fade: Fade,
    context: PlanContext,
    { checksLights }: { checksLights: boolean },
): DesiredResource[] {
    const tag = (part: string): string => tagFor(schedule.id, part)
    const isAlarm = schedule.kind === 'alarm'
    const trigger = triggerOf(schedule, fade, context)
    const daylight = daylightCheckOf(schedule, context)
    const colors = delayedStage(
        colorStage(schedule, fade, context),
        tag(TIMERS.colors),
        fade.colorsAfterSec,
    )
    // A timer or an event switches its plugs by its own schedule.
    const plugs = isAlarm
        ? delayedStage(
              sceneStage(tag(PARTS.plugs), fade.plugs),
              tag(TIMERS.plugs),
              fade.lengthSec,
          )
        : NO_STAGE
    const end = endStage(
        schedule,
        fade,
        [...colors.actions, ...plugs.actions],
        context,
    )
    const stages = [
        storeStage(tag(STORED_PART), fade),
        sceneStage(tag(isAlarm ? MAIN_PART : PARTS.fade), fade.main),
        colors,
        plugs,
        end,
    ]
    const mainDelaySec =
        (schedule.fadeMin ?? 0) * 60 + leadSec(schedule) - fade.lengthSec
    // An end that comes before the main rule must still switch the started lights off.
    const markStarted = hasEndRule(schedule) ? end.actions : []
    const start = checksLights ? startEach : startAll

    return [
        ...trigger.resources,
        ...daylight.resources,
        ...stages.flatMap(({ resources }) => resources),
        ruleFor(
            trigger.usesSensor ? numbered(tag(MAIN_PART)) : tag(MAIN_PART),
            [...trigger.after(mainDelaySec), ...daylight.mainConditions],
            stages.flatMap(({ actions }) => actions),
        ),
        ...start(
            tag(PARTS.start),
            fade,
            [...trigger.after(0), ...daylight.startConditions],
            markStarted,
        ),
    ]
}

function startEach(
    tag: string,
    { start }: Fade,
    conditions: Condition[],
    moreActions: BridgeAction[],
): DesiredResource[] {
    return Object.entries(start).map(([lightId, change], index) =>
        ruleFor(
            numbered(tag, index),
            [...conditions, { kind: 'lightIsOn', lightId, value: false }],
            [{ kind: 'setLight', lightId, change }, ...moreActions],
        ),
    )
}

function startAll(
    tag: string,
    { start }: Fade,
    conditions: Condition[],
    moreActions: BridgeAction[],
): DesiredResource[] {
    const { resources, actions } = sceneStage(tag, start)
    return [
        ...resources,
        ruleFor(`${tag}0`, conditions, [...actions, ...moreActions]),
    ]
}

// A light reads as off as soon as it starts to fade out. So the bridge first stores which
// are on, for Stop to know which it may keep on.
function storeStage(tag: string, fade: Fade): Stage {
    if (fallingIds(fade).length === 0) return NO_STAGE
    const changes = mapValues(fade.main, () => ({ on: false }))
    return {
        resources: [{ type: 'scene', tag, changes }],
        actions: [{ kind: 'storeScene', sceneId: tag }],
    }
}

// A scene also lights what someone has switched off since the start, and a sunrise turns
// minutes after that. So a rule sends its colours.
function colorStage(
    schedule: Schedule,
    { colors }: Fade,
    context: PlanContext,
): Stage {
    const tag = tagFor(schedule.id, PARTS.colors)
    const actionLists = chunk(setLights(colors), MAX_ACTIONS_PER_RULE)
    if (!getsRule('sunrise', schedule, context) || actionLists.length === 0)
        return sceneStage(
            tag,
            mapValues(colors, (color) => ({ on: true, ...color })),
        )

    const rules = actionLists.map((actions, index) =>
        ruleFor(numbered(tag, index), whenSetTo(tag, 1), actions),
    )
    return {
        resources: [sensorFor(tag, colors), ...rules],
        actions: [setStatus(tag, 1)],
    }
}
