import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { Segments } from '../../components/controls/Segments'
import type { Field } from '../../components/form/useField'
import { useLastValue } from '../../components/form/useLastValue'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    MAX_SUN_DELAY_MIN,
    type AlarmTrigger,
} from '../../domain/schedules/schedule'
import { MORNING } from '../../domain/schedules/startingPoints'
import { MINUTE } from '../../domain/time/time'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { selectDaylight } from '../../store/core/bridgeResources/calendar'
import { HomeTimeNote } from './HomeTimeNote'
import { LargeTimeField } from './LargeTimeField'

const KINDS = ['time', 'dawn', 'dusk'] as const

/** Chooses a time of day, or dusk or dawn with a delay. */
export function TriggerField({
    value,
    onChange,
}: Readonly<Field<AlarmTrigger>>): ReactElement {
    const { t } = useTranslation()
    const now = useBridgeNow(MINUTE)
    const canFollowSun = useAppSelector(selectDaylight) !== null
    const timeOfDay =
        useLastValue(value.kind === 'time' ? value : null) ?? MORNING
    const lastDelayMin =
        useLastValue(value.kind === 'time' ? null : value.delayMin) ?? 0

    function changeKind(kind: AlarmTrigger['kind']): void {
        onChange(kind === 'time' ? timeOfDay : { kind, delayMin: lastDelayMin })
    }

    return (
        <>
            <Segments
                values={KINDS}
                value={value.kind}
                labelOf={(kind) => t(`schedules.trigger.${kind}`)}
                onChange={changeKind}
            />
            {value.kind === 'time' && (
                <LargeTimeField
                    value={value.time}
                    onChange={(time) => {
                        onChange({ kind: 'time', time })
                    }}
                />
            )}
            <HomeTimeNote at={now} />
            {value.kind !== 'time' && canFollowSun && (
                <Panel padded>
                    <LabelledSlider
                        name={t('schedules.sun.delay')}
                        value={value.delayMin}
                        min={0}
                        max={MAX_SUN_DELAY_MIN}
                        step={5}
                        describe={(minutes) => t('time.minutes', { minutes })}
                        onChange={(delayMin) => {
                            onChange({ kind: value.kind, delayMin })
                        }}
                    />
                </Panel>
            )}
        </>
    )
}
