import { pull, sortBy, uniq } from 'es-toolkit'
import { MINUTE } from '../../src/domain/time/time'
import type { LoggedLightChange } from '../fake-bridge/simulation/model'
import type { ExpectedDelivery } from './expectation/expectation'
import type { Week } from './week'

// Each of these gives a line for each failure.

/** The lights did all that was expected, once, and nothing else. */
export function didExactly(week: Week, expected: ExpectedDelivery[]): string[] {
    const { missing, unexpected } = match(week, expected)
    return [
        ...missing.map(describeMissing),
        ...unexpected.map(describeUnexpected),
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
        match(week, expected).missing.filter(
            (each) => !isStartOfFade(each) && !each.isRepeat,
        )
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
            ({ lightId, at, transitionMs }) =>
                lightId === start.lightId &&
                at > start.at &&
                at < start.at + MINUTE &&
                transitionMs >= MINUTE,
        )
    return deliveries
        .filter(
            (each) =>
                isStartOfFade(each) && !goesOn(each) && isChecked(each.at),
        )
        .map((start) => `A fade went no further than ${describe(start)}`)
}

function isStartOfFade({
    transitionMs,
    state,
}: ExpectedDelivery | LoggedLightChange): boolean {
    return transitionMs === 0 && state.bri === 1
}

/** Pairs each expected delivery with a real one, and gives what is left of both. */
function match(
    { deliveries, isChecked }: Week,
    expected: ExpectedDelivery[],
): { missing: ExpectedDelivery[]; unexpected: LoggedLightChange[] } {
    const unexpected = [...deliveries]
    const missing: ExpectedDelivery[] = []
    for (const each of sortBy(expected, [
        ({ isRepeat = false }) => isRepeat,
        'toleranceMs',
        'at',
    ])) {
        const delivery = unexpected.find((real) => fulfils(real, each))
        if (delivery) pull(unexpected, [delivery])
        else missing.push(each)
    }
    return {
        missing: missing.filter(({ at }) => isChecked(at)),
        unexpected: unexpected.filter(({ at }) => isChecked(at)),
    }
}

function fulfils(real: LoggedLightChange, expected: ExpectedDelivery): boolean {
    const { on, bri = real.state.bri, ct = real.state.ct } = expected.state
    return (
        real.lightId === expected.lightId &&
        Math.abs(real.at - expected.at) <= expected.toleranceMs &&
        real.transitionMs === expected.transitionMs &&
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
