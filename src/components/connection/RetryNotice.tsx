import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useBusyRun } from '../../hooks/useRun'
import { retryFailedSchedules } from '../../store/features/schedules/manage'
import { selectFailedScheduleIds } from '../../store/features/schedules/selectors'
import { selectSyncRecord } from '../../store/sync/selectors'
import { Notice } from '../controls/Notice'

/** The banner for schedules that could not be written to the bridge. */
export function RetryNotice(): ReactElement | null {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()
    const ids = useAppSelector(selectFailedScheduleIds)
    const mayHaveWorked = useAppSelector((state) =>
        ids.every((id) => selectSyncRecord(state, id).isWriteUnconfirmed),
    )
    const count = ids.length
    if (count === 0) return null

    return (
        <Notice
            tone="error"
            text={t(
                mayHaveWorked ? 'schedules.unconfirmed' : 'schedules.failed',
                { count },
            )}
            action={{
                label: t('common.retry'),
                isBusy,
                onPress: () => void run(retryFailedSchedules()),
            }}
        />
    )
}
