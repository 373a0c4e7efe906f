import type { ViewStyle } from 'react-native'
import type { TimeSpan } from '../../../domain/plan/lanes'

/** How far into a span an instant lies, from 0 to 1. */
export function shareOf(instant: number, { from, until }: TimeSpan): number {
    return (instant - from) / (until - from)
}

export function percent(share: number): `${number}%` {
    return `${(100 * share).toFixed(3)}%` as `${number}%`
}

/** The style that puts a part of a span in its place. */
export function placeIn(part: TimeSpan, whole: TimeSpan): ViewStyle {
    const left = shareOf(part.from, whole)
    return {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: percent(left),
        width: percent(shareOf(part.until, whole) - left),
    }
}
