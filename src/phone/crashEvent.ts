import type { ErrorEvent, Exception } from '@sentry/react-native'
import { pick } from 'es-toolkit'
import { Platform } from 'react-native'

import { redact } from './redact'

/** Copies only the fields named here, so nothing that Sentry adds can slip out. */
export function anonymousEvent(
    event: ErrorEvent,
    privateTexts: string[],
): ErrorEvent {
    return {
        ...pick(event, [
            'type',
            'event_id',
            'timestamp',
            'level',
            'release',
            'environment',
            'debug_meta',
        ]),
        platform: 'javascript',
        contexts: { os: operatingSystem() },
        exception: {
            values: event.exception?.values?.map((exception) =>
                anonymousException(exception, privateTexts),
            ),
        },
    }
}

function anonymousException(
    { type, value, mechanism, stacktrace }: Exception,
    privateTexts: string[],
): Exception {
    const clean = (text = ''): string => redact(text, privateTexts)
    // The lines of a long message can be taken for frames. Sentry replaces each
    // frame's file name with the bundle's, but leaves the rest.
    const frames = stacktrace?.frames?.map((frame) => ({
        ...pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
        function: clean(frame.function),
    }))
    return {
        type: clean(type),
        value: clean(value),
        mechanism: mechanism && pick(mechanism, ['type', 'handled']),
        stacktrace: frames && { frames },
    }
}

function operatingSystem(): { name: string; version: string } {
    return Platform.OS === 'android'
        ? { name: 'Android', version: Platform.constants.Release }
        : { name: 'iOS', version: String(Platform.Version) }
}
