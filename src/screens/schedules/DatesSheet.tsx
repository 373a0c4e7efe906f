import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { isEqual, xor } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Calendar, de, en, registerTranslation } from 'react-native-paper-dates'
import { AppButton } from '../../components/controls/AppButton'
import { Sheet } from '../../components/controls/Sheet'
import { useAskToDiscard } from '../../components/form/useAskToDiscard'
import { Muted } from '../../components/layout/Muted'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import { hasDates } from '../../domain/schedules/schedule'
import { sortedDates } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { useToday } from '../../hooks/useToday'
import { selectLanguage } from '../../store/core/preferences/selectors'
import { selectSchedules } from '../../store/core/userData/selectors'

registerTranslation('en', en)
registerTranslation('de', de)

interface Props {
    alarmId: string
    initial: string[]
    onDone: (dates: string[]) => void
    onDismiss: () => void
}

const textOfDay = (day: Date): string => format(day, 'yyyy-MM-dd')

/** A month calendar on which an alarm's dates are picked, beside those of the other alarms. */
export function DatesSheet({
    alarmId,
    initial,
    onDone,
    onDismiss,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const formats = useFormats()
    const askToDiscard = useAskToDiscard()
    const today = parseISO(useToday())
    const language = useAppSelector(selectLanguage)
    const otherDates = useAppSelector(selectSchedules)
        .filter(hasDates)
        .filter(({ id }) => id !== alarmId)
        .flatMap((alarm) => alarm.dates)
    const [dates, setDates] = useState(initial)

    async function dismiss(): Promise<void> {
        if (isEqual(dates, initial) || (await askToDiscard())) onDismiss()
    }

    // The library's days do not tell a screen reader whether they are chosen.
    function renderMark(date: string): ReactElement {
        const isChosen = dates.includes(date)
        return (
            <View
                accessible={isChosen}
                aria-label={
                    isChosen
                        ? t('schedules.dates.chosen', {
                              date: formats.date(date),
                          })
                        : undefined
                }
                style={[
                    styles.dot,
                    otherDates.includes(date) && {
                        backgroundColor: colors.tertiary,
                    },
                ]}
            />
        )
    }

    return (
        <Sheet
            title={t('schedules.dates.dates')}
            onDismiss={() => void dismiss()}
        >
            <Calendar
                mode="multiple"
                locale={language}
                date={today}
                dates={dates.map((date) => parseISO(date))}
                validRange={{ startDate: today }}
                startYear={today.getFullYear() - 1}
                endYear={today.getFullYear() + 1}
                startWeekOnMonday={formats.week[0] === 1}
                dayContent={({ date }) => renderMark(textOfDay(date))}
                onChange={({ datePressed }) => {
                    setDates(sortedDates(xor(dates, [textOfDay(datePressed)])))
                }}
            />
            <View style={styles.foot}>
                {otherDates.length > 0 && (
                    <Muted variant="bodySmall">
                        {t('schedules.dates.others')}
                    </Muted>
                )}
                <AppButton
                    mode="contained"
                    onPress={() => {
                        onDone(dates)
                    }}
                >
                    {t('common.done')}
                </AppButton>
            </View>
        </Sheet>
    )
}

const styles = StyleSheet.create({
    dot: { width: 6, height: 6, marginBottom: 4, borderRadius: 3 },
    foot: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: GAP },
})
