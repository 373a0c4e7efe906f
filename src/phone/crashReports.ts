import * as Sentry from '@sentry/react-native'
import Constants from 'expo-constants'

import type { CrashReports } from '../services/crashReports'
import { anonymousEvent } from './crashEvent'

export const crashReports: CrashReports = {
    start: (privateTexts) => {
        const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn
        if (typeof dsn !== 'string' || dsn === '') return

        Sentry.init({
            dsn,
            release: `evenglow@${Constants.expoConfig?.version ?? 'unknown'}`,
            // The native SDKs keep unsent reports, and theirs skip beforeSend.
            enableNative: false,
            enableNativeNagger: false,
            enableAutoSessionTracking: false,
            sendClientReports: false,
            // The defaults record the URLs of requests, which hold the credential.
            defaultIntegrations: false,
            integrations: [
                Sentry.reactNativeErrorHandlersIntegration(),
                Sentry.dedupeIntegration(),
                Sentry.createReactNativeRewriteFrames(),
                Sentry.debugMetaIntegration(),
            ],
            beforeSend: (event) => {
                try {
                    return anonymousEvent(event, privateTexts())
                } catch {
                    // Sentry would send an error thrown here, and unfiltered.
                    return null
                }
            },
        })
    },
    report: (error) => {
        Sentry.captureException(error, {
            mechanism: { type: 'react.error_boundary', handled: false },
        })
    },
}
