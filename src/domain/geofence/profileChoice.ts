import type { LightAction } from '../presets/action'
import { minutesOf, shiftWeekday, type Weekday } from '../time/time'
import type { GeoProfile } from './geofence'

export const CROSSINGS = ['arrive', 'leave'] as const
export type Crossing = (typeof CROSSINGS)[number]

export interface Moment {
    weekday: Weekday
    /** "HH:MM" */
    time: string
    isDark: boolean
}

/** The first enabled profile that covers the moment. */
export function pickProfile(
    profiles: GeoProfile[],
    moment: Moment,
): GeoProfile | undefined {
    return profiles.find(
        (profile) =>
            profile.enabled &&
            (moment.isDark || !profile.onlyAfterDark) &&
            covers(profile, moment),
    )
}

export function actionOf(
    { arrivePresetId, leave }: GeoProfile,
    crossing: Crossing,
): LightAction | null {
    if (crossing === 'leave') return leave
    return arrivePresetId === null
        ? null
        : { kind: 'preset', presetId: arrivePresetId }
}

export function actionsOf(profile: GeoProfile): LightAction[] {
    return CROSSINGS.flatMap((crossing) => actionOf(profile, crossing) ?? [])
}

// A window includes its start but not its end, and belongs to the day on which it starts.
function covers(
    { weekdays, startTime, endTime }: GeoProfile,
    { weekday, time }: Moment,
): boolean {
    const [start, end, now] = [
        minutesOf(startTime),
        minutesOf(endTime),
        minutesOf(time),
    ]
    const startsToday = weekdays.includes(weekday)
    if (start === end) return startsToday
    if (start < end) return startsToday && now >= start && now < end

    const startedYesterday = weekdays.includes(shiftWeekday(weekday, -1))
    return (startsToday && now >= start) || (startedYesterday && now < end)
}
