import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Icon } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { ProgressPanel } from '../../components/controls/ProgressPanel'
import { useServices } from '../../context/RuntimeProvider'
import { formatAddress } from '../../domain/connection/address'
import type { FoundBridge } from '../../domain/connection/bridge'
import { useBridgeSearch } from './useBridgeSearch'

export function BridgeList({
    onChoose,
}: Readonly<{ onChoose: (bridge: FoundBridge) => void }>): ReactElement {
    const { t } = useTranslation()
    const search = useBridgeSearch()

    return (
        <>
            {search.bridges.map((bridge) => (
                <Panel key={bridge.id}>
                    <Row
                        title={bridge.name}
                        detail={formatAddress(bridge.address)}
                        leading="router-wireless"
                        trailing={<Icon source="chevron-right" size={24} />}
                        onPress={() => {
                            onChoose(bridge)
                        }}
                    />
                </Panel>
            ))}
            {search.isSearching ? (
                <ProgressPanel
                    text={t('setup.searching')}
                    progress={search.progress}
                    onCancel={search.cancel}
                />
            ) : (
                <>
                    {search.bridges.length === 0 && <NoBridgeNotice />}
                    <AppButton icon="refresh" onPress={search.restart}>
                        {t('setup.searchAgain')}
                    </AppButton>
                </>
            )}
        </>
    )
}

function NoBridgeNotice(): ReactElement {
    const { t } = useTranslation()
    const { lifecycle } = useServices()
    if (Platform.OS !== 'ios')
        return <Notice icon="wifi-alert" text={t('setup.noneFound')} />

    return (
        <Notice
            icon="wifi-alert"
            text={`${t('setup.noneFound')} ${t('setup.localNetwork')}`}
            action={{
                label: t('common.openSettings'),
                onPress: () => void lifecycle.openSystemSettings(),
            }}
        />
    )
}
