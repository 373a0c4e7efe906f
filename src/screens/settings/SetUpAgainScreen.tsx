import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { Notice } from '../../components/controls/Notice'
import { Muted } from '../../components/layout/Muted'
import { Screen } from '../../components/screen/Screen'
import { InstallPreview } from '../../components/snapshot/InstallPreview'
import { InstallProgress } from '../../components/snapshot/InstallProgress'
import { useLeave } from '../../hooks/useLeave'
import { useLoad } from '../../hooks/useLoad'
import { previewSetUpAgain } from '../../store/features/bridgeChange/reset'
import { installSnapshot } from '../../store/features/snapshot/install'

/** Fits the user data to the paired bridge: after a reset, or when some lights never joined it. */
export function SetUpAgainScreen(): ReactElement {
    const { t } = useTranslation()
    const [isInstalled, setIsInstalled] = useState(false)

    return (
        <Screen title={t('connection.reset.setUp')}>
            {isInstalled ? (
                <InstallProgress title={t('backup.again.doneTitle')} />
            ) : (
                <SetUpPreview onInstalled={setIsInstalled} />
            )}
        </Screen>
    )
}

function SetUpPreview({
    onInstalled,
}: Readonly<{ onInstalled: (isInstalled: boolean) => void }>): ReactElement {
    const { t } = useTranslation()
    const leave = useLeave()
    const { value: preview, errorCode, retry } = useLoad(previewSetUpAgain())

    if (errorCode !== null)
        return (
            <Notice
                tone="error"
                text={t(`errorCode.${errorCode}`)}
                action={{ label: t('common.retry'), onPress: retry }}
            />
        )
    if (preview === null)
        return (
            <ActivityIndicator accessibilityLabel={t('backup.again.reading')} />
        )

    return (
        <>
            <Muted>{t('backup.again.text')}</Muted>
            <InstallPreview
                preview={preview}
                confirmLabel={t('backup.again.confirm')}
                install={installSnapshot}
                onInstalled={onInstalled}
                onCancel={leave}
            />
        </>
    )
}
