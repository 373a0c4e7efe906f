import { phoneZone } from '../../domain/homeTime'
import { resolveLanguage, type Language } from '../../i18n/languages'
import type { RootState } from '../types'
import type { Watcher } from '../watcher'
import { phoneSettingsRead } from './phoneSlice'

export const selectLanguage = (state: RootState): Language =>
    resolveLanguage(state.saved.preferences.language, state.phone.languages)

/** Follows the phone's language, zone and clock style, which can change while the app is away. */
export const watchLocale: Watcher = ({
    dispatch,
    onChange,
    services,
    i18n,
}) => {
    function readSettings(): void {
        const { timeZone, ...locale } = services.locale.current()
        dispatch(
            phoneSettingsRead({
                ...locale,
                zone: phoneZone(timeZone, services.clock.now()),
            }),
        )
    }

    const endings = [
        onChange(
            selectLanguage,
            (language) => void i18n.changeLanguage(language),
        ),
        services.lifecycle.onActive(readSettings),
    ]
    readSettings()
    return endings
}
