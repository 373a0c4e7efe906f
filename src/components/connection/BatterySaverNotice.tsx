import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/RuntimeProvider'
import { Notice } from '../controls/Notice'

/** Leads the owner to the Android setting that keeps the network on for background work. */
export function BatterySaverNotice(): ReactElement | null {
    const { t } = useTranslation()
    const { battery, lifecycle } = useServices()
    const [isOptimized, setIsOptimized] = useState(false)

    useEffect(() => {
        function read(): void {
            void battery.isOptimized().then(setIsOptimized)
        }
        read()
        return lifecycle.onActive(read)
    }, [battery, lifecycle])

    if (!isOptimized) return null
    return (
        <Notice
            icon="battery-alert-variant-outline"
            text={t('common.batterySaver')}
            action={{
                label: t('common.openSettings'),
                onPress: () => void lifecycle.openSystemSettings(),
            }}
        />
    )
}
