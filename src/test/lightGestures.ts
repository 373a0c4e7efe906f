import {
    act,
    fireEvent,
    screen,
    userEvent,
} from '@testing-library/react-native'
import { parseISO } from 'date-fns/parseISO'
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

/** Drags along Today's chart to an hour of the day. */
export async function dragChartTo(hour: number) {
    const layout = { width: 240, height: 200 }
    await fireEvent(
        await screen.findByTestId('day-chart-area', {
            includeHiddenElements: true,
        }),
        'layout',
        { nativeEvent: { layout } },
    )
    await act(() => {
        fireGestureHandler(getByGestureTestId('day-chart'), [
            { x: 0 },
            { x: 5 },
            { x: hour * 10 },
        ])
    })
}

/** Taps days of the month calendar, which draws nothing until it has been laid out. */
export async function tapDates(...dates: string[]) {
    await screen.findByText('Done')
    const layout = { width: 360, height: 600 }
    for (const view of screen.container.queryAll(
        ({ props, children }) => 'onLayout' in props && children.length === 0,
    ))
        await fireEvent(view, 'layout', { nativeEvent: { layout } })

    for (const day of dates.map((date) => parseISO(date))) {
        const testId = [
            'react-native-paper-dates-day',
            day.getFullYear(),
            day.getMonth(),
            day.getDate(),
        ].join('-')
        await userEvent.press(await screen.findByTestId(testId))
    }
}
