import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { needsPairing } from '../../domain/connection/bridge'
import { showToast } from '../../hooks/toast'
import { useBusyRun, useRun } from '../../hooks/useRun'
import { selectIsClockWrong } from '../../store/core/bridgeResources/calendar'
import { selectStatus } from '../../store/core/connection/selectors'
import { selectIsOutdated } from '../../store/core/home/selectors'
import { saveNow } from '../../store/core/persistence/savedData'
import { selectIsResetSuspected } from '../../store/features/bridgeChange/reset'
import { selectIsBridgeRestarting } from '../../store/features/firmware/selectors'
import { findMyBridge } from '../../store/features/pairing/findMyBridge'
import { Notice } from '../controls/Notice'
import { ClockNotice } from './ClockNotice'
import { AwaitedLightsNotice, FailedGroupsNotice } from './PendingNotices'
import { ResetNotice } from './ResetNotice'

/** The banners about the bridge, and about data that could not be stored. */
export function StatusNotices(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const status = useAppSelector(selectStatus)
    const isOutdated = useAppSelector(selectIsOutdated)
    const saveErrorCode = useAppSelector((state) => state.storage.saveErrorCode)
    const isClockWrong = useAppSelector(selectIsClockWrong)
    const isResetSuspected = useAppSelector(selectIsResetSuspected)
    const isRestarting = useAppSelector(selectIsBridgeRestarting)
    if (isRestarting && !saveErrorCode)
        return <Notice icon="update" text={t('connection.about.restarting')} />

    return (
        <>
            {status === 'offline' && <OfflineNotice />}
            {isOutdated && (
                <Notice
                    tone="error"
                    icon="sync-alert"
                    text={t('connection.about.outdated')}
                />
            )}
            {needsPairing(status) && (
                <PairAgainNotice text={t(`connection.about.${status}`)} />
            )}
            {saveErrorCode && (
                <Notice
                    tone="error"
                    text={t(`errorCode.${saveErrorCode}`)}
                    action={{
                        label: t('common.retry'),
                        onPress: () => void run(saveNow()),
                    }}
                />
            )}
            {isClockWrong && <ClockNotice />}
            {isResetSuspected && <ResetNotice />}
            <AwaitedLightsNotice />
            <FailedGroupsNotice />
        </>
    )
}

export function PairAgainNotice({
    text,
}: Readonly<{ text: string }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    return (
        <Notice
            tone="error"
            icon="link-off"
            text={text}
            action={{
                label: t('connection.pairAgain'),
                onPress: () => {
                    router.push('/pair')
                },
            }}
        />
    )
}

function OfflineNotice(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const [run, isBusy] = useBusyRun()
    const [hasNewCertificate, setHasNewCertificate] = useState(false)

    async function find(): Promise<void> {
        const search = await run(findMyBridge())
        setHasNewCertificate(search?.value === 'newCertificate')
        if (search?.value === 'notFound')
            showToast('error', t('connection.notFound'))
    }

    if (hasNewCertificate)
        return <PairAgainNotice text={t('connection.about.newCertificate')} />

    return (
        <Notice
            tone="error"
            icon="wifi-off"
            text={t('connection.offline')}
            secondAction={{
                label: t('connection.enterAddress'),
                onPress: () => {
                    router.push('/find-bridge')
                },
            }}
            action={{
                label: t('connection.find'),
                isBusy,
                onPress: () => void find(),
            }}
        />
    )
}
