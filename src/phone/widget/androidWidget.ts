import {
    registerWidgetTaskHandler,
    requestWidgetUpdate,
} from 'react-native-android-widget'
import type {
    Widget,
    WidgetContent,
    WidgetHandlers,
} from '../../services/widget'
import { renderWidgetView } from './AndroidWidgetView'
import identifiers from './identifiers.json'
import { contentAfterPress } from './press'

function show(content: WidgetContent): Promise<void> {
    return requestWidgetUpdate({
        widgetName: identifiers.androidWidget,
        renderWidget: (size) => renderWidgetView(content, size),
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
        task.renderWidget(renderWidgetView(content, task.widgetInfo))
    })
}

export const androidWidget: Widget = { show, register }
