export interface Battery {
    /** Whether Android may cut off the app's network in the background. Never on iOS. */
    isOptimized: () => Promise<boolean>
}
