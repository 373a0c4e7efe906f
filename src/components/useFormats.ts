import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../context/RuntimeProvider'
import { createFormats, type Formats } from '../domain/formats'
import { wallTimeAt } from '../domain/homeTime'
import { MINUTE } from '../domain/time'
import { selectZone } from '../store/home/calendar'
import { selectLanguage } from '../store/preferences/watchLocale'
import { useHomeNow } from './useHomeNow'

export function useFormats(): Formats {
    const { t } = useTranslation()
    const language = useAppSelector(selectLanguage)
    const phone = useAppSelector((state) => state.phone)
    const zone = useAppSelector(selectZone)
    const now = useHomeNow(MINUTE)
    return createFormats(t, language, phone, wallTimeAt(now, zone).date)
}
