import type { Tour } from '../stage'

export const setup: Tour = async ({ t, bridge, press, fill, see, shoot }) => {
    await see(bridge.config().name)
    await shoot('setup')

    await fill(t('setup.address'), '192.0.2.999')
    await press(t('setup.connect'))
    await shoot('setup-bad-address')

    await press(bridge.config().name)
    await shoot('setup-link-button')
}
