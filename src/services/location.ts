import type { Region } from '../domain/geofence/geofence'
import type { Position } from '../domain/time/sun'

/** Only "granted" lets the phone watch a region. */
export type LocationAccess =
    | 'granted'
    /** The phone has not asked yet. */
    | 'undecided'
    /** Allowed while the app is open, but not "always". */
    | 'foregroundOnly'
    | 'denied'
    /** Allowed, but with precise location off. */
    | 'approximate'
    /** Location is off for the whole phone. */
    | 'switchedOff'

export type RegionSide = 'inside' | 'outside'

/** `regionId` comes from `regionIdOf`. It may name a region that has been replaced since. */
export type ReportHandler = (
    side: RegionSide,
    regionId: string,
) => Promise<void>

export interface Location {
    access: () => Promise<LocationAccess>
    /** Asks only for what `position` needs. */
    requestForegroundAccess: () => Promise<LocationAccess>
    /** Asks for foreground access, then for background access. */
    requestAccess: () => Promise<LocationAccess>
    /** Has no time limit: with no signal, it may never end. */
    position: () => Promise<Position>
    /** Replaces the region watched so far. Watching outlasts the app's process. */
    watch: (region: Region) => Promise<void>
    /** How long ago the phone was started, including the time that it slept. */
    uptimeMs: () => Promise<number>
    /** True on Android. After a restart, iOS reports only if the side has changed. */
    reportsAfterEveryRestart: boolean
    /** Safe without access, and when nothing is watched. */
    unwatch: () => Promise<void>
    /**
     * Call this synchronously from the entry point: the phone stops watching
     * if a report finds no handler. A report comes at each crossing, but also
     * after `watch` and at every start. The app stays alive until the handler
     * ends, or the platform's time runs out.
     */
    onReport: (handler: ReportHandler) => void
}
