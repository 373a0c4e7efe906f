import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { formatAddress } from '../../domain/connection/address'
import { isOnline } from '../../domain/connection/bridge'
import { parseInstant } from '../../domain/time/time'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import {
    requireBridge,
    selectStatus,
} from '../../store/core/connection/selectors'

export function BridgeInfo(): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const { id, name, address, pin, modelId, apiVersion, lastSeen } =
        useAppSelector(requireBridge)
    const status = useAppSelector(selectStatus)
    const zone = useAppSelector((state) => state.phone.zone)
    const moment = formats.moment(wallTimeAt(parseInstant(lastSeen), zone))

    const lines = [
        `${formatAddress(address)} · ${t(pin === null ? 'settings.notEncrypted' : 'settings.encrypted')}`,
        t('settings.model', { modelId, apiVersion }),
        t('settings.id', { id }),
        ...(isOnline(status) ? [] : [t('settings.lastSeen', { moment })]),
    ]
    return (
        <Row title={name} detail={lines.join('\n')} leading="router-wireless" />
    )
}
