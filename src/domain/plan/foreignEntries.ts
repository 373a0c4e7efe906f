import { compact, intersection, pick } from 'es-toolkit'
import { ALL_LIGHTS } from '../lights/group'
import {
    MAX_BRI,
    MIN_BRI,
    pickLights,
    type LightChange,
    type LightChanges,
} from '../lights/light'
import { changesWhere, fitEach } from '../lights/lightChange'
import { targetLights } from '../lights/target'
import type { Calendar, Firing } from '../schedules/firing'
import { timingOfAutomation, type SunTiming } from '../schedules/sunRule'
import { recalledSceneIds } from '../sync/contents'
import type { LightRequest } from '../sync/lightRequest'
import { canFire, keyOf, type Automation } from '../sync/resource'
import { firingInstant, type Timing } from '../sync/timing'
import { sunEventAt } from '../time/sun'
import { MINUTE, SECOND } from '../time/time'
import {
    instantAt,
    shiftDate,
    shiftWallTime,
    wallTimeAt,
    weekdayOf,
    type Zone,
} from '../time/wallTime'
import type { OfficialAutomation } from '../v2/officialAutomation'
import { statesAfter, type PlanEntry } from './planEntry'
import type { PlanInput } from './planInput'
import { targetOfLights } from './selections'

/** The official app does not tell the colours of its wake-ups. */
const WAKE_UP_START: LightChange = {
    on: true,
    bri: MIN_BRI,
    ct: 500,
    transitionMs: 0,
}
const WAKE_UP_END: LightChange = { on: true, bri: MAX_BRI, ct: 366 }

/** The lights that a request reaches, as far as they are known. */
export function lightIdsOfRequest(
    { lightId, bridgeGroupId, sceneId }: LightRequest,
    { layout, scenes }: PlanInput,
): string[] {
    const allIds = Object.keys(layout.lights)
    if (lightId !== null) return intersection([lightId], allIds)

    const group = layout.groups.find(
        (each) => each.bridgeGroupId === bridgeGroupId,
    )
    const members =
        bridgeGroupId === ALL_LIGHTS ? allIds : (group?.lightIds ?? [])
    return intersection(
        members,
        sceneId === null ? allIds : (scenes[sceneId]?.lightIds ?? []),
    )
}

/** Undefined where it only sets something else going, such as a rule. */
export function lightRequestOf(
    automation: Automation,
): LightRequest | undefined {
    if (automation.type === 'schedule') return automation.lightRequest
    const [sceneId] = recalledSceneIds(automation)
    return sceneId === undefined
        ? undefined
        : { lightId: null, bridgeGroupId: ALL_LIGHTS, sceneId, change: {} }
}

/** What a schedule of another app, or of another Evenglow, does on these days. */
export function foreignEntries(
    automation: Automation,
    input: PlanInput,
    dates: string[],
): PlanEntry[] {
    const { calendar, layout, now } = input
    const timing = timingOfAutomation(automation)
    if (timing === null || !canFire(automation)) return []

    const request = lightRequestOf(automation)
    const lightIds = request ? lightIdsOfRequest(request, input) : []
    const changes = request ? changesOf(request, lightIds, input) : {}
    const id = keyOf(automation)
    const shared = {
        source:
            automation.tag === null
                ? { kind: 'otherApp' as const, id, name: automation.name }
                : { kind: 'otherPhone' as const, id, name: null },
        target: lightIds.length > 0 ? targetOfLights(lightIds, layout) : null,
        look: statesAfter(changesWhere(changes, ({ on }) => on !== undefined)),
        randomMs:
            (timing.kind === 'weekly' ? (timing.randomSec ?? 0) : 0) * SECOND,
        isEndOnly: false,
    }
    const transitionMs = request?.change.transitionMs ?? 0
    const fadeMs = transitionMs < MINUTE ? 0 : transitionMs

    return instantsOf(timing, dates, calendar)
        .filter((at) => at >= Math.min(automation.createdAt ?? 0, now))
        .map((at) => ({
            ...shared,
            ...fadeFrom(at, fadeMs, calendar.zone),
            steps: [{ at, changes }],
        }))
}

/** What a wake-up or a go-to-sleep of the official app does on these days. */
export function officialEntries(
    automation: OfficialAutomation,
    { calendar: { zone }, layout, now }: PlanInput,
    dates: string[],
): PlanEntry[] {
    const { id, name, canSwitch } = automation
    const { kind, enabled, time, weekdays, fadeSec, target } = automation
    const lights = targetLights(target, layout)
    const isReadable = kind === 'wakeUp' || kind === 'goToSleep'
    if (!enabled || !isReadable || time === null || lights.length === 0)
        return []

    const fadeMs = fadeSec * SECOND
    const isWakeUp = kind === 'wakeUp'
    const start = fitEach(isWakeUp ? lights : [], () => WAKE_UP_START)
    const main = fitEach(lights, () => ({
        ...(isWakeUp ? WAKE_UP_END : { on: false }),
        transitionMs: fadeMs,
    }))

    // With no weekdays it runs once, when its time next comes.
    const today = wallTimeAt(now, zone)
    const days =
        weekdays.length > 0
            ? dates.filter((date) => weekdays.includes(weekdayOf(date)))
            : [shiftDate(today.date, time < today.time ? 1 : 0)]

    return days
        .flatMap((date) => instantAt({ date, time }, zone) ?? [])
        .map((instant) => (isWakeUp ? instant - fadeMs : instant))
        .map((at) => ({
            ...fadeFrom(at, fadeMs, zone),
            source: { kind: 'officialApp', id, name, canSwitch },
            target,
            look: statesAfter(main),
            steps: [
                { at, changes: start, onlyIfOff: true },
                { at, changes: main },
            ],
            randomMs: 0,
            isEndOnly: false,
        }))
}

function changesOf(
    { sceneId, change }: LightRequest,
    lightIds: string[],
    { layout, scenes }: PlanInput,
): LightChanges {
    return sceneId === null
        ? fitEach(pickLights(layout.lights, lightIds), () => change)
        : pick(scenes[sceneId]?.states ?? {}, lightIds)
}

function fadeFrom(at: number, fadeMs: number, zone: Zone): Firing {
    return {
        date: wallTimeAt(at, zone).date,
        triggeredAt: at,
        startsAt: at,
        at,
        fadeEndsAt: at + fadeMs,
        endsAt: null,
    }
}

function instantsOf(
    timing: Timing | SunTiming,
    dates: string[],
    { zone, sky }: Calendar,
): number[] {
    if (timing.kind === 'byRule') return []
    if (timing.kind === 'once' || timing.kind === 'countdown')
        return compact([firingInstant(timing, zone)])

    const days = dates.filter((date) =>
        timing.weekdays.includes(weekdayOf(date)),
    )
    if (timing.kind === 'weekly') {
        const minutes = Math.round(timing.secondOfDay / 60)
        return days.flatMap(
            (date) =>
                instantAt(
                    shiftWallTime({ date, time: '00:00' }, minutes),
                    zone,
                ) ?? [],
        )
    }
    return days
        .flatMap(
            (date) => (sky && sunEventAt(timing.kind, date, sky, zone)) ?? [],
        )
        .map((at) => at + timing.delaySec * SECOND)
}
