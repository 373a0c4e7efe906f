import { render } from '@testing-library/react-native'
import { dragSlider, perform, thumbOf } from '../../test/lightGestures'
import { ValueSlider, type ValueSliderProps } from './ValueSlider'

async function aSlider(props: Partial<ValueSliderProps> = {}) {
    const onChange = jest.fn()
    await render(
        <ValueSlider
            name="Radius"
            value={200}
            min={100}
            max={1000}
            step={50}
            describe={String}
            onChange={onChange}
            {...props}
        />,
    )
    return onChange
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('keeps the thumb where it was let go while the value catches up', async () => {
    await aSlider()

    await dragSlider('Radius', 400, 700)

    expect(thumbOf('Radius')).toBe(700)
})

it('moves by whole steps for a screen reader', async () => {
    const onChange = await aSlider()

    await perform('Radius', 'increment')

    expect(onChange).toHaveBeenCalledWith(250)
})

it('stops a screen reader at the end of the track', async () => {
    const onChange = await aSlider({ value: 100 })

    await perform('Radius', 'decrement')

    expect(onChange).toHaveBeenCalledWith(100)
})

it('ignores a screen reader while it is disabled', async () => {
    const onChange = await aSlider({ disabled: true })

    await perform('Radius', 'increment')

    expect(onChange).not.toHaveBeenCalled()
})
