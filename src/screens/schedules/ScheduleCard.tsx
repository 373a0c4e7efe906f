import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { AppButton } from '../../components/AppButton'
import { Panel } from '../../components/layout/Panel'
import { ActionLine } from '../../components/light/ActionLine'
import { showToast } from '../../components/Toasts'
import { Toggle } from '../../components/Toggle'
import { useBusyRun, useRun } from '../../components/useRun'
import { useScheduleName } from '../../components/useScheduleName'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { dueAt } from '../../domain/schedule'
import { selectIsReadOnly } from '../../store/connection/selectors'
import { rewriteSchedules, switchSchedule } from '../../store/schedules/manage'
import type { ScheduleView } from '../../store/schedules/selectors'
import { HomeTimeNote } from './HomeTimeNote'
import { ScheduleTime } from './ScheduleTime'
import { StatusLine } from './StatusLine'

export function ScheduleCard({
    view,
    now,
}: Readonly<{ view: ScheduleView; now: number }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const [runPutBack, isPuttingBack] = useBusyRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const nameOf = useScheduleName()
    const { schedule, status, firesAt, isBeingDeleted } = view
    const isPast = (dueAt(schedule) ?? Infinity) <= now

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
                onPress={edit}
            >
                <View style={styles.body}>
                    <View style={styles.time}>
                        <ScheduleTime view={view} now={now} />
                    </View>
                    <ActionLine action={schedule.action} />
                    <StatusLine view={view} now={now} />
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
            {(status.kind === 'missing' || status.kind === 'changed') && (
                <AppButton
                    icon="restore"
                    disabled={isReadOnly}
                    loading={isPuttingBack}
                    style={styles.putBack}
                    onPress={() =>
                        void runPutBack(rewriteSchedules([schedule.id]))
                    }
                >
                    {t('schedules.putBack')}
                </AppButton>
            )}
        </Panel>
    )
}

const styles = StyleSheet.create({
    body: { gap: 8, padding: GUTTER },
    time: { marginRight: 60, gap: 2 },
    toggle: { position: 'absolute', top: 12, right: 8 },
    putBack: {
        alignSelf: 'flex-end',
        marginTop: -12,
        marginRight: 8,
        marginBottom: 4,
    },
})
