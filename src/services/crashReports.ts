export interface CrashReports {
    /**
     * Reports unhandled errors from now on, if the build names a place for them.
     * `privateTexts` is asked at each report for the credential, hosts and
     * coordinates to blank.
     */
    start: (privateTexts: () => string[]) => void
    /** For an error that a React error boundary caught. */
    report: (error: unknown) => void
}
