import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../context/RuntimeProvider'
import { MINUTE } from '../domain/time/time'
import { wallTimeAt } from '../domain/time/wallTime'
import { selectZone } from '../store/core/bridgeResources/calendar'
import { selectLanguage } from '../store/core/preferences/selectors'
import { createFormats, type Formats } from './formats'
import { useBridgeNow } from './useBridgeNow'

export function useFormats(): Formats {
    const { t } = useTranslation()
    const language = useAppSelector(selectLanguage)
    const phone = useAppSelector((state) => state.phone)
    const zone = useAppSelector(selectZone)
    const now = useBridgeNow(MINUTE)
    return createFormats(t, language, phone, wallTimeAt(now, zone).date)
}
