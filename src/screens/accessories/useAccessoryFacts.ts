import { compact, round } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    hasLowBattery,
    type AccessoryModel,
    type AccessoryReading,
} from '../../domain/accessories/accessory'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { selectZone } from '../../store/core/bridgeResources/calendar'
import { describeLightLevel } from './describeAccessory'

export interface AccessoryFact {
    icon: string
    label: string
    value: string
    isWarning?: boolean
}

const LAST_USE: Partial<Record<AccessoryModel, 'lastMotion' | 'lastChange'>> = {
    motion: 'lastMotion',
    contact: 'lastChange',
}

/** What an accessory has reported. */
export function useAccessoryFacts({
    accessory,
    state,
}: AccessoryReading): AccessoryFact[] {
    const { t, i18n } = useTranslation()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const {
        isOpen,
        lastUsedAt,
        celsius,
        lightLevel,
        batteryPercent,
        isReachable,
    } = state
    const isLow = hasLowBattery(state)

    return compact<AccessoryFact | false>([
        isOpen !== null && {
            icon: isOpen ? 'door-open' : 'door-closed',
            label: t('accessories.fact.contact'),
            value: t(`accessories.fact.${isOpen ? 'open' : 'closed'}`),
        },
        lastUsedAt !== null && {
            icon: 'history',
            label: t(
                `accessories.fact.${LAST_USE[accessory.model] ?? 'lastPress'}`,
            ),
            value: state.seesMotion
                ? t('accessories.fact.now')
                : formats.moment(wallTimeAt(lastUsedAt, zone)),
        },
        celsius !== null && {
            icon: 'thermometer',
            label: t('accessories.fact.temperature'),
            value: t('accessories.fact.celsius', {
                degrees: round(celsius, 1).toLocaleString(i18n.language),
            }),
        },
        lightLevel !== null && {
            icon: 'white-balance-sunny',
            label: t('accessories.fact.lightLevel'),
            value: describeLightLevel(lightLevel, t),
        },
        batteryPercent !== null && {
            icon: isLow ? 'battery-alert-variant-outline' : 'battery-outline',
            label: t(`accessories.fact.${isLow ? 'lowBattery' : 'battery'}`),
            value: t('lights.percent', { percent: batteryPercent }),
            isWarning: isLow,
        },
        isReachable !== null && {
            icon: isReachable ? 'access-point' : 'access-point-off',
            label: t('accessories.fact.connection'),
            value: t(
                `accessories.fact.${isReachable ? 'reachable' : 'unreachable'}`,
            ),
            isWarning: !isReachable,
        },
    ])
}
