import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { MINUTE, MINUTES_PER_DAY } from '../../domain/time/time'
import { useFormats } from '../../hooks/useFormats'
import { selectSkewMs } from '../../store/core/bridgeResources/calendar'
import { Notice } from '../controls/Notice'

/** Warns of a bridge whose clock is wrong, since every alarm and event follows it. */
export function ClockNotice(): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const skewMs = useAppSelector(selectSkewMs)
    const minutes = Math.round(Math.abs(skewMs) / MINUTE)
    const direction = skewMs > 0 ? 'fast' : 'slow'

    return (
        <Notice
            tone="error"
            icon="clock-alert-outline"
            text={
                minutes > MINUTES_PER_DAY
                    ? t('connection.clock.wrongDate')
                    : t(`connection.clock.${direction}`, {
                          span: formats.span(minutes * MINUTE),
                      })
            }
        />
    )
}
