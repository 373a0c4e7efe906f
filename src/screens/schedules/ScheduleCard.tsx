import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar, Text, TouchableRipple } from 'react-native-paper'
import { Toggle } from '../../components/controls/Toggle'
import { Panel } from '../../components/layout/Panel'
import { MissingNote } from '../../components/light/MissingNote'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { isSleepTimer } from '../../domain/schedules/sleepTimer'
import { singleTap } from '../../hooks/singleTap'
import { showToast } from '../../hooks/toast'
import { useRun } from '../../hooks/useRun'
import { useScheduleName } from '../../hooks/useScheduleName'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { switchSchedule } from '../../store/features/schedules/manage'
import { AlarmExceptions } from './AlarmExceptions'
import { CardButtons } from './CardButtons'
import { HomeTimeNote } from './HomeTimeNote'
import { ScheduleLook } from './ScheduleLook'
import { ScheduleTime } from './ScheduleTime'
import { StatusLine } from './StatusLine'

export function ScheduleCard({
    view,
    now,
}: Readonly<{ view: ScheduleView; now: number }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const nameOf = useScheduleName()
    const { schedule, firesAt, fading, isBeingDeleted, isPast } = view
    const hasTitle = schedule.name !== undefined || isSleepTimer(schedule)

    function edit(): void {
        router.push({
            pathname: `/${schedule.kind}`,
            params: { id: schedule.id },
        })
    }

    function switchTo(enabled: boolean): void {
        if (schedule.kind === 'event' && isPast) {
            showToast('error', t('invalid.pastTime'))
            edit()
        } else {
            void run(switchSchedule(schedule, enabled))
        }
    }

    return (
        <Panel>
            <TouchableRipple
                role="button"
                disabled={isBeingDeleted}
                onPress={singleTap(edit)}
            >
                <View style={styles.body}>
                    <View style={styles.time}>
                        {hasTitle && (
                            <Text variant="titleMedium">
                                {nameOf(schedule)}
                            </Text>
                        )}
                        <ScheduleTime view={view} now={now} />
                    </View>
                    <ScheduleLook action={schedule.action} />
                    <StatusLine view={view} now={now} />
                    {fading && (
                        <View aria-hidden>
                            <ProgressBar
                                progress={
                                    (now - fading.startsAt) /
                                    (fading.fadeEndsAt - fading.startsAt)
                                }
                            />
                        </View>
                    )}
                    <MissingNote usedBy={{ schedules: [schedule] }} />
                    {schedule.kind === 'timer' && firesAt !== null && (
                        <HomeTimeNote at={firesAt} />
                    )}
                </View>
            </TouchableRipple>
            <View style={styles.toggle}>
                <Toggle
                    name={nameOf(schedule)}
                    value={schedule.enabled && !isPast}
                    disabled={isBeingDeleted || isReadOnly}
                    onChange={switchTo}
                />
            </View>
            {schedule.kind === 'alarm' &&
                schedule.enabled &&
                !isBeingDeleted && (
                    <AlarmExceptions alarm={schedule} now={now} />
                )}
            <CardButtons view={view} now={now} />
        </Panel>
    )
}

const styles = StyleSheet.create({
    body: { gap: 8, padding: GUTTER, paddingBottom: 8 },
    time: { marginRight: 60, gap: 2 },
    toggle: { position: 'absolute', top: 12, right: 8 },
})
