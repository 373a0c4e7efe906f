import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { Segments } from '../../components/controls/Segments'
import type { Field } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import type { LightAction } from '../../domain/presets/action'
import { MAX_FADE_MIN } from '../../domain/schedules/schedule'
import { SunrisePreview } from './SunrisePreview'

const STYLES = ['even', 'sunrise'] as const

interface Props {
    minutes: Field<number>
    isSunrise: Field<boolean>
    action: LightAction | null
    /** The fade starts at the schedule's time, and does not end at it. */
    startsOnTime?: boolean
    maxMinutes?: number
}

export function FadeField({
    minutes,
    isSunrise,
    action,
    startsOnTime = false,
    maxMinutes = MAX_FADE_MIN,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const fadesOut = action?.kind === 'off'
    const hasStyle = minutes.value > 0 && !fadesOut

    return (
        <Panel padded>
            <LabelledSlider
                name={t(fadesOut ? 'schedules.fade.out' : 'schedules.fade.in')}
                value={Math.min(minutes.value, maxMinutes)}
                min={0}
                max={maxMinutes}
                describe={(value) =>
                    value > 0
                        ? t('time.minutes', { minutes: value })
                        : t('schedules.fade.none')
                }
                onChange={minutes.onChange}
            />
            {hasStyle && (
                <Segments
                    values={STYLES}
                    value={isSunrise.value ? 'sunrise' : 'even'}
                    labelOf={(style) => t(`schedules.fade.${style}`)}
                    onChange={(style) => {
                        isSunrise.onChange(style === 'sunrise')
                    }}
                />
            )}
            {minutes.value > 0 && (
                <Muted>
                    {t(
                        startsOnTime
                            ? 'schedules.fade.starts'
                            : 'schedules.fade.ends',
                    )}
                </Muted>
            )}
            {hasStyle && isSunrise.value && action && (
                <SunrisePreview action={action} />
            )}
        </Panel>
    )
}
