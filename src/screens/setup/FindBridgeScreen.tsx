import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PairAgainNotice } from '../../components/connection/StatusNotices'
import { Notice } from '../../components/controls/Notice'
import { Muted } from '../../components/layout/Muted'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { formatAddress } from '../../domain/connection/address'
import type { BridgeMatch, FoundBridge } from '../../domain/connection/bridge'
import { useLeave } from '../../hooks/useLeave'
import { useRun } from '../../hooks/useRun'
import { requireBridge } from '../../store/core/connection/selectors'
import { followBridge } from '../../store/features/pairing/findMyBridge'
import { AddressForm } from './AddressForm'

/** Follows the paired bridge to an address that the owner types. */
export function FindBridgeScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const leave = useLeave()
    const { address } = useAppSelector(requireBridge)
    const [match, setMatch] = useState<BridgeMatch | null>(null)

    async function follow(found: FoundBridge): Promise<void> {
        const result = await run(followBridge(found))
        setMatch(result?.value ?? null)
        if (result?.value === 'same') leave()
    }

    return (
        <Screen title={t('connection.find')}>
            <Muted variant="bodyLarge">
                {t('connection.addressHelp', {
                    address: formatAddress(address),
                })}
            </Muted>
            <AddressForm
                onEdit={() => {
                    setMatch(null)
                }}
                onFound={(found) => void follow(found)}
            />
            {match === 'otherBridge' && (
                <Notice tone="error" text={t('remote.verdict.otherBridge')} />
            )}
            {match === 'notEncrypted' && (
                <Notice tone="error" text={t('errorCode.notEncrypted')} />
            )}
            {match === 'newCertificate' && (
                <PairAgainNotice text={t('connection.about.newCertificate')} />
            )}
        </Screen>
    )
}
