import { tzOffset } from '@date-fns/tz/tzOffset'
import { range, takeWhile } from 'es-toolkit'
import { DAY } from './time'

const DAYS_COMPARED = 366

/**
 * The zone itself if it is among the candidates, or else one whose clocks agree with it
 * for the coming year. Zones get renamed, as Europe/Kiev was to Europe/Kyiv, so the most
 * similar name is preferred.
 */
export function equivalentZone(
    name: string,
    candidates: string[],
    now: number,
): string | undefined {
    if (candidates.includes(name)) return name

    const days = range(DAYS_COMPARED).map((day) => new Date(now + day * DAY))
    return [...candidates]
        .sort(
            (a, b) => sharedPrefixLength(name, b) - sharedPrefixLength(name, a),
        )
        .find((other) =>
            days.every((day) => tzOffset(other, day) === tzOffset(name, day)),
        )
}

function sharedPrefixLength(a: string, b: string): number {
    return takeWhile(range(a.length), (index) => a[index] === b[index]).length
}
