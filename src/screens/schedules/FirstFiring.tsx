import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useAppSelector } from '../../context/RuntimeProvider'
import { nextFiring } from '../../domain/schedules/firing'
import type { Alarm } from '../../domain/schedules/schedule'
import { leadSec } from '../../domain/schedules/steps'
import { SECOND } from '../../domain/time/time'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useFormats } from '../../hooks/useFormats'
import { selectCalendar } from '../../store/core/bridgeResources/calendar'

/** Says when an alarm that is saved now will first fire. */
export function FirstFiring({
    alarm,
}: Readonly<{ alarm: Alarm }>): ReactElement | null {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useBridgeNow()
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
