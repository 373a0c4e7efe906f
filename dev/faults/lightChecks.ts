import { groupBy, pull, sortBy, uniq, windowed } from 'es-toolkit'
import { DAY, MINUTE } from '../../src/domain/time/time'
import type { LoggedLightChange } from '../fake-bridge/simulation/model'
import type { ExpectedDelivery } from './expectation/expectation'
import type { Week } from './week'

/** A fade is shorter by the seconds in which its lights get to their minimum. */
const FADE_TOLERANCE_MS = 8000

// Each of these gives a line for each failure.

/** The lights did all that was expected, once, and nothing else. */
export function didExactly(week: Week, expected: ExpectedDelivery[]): string[] {
    const { missing, unexpected } = match(week, expected)
    return [
        ...missing.map(describeMissing),
        ...unexpected.map(describeUnexpected),
        ...fadesStartFromWhereLightsAre(week),
        ...noFadeStalled(week),
    ]
}

export function didAtLeast(week: Week, expected: ExpectedDelivery[]): string[] {
    return [
        ...match(week, expected).missing.map(describeMissing),
        ...noFadeStalled(week),
    ]
}

/** Each light reached all its old looks or all its new ones, and did nothing that is in neither. */
export function didOldOrNew(
    week: Week,
    old: ExpectedDelivery[],
    next: ExpectedDelivery[],
): string[] {
    const missingLooks = (expected: ExpectedDelivery[]): ExpectedDelivery[] =>
        match(week, expected).missing
    const idsWithoutOld = uniq(missingLooks(old).map(({ lightId }) => lightId))
    return [
        ...missingLooks(next)
            .filter(({ lightId }) => idsWithoutOld.includes(lightId))
            .map(describeMissing),
        ...match(week, [...old, ...next]).unexpected.map(describeUnexpected),
        ...noFadeStalled(week),
    ]
}

function noFadeStalled({ deliveries, isChecked }: Week): string[] {
    const goesOn = (start: LoggedLightChange): boolean =>
        deliveries.some(
            ({ lightId, at, state, transitionMs }) =>
                lightId === start.lightId &&
                at > start.at &&
                at < start.at + MINUTE &&
                (isFade({ transitionMs }) || !state.on),
        )
    return deliveries
        .filter(
            (each) =>
                isStartOfFade(each) && !goesOn(each) && isChecked(each.at),
        )
        .map((start) => `A fade went no further than ${describe(start)}`)
}

/** No lit light is put at its minimum, and no dark one fades in without that. */
function fadesStartFromWhereLightsAre({
    deliveries,
    isChecked,
}: Week): string[] {
    return Object.values(groupBy(deliveries, ({ lightId }) => lightId))
        .flatMap((ofLight) => windowed(ofLight, 2))
        .flatMap(([before, next]) => {
            // Two schedules within seconds of each other can overtake one another.
            if (
                !before ||
                !next ||
                !isChecked(next.at) ||
                next.at - before.at < MINUTE / 2
            )
                return []
            const isWrong = before.state.on
                ? isStartOfFade(next)
                : isFade(next) && next.state.on
            return isWrong
                ? [`A fade began wrongly with ${describe(next)}`]
                : []
        })
}

function isFade({ transitionMs }: { transitionMs: number }): boolean {
    return transitionMs > 2 * FADE_TOLERANCE_MS
}

function isStartOfFade({
    transitionMs,
    state,
}: ExpectedDelivery | LoggedLightChange): boolean {
    return transitionMs === 0 && state.bri === 1
}

/** Pairs each expected delivery with a real one, and gives what is left of both. */
function match(
    { deliveries, isChecked, closedAt }: Week,
    expected: ExpectedDelivery[],
): { missing: ExpectedDelivery[]; unexpected: LoggedLightChange[] } {
    const unexpected = [...deliveries]
    const missing: ExpectedDelivery[] = []
    // An alarm that fired before its last edit can take up to a day to end.
    const mayBeEarlierEnd = ({ at, state }: LoggedLightChange): boolean =>
        !state.on && at < closedAt + DAY
    for (const each of sortBy(expected, [
        ({ isOptional = false }) => isOptional,
        'toleranceMs',
        'at',
    ])) {
        const delivery = unexpected.find((real) => fulfils(real, each))
        if (delivery) pull(unexpected, [delivery])
        else missing.push(each)
    }
    return {
        // A random time can fall after the end of the week, though its usual time does not.
        missing: missing.filter(
            ({ at, startedAt, toleranceMs, isOptional }) =>
                !isOptional &&
                [startedAt, at, at + toleranceMs].every(isChecked),
        ),
        unexpected: unexpected.filter(
            (each) => isChecked(each.at) && !mayBeEarlierEnd(each),
        ),
    }
}

function fulfils(real: LoggedLightChange, expected: ExpectedDelivery): boolean {
    const { on, bri = real.state.bri, ct = real.state.ct } = expected.state
    return (
        real.lightId === expected.lightId &&
        Math.abs(real.at - expected.at) <= expected.toleranceMs &&
        Math.abs(real.transitionMs - expected.transitionMs) <=
            (isFade(expected) ? FADE_TOLERANCE_MS : 0) &&
        real.state.on === on &&
        real.state.bri === bri &&
        real.state.ct === ct
    )
}

function describeMissing(expected: ExpectedDelivery): string {
    return `${expected.itemId} did not send ${describe(expected)}`
}

function describeUnexpected(real: LoggedLightChange): string {
    return `Nobody asked for ${describe(real)}`
}

function describe({
    state,
    transitionMs,
    lightId,
    at,
}: ExpectedDelivery | LoggedLightChange): string {
    return `${JSON.stringify({ ...state, transitionMs })} to light ${lightId} at ${new Date(at).toISOString()}`
}
