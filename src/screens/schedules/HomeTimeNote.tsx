import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Muted } from '../../components/layout/Muted'
import { useAppSelector } from '../../context/RuntimeProvider'
import { offsetMinAt } from '../../domain/time/wallTime'
import { selectZone } from '../../store/core/bridgeResources/calendar'

/** Says that a time is in the bridge's zone, where that differs from the phone's. */
export function HomeTimeNote({
    at,
}: Readonly<{ at: number }>): ReactElement | null {
    const { t } = useTranslation()
    const zone = useAppSelector(selectZone)
    const phoneZone = useAppSelector((state) => state.phone.zone)
    if (offsetMinAt(at, zone) === offsetMinAt(at, phoneZone)) return null

    const city = zone.name
        .slice(zone.name.lastIndexOf('/') + 1)
        .replaceAll('_', ' ')
    return (
        <Muted variant="bodySmall">{t('schedules.homeTime', { city })}</Muted>
    )
}
