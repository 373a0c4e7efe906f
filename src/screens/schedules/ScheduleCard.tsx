import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { Toggle } from '../../components/controls/Toggle'
import { Panel } from '../../components/layout/Panel'
import { ActionLine } from '../../components/light/ActionLine'
import { MissingNote } from '../../components/light/MissingNote'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { isConflict } from '../../domain/sync/syncRecord'
import { singleTap } from '../../hooks/singleTap'
import { showToast } from '../../hooks/toast'
import { useBusyRun, useRun } from '../../hooks/useRun'
import { useScheduleName } from '../../hooks/useScheduleName'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { switchSchedule } from '../../store/features/schedules/manage'
import { rewriteItems } from '../../store/sync/syncBridge'
import { BridgeTimeNote } from './BridgeTimeNote'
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
    const { schedule, status, firesAt, isBeingDeleted, isPast } = view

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
                        <ScheduleTime view={view} now={now} />
                    </View>
                    <ActionLine action={schedule.action} />
                    <StatusLine view={view} now={now} />
                    <MissingNote usedBy={{ schedules: [schedule] }} />
                    {schedule.kind === 'timer' && firesAt !== null && (
                        <BridgeTimeNote at={firesAt} />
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
            {isConflict(status) && (
                <AppButton
                    icon="restore"
                    disabled={isReadOnly}
                    loading={isPuttingBack}
                    style={styles.putBack}
                    onPress={() => void runPutBack(rewriteItems([schedule.id]))}
                >
                    {t(
                        status.kind === 'otherPhone'
                            ? 'common.takeBack'
                            : 'schedules.putBack',
                    )}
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
