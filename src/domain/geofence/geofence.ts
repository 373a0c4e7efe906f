import type { LightAction } from '../presets/action'
import type { Position } from '../time/sun'
import type { Weekday } from '../time/time'

export const MIN_RADIUS_M = 100
export const MAX_RADIUS_M = 1000

export interface Region extends Position {
    radiusM: number
}

export interface GeoHome extends Region {
    enabled: boolean
}

export interface GeoProfile {
    id: string
    name: string
    enabled: boolean
    weekdays: Weekday[]
    /** "HH:MM" */
    startTime: string
    /** "HH:MM" */
    endTime: string
    onlyAfterDark: boolean
    arrivePresetId: string | null
    leave: LightAction | null
}

/** Changes whenever the region moves or grows. */
export function regionIdOf({ lat, lng, radiusM }: Region): string {
    return [lat, lng, radiusM].join()
}
