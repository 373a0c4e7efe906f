import type { CrashReports } from '../../src/services/crashReports'

export interface FakeCrashReports extends CrashReports {
    reported: unknown[]
    /** What the app would have blanked in a report sent now. */
    privateTexts: () => string[]
}

export function createFakeCrashReports(): FakeCrashReports {
    const reported: unknown[] = []
    let privateTexts = (): string[] => []

    return {
        start: (next) => {
            privateTexts = next
        },
        report: (error) => {
            reported.push(error)
        },
        reported,
        privateTexts: () => privateTexts(),
    }
}
