import { isEqual } from 'es-toolkit'
import { ignoreProblems, problemOf } from '../../domain/problem'
import type { WidgetContent } from '../../services/widget'
import { byDeadline } from '../deadline'
import { selectIsLoaded } from '../persistence/savedData'
import { selectLanguage } from '../preferences/watchLocale'
import type { Watcher } from '../watcher'
import { CONTENT_SOURCES, widgetContent } from './content'
import { widgetTapEnded } from './failureSlice'
import { pressButton } from './press'

/** Android ends a widget's task after 30 seconds. */
const TAP_BUDGET_MS = 25_000

/** Keeps the widget and the quick actions up to date, and carries out their taps. */
export const watchWidget: Watcher = (context) => {
    const {
        dispatch,
        getState,
        onChange,
        whenLoaded,
        services,
        i18n,
        turns,
        bridge,
        persistence,
    } = context
    const { widget, quickActions, lifecycle, transport, clock } = services
    let shown: WidgetContent | null = null

    const currentContent = (): WidgetContent =>
        widgetContent(getState(), i18n.getFixedT(selectLanguage(getState())))

    async function carryOut(key: string, deadline: number): Promise<void> {
        await whenLoaded()
        // Unwatched, the phone may have changed networks.
        if (!lifecycle.isInForeground()) bridge.forgetRoute()
        await dispatch(pressButton(key, deadline))
    }

    async function press(key: string): Promise<void> {
        const deadline = clock.now() + TAP_BUDGET_MS
        const tap = turns.take('widget', () => carryOut(key, deadline))
        dispatch(
            widgetTapEnded(
                await byDeadline(services, deadline, tap).then(
                    () => null,
                    problemOf,
                ),
            ),
        )
        await persistence.flush().catch(ignoreProblems)
    }

    function redraw(): void {
        if (!selectIsLoaded(getState())) return

        const content = currentContent()
        if (!isEqual(content.buttons, shown?.buttons))
            quickActions.show(content.buttons).catch(forgetShown)
        if (!isEqual(content, shown)) widget.show(content).catch(forgetShown)
        shown = content
    }

    /** Makes the next redraw hand everything over again. */
    function forgetShown(): void {
        shown = null
    }

    const pressToTheEnd = (key: string): Promise<void> =>
        transport.finishInBackground(() => press(key))

    widget.register({
        content: () => whenLoaded().catch(ignoreProblems).then(currentContent),
        press: pressToTheEnd,
    })

    return [
        quickActions.onPress((key) => void pressToTheEnd(key)),
        onChange(selectIsLoaded, redraw),
        onChange(selectLanguage, redraw),
        ...CONTENT_SOURCES.map((select) => onChange(select, redraw)),
        // Whoever has been in the app has seen how things stand, so a visit
        // clears the failure: the app's, and one that iOS's widget noted itself.
        lifecycle.onForegroundChange((isInForeground) => {
            if (isInForeground) forgetShown()
            else dispatch(widgetTapEnded(null))
            redraw()
        }),
    ]
}
