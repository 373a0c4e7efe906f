import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { listNames } from '../../components/light/describe'
import { useAppSelector } from '../../context/RuntimeProvider'
import { selectLowBatteryAccessories } from '../../store/features/accessories/views'

export function LowBatteryNotice(): ReactElement | null {
    const { t } = useTranslation()
    const router = useRouter()
    // Plain values, so that a press or a new temperature draws nothing here.
    const count = useAppSelector(
        (state) => selectLowBatteryAccessories(state).length,
    )
    const names = useAppSelector((state) =>
        listNames(
            selectLowBatteryAccessories(state).map(({ name }) => name),
            t,
        ),
    )
    if (count === 0) return null

    return (
        <Notice
            icon="battery-alert-variant-outline"
            text={t('accessories.lowBattery', { count, names })}
            action={{
                label: t('accessories.show'),
                onPress: () => {
                    router.push('/accessories')
                },
            }}
        />
    )
}
