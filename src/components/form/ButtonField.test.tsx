import { render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { createTranslator } from '../../i18n/translator'
import { doubleTap } from '../../test/gestures'
import { ButtonField } from './ButtonField'

it('takes a double tap as one press', async () => {
    const onPress = jest.fn()
    await render(
        <I18nextProvider i18n={createTranslator()}>
            <ButtonField label="Room" text="Kitchen" onPress={onPress} />
        </I18nextProvider>,
    )

    await doubleTap(screen.getByRole('button'), () =>
        screen.findByRole('button'),
    )

    expect(onPress).toHaveBeenCalledTimes(1)
})
