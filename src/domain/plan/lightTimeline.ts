import { pick, sortBy } from 'es-toolkit'
import { xyOf } from '../lights/color'
import { between } from '../lights/gamut'
import { MAX_BRI, type LightChange, type LightState } from '../lights/light'
import { hasColor } from '../lights/lightChange'
import type { PlanEntry } from './planEntry'

/** A value on its way from one level to another. */
interface Transition<Value> {
    from: Value
    to: Value
    startsAt: number
    endsAt: number
}

/** How a light goes on from one of its commands. Brightness and colour each take their own time. */
interface Keyframe {
    at: number
    /** 0 is off. */
    bri: Transition<number>
    color: Transition<LightChange>
}

/** In order of time. */
export type LightTimeline = Keyframe[]

const DARK: Keyframe = {
    at: 0,
    bri: { from: 0, to: 0, startsAt: 0, endsAt: 0 },
    color: { from: {}, to: {}, startsAt: 0, endsAt: 0 },
}

/** What the plan does to each light that it names, by light id. Each counts as off at first. */
export function lightTimelines(
    plan: PlanEntry[],
): Record<string, LightTimeline> {
    const timelines: Record<string, LightTimeline> = {}
    for (const { at, changes, onlyIfOff = false } of sortBy(
        plan.flatMap(({ steps }) => steps),
        ['at'],
    )) {
        for (const [id, change] of Object.entries(changes)) {
            const timeline = timelines[id] ?? []
            const last = timeline.at(-1) ?? DARK
            const isOn = last.bri.to > 0
            // A light that is off refuses all but "on".
            const isIgnored = isOn ? onlyIfOff : change.on === undefined
            if (!isIgnored)
                timelines[id] = [...timeline, keyframeAfter(last, change, at)]
        }
    }
    return timelines
}

/** How a light is planned to look. Null before its first command. */
export function plannedStateAt(
    timeline: LightTimeline,
    instant: number,
): LightState | null {
    const keyframe = timeline.findLast(({ at }) => at <= instant)
    if (!keyframe) return null

    const bri = Math.ceil(briAt(keyframe.bri, instant))
    return bri > 0
        ? { ...colorAt(keyframe.color, instant), on: true, bri }
        : { on: false }
}

/** The instants between which a light changes evenly, or not at all. */
export function turningPoints(timeline: LightTimeline): number[] {
    return timeline.flatMap(({ at, bri, color }) => [
        at,
        bri.endsAt,
        color.endsAt,
    ])
}

function keyframeAfter(
    last: Keyframe,
    change: LightChange,
    at: number,
): Keyframe {
    const times = { startsAt: at, endsAt: at + (change.transitionMs ?? 0) }
    const shownBri = briAt(last.bri, at)
    const bri =
        change.on === false ? 0 : (change.bri ?? (last.bri.to || MAX_BRI))
    const keepsBri =
        change.bri === undefined && change.on !== false && bri === last.bri.to
    const color = pick(change, ['xy', 'ct', 'hue', 'sat'])
    const shownColor = shownBri > 0 ? colorAt(last.color, at) : color

    return {
        at,
        bri: keepsBri ? last.bri : { from: shownBri, to: bri, ...times },
        color: hasColor(change)
            ? { from: shownColor, to: color, ...times }
            : last.color,
    }
}

function briAt(transition: Transition<number>, instant: number): number {
    return mix(transition.from, transition.to, shareAt(transition, instant))
}

function colorAt(
    transition: Transition<LightChange>,
    instant: number,
): LightChange {
    const { from, to } = transition
    const share = shareAt(transition, instant)
    const [fromXy, toXy] = [xyOf(from, null), xyOf(to, null)]
    if (share === 1 || !fromXy || !toXy) return to
    if (from.ct && to.ct) return { ct: mix(from.ct, to.ct, share) }
    return { xy: between(fromXy, toXy, share) }
}

function shareAt(
    { startsAt, endsAt }: Transition<unknown>,
    instant: number,
): number {
    return instant >= endsAt ? 1 : (instant - startsAt) / (endsAt - startsAt)
}

function mix(from: number, to: number, share: number): number {
    return share === 1 ? to : from + (to - from) * share
}
