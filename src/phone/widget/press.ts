import { Mutex } from 'es-toolkit'
import type { WidgetContent, WidgetHandlers } from '../../services/widget'

// Two quick taps on a toggle would otherwise both read the same state.
const taps = new Mutex()

/** Carries out a tap, after any before it, and gives what the widget then shows. */
export async function contentAfterPress(
    handlers: WidgetHandlers,
    key: string,
): Promise<WidgetContent> {
    await taps.acquire()
    try {
        await handlers.press(key)
    } catch {
        const content = await handlers.content()
        return { ...content, failure: content.failure ?? content.texts.failed }
    } finally {
        taps.release()
    }
    return handlers.content()
}
