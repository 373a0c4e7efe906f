import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { retryFailedSchedules } from '../../store/features/schedules/manage'
import { selectFailedScheduleIds } from '../../store/features/schedules/selectors'
import { Notice } from '../controls/Notice'
import { useBusyRun } from '../../hooks/useRun'

/** The banner for schedules that could not be written to the bridge. */
export function RetryNotice(): ReactElement | null {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()
    const count = useAppSelector(selectFailedScheduleIds).length
    if (count === 0) return null

    return (
        <Notice
            tone="error"
            text={t('schedules.failed', { count })}
            action={{
                label: t('common.retry'),
                isBusy,
                onPress: () => void run(retryFailedSchedules()),
            }}
        />
    )
}
