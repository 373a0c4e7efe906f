import { useRouter } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Row } from '../../components/layout/Row'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { selectFirmware } from '../../store/features/firmware/selectors'
import { pollFirmware } from '../../store/features/firmware/updates'
import { describeFirmware } from './describeFirmware'

export function UpdatesRow(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const dispatch = useAppDispatch()
    const firmware = useAppSelector(selectFirmware)

    useEffect(() => {
        void dispatch(pollFirmware())
    }, [dispatch])

    return (
        <Row
            title={t('firmware.title')}
            detail={firmware ? describeFirmware(firmware, t) : undefined}
            leading="update"
            onPress={() => {
                router.push('/updates')
            }}
        />
    )
}
