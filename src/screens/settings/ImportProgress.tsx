import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Placeholder } from '../../components/layout/Placeholder'
import { ProgressPanel } from '../../components/controls/ProgressPanel'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useAppSelector } from '../../context/RuntimeProvider'
import { selectScheduleViews } from '../../store/features/schedules/selectors'

/** Follows the imported schedules on their way to the bridge. */
export function ImportProgress(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const now = useBridgeNow()
    const views = useAppSelector((state) => selectScheduleViews(state, now))
    const total = views.length
    const written = views.filter(
        ({ status }) => status.kind !== 'saving',
    ).length

    if (written < total)
        return (
            <ProgressPanel
                text={t('backup.writing', { written, total })}
                progress={written / total}
            />
        )

    return (
        <>
            <Placeholder
                icon="check"
                title={t('backup.doneTitle')}
                text={t('backup.doneText')}
            />
            <RetryNotice />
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
