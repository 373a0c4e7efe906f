import hash from '@emotion/hash'
import { actionChanges } from './action'
import type { Cue, Timing } from './cue'
import type { Zone } from './homeTime'
import { FEW_LAMPS, presetChanges, type Preset } from './preset'
import { dueAt, type Schedule } from './schedule'
import { scheduleCues, timingOf } from './scheduleCues'
import type { Home } from './target'

/** All that the bridge must hold for one preset or schedule: with no cues, nothing. */
export interface Need {
    itemId: string
    cues: Cue[]
    /** Changes whenever the bridge must be looked at again for this item. */
    digest: string
}

export interface ScheduleNeed extends Need {
    schedule: Schedule
    /** Also while the schedule is switched off. */
    timing: Timing
    isBeingDeleted: boolean
}

export interface Surroundings {
    presets: Preset[]
    home: Home
    zone: Zone
}

export function presetNeed(preset: Preset, home: Home): Need {
    const changes = presetChanges(preset, home)
    const cues: Cue[] =
        Object.keys(changes).length > FEW_LAMPS
            ? [{ part: 'main', changes, timing: null }]
            : []
    return { itemId: preset.id, cues, digest: digestOf(cues) }
}

export function scheduleNeed(
    schedule: Schedule,
    isBeingDeleted: boolean,
    { presets, home, zone }: Surroundings,
): ScheduleNeed {
    const changes =
        schedule.enabled && !isBeingDeleted
            ? actionChanges(schedule.action, presets, home)
            : {}
    const cues = scheduleCues(schedule, changes, home.lights, zone)
    return {
        itemId: schedule.id,
        cues,
        digest: digestOf([
            cues,
            schedule.enabled,
            dueAt(schedule),
            isBeingDeleted,
        ]),
        schedule,
        timing: timingOf(schedule, zone),
        isBeingDeleted,
    }
}

function digestOf(value: unknown): string {
    return hash(JSON.stringify(value))
}
