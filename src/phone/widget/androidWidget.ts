import {
    registerWidgetTaskHandler,
    requestWidgetUpdate,
} from 'react-native-android-widget'
import type {
    Widget,
    WidgetContent,
    WidgetHandlers,
} from '../../services/widget'
import { drawFace } from './AndroidFace'
import identifiers from './identifiers.json'
import { contentAfterPress } from './press'

function show(content: WidgetContent): Promise<void> {
    return requestWidgetUpdate({
        widgetName: identifiers.androidWidget,
        renderWidget: (size) => drawFace(content, size),
    })
}

function register(handlers: WidgetHandlers): void {
    registerWidgetTaskHandler(async (task) => {
        if (task.widgetAction === 'WIDGET_DELETED') return

        const key = task.clickActionData?.key
        const content =
            task.widgetAction === 'WIDGET_CLICK' && typeof key === 'string'
                ? await contentAfterPress(handlers, key)
                : await handlers.content()
        task.renderWidget(drawFace(content, task.widgetInfo))
    })
}

export const androidWidget: Widget = { show, register }
