import { intersection } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Segments } from '../../components/controls/Segments'
import { ButtonField } from '../../components/form/ButtonField'
import type { Field } from '../../components/form/useField'
import { useLastValue } from '../../components/form/useLastValue'
import { WeekdaysField } from '../../components/form/WeekdaysField'
import type { Weekday } from '../../domain/time/time'
import { shiftDate } from '../../domain/time/wallTime'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useToday } from '../../hooks/useToday'
import { DatesSheet } from './DatesSheet'
import { useFiringTexts } from './useFiringTexts'

const KINDS = ['weekdays', 'dates'] as const

interface Props {
    alarmId: string
    weekdays: Field<Weekday[]>
    /** Null while the alarm goes by its weekdays. */
    dates: Field<string[] | null>
}

/** Chooses an alarm's weekdays, or dates in their place. */
export function DaysField({
    alarmId,
    weekdays,
    dates,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const texts = useFiringTexts()
    const today = useToday()
    const calendar = useDisclosure()
    const lastDates = useLastValue(dates.value) ?? []
    const coming = lastDates.filter((date) => date >= today)

    function changeKind(kind: (typeof KINDS)[number]): void {
        dates.onChange(kind === 'dates' ? lastDates : null)
        if (kind === 'dates' && coming.length === 0) calendar.open()
    }

    function save(picked: string[]): void {
        // Yesterday's firing may have yet to end.
        const kept = intersection(lastDates, [shiftDate(today, -1)])
        dates.onChange([...kept, ...picked])
        calendar.close()
    }

    return (
        <>
            <Segments
                values={KINDS}
                value={dates.value ? 'dates' : 'weekdays'}
                labelOf={(kind) => t(`schedules.dates.${kind}`)}
                onChange={changeKind}
            />
            {dates.value ? (
                <ButtonField
                    label={t('schedules.dates.dates')}
                    text={
                        coming.length > 0
                            ? texts.dates(coming)
                            : t('common.choose')
                    }
                    icon="calendar-month"
                    errorCode={dates.errorCode}
                    onPress={calendar.open}
                />
            ) : (
                <WeekdaysField {...weekdays} />
            )}
            {calendar.isOpen && (
                <DatesSheet
                    alarmId={alarmId}
                    initial={coming}
                    onDone={save}
                    onDismiss={calendar.close}
                />
            )}
        </>
    )
}
