import { orderBy, pick, uniq, uniqBy } from 'es-toolkit'
import { AWAY_PARTS } from '../away/away'
import type { Activity } from '../geofence/activity'
import type { Target } from '../lights/target'
import { PARTS } from '../schedules/parts'
import { dueAt, type Schedule } from '../schedules/schedule'
import type { RuleRun } from '../sync/lightRequest'
import { keyOf } from '../sync/resource'
import type { Ending } from '../sync/syncRecord'
import { letterOf, MAIN_PART, tagPrefixFor, tagPrefixOf } from '../sync/tag'
import { MINUTE, parseInstant } from '../time/time'
import { shiftDate, wallTimeAt } from '../time/wallTime'
import { lightIdsOfRequest } from './foreignEntries'
import { PLAN_DAYS_BACK, planDay } from './plan'
import { entryKey, type PlanEntry, type PlanSource } from './planEntry'
import type { PlanInput } from './planInput'
import { targetOfLights } from './selections'

/**
 * "switchedOn", "switchedOff" and "ran" have evidence from the bridge, and so has "missed".
 * Of "due", only the plan is known.
 */
type Outcome = 'switchedOn' | 'switchedOff' | 'ran' | 'missed' | 'due'

export type HistoryEntry = { key: string; at: number } & (
    | { kind: Outcome; source: PlanSource; target: Target | null }
    /** A rule that listens to a switch or a motion sensor has fired. */
    | { kind: 'sensor'; name: string; target: Target | null }
    | { kind: 'crossing'; activity: Activity }
)

export interface Evidence {
    /** The owner's alarms and Away, also those that are off by now. */
    sources: PlanSource[]
    /** The timers and events that are over, and how each ended. */
    endings: { schedule: Schedule; ending: Ending }[]
    activity: Activity[]
    /** By tag prefix, when an item was last written. What was due before that is not known. */
    writtenAt: Record<string, number>
}

/** What happened today and in the two days before, the latest first. */
export function historyOf(
    plan: PlanEntry[],
    input: PlanInput,
    { sources, endings, activity, writtenAt }: Evidence,
): HistoryEntry[] {
    const {
        now,
        calendar: { zone },
    } = input
    const { from } = planDay(
        shiftDate(wallTimeAt(now, zone).date, -PLAN_DAYS_BACK),
        zone,
    )

    const runs = input.ruleRuns.flatMap(
        (run) => ofRuleRun(run, sources, input) ?? [],
    )
    const hasRun = ({ source, startsAt, randomMs }: PlanEntry): boolean =>
        runs.some(
            (run) =>
                'source' in run &&
                run.source.id === source.id &&
                Math.abs(run.at - startsAt) <= randomMs + MINUTE,
        )
    const due = plan
        .filter(
            (entry) =>
                entry.at + entry.randomMs <= now &&
                !entry.isEndOnly &&
                !hasRun(entry),
        )
        .filter(
            ({ source, at }) => at >= (writtenAt[tagPrefixFor(source.id)] ?? 0),
        )
        .map((entry): HistoryEntry => ({
            ...pick(entry, ['at', 'source', 'target']),
            key: entryKey(entry),
            kind: 'due',
        }))
    const crossings = activity.map((each): HistoryEntry => ({
        key: each.at + each.crossing,
        at: parseInstant(each.at),
        kind: 'crossing',
        activity: each,
    }))

    // The present minute counts, since `now` may be rounded down.
    const recent = [
        ...runs,
        ...due,
        ...endings.map(ofEnding),
        ...crossings,
    ].filter(({ at }) => at >= from && at < now + MINUTE)
    return uniqBy(orderBy(recent, ['at'], ['desc']), ({ key }) => key)
}

function ofEnding({
    schedule,
    ending,
}: Evidence['endings'][number]): HistoryEntry {
    const outcomes: Record<Ending, Outcome> = {
        done: 'ran',
        missed: 'missed',
        past: 'due',
    }
    const { id, action } = schedule
    return {
        key: id,
        at: dueAt(schedule),
        kind: outcomes[ending],
        source: { kind: 'schedule', id, schedule },
        target: action.kind === 'off' ? action.target : null,
    }
}

function ofRuleRun(
    run: RuleRun,
    sources: PlanSource[],
    input: PlanInput,
): HistoryEntry | null {
    const { ruleId, name, sensorName, at, requests } = run
    const lightIds = uniq(
        requests.flatMap((request) => lightIdsOfRequest(request, input)),
    )
    const shared = {
        key: `${ruleId}@${String(at)}`,
        at,
        target:
            lightIds.length > 0 ? targetOfLights(lightIds, input.layout) : null,
    }

    // One press fires several rules, so a sensor is listed once a minute.
    if (sensorName !== null)
        return {
            ...shared,
            key: `${sensorName}@${String(Math.floor(at / MINUTE))}`,
            kind: 'sensor',
            name: sensorName,
        }
    if (run.tag === null)
        return {
            ...shared,
            kind: 'ran',
            source: { kind: 'otherApp', id: ruleId, name },
        }

    const source = sourceOfTag(tagPrefixOf(run), sources, input)
    const kind = source && outcomeOfPart(letterOf(run), source)
    return source && kind ? { ...shared, kind, source } : null
}

function sourceOfTag(
    prefix: string,
    sources: PlanSource[],
    { foreign }: PlanInput,
): PlanSource | undefined {
    const own = sources.find(({ id }) => tagPrefixFor(id) === prefix)
    if (own) return own

    const automation = foreign.find((each) => tagPrefixOf(each) === prefix)
    return (
        automation && { kind: 'otherPhone', id: keyOf(automation), name: null }
    )
}

/** Undefined for a rule that only prepares or follows up another. */
function outcomeOfPart(
    letter: string,
    source: PlanSource,
): Outcome | undefined {
    const outcomes: Record<string, Outcome> =
        source.kind === 'away'
            ? { [AWAY_PARTS.on]: 'switchedOn', [AWAY_PARTS.off]: 'switchedOff' }
            : { [MAIN_PART]: 'ran', [PARTS.end]: 'switchedOff' }
    return outcomes[letter]
}
