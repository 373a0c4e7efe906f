import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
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
                <PairAgainNotice text={t(`connection.about.${status}`)} />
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
            {isMovingIn && (
                <Notice
                    text={t('backup.move.waiting')}
                    action={{
                        label: t('common.openSettings'),
                        onPress: () => {
                            router.push('/settings')
                        },
                    }}
                />
            )}
        </>
    )
}

function PairAgainNotice({ text }: Readonly<{ text: string }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    return (
        <Notice
            tone="problem"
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
