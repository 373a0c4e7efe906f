import { isEqual } from 'es-toolkit'
import type { i18n } from 'i18next'
import { ignoreAppErrors } from '../../domain/common/appError'
import type { Unsubscribe } from '../../services/subscription'
import type { WidgetContent } from '../../services/widget'
import { foregroundChanged } from '../../store/core/async/phoneEvents'
import { whenChanged } from '../../store/core/async/predicates'
import { selectBridge } from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import {
    selectIsLoaded,
    whenLoaded,
} from '../../store/core/persistence/savedData'
import { selectLanguage } from '../../store/core/preferences/selectors'
import {
    selectPresets,
    selectWidgetSlots,
} from '../../store/core/userData/selectors'
import { widgetTapEnded } from '../../store/features/widget/failureSlice'
import { pressWidgetButton } from '../../store/features/widget/press'
import { selectWidgetSceneIds } from '../../store/features/widget/selectors'
import type { AppThunk, StartListening } from '../../store/types'
import { widgetContent } from './content'

const whenContentChanged = whenChanged(
    selectIsLoaded,
    selectLanguage,
    selectBridge,
    selectWidgetSlots,
    selectPresets,
    selectLayout,
    selectWidgetSceneIds,
    (state) => state.widgetFailure,
)

/** Keeps the widget and the quick actions up to date, and passes their taps to the store. */
export function startWidget(
    startListening: StartListening,
    i18n: i18n,
): AppThunk<Unsubscribe> {
    return (dispatch, getState, { services: { widget, quickActions } }) => {
        let shown: WidgetContent | null = null

        /** Makes the next redraw send the content even if it has not changed. */
        function forgetShown(): void {
            shown = null
        }

        function redraw(): void {
            if (!selectIsLoaded(getState())) return
            const content = dispatch(widgetContent(i18n))
            if (!isEqual(content.buttons, shown?.buttons))
                quickActions.show(content.buttons).catch(forgetShown)
            if (!isEqual(content, shown))
                widget.show(content).catch(forgetShown)
            shown = content
        }

        startListening({ predicate: whenContentChanged, effect: redraw })
        // A visit to the app clears the last failure: both the one in the store, and one
        // that the iOS widget recorded by itself.
        startListening({
            actionCreator: foregroundChanged,
            effect: ({ payload: isInForeground }) => {
                if (isInForeground) forgetShown()
                else dispatch(widgetTapEnded(null))
                redraw()
            },
        })

        const press = (key: string): Promise<void> =>
            dispatch(pressWidgetButton(key))
        widget.register({
            press,
            async content() {
                await dispatch(whenLoaded()).catch(ignoreAppErrors)
                return dispatch(widgetContent(i18n))
            },
        })
        return quickActions.onPress((key) => void press(key))
    }
}
