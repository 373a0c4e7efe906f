import { uniq } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useAppSelector } from '../../context/RuntimeProvider'
import { sunEventAt, type Daylight, type SunEvent } from '../../domain/time/sun'
import { MINUTE } from '../../domain/time/time'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useFormats } from '../../hooks/useFormats'
import { useBusyRun } from '../../hooks/useRun'
import {
    selectCalendar,
    selectDaylight,
} from '../../store/core/bridgeResources/calendar'
import { setGeoHomeHere } from '../../store/features/geofence/setup'
import { giveBridgeLocation } from '../../store/features/schedules/manage'

/** Says what dusk and dawn mean. Where the phone or the bridge lacks the location, one tap gives it to both. */
export function SunNotice({
    events,
}: Readonly<{ events: SunEvent[] }>): ReactElement | null {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useBridgeNow(MINUTE)
    const [run, isBusy] = useBusyRun()
    const daylight = useAppSelector(selectDaylight)
    const { zone, sky } = useAppSelector(selectCalendar)
    if (events.length === 0) return null
    if (daylight === null)
        return <Notice tone="error" text={t('schedules.sun.tooOld')} />
    const { hasLocation } = daylight

    async function giveLocation(): Promise<void> {
        const position = sky?.position ?? (await run(setGeoHomeHere()))?.value
        if (position && !hasLocation) await run(giveBridgeLocation(position))
    }

    function meaningOf(event: SunEvent, offsets: Daylight): string {
        const offsetMin = offsets[`${event}OffsetMin`]
        if (offsetMin === 0) return t(`schedules.sun.${event}.at`)
        return t(
            `schedules.sun.${event}.${offsetMin < 0 ? 'before' : 'after'}`,
            {
                span: formats.span(Math.abs(offsetMin) * MINUTE),
            },
        )
    }

    function todayOf(event: SunEvent): string[] {
        if (!sky || !hasLocation) return []
        const today = sunEventAt(event, wallTimeAt(now, zone).date, sky, zone)
        return [
            today === null
                ? t('schedules.sun.polar')
                : t('schedules.sun.today', {
                      time: formats.time(wallTimeAt(today, zone).time),
                  }),
        ]
    }

    const sentences = uniq(
        events.flatMap((event) => [
            meaningOf(event, daylight),
            ...todayOf(event),
        ]),
    )
    if (sky && hasLocation)
        return <Notice icon="weather-sunset" text={sentences.join(' ')} />

    const question = t(
        hasLocation ? 'schedules.sun.noTime' : 'schedules.sun.question',
    )
    return (
        <Notice
            icon="crosshairs-gps"
            text={[...sentences, question].join(' ')}
            action={{
                label: t(sky ? 'schedules.sun.give' : 'geofence.useCurrent'),
                isBusy,
                onPress: () => void giveLocation(),
            }}
        />
    )
}
