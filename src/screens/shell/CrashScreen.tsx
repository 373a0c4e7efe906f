import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Placeholder } from '../../components/layout/Placeholder'
import { useServices } from '../../context/RuntimeProvider'
import { AppShell } from './AppShell'
import { BareScreen } from './BareScreen'

export function CrashScreen({
    error,
    retry,
}: Readonly<ErrorBoundaryProps>): ReactElement {
    const { t } = useTranslation()
    const { crashReports, lifecycle } = useServices()

    useEffect(() => {
        lifecycle.hideSplash()
        crashReports.report(error)
    }, [error, crashReports, lifecycle])

    return (
        <AppShell>
            <BareScreen>
                <Placeholder
                    icon="lightbulb-alert-outline"
                    title={t('shell.crashTitle')}
                    text={t('shell.crashText')}
                >
                    <AppButton mode="contained" onPress={() => void retry()}>
                        {t('shell.restart')}
                    </AppButton>
                </Placeholder>
            </BareScreen>
        </AppShell>
    )
}
