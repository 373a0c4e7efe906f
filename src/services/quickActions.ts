import type { Subscribe } from './subscription'
import type { WidgetButton } from './widget'

/** The menu under a long press on the app's icon. */
export interface QuickActions {
    show: (buttons: WidgetButton[]) => Promise<void>
    /** Emits the pressed button's key, including once for the button that launched the app. */
    onPress: Subscribe<string>
}
