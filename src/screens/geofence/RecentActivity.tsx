import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
    CROSSING_ICONS,
    describeOutcome,
} from '../../components/geofence/describeOutcome'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { parseInstant } from '../../domain/time/time'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { selectZone } from '../../store/core/bridgeResources/calendar'

export function RecentActivity(): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const activity = useAppSelector((state) => state.saved.presence.activity)

    return (
        <>
            <Heading>{t('geofence.activity')}</Heading>
            <Panel padded={activity.length === 0}>
                {activity.length === 0 && (
                    <Muted>{t('geofence.noActivity')}</Muted>
                )}
                {activity.map(({ at, crossing, outcome }) => (
                    <Row
                        key={at + crossing}
                        title={describeOutcome(outcome, t)}
                        detail={t(`geofence.crossed.${crossing}`, {
                            moment: formats.moment(
                                wallTimeAt(parseInstant(at), zone),
                            ),
                        })}
                        leading={
                            outcome.kind === 'failed'
                                ? 'alert-circle-outline'
                                : CROSSING_ICONS[crossing]
                        }
                    />
                ))}
            </Panel>
        </>
    )
}
