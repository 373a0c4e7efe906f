export type MatchRule<Known, Reading> = (
    known: Known,
    reading: Reading,
) => boolean

/**
 * Finds the known light or group that each reading is about. The rules come
 * surest first, and nothing is matched twice.
 */
export function matchReadings<Known, Reading>(
    known: Known[],
    readings: Reading[],
    rules: MatchRule<Known, Reading>[],
): Map<Reading, Known> {
    const matches = new Map<Reading, Known>()
    let unmatched = known
    for (const rule of rules) {
        for (const reading of readings.filter((each) => !matches.has(each))) {
            const match = unmatched.find((each) => rule(each, reading))
            if (match === undefined) continue
            matches.set(reading, match)
            unmatched = unmatched.filter((each) => each !== match)
        }
    }
    return matches
}
