export interface CrashReports {
    /**
     * Reports unhandled errors from now on, if the build has a Sentry DSN.
     * `privateTexts` is called for each report, and returns the credential, hosts and
     * coordinates to redact.
     */
    start: (privateTexts: () => string[]) => void
    /** For a bug that was caught, by an error boundary or in a thunk or listener. */
    report: (error: unknown) => void
}
