import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../context/RuntimeProvider'
import { MINUTE } from '../domain/time'
import { retryFailedSchedules } from '../store/schedules/manage'
import { selectScheduleViews } from '../store/schedules/selectors'
import { Notice } from './layout/Notice'
import { useHomeNow } from './useHomeNow'
import { useBusyRun } from './useRun'

/** The banner for schedules that could not be written to the bridge. */
export function RetryNotice(): ReactElement | null {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()
    const now = useHomeNow(MINUTE)
    const count = useAppSelector(
        (state) =>
            selectScheduleViews(state, now).filter(
                ({ status }) => status.kind === 'failed',
            ).length,
    )
    if (count === 0) return null

    return (
        <Notice
            tone="problem"
            text={t('schedules.failed', { count })}
            action={{
                label: t('common.retry'),
                isBusy,
                onPress: () => void run(retryFailedSchedules()),
            }}
        />
    )
}
