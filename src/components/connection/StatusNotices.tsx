import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { needsPairing } from '../../domain/bridge'
import { findMyBridge } from '../../store/connection/pairing'
import { selectStatus } from '../../store/connection/selectors'
import { saveNow } from '../../store/persistence/savedData'
import { Notice } from '../layout/Notice'
import { showToast } from '../Toasts'
import { useBusyRun, useRun } from '../useRun'

/** The banners of a bridge that cannot be used and of data that could not be stored. */
export function StatusNotices(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const status = useAppSelector(selectStatus)
    const saveProblem = useAppSelector((state) => state.storage.saveProblem)
    const isMovingIn = useAppSelector((state) => state.saved.luggage !== null)

    return (
        <>
            {status === 'offline' && <OfflineNotice />}
            {needsPairing(status) && (
                <Notice
                    tone="problem"
                    icon="link-off"
                    text={t(`connection.about.${status}`)}
                    action={{
                        label: t('connection.pairAgain'),
                        onPress: () => {
                            router.push('/pair')
                        },
                    }}
                />
            )}
            {saveProblem && (
                <Notice
                    tone="problem"
                    text={t(`problem.${saveProblem}`)}
                    action={{
                        label: t('common.retry'),
                        onPress: () => void run(saveNow()),
                    }}
                />
            )}
            {isMovingIn && <Notice text={t('connection.movingIn')} />}
        </>
    )
}

function OfflineNotice(): ReactElement {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()

    async function find(): Promise<void> {
        const search = await run(findMyBridge())
        if (search?.value === false)
            showToast('error', t('connection.notFound'))
    }

    return (
        <Notice
            tone="problem"
            icon="wifi-off"
            text={t('connection.offline')}
            action={{
                label: t('connection.find'),
                isBusy,
                onPress: () => void find(),
            }}
        />
    )
}
