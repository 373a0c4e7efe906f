// Also stands in for the native parts of gestures and animations.
import 'expo-router/testing-library'
import { configure } from '@testing-library/react-native'

// Real sockets and a busy machine take longer than the default second.
configure({ asyncUtilTimeout: 30_000 })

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
