import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Target } from '../../domain/lights/target'
import { Panel } from '../layout/Panel'
import { Row } from '../layout/Row'
import { SleepTimerCountdown } from './SleepTimerCountdown'
import { useSleepTimerDialog } from './useSleepTimerDialog'

/** A row that starts a sleep timer, with the countdown under it. */
export function SleepTimerPanel({
    target,
}: Readonly<{ target: Target }>): ReactElement {
    const { t } = useTranslation()
    const dialog = useSleepTimerDialog(target)
    return (
        <Panel>
            <Row
                title={t('schedules.sleep.title')}
                detail={t('lights.sleepTimerHint')}
                leading="timer-outline"
                disabled={!dialog.canOpen}
                onPress={dialog.open}
            />
            <SleepTimerCountdown target={target} />
            {dialog.element}
        </Panel>
    )
}
