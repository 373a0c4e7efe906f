import type { WidgetContent, WidgetHandlers } from '../../services/widget'

/** Handles a tap, and resolves to the widget's content afterwards. */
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
