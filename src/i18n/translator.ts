import { createInstance, type i18n } from 'i18next'
import type { Language } from './languages'
import { de } from './locales/de'
import { en } from './locales/en'

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en }
    }
}

export function createTranslator(language: Language = 'en'): i18n {
    const translator = createInstance()
    void translator.init({
        resources: { en: { translation: en }, de: { translation: de } },
        lng: language,
        fallbackLng: 'en',
        initAsync: false,
        // React Native draws text as text, so a name needs no escaping.
        interpolation: { escapeValue: false },
    })
    return translator
}
