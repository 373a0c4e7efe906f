import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../context/RuntimeProvider'
import { selectLanguage } from '../store/core/preferences/selectors'
import { createFormats, type Formats } from './formats'
import { useToday } from './useToday'

export function useFormats(): Formats {
    const { t } = useTranslation()
    const language = useAppSelector(selectLanguage)
    const phone = useAppSelector((state) => state.phone)
    const today = useToday()
    return createFormats(t, language, phone, today)
}
