import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import {
    comingExceptions,
    comingPauses,
} from '../../domain/schedules/exceptions'
import type { Alarm } from '../../domain/schedules/schedule'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { useRun } from '../../hooks/useRun'
import { selectCalendar } from '../../store/core/bridgeResources/calendar'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectAway } from '../../store/core/userData/selectors'
import { resumeDuringAway } from '../../store/features/away/manage'
import {
    resumeAlarm,
    undoException,
} from '../../store/features/schedules/exceptions'
import type { AppThunk } from '../../store/types'

/** A line on an alarm's card for each skip, move and pause that is not over. */
export function AlarmExceptions({
    alarm,
    now,
}: Readonly<{ alarm: Alarm; now: number }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const calendar = useAppSelector(selectCalendar)
    const away = useAppSelector(selectAway)
    const today = wallTimeAt(now, calendar.zone).date
    const isPausedByAway =
        away?.enabled &&
        away.lastDay >= today &&
        away.pausedAlarmIds.includes(alarm.id)

    return (
        <>
            {comingExceptions(alarm, calendar, now).map(({ date, movedTo }) => (
                <ExceptionLine
                    key={date}
                    text={
                        movedTo
                            ? t('schedules.exception.moved', {
                                  day: formats.day(movedTo.date),
                                  time: formats.time(movedTo.time),
                              })
                            : t('schedules.exception.skipped', {
                                  day: formats.day(date),
                              })
                    }
                    undoLabel={t('schedules.exception.undo')}
                    undo={undoException(alarm.id, date)}
                />
            ))}
            {isPausedByAway && (
                <ExceptionLine
                    text={t('schedules.exception.away', {
                        from: formats.calendarDate(away.firstDay),
                        to: formats.calendarDate(away.lastDay),
                    })}
                    undoLabel={t('schedules.exception.resume')}
                    undo={resumeDuringAway(alarm.id)}
                />
            )}
            {comingPauses(alarm, today).map(({ from, until }) => (
                <ExceptionLine
                    key={`${from}/${until}`}
                    text={t('schedules.exception.paused', {
                        day: formats.day(until),
                    })}
                    undoLabel={t('schedules.exception.resume')}
                    undo={resumeAlarm(alarm.id)}
                />
            ))}
        </>
    )
}

interface LineProps {
    text: string
    undoLabel: string
    undo: AppThunk
}

function ExceptionLine({
    text,
    undoLabel,
    undo,
}: Readonly<LineProps>): ReactElement {
    const { colors } = useTheme()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const color = colors.onSecondaryContainer

    return (
        <View
            style={[
                styles.line,
                { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <Text variant="bodyMedium" style={[styles.text, { color }]}>
                {text}
            </Text>
            <AppButton
                textColor={color}
                disabled={isReadOnly}
                onPress={() => void run(undo)}
            >
                {undoLabel}
            </AppButton>
        </View>
    )
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER,
        paddingRight: 4,
    },
    text: { flex: 1, paddingVertical: 8 },
})
