import { AppRegistry, NativeModules, Platform } from 'react-native'

// What lies beneath react-native-android-widget: one widget on a home screen.

interface View {
    props: Record<string, unknown>
    children?: View[]
}

const PLACED = { widgetName: 'Lights', widgetId: 1, width: 320, height: 100 }

export const faces: { light: View; dark: View }[] = []

const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockReturnValue()

/** For `jest.mock`: the real library, which takes up its native module on Android only. */
export function libraryOnAndroid() {
    Platform.OS = 'android'
    NativeModules.AndroidWidget = {
        getWidgetInfo: () => Promise.resolve([PLACED]),
        drawWidgetById: (face: { light: View; dark: View }) => faces.push(face),
    }
    return jest.requireActual<object>('react-native-android-widget')
}

const flatten = (view: View): View[] => [
    view,
    ...(view.children ?? []).flatMap(flatten),
]

/** The values of one prop, over all views of the last drawing. */
export const drawn = (prop: string) =>
    faces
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
