import { isAnyOf } from '@reduxjs/toolkit'
import { phoneZone } from '../../../domain/time/wallTime'
import type { StartListening } from '../../types'
import { appActivated, appStarted } from '../async/phoneEvents'
import { phoneSettingsRead } from './phoneSlice'

/** Follows the phone's language, zone and clock style, which can change while the app is in the background. */
export function addPreferenceListeners(startListening: StartListening): void {
    startListening({
        matcher: isAnyOf(appStarted, appActivated),
        effect: (_action, { dispatch, extra: { services } }) => {
            const { timeZone, ...locale } = services.locale.current()
            const zone = phoneZone(timeZone, services.clock.now())
            dispatch(phoneSettingsRead({ ...locale, zone }))
        },
    })
}
