import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Target } from '../../domain/lights/target'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import {
    selectCanSchedule,
    selectIsReadOnly,
} from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { startSleepTimer } from '../../store/features/schedules/sleepTimer'
import { AppIconButton } from '../controls/AppIconButton'
import { describeTarget } from '../light/describe'
import { SleepTimerDialog } from './SleepTimerDialog'

/** Opens the lengths of a sleep timer for these lights, and starts the chosen one. */
export function SleepTimerButton({
    target,
}: Readonly<{ target: Target }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const dialog = useDisclosure()
    const layout = useAppSelector(selectLayout)
    const canStart = useAppSelector(
        (state) => selectCanSchedule(state) && !selectIsReadOnly(state),
    )
    const title = t('schedules.sleep.titleFor', {
        name: describeTarget(target, layout, t),
    })

    return (
        <>
            <AppIconButton
                icon="timer-outline"
                name={title}
                disabled={!canStart}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <SleepTimerDialog
                    title={title}
                    onChoose={(length) =>
                        void run(startSleepTimer(target, length))
                    }
                    onDismiss={dialog.close}
                />
            )}
        </>
    )
}
