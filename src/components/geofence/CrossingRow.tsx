import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Activity } from '../../domain/geofence/activity'
import { parseInstant } from '../../domain/time/time'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { selectZone } from '../../store/core/bridgeResources/calendar'
import { Row } from '../layout/Row'
import { CROSSING_ICONS, describeOutcome } from './describeOutcome'

/** An arrival or a departure, and what came of it. */
export function CrossingRow({
    activity: { at, crossing, outcome },
}: Readonly<{ activity: Activity }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const { date, time } = wallTimeAt(
        parseInstant(at),
        useAppSelector(selectZone),
    )

    return (
        <Row
            title={t(`geofence.crossed.${crossing}`, {
                day: formats.day(date),
                time: formats.time(time),
            })}
            detail={describeOutcome(outcome, t)}
            leading={
                outcome.kind === 'failed'
                    ? 'alert-circle-outline'
                    : CROSSING_ICONS[crossing]
            }
        />
    )
}
