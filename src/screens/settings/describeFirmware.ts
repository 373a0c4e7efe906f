import type { TFunction } from 'i18next'
import { hasUpdate, type Firmware } from '../../domain/firmware/firmware'

export function describeFirmware(
    { state, isChecking, hasInternet }: Firmware,
    t: TFunction,
): string {
    if (state === null) return t('firmware.tooOld')
    if (hasUpdate(state)) return t(`firmware.summary.${state}`)
    if (!hasInternet) return t('firmware.noInternet')
    return t(isChecking ? 'firmware.checking' : `firmware.summary.${state}`)
}
