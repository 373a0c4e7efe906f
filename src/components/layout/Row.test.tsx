import { render, screen } from '@testing-library/react-native'
import { doubleTap } from '../../test/gestures'
import { Row } from './Row'

it('takes a double tap as one press', async () => {
    const onPress = jest.fn()
    await render(<Row title="Kitchen" onPress={onPress} />)

    await doubleTap(screen.getByRole('button'), () =>
        screen.findByRole('button'),
    )

    expect(onPress).toHaveBeenCalledTimes(1)
})
