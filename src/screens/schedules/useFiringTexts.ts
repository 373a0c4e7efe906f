import { compact, uniq } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { ErrorCode } from '../../domain/common/appError'
import type { Firing } from '../../domain/schedules/firing'
import type { Schedule } from '../../domain/schedules/schedule'
import type { Limitation } from '../../domain/schedules/variants'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { selectZone } from '../../store/core/bridgeResources/calendar'

interface FiringTexts {
    /** "Brightens tomorrow from 06:30 to 07:00" */
    next: (schedule: Schedule, firing: Firing, now: number) => string
    /** "Brightening until 07:00" */
    fading: (schedule: Schedule, firing: Firing) => string
    /** "Turns off today at 23:00, in 3 h" */
    end: (endsAt: number, now: number) => string
    limits: (limitations: Limitation[], reason: ErrorCode) => string
    /** "5 dates: Mon, Jan 18 – Fri, Jan 29" */
    dates: (dates: string[]) => string
    coveredUntil: (date: string) => string
}

export function useFiringTexts(): FiringTexts {
    const { t } = useTranslation()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const day = (instant: number): string =>
        formats.day(wallTimeAt(instant, zone).date)
    const time = (instant: number): string =>
        formats.time(wallTimeAt(instant, zone).time)

    const switches = (
        kind: Schedule['action']['kind'],
        at: number,
        now: number,
    ): string =>
        t(`schedules.next.${kind}.atOnce`, {
            day: day(at),
            time: time(at),
            span: formats.span(at - now),
        })

    return {
        next: ({ action }, { startsAt, fadeEndsAt }, now) =>
            startsAt === fadeEndsAt
                ? switches(action.kind, startsAt, now)
                : t(`schedules.next.${action.kind}.fade`, {
                      day: day(startsAt),
                      from: time(startsAt),
                      to: time(fadeEndsAt),
                  }),
        fading: ({ action }, { fadeEndsAt }) =>
            t(`schedules.next.${action.kind}.fading`, {
                time: time(fadeEndsAt),
            }),
        end: (endsAt, now) => switches('off', endsAt, now),
        dates: (dates) =>
            t('schedules.dates.count', {
                count: dates.length,
                dates: uniq(compact([dates[0], dates.at(-1)]))
                    .map(formats.calendarDate)
                    .join(' – '),
            }),
        coveredUntil: (date) =>
            t('schedules.dates.coveredUntil', {
                date: formats.calendarDate(date),
            }),
        limits: (limitations, reason) =>
            [
                t(`errorCode.${reason}`),
                ...limitations.map((each) => t(`schedules.limit.${each}`)),
            ].join(' '),
    }
}
