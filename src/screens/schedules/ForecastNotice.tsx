import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useAppSelector } from '../../context/RuntimeProvider'
import { forecast } from '../../domain/schedules/forecast'
import { nextFiring } from '../../domain/schedules/nextFirings'
import type { Schedule } from '../../domain/schedules/schedule'
import { scheduleSyncItem } from '../../domain/schedules/scheduleSyncItem'
import { MINUTE } from '../../domain/time/time'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { selectCalendar } from '../../store/core/bridgeResources/calendar'
import { selectScheduleContext } from '../../store/features/schedules/entries'
import {
    selectCapacityFor,
    selectMaxDates,
} from '../../store/features/schedules/space'
import { useFiringTexts } from './useFiringTexts'

/** Says what a schedule that is saved now will do next, and whether the bridge has space for it. */
export function ForecastNotice({
    schedule,
}: Readonly<{ schedule: Schedule }>): ReactElement {
    const { t } = useTranslation()
    const texts = useFiringTexts()
    const now = useBridgeNow(MINUTE)
    const calendar = useAppSelector(selectCalendar)
    const context = useAppSelector(selectScheduleContext)
    const capacity = useAppSelector((state) =>
        selectCapacityFor(state, schedule.id),
    )
    const maxDates = useAppSelector((state) =>
        selectMaxDates(state, schedule, now),
    )

    const item = scheduleSyncItem(schedule, context, now, maxDates)
    const { variant, reason } = forecast(item, capacity)
    if (!variant) return <Notice tone="error" text={t(`errorCode.${reason}`)} />

    const next = item.errorCode
        ? null
        : nextFiring(variant.schedule, calendar, now)
    return (
        <>
            {next && (
                <Notice
                    icon="alarm"
                    text={texts.next(
                        schedule,
                        { ...next, startsAt: Math.max(now, next.startsAt) },
                        now,
                    )}
                />
            )}
            {item.coveredUntil !== null && (
                <Notice
                    icon="calendar-alert"
                    text={texts.coveredUntil(item.coveredUntil)}
                />
            )}
            {variant.limitations.length > 0 && (
                <Notice
                    tone="error"
                    text={texts.limits(variant.limitations, reason)}
                />
            )}
        </>
    )
}
