import { isEmptyObject } from 'es-toolkit'
import type { LightChanges, LightStates } from '../lights/light'
import { stateAfter } from '../lights/lightChange'
import type { Target } from '../lights/target'
import type { Firing } from '../schedules/firing'
import type { Schedule } from '../schedules/schedule'

/** What makes the lights change. */
export type PlanSource =
    | { kind: 'schedule'; id: string; schedule: Schedule }
    | { kind: 'away'; id: string }
    | { kind: 'otherApp' | 'otherPhone'; id: string; name: string | null }
    | {
          kind: 'officialApp'
          id: string
          name: string | null
          canSwitch: boolean
      }

/** What the bridge sends at one time. */
export interface PlanStep {
    at: number
    changes: LightChanges
    /** It reaches only the lights that are off. */
    onlyIfOff?: boolean
}

/** One firing, with what it does to the lights. Its instants are on the bridge's clock. */
export interface PlanEntry extends Firing {
    source: PlanSource
    /** Null where it is not known which lights it changes. */
    target: Target | null
    /** How its lights are once the fade is over. Empty where that is not known. */
    look: LightStates
    steps: PlanStep[]
    /** The bridge may act up to this much earlier or later. */
    randomMs: number
    /** It reached the bridge after its fade, so only its end takes place. */
    isEndOnly: boolean
}

export function entryKey({ source, date }: PlanEntry): string {
    return `${source.id}/${date}`
}

export function isOwnSource({ kind }: PlanSource): boolean {
    return kind === 'schedule' || kind === 'away'
}

/** Whether any part of the firing lies at or after `from`, and before `until`. */
export function liesBetween(
    { startsAt, fadeEndsAt, endsAt }: Firing,
    from: number,
    until: number,
): boolean {
    return startsAt < until && (endsAt ?? fadeEndsAt) >= from
}

/** Whether its end is all that it does from an instant on. */
export function onlyEndsFrom(
    { isEndOnly, fadeEndsAt }: PlanEntry,
    from: number,
): boolean {
    return isEndOnly || fadeEndsAt < from
}

export function litIdsOf({ look }: PlanEntry): string[] {
    return Object.keys(look).filter((id) => look[id]?.on)
}

export function powerOf(entry: PlanEntry): 'on' | 'off' | 'unknown' {
    if (isEmptyObject(entry.look)) return 'unknown'
    return litIdsOf(entry).length > 0 ? 'on' : 'off'
}

/** Only the owner's own schedules know of skips. */
export function canSkip(
    { source, fadeEndsAt }: PlanEntry,
    now: number,
): boolean {
    return isOwnSource(source) && fadeEndsAt > now
}

/** An automation of the official app cannot be skipped, only switched off for all its days. */
export function canSwitchOff(
    { source, startsAt }: PlanEntry,
    now: number,
): boolean {
    return source.kind === 'officialApp' && source.canSwitch && startsAt > now
}

/** The states that these changes leave behind, one after the other. */
export function statesAfter(...changeLists: LightChanges[]): LightStates {
    const look: LightStates = {}
    for (const [id, change] of changeLists.flatMap((changes) =>
        Object.entries(changes),
    ))
        look[id] = stateAfter(look[id] ?? { on: false }, change)
    return look
}
