import { isBatteryOptimizationEnabledAsync } from 'expo-battery'
import type { Battery } from '../services/battery'

export const battery: Battery = {
    isOptimized: isBatteryOptimizationEnabledAsync,
}
