import { act, fireEvent, screen } from '@testing-library/react-native'
import {
    fireGestureHandler,
    getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import type { Point } from '../components/light/wheelGeometry'

/** What a screen reader does: 'increment', 'decrement' or a control's own action. */
export async function perform(name: string, actionName: string) {
    await fireEvent(await screen.findByLabelText(name), 'accessibilityAction', {
        nativeEvent: { actionName },
    })
}

export async function dragWheel(...points: Point[]) {
    await screen.findByLabelText('Colour wheel')
    await act(() => {
        fireGestureHandler(getByGestureTestId('color-wheel'), points)
    })
}

export async function dragSlider(name: string, ...values: number[]) {
    await screen.findByLabelText(name)
    await fireEvent(nativeSlider(name), 'slidingStart', thumbOf(name))
    for (const value of values)
        await fireEvent(nativeSlider(name), 'valueChange', value)
    await fireEvent(nativeSlider(name), 'slidingComplete', values.at(-1))
}

export function thumbOf(name: string): unknown {
    return nativeSlider(name).props.value
}

function nativeSlider(name: string) {
    const control = screen.getByLabelText(name)
    return control.queryAll(({ type }) => type === 'RNCSlider')[0] ?? control
}
