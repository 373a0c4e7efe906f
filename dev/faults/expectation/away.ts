import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns/format'
import { addDays } from 'date-fns/addDays'
import { MINUTE_MS } from '../../fake-bridge/simulation/wallClock'
import { commandFor, isPlug, lightIdsIn } from './actions'
import type { Expectation } from './expectation'
import { sunOn, timeOn } from './firings'

const LOOK = { on: true, bri: 200, ct: 370 }
const OFF = { on: false }

/** For a bedtime of 23:00 or later, at which Berlin is always dark. */
export const expectAway: Expectation = (setup, days) => {
    const { away } = setup.userData
    if (!away?.enabled) return []

    const lightIds = lightIdsIn(away.target, setup).filter(
        (id) =>
            !isPlug(id, setup) && !setup.userData.exemptLightIds.includes(id),
    )
    const isAway = (day: TZDate): boolean => {
        const date = format(day, 'yyyy-MM-dd')
        return (
            away.firstDay <= date &&
            date <= away.lastDay &&
            !away.skippedDays.includes(date)
        )
    }

    return days.filter(isAway).flatMap((day) => {
        const nextDay = addDays(day, 1)
        const startedAt = Math.max(sunOn(day, 'dusk'), timeOn(day, '16:00'))
        const bedtime = timeOn(
            away.bedtime < '12:00' ? nextDay : day,
            away.bedtime,
        )
        const atBedtime = { look: OFF, at: bedtime, toleranceMin: 31 }
        const steps = [
            // Within 45 minutes after sunset, which is half an hour after dusk.
            { look: LOOK, at: startedAt + 52.5 * MINUTE_MS, toleranceMin: 23 },
            atBedtime,
            // So wide a tolerance can be met by another schedule's optional "off".
            { ...atBedtime, isOptional: true },
            { look: OFF, at: bedtime + 90 * MINUTE_MS, toleranceMin: 0.2 },
            ...(isAway(nextDay)
                ? [{ look: OFF, at: sunOn(nextDay, 'dawn'), toleranceMin: 0.2 }]
                : []),
        ]
        return steps.flatMap(({ look, toleranceMin, ...step }) =>
            lightIds.map((id) => ({
                ...commandFor(id, look, 0, setup),
                ...step,
                itemId: away.id,
                startedAt,
                toleranceMs: toleranceMin * MINUTE_MS,
            })),
        )
    })
}
