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
import { describeTarget } from '../light/describe'
import { SleepTimerDialog } from './SleepTimerDialog'

interface SleepTimerDialogControl {
    title: string
    canOpen: boolean
    open: () => void
    /** Null while it is closed. */
    element: ReactElement | null
}

/** A dialog that offers the lengths of a sleep timer for these lights, and starts the chosen one. */
export function useSleepTimerDialog(target: Target): SleepTimerDialogControl {
    const { t } = useTranslation()
    const run = useRun()
    const { isOpen, open, close } = useDisclosure()
    const layout = useAppSelector(selectLayout)
    const canOpen = useAppSelector(
        (state) => selectCanSchedule(state) && !selectIsReadOnly(state),
    )
    const title = t('schedules.sleep.titleFor', {
        name: describeTarget(target, layout, t),
    })
    const element = isOpen ? (
        <SleepTimerDialog
            title={title}
            onChoose={(length) => void run(startSleepTimer(target, length))}
            onDismiss={close}
        />
    ) : null
    return { title, canOpen, open, element }
}
