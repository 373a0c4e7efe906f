import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'

// The default second is too short for a request's timeout, or to compile a screen.
configure({ asyncUtilTimeout: 30_000 })

jest.mock('react-native-worklets', () =>
    jest.requireActual<object>('react-native-worklets/src/mock'),
)
jest.mock('react-native-reanimated', () =>
    jest.requireActual<object>('react-native-reanimated/mock'),
)

// Nothing is laid out in a test, so the list is told of a window that holds many rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height })
    return {
        ...jest.requireActual<object>(
            '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
        ),
        measureParentSize: box(3000),
        measureFirstChildLayout: box(3000),
        measureItemLayout: box(100),
    }
})

// The preset's `now` is a mock, which would record each of React's millions of calls.
performance.now = Date.now
