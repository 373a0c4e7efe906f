import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { version } from '../../../package.json'
import { AwaitedLightsNotice } from '../../components/connection/PendingNotices'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { percentFull } from '../../domain/sync/capacity'
import { useRestorePurchases } from '../../hooks/useRestorePurchases'
import { useBusyRun } from '../../hooks/useRun'
import { selectCapacity } from '../../store/core/bridgeResources/selectors'
import { exportBackup } from '../../store/features/backup/export'
import { BridgeInfo } from './BridgeInfo'
import { LanguageRow } from './LanguageRow'
import { UpdatesRow } from './UpdatesRow'

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const [runExport, isExporting] = useBusyRun()
    const [restore, isRestoring] = useRestorePurchases()

    const capacity = useAppSelector(selectCapacity)
    const goTo = (href: string) => () => {
        router.push(href)
    }

    return (
        <Screen title={t('settings.title')}>
            <AwaitedLightsNotice />
            <Heading>{t('settings.bridge')}</Heading>
            <Panel>
                <BridgeInfo />
                <UpdatesRow />
                <Row
                    title={t('connection.pairAgain')}
                    detail={t('settings.pairHint')}
                    leading="link-variant"
                    onPress={goTo('/pair')}
                />
                <Row
                    title={t('settings.space.title')}
                    detail={
                        capacity
                            ? t('settings.space.full', {
                                  percent: percentFull(capacity),
                              })
                            : undefined
                    }
                    leading="chart-donut"
                    onPress={goTo('/bridge-space')}
                />
                <Row
                    title={t('guide.title')}
                    detail={t('guide.summary')}
                    leading="book-open-outline"
                    onPress={goTo('/remote-guide')}
                />
            </Panel>
            <Heading>{t('settings.app')}</Heading>
            <Panel>
                <Row
                    title={t('widget.title')}
                    detail={t('widget.summary')}
                    leading="widgets-outline"
                    onPress={goTo('/widget-settings')}
                />
                <LanguageRow />
                <Row
                    title={t('settings.restore')}
                    leading="restore"
                    disabled={isRestoring}
                    onPress={() => void restore()}
                />
            </Panel>
            <Heading>{t('backup.title')}</Heading>
            <Panel>
                <Row
                    title={t('backup.export')}
                    detail={t('backup.exportHint')}
                    leading="export"
                    disabled={isExporting}
                    onPress={() => void runExport(exportBackup())}
                />
                <Row
                    title={t('backup.import')}
                    detail={t('backup.importHint')}
                    leading="import"
                    onPress={goTo('/import')}
                />
            </Panel>
            <Heading>{t('about.title')}</Heading>
            <Panel>
                <Row
                    title={t('about.privacy')}
                    leading="shield-lock-outline"
                    onPress={goTo('/privacy')}
                />
                <Row
                    title={t('about.licenses')}
                    leading="license"
                    onPress={goTo('/licenses')}
                />
                <Row
                    title={t('about.version')}
                    detail={version}
                    leading="information-outline"
                />
            </Panel>
        </Screen>
    )
}
