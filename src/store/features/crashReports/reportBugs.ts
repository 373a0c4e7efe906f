import type { Middleware } from '@reduxjs/toolkit'
import { ExpectedError } from '../../../domain/common/appError'
import type { CrashReports } from '../../../services/crashReports'

type ReportBug = (error: unknown) => void

/** Reports each bug once, since one in a poll would come back every two seconds. */
export function createBugReporter(crashReports: CrashReports): ReportBug {
    const reported = new Set<string>()
    return (error) => {
        if (error instanceof ExpectedError || reported.has(String(error)))
            return
        reported.add(String(error))
        crashReports.report(error)
    }
}

/**
 * Reports a bug in any thunk. Screens, the widget and the geofence all catch a
 * thunk's error to tell the owner, so it would never count as unhandled.
 */
export function reportThunkBugs(reportBug: ReportBug): Middleware {
    return () => (next) => (action) => {
        try {
            const result = next(action)
            if (result instanceof Promise) result.catch(reportBug)
            return result
        } catch (error) {
            reportBug(error)
            throw error
        }
    }
}
