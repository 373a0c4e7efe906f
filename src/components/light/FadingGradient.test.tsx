import { render, screen } from '@testing-library/react-native'
import * as Reanimated from 'react-native-reanimated'
import { FadingGradient } from './FadingGradient'

const WARM = ['red', 'orange']
const COOL = ['blue', 'cyan']

afterEach(() => {
    jest.restoreAllMocks()
})

async function changeFromWarmToCool() {
    await render(<FadingGradient colors={WARM} />)
    await screen.rerender(<FadingGradient colors={COOL} />)
}

const layers = () => screen.getAllByTestId('gradient')

it('fades new colours in over the old ones', async () => {
    await changeFromWarmToCool()

    expect(layers()).toHaveLength(2)
})

it('has no fading layer when motion is reduced', async () => {
    jest.spyOn(Reanimated, 'useReducedMotion').mockReturnValue(true)

    await changeFromWarmToCool()

    expect(layers()).toHaveLength(1)
})
