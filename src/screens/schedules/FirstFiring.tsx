import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/layout/Notice'
import { useFormats } from '../../components/useFormats'
import { useHomeNow } from '../../components/useHomeNow'
import { useAppSelector } from '../../context/RuntimeProvider'
import { nextFiring } from '../../domain/firing'
import { wallTimeAt } from '../../domain/homeTime'
import type { Alarm } from '../../domain/schedule'
import { leadSec } from '../../domain/scheduleCues'
import { SECOND } from '../../domain/time'
import { selectCalendar } from '../../store/home/calendar'

/** Says when an alarm that is saved now will first fire. */
export function FirstFiring({
    alarm,
}: Readonly<{ alarm: Alarm }>): ReactElement | null {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useHomeNow()
    const calendar = useAppSelector(selectCalendar)
    const first = nextFiring(alarm, calendar, now)
    const lacksLocation =
        alarm.trigger.kind !== 'time' && !calendar.sky?.daylight.hasLocation
    if (first === null || lacksLocation) return null

    const ifSavedEarlier = nextFiring(
        alarm,
        calendar,
        now,
        now - leadSec(alarm) * SECOND,
    )
    const moment = formats.moment(wallTimeAt(first, calendar.zone))
    return (
        <Notice
            icon="alarm"
            text={t(
                ifSavedEarlier === first
                    ? 'schedules.alarm.first'
                    : 'schedules.alarm.fadeBegun',
                { moment },
            )}
        />
    )
}
