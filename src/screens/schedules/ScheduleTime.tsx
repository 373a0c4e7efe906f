import { clamp } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { CountdownRing } from '../../components/controls/CountdownRing'
import { Muted } from '../../components/layout/Muted'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP } from '../../context/theme'
import { endOf } from '../../domain/schedules/end'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { parseInstant, SECOND, type Weekday } from '../../domain/time/time'
import { wallTimeAt } from '../../domain/time/wallTime'
import { formatCountdown } from '../../hooks/formats'
import { useFormats } from '../../hooks/useFormats'
import { selectZone } from '../../store/core/bridgeResources/calendar'
import { HomeTimeNote } from './HomeTimeNote'
import { useFiringTexts } from './useFiringTexts'

/** The large part of a schedule's card: when it fires. */
export function ScheduleTime({
    view: { schedule, status, firesAt },
    now,
}: Readonly<{ view: ScheduleView; now: number }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const tone = {
        color:
            status.kind === 'active'
                ? colors.onSurface
                : colors.onSurfaceVariant,
    }

    switch (schedule.kind) {
        case 'alarm':
            return (
                <>
                    <Text
                        variant={
                            schedule.trigger.kind === 'time' && !endOf(schedule)
                                ? 'displaySmall'
                                : 'titleLarge'
                        }
                        style={tone}
                    >
                        {formats.trigger(schedule.trigger, endOf(schedule))}
                    </Text>
                    <HomeTimeNote at={firesAt ?? now} />
                    {schedule.dates ? (
                        <ComingDates
                            dates={schedule.dates}
                            today={wallTimeAt(now, zone).date}
                        />
                    ) : (
                        <WeekdayInitials weekdays={schedule.weekdays} />
                    )}
                    {schedule.onlyWhenDark && (
                        <Muted>{t('schedules.alarm.onlyWhenDark')}</Muted>
                    )}
                </>
            )
        case 'event': {
            const at = parseInstant(schedule.at)
            const { date, time } = wallTimeAt(at, zone)
            return (
                <>
                    <Text variant="displaySmall" style={tone}>
                        {formats.time(time)}
                    </Text>
                    <HomeTimeNote at={at} />
                    <Muted variant="labelLarge">{formats.date(date)}</Muted>
                </>
            )
        }
        case 'timer': {
            const { durationSec } = schedule
            const leftSec = clamp(
                Math.floor(((firesAt ?? now) - now) / SECOND),
                0,
                durationSec,
            )
            return (
                <View style={styles.timer}>
                    {firesAt !== null && (
                        <CountdownRing
                            totalSec={durationSec}
                            leftSec={leftSec}
                            size={92}
                        >
                            <Text
                                variant="titleMedium"
                                role="timer"
                                maxFontSizeMultiplier={1.1}
                                style={styles.digits}
                            >
                                {formatCountdown(leftSec)}
                            </Text>
                        </CountdownRing>
                    )}
                    <Text variant="headlineSmall" style={tone}>
                        {formats.span(durationSec * SECOND)}
                    </Text>
                </View>
            )
        }
    }
}

function ComingDates({
    dates,
    today,
}: Readonly<{ dates: string[]; today: string }>): ReactElement | null {
    const texts = useFiringTexts()
    const coming = dates.filter((date) => date >= today)
    return coming.length > 0 ? (
        <Muted variant="labelLarge">{texts.dates(coming)}</Muted>
    ) : null
}

function WeekdayInitials({
    weekdays,
}: Readonly<{ weekdays: Weekday[] }>): ReactElement {
    const { colors } = useTheme()
    const formats = useFormats()
    return (
        <View
            accessible
            aria-label={formats.weekdays(weekdays)}
            style={styles.week}
        >
            {formats.week.map((day) => {
                const look = weekdays.includes(day)
                    ? {
                          color: colors.onPrimaryContainer,
                          backgroundColor: colors.primaryContainer,
                      }
                    : { color: colors.onSurfaceVariant }
                return (
                    <Text
                        key={day}
                        variant="labelMedium"
                        style={[styles.initial, look]}
                    >
                        {formats.weekday(day, 'narrow')}
                    </Text>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    timer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: GAP,
        marginVertical: 4,
    },
    digits: { fontVariant: ['tabular-nums'] },
    week: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginTop: 2 },
    initial: {
        minWidth: 24,
        paddingVertical: 4,
        borderRadius: 12,
        overflow: 'hidden',
        textAlign: 'center',
    },
})
