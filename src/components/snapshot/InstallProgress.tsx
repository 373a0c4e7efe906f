import { useRouter } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { isConflict } from '../../domain/sync/syncRecord'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { selectScheduleViews } from '../../store/features/schedules/selectors'
import { selectDueGroups } from '../../store/features/snapshot/pendingGroups'
import {
    AwaitedLightsNotice,
    FailedGroupsNotice,
} from '../connection/PendingNotices'
import { RetryNotice } from '../connection/RetryNotice'
import { AppButton } from '../controls/AppButton'
import { Notice } from '../controls/Notice'
import { ProgressPanel } from '../controls/ProgressPanel'
import { Placeholder } from '../layout/Placeholder'

interface Props {
    /** Shown once all is written. */
    title: string
    /** Shown from the start. */
    children?: ReactNode
}

/** Follows the groups and schedules of an import or a change of bridge on their way to the bridge. */
export function InstallProgress({
    title,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const now = useBridgeNow()
    const views = useAppSelector((state) => selectScheduleViews(state, now))
    const isCreatingGroups = useAppSelector(selectDueGroups).some(
        ({ errorCode }) => errorCode === null,
    )
    const total = views.length
    const written = views.filter(
        ({ status }) => status.kind !== 'saving',
    ).length
    const conflictCount = views.filter(({ status }) =>
        isConflict(status),
    ).length

    if (written < total || isCreatingGroups)
        return (
            <>
                <ProgressPanel
                    text={
                        written < total
                            ? t('backup.writing', { written, total })
                            : t('backup.groups.creating')
                    }
                    progress={written / (total + 1)}
                />
                {children}
            </>
        )

    return (
        <>
            <Placeholder
                icon="check"
                title={title}
                text={t('backup.doneText')}
            />
            {children}
            <FailedGroupsNotice />
            <RetryNotice />
            {conflictCount > 0 && (
                <Notice
                    tone="error"
                    text={t('backup.schedules.conflicts', {
                        count: conflictCount,
                    })}
                />
            )}
            <AwaitedLightsNotice />
            <AppButton
                mode="contained"
                onPress={() => {
                    router.dismissTo('/')
                }}
            >
                {t('common.done')}
            </AppButton>
        </>
    )
}
