import type { WidgetContent, WidgetHandlers } from '../../services/widget'

/** Carries out a tap, and gives what the widget then shows. */
export async function contentAfterPress(
    handlers: WidgetHandlers,
    key: string,
): Promise<WidgetContent> {
    try {
        await handlers.press(key)
    } catch {
        const content = await handlers.content()
        return { ...content, failure: content.failure ?? content.texts.failed }
    }
    return handlers.content()
}
