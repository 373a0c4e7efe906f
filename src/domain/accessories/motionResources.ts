import { mapValues, pick } from 'es-toolkit'
import type { Group } from '../lights/group'
import type { Layout } from '../lights/home'
import { dimRoom, setStatus, switchRoom } from '../rules/actions'
import { becomes, hasStatus, roomIsOn, sensorEquals } from '../rules/conditions'
import { ruleFor, sensorFor, timerFor } from '../rules/resources'
import type {
    BridgeAction,
    Condition,
    DesiredResource,
    DesiredRule,
    DesiredScene,
} from '../sync/resource'
import { numbered, STORED_PART, tagFor, TIMER_PART } from '../sync/tag'
import { presetScenes, type RuleContext } from './ruleContext'
import type { MotionSetup } from './setup'
import { slotWindows } from './timeSlots'

const WARNING_SEC = 30
const WARNING_STEP = -128

/** The values of the sensor that tells whether the room's light is the motion sensor's doing. */
const IDLE = 0
const LIT = 1
const WARNED = 2

/** Any other value of the pause's sensor is the minute, since 1970, at which the pause ends. */
export const NOT_PAUSED = 0

const MOTION_PARTS = {
    phase: 'c1',
    pause: 'q1',
    countdown: `${TIMER_PART}1`,
    pauseTimer: `${TIMER_PART}2`,
    beforeWarning: STORED_PART,
}

export function motionTags(accessoryId: string): typeof MOTION_PARTS {
    return mapValues(MOTION_PARTS, (part) => tagFor(accessoryId, part))
}

/** A motion sensor switches only its room off again, so it must light nothing else. */
function withinRoom(room: Group, layout: Layout): Layout {
    return { ...layout, lights: pick(layout.lights, room.lightIds) }
}

export function motionResources(
    setup: MotionSetup,
    context: RuleContext,
): DesiredResource[] {
    const layout = withinRoom(context.room, context.layout)
    const scenes = presetScenes(
        setup.slots.map(({ presetId }) => presetId),
        { ...context, layout },
    )
    if (scenes.size === 0) return []

    const tags = motionTags(setup.id)
    return [
        ...scenes.values(),
        {
            type: 'scene',
            tag: tags.beforeWarning,
            changes: mapValues(layout.lights, () => ({ on: true })),
        },
        sensorFor(tags.phase, context.room.bridgeGroupId),
        { type: 'sensor', tag: tags.pause },
        timerFor(tags.countdown, setStatus(tags.phase, WARNED)),
        timerFor(tags.pauseTimer, setStatus(tags.pause, NOT_PAUSED)),
        ...endingRules(context),
        ...countdownRules(setup, context),
        ...lightingRules(setup, scenes, context),
    ]
}

// Rules are written in the order of their tags. These have the last letter, so a write that is cut
// off never leaves a sensor that switches on but not off.
function lightingRules(
    { id, slots, darkLevel }: MotionSetup,
    scenes: Map<string | null, DesiredScene>,
    { accessory, room }: RuleContext,
): DesiredRule[] {
    const { presence = '', lightLevel } = accessory.sensorIds
    const tags = motionTags(id)
    const isDark: Condition[] =
        darkLevel === null || lightLevel === undefined
            ? []
            : [
                  {
                      kind: 'sensorBelow',
                      sensorId: lightLevel,
                      attribute: 'lightlevel',
                      value: darkLevel + 1,
                  },
              ]

    return slotWindows(slots).flatMap(({ slot, conditions }, index) => {
        const scene = scenes.get(slot.presetId)
        if (!scene) return []
        return [
            ruleFor(
                numbered(tagFor(id, 'p'), index),
                [
                    ...becomes(presence, 'presence', true),
                    roomIsOn(room, false),
                    hasStatus(tags.pause, NOT_PAUSED),
                    ...isDark,
                    ...conditions,
                ],
                [
                    { kind: 'recallScene', sceneId: scene.tag },
                    setStatus(tags.phase, LIT),
                ],
            ),
        ]
    })
}

/**
 * The countdown starts when the motion ends, when a pause ends, and afresh when another time
 * of day begins. It is a timer, since a rule's own delay is lost when the rule is rewritten.
 */
function countdownRules(
    { id, slots }: MotionSetup,
    { accessory }: RuleContext,
): DesiredRule[] {
    const { presence = '' } = accessory.sensorIds
    const tags = motionTags(id)
    // While motion does nothing, a room that is still lit keeps the minutes from before.
    return slotWindows(slots.filter(({ presetId }) => presetId !== null)).map(
        ({ slot, conditions }, index) =>
            ruleFor(
                numbered(tagFor(id, 'k'), index),
                [
                    sensorEquals(presence, 'presence', false),
                    hasStatus(tags.phase, LIT),
                    hasStatus(tags.pause, NOT_PAUSED),
                    ...conditions,
                ],
                [
                    {
                        kind: 'startTimer',
                        scheduleId: tags.countdown,
                        delaySec: slot.minutes * 60 - WARNING_SEC,
                    },
                ],
            ),
    )
}

function endingRules({ accessory, room }: RuleContext): DesiredRule[] {
    const { phase, pause, countdown, beforeWarning } = motionTags(accessory.id)
    const motion = becomes(accessory.sensorIds.presence ?? '', 'presence', true)
    const isPaused: Condition = {
        kind: 'sensorAbove',
        sensorId: pause,
        attribute: 'status',
        value: NOT_PAUSED,
    }
    const stopCountdown: BridgeAction = {
        kind: 'stopTimer',
        scheduleId: countdown,
    }
    const undoWarning: BridgeAction[] = [
        { kind: 'recallScene', sceneId: beforeWarning },
        setStatus(phase, LIT),
    ]

    const rules: Record<string, [Condition[], BridgeAction[]]> = {
        switchOff: [
            becomes(phase, 'status', WARNED, WARNING_SEC),
            [switchRoom(room, false), setStatus(phase, IDLE)],
        ],
        forgetWhenSwitchedOff: [
            [roomIsOn(room, false)],
            [stopCountdown, setStatus(phase, IDLE)],
        ],
        warn: [
            becomes(phase, 'status', WARNED),
            [
                { kind: 'storeScene', sceneId: beforeWarning },
                dimRoom(room, WARNING_STEP),
            ],
        ],
        keepOn: [[...motion, hasStatus(phase, LIT)], [stopCountdown]],
        undoOnMotion: [[...motion, hasStatus(phase, WARNED)], undoWarning],
        undoOnPause: [[isPaused, hasStatus(phase, WARNED)], undoWarning],
    }
    return Object.values(rules).map(([conditions, actions], index) =>
        ruleFor(
            numbered(tagFor(accessory.id, 'e'), index),
            conditions,
            actions,
        ),
    )
}
