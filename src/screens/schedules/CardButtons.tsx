import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppButton } from '../../components/controls/AppButton'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { EXTENSION_MIN } from '../../domain/schedules/sleepTimer'
import { isConflict } from '../../domain/sync/syncRecord'
import { useBusyRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import {
    skipNextFiring,
    stopFade,
} from '../../store/features/schedules/exceptions'
import { extendSleepTimer } from '../../store/features/schedules/sleepTimer'
import { rewriteItems } from '../../store/sync/syncBridge'
import { AlarmMenu } from './AlarmMenu'

/** What can be done with a schedule as it stands now, without its editor. */
export function CardButtons({
    view,
    now,
}: Readonly<{ view: ScheduleView; now: number }>): ReactElement {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()
    const disabled = useAppSelector(selectIsReadOnly) || isBusy
    const {
        schedule,
        status,
        next,
        fading,
        limitations,
        limitReason,
        isBeingDeleted,
    } = view
    const { id } = schedule

    const buttons = compact([
        isConflict(status) && {
            icon: 'restore',
            label: t(
                status.kind === 'otherPhone'
                    ? 'common.takeBack'
                    : 'schedules.putBack',
            ),
            thunk: rewriteItems([id]),
        },
        limitations.length > 0 &&
            limitReason === 'ruleRefused' && {
                icon: 'refresh',
                label: t('common.retry'),
                thunk: rewriteItems([id]),
            },
        fading && {
            icon: 'stop',
            label: t('schedules.fade.stop'),
            thunk: stopFade(id),
        },
        schedule.kind === 'alarm' &&
            next &&
            !fading && {
                icon: 'debug-step-over',
                label: t('schedules.exception.skip'),
                thunk: skipNextFiring(id),
            },
        schedule.kind === 'timer' &&
            schedule.isSleepTimer &&
            next && {
                icon: 'timer-outline',
                label: t('schedules.sleep.extend', { minutes: EXTENSION_MIN }),
                thunk: extendSleepTimer(schedule),
            },
    ])

    return (
        <View style={styles.buttons}>
            {buttons.map(({ icon, label, thunk }) => (
                <AppButton
                    key={icon}
                    icon={icon}
                    disabled={disabled}
                    onPress={() => void run(thunk)}
                >
                    {label}
                </AppButton>
            ))}
            {schedule.kind === 'alarm' &&
                schedule.enabled &&
                !isConflict(status) && (
                    <AlarmMenu
                        alarm={schedule}
                        next={next}
                        now={now}
                        disabled={disabled || isBeingDeleted}
                    />
                )}
        </View>
    )
}

const styles = StyleSheet.create({
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingHorizontal: 4,
        paddingBottom: 4,
        minHeight: 10,
    },
})
