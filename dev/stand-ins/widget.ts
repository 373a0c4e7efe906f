import type {
    Widget,
    WidgetContent,
    WidgetHandlers,
} from '../../src/services/widget'

export interface FakeWidget extends Widget {
    shown: () => WidgetContent | null
    /** As on Android: waits for the press, then draws the content anew. */
    tap: (key: string) => Promise<void>
}

export function createFakeWidget(): FakeWidget {
    let shown: WidgetContent | null = null
    let registered: WidgetHandlers | null = null
    return {
        show: (content) => {
            shown = content
            return Promise.resolve()
        },
        register: (handlers) => {
            registered = handlers
        },
        shown: () => shown,
        tap: async (key) => {
            if (!registered) throw new Error('No widget handler is registered.')
            await registered.press(key)
            shown = await registered.content()
        },
    }
}
