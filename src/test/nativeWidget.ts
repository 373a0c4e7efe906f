import { NativeModules, Platform } from 'react-native'
import { spyOnHeadlessTasks } from './headlessTasks'

// Stands in for the native half of react-native-android-widget, with one widget placed.

interface View {
    props: Record<string, unknown>
    children?: View[]
}

const PLACED = { widgetName: 'Lights', widgetId: 1, width: 320, height: 100 }

export const drawings: { light: View; dark: View }[] = []

const registerTask = spyOnHeadlessTasks()

/** For `jest.mock`: the real library, which loads its native module on Android only. */
export function libraryOnAndroid() {
    Platform.OS = 'android'
    NativeModules.AndroidWidget = {
        getWidgetInfo: () => Promise.resolve([PLACED]),
        drawWidgetById: (drawing: { light: View; dark: View }) =>
            drawings.push(drawing),
    }
    return jest.requireActual<object>('react-native-android-widget')
}

const flatten = (view: View): View[] => [
    view,
    ...(view.children ?? []).flatMap(flatten),
]

/** The values of one prop, over all views of the last drawing. */
export const drawn = (prop: string) =>
    drawings
        .slice(-1)
        .flatMap(({ light }) => flatten(light))
        .flatMap(({ props }) => props[prop] ?? [])

export const runTask = (task: object) =>
    registerTask.mock.lastCall?.[1]()({ ...PLACED, ...task })

/** Taps the tile that was last drawn with this label. */
export function tapTile(label: string) {
    const data = drawn('clickActionData')[drawn('text').indexOf(label)]
    return runTask({
        widgetAction: 'WIDGET_CLICK',
        clickActionData: JSON.stringify(data),
    })
}
