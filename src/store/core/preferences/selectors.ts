import { resolveLanguage, type Language } from '../../../i18n/languages'
import type { RootState } from '../../types'

export const selectLanguage = (state: RootState): Language =>
    resolveLanguage(state.saved.preferences.language, state.phone.languages)
