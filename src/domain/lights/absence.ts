import { DAY, MINUTE } from '../time/time'

/** A bridge can leave things out of its replies for a while, such as when it starts. */
export const CONFIRM_ABSENCE_MS = 10 * MINUTE
const LONG_GONE_MS = 30 * DAY

/** Something that the bridge used to list, and no longer does. */
export interface Absence {
    since: number
    /** It was still absent in a reading ten minutes later. Until then, schedules keep it. */
    isConfirmed: boolean
}

/** The absence after one more reading in which the thing was not listed. */
export function stillAbsent(before: Absence | null, now: number): Absence {
    if (before === null) return { since: now, isConfirmed: false }
    const isConfirmed =
        before.isConfirmed || now - before.since >= CONFIRM_ABSENCE_MS
    return { since: before.since, isConfirmed }
}

export function isLongGone(
    { absence }: { absence: Absence | null },
    now: number,
): boolean {
    return absence !== null && now - absence.since >= LONG_GONE_MS
}

/** When the last of these went absent. Null if there are none, or one is still listed. */
export function allAbsentSince(
    known: { absence: Absence | null }[],
): number | null {
    const instants = known.flatMap(({ absence }) => absence?.since ?? [])
    return known.length > 0 && instants.length === known.length
        ? Math.max(...instants)
        : null
}
