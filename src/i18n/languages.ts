export const LANGUAGES = ['en', 'de'] as const
export type Language = (typeof LANGUAGES)[number]

export type LanguageChoice = Language | 'system'

/** The chosen language, or the first of the phone's that the app supports. */
export function resolveLanguage(
    choice: LanguageChoice,
    phoneLanguages: string[],
): Language {
    if (choice !== 'system') return choice
    return phoneLanguages.find(isLanguage) ?? 'en'
}

function isLanguage(code: string): code is Language {
    return LANGUAGES.some((language) => language === code)
}
