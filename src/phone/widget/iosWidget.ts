import { ExtensionStorage } from '@bacons/apple-targets'
import { noop } from 'es-toolkit'
import { AppState } from 'react-native'
import type {
    Widget,
    WidgetContent,
    WidgetHandlers,
} from '../../services/widget'
import { appGroup } from './identifiers.json'
import { contentAfterPress } from './press'

// iOS may run the widget's intent a moment after the app has become active.
const RECHECK_AFTER_MS = [250, 1000, 3000]

// A tap that the app missed must not switch lights at some later opening.
const MAX_PRESS_AGE_MS = 30_000

// The keys are those of targets/widget/_shared/SharedStore.swift.
const shared = new ExtensionStorage(appGroup)

function show(content: WidgetContent): Promise<void> {
    shared.set('content', JSON.stringify(content))
    shared.set('failure', content.failure ?? undefined)
    ExtensionStorage.reloadWidget()
    return Promise.resolve()
}

function takePressedKey(): string | null {
    const key = shared.get('pressedKey')
    if (!key) return null
    shared.remove('pressedKey')
    const age = Date.now() - Number(shared.get('pressedAt'))
    return age <= MAX_PRESS_AGE_MS ? key : null
}

function register(handlers: WidgetHandlers): void {
    const check = (): void => {
        const key = takePressedKey()
        // Without content, the widget keeps what it shows.
        if (key !== null) contentAfterPress(handlers, key).then(show, noop)
    }
    const checkRepeatedly = (): void => {
        check()
        for (const ms of RECHECK_AFTER_MS) setTimeout(check, ms)
    }

    AppState.addEventListener('change', (state) => {
        if (state === 'active') checkRepeatedly()
    })
    if (AppState.currentState === 'active') checkRepeatedly()
}

export const iosWidget: Widget = { show, register }
