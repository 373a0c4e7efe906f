import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { retryFailedSchedules } from '../store/schedules/manage'
import type { ScheduleView } from '../store/schedules/selectors'
import { Notice } from './layout/Notice'
import { useBusyRun } from './useRun'

/** The banner for schedules that could not be written to the bridge. */
export function RetryNotice({
    views,
}: Readonly<{ views: ScheduleView[] }>): ReactElement | null {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()
    const count = views.filter(({ status }) => status.kind === 'failed').length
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
