import type { Subscribe } from './subscription'
import type { WidgetButton } from './widget'

/** The menu under a long press on the app's icon. */
export interface QuickActions {
    show: (buttons: WidgetButton[]) => Promise<void>
    /** Gives a button's key; also, once, that of the one that launched the app. */
    onPress: Subscribe<string>
}
