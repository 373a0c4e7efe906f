import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useAsk } from '../../components/controls/Questions'
import { useFormats } from '../../hooks/useFormats'
import { useBusyRun } from '../../hooks/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import { wallTimeAt } from '../../domain/time/wallTime'
import { sunEventAt, type Position, type SunEvent } from '../../domain/time/sun'
import { setGeoHomeHere } from '../../store/features/geofence/setup'
import {
    selectCalendar,
    selectDaylight,
} from '../../store/core/bridgeResources/calendar'
import { giveBridgeLocation } from '../../store/features/schedules/manage'

/** Shows today's dusk or dawn, or else the next step towards knowing it. */
export function SunNotice({
    event,
    now,
}: Readonly<{ event: SunEvent; now: number }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const ask = useAsk()
    const [run, isBusy] = useBusyRun()
    const daylight = useAppSelector(selectDaylight)
    const { zone, sky } = useAppSelector(selectCalendar)

    async function askToGiveLocation(position: Position): Promise<void> {
        const question = {
            title: t('schedules.sun.giveTitle'),
            text: t('schedules.sun.giveText'),
            yes: t('schedules.sun.giveYes'),
        }
        if (await ask(question)) await run(giveBridgeLocation(position))
    }

    if (daylight === null)
        return <Notice tone="error" text={t('schedules.sun.tooOld')} />
    if (sky === null) {
        return (
            <Notice
                icon="crosshairs-gps"
                text={t(
                    daylight.hasLocation
                        ? 'schedules.sun.noTime'
                        : 'schedules.sun.noHome',
                )}
                action={{
                    label: t('geofence.useCurrent'),
                    isBusy,
                    onPress: () => void run(setGeoHomeHere()),
                }}
            />
        )
    }
    if (!daylight.hasLocation) {
        return (
            <Notice
                tone="error"
                text={t('errorCode.noSunLocation')}
                action={{
                    label: t('schedules.sun.give'),
                    isBusy,
                    onPress: () => void askToGiveLocation(sky.position),
                }}
            />
        )
    }

    const today = sunEventAt(event, wallTimeAt(now, zone).date, sky, zone)
    const text =
        today === null
            ? t('schedules.sun.polar')
            : t(`schedules.sun.today.${event}`, {
                  time: formats.time(wallTimeAt(today, zone).time),
              })
    return (
        <Notice
            icon={
                event === 'dawn' ? 'weather-sunset-up' : 'weather-sunset-down'
            }
            text={text}
        />
    )
}
