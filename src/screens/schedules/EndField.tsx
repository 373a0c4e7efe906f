import { union } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '../../components/form/PickerField'
import { SelectField } from '../../components/form/SelectField'
import type { Field } from '../../components/form/useField'
import { useLastValue } from '../../components/form/useLastValue'
import type { AlarmEnd } from '../../domain/schedules/schedule'
import { MINUTE } from '../../domain/time/time'
import { useFormats } from '../../hooks/useFormats'

const KINDS = ['none', 'after', 'time', 'dawn', 'dusk'] as const
const LENGTHS_MIN = [
    5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480, 720,
]

/** Chooses when an alarm's lights go off again. */
export function EndField({
    value,
    errorCode,
    onChange,
}: Readonly<Field<AlarmEnd | null>>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const minutes =
        useLastValue(value?.kind === 'after' ? value.minutes : null) ?? 60
    const time =
        useLastValue(value?.kind === 'time' ? value.time : null) ?? '23:00'

    function changeKind(kind: (typeof KINDS)[number]): void {
        if (kind === 'none') onChange(null)
        else if (kind === 'after') onChange({ kind, minutes })
        else onChange(kind === 'time' ? { kind, time } : { kind })
    }

    return (
        <>
            <SelectField
                label={t('schedules.end.label')}
                choices={KINDS.map((kind) => ({
                    value: kind,
                    label: t(`schedules.end.kind.${kind}`),
                }))}
                value={value?.kind ?? 'none'}
                errorCode={errorCode}
                onChange={changeKind}
            />
            {value?.kind === 'after' && (
                <SelectField
                    label={t('schedules.end.after')}
                    choices={union(LENGTHS_MIN, [minutes]).map((length) => ({
                        value: String(length),
                        label: formats.span(length * MINUTE),
                    }))}
                    value={String(minutes)}
                    onChange={(length) => {
                        onChange({ kind: 'after', minutes: Number(length) })
                    }}
                />
            )}
            {value?.kind === 'time' && (
                <PickerField
                    mode="time"
                    label={t('schedules.end.at')}
                    value={time}
                    onChange={(picked) => {
                        onChange({ kind: 'time', time: picked })
                    }}
                />
            )}
        </>
    )
}
