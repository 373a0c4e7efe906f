import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import type { Target } from '../../domain/lights/target'
import type { Timer } from '../../domain/schedules/schedule'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { EXTENSION_MIN } from '../../domain/schedules/sleepTimer'
import { needsAttention } from '../../domain/sync/syncRecord'
import { SECOND } from '../../domain/time/time'
import { formatCountdown } from '../../hooks/formats'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { deleteSchedule } from '../../store/features/schedules/manage'
import { selectScheduleView } from '../../store/features/schedules/selectors'
import {
    extendSleepTimer,
    selectSleepTimer,
} from '../../store/features/schedules/sleepTimer'
import { AppButton } from '../controls/AppButton'

/** The sleep timer that runs for these lights, if one does, at the foot of a row or a card. */
export function SleepTimerCountdown({
    target,
}: Readonly<{ target: Target }>): ReactElement | null {
    const timer = useAppSelector((state) => selectSleepTimer(state, target))
    return timer ? <Countdown timer={timer} /> : null
}

// A component of its own, so that only a row with a timer renders each second.
function Countdown({ timer }: Readonly<{ timer: Timer }>): ReactElement | null {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const run = useRun()
    const now = useBridgeNow()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const view = useAppSelector((state) =>
        selectScheduleView(state, timer.id, now),
    )
    if (!view) return null

    function describe({
        status,
        firesAt,
        isBeingDeleted,
    }: ScheduleView): string {
        if (status.kind === 'failed')
            return t(
                `schedules.sleep.${isBeingDeleted ? 'notCancelled' : 'notSet'}`,
                { reason: t(`errorCode.${status.errorCode}`) },
            )
        if (status.kind !== 'active')
            return t(`schedules.status.${status.kind}`)
        const leftSec = Math.floor(((firesAt ?? now) - now) / SECOND)
        return t('schedules.sleep.left', { time: formatCountdown(leftSec) })
    }

    const [backgroundColor, color] = needsAttention(view.status)
        ? [colors.errorContainer, colors.onErrorContainer]
        : [colors.secondaryContainer, colors.onSecondaryContainer]

    return (
        <View style={[styles.row, { backgroundColor }]}>
            <Text
                variant="bodyMedium"
                role="timer"
                style={[styles.text, { color }]}
            >
                {describe(view)}
            </Text>
            <View style={styles.buttons}>
                <AppButton
                    textColor={color}
                    disabled={isReadOnly}
                    onPress={() => void run(deleteSchedule(timer.id))}
                >
                    {t('common.cancel')}
                </AppButton>
                <AppButton
                    textColor={color}
                    disabled={isReadOnly || view.isBeingDeleted}
                    onPress={() => void run(extendSleepTimer(timer))}
                >
                    {t('schedules.sleep.extend', { minutes: EXTENSION_MIN })}
                </AppButton>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        margin: 6,
        marginTop: 0,
        paddingLeft: GUTTER,
        paddingRight: 4,
        borderRadius: 16,
    },
    text: {
        flexGrow: 1,
        flexShrink: 1,
        paddingVertical: 8,
        fontVariant: ['tabular-nums'],
    },
    buttons: { flexDirection: 'row' },
})
