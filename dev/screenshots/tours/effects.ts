import type { Tour } from '../stage'

export const effects: Tour = async ({
    t,

    press,
    see,
    scrollTo,
    openTab,
    pair,
    shoot,
}) => {
    const lava = { name: t('effects.lava.title') }
    await pair()
    await openTab(t('effects.title'))
    await shoot('effects-locked')
    await press(t('effects.startNamed', lava))
    await shoot('effects-buy')

    await press(t('effects.buyNamed', lava))
    await press(t('common.choose'))
    await press('Living room')
    await press(t('effects.startNamed', lava))
    await see(t('effects.stop'))
    await scrollTo(t('effects.lava.preview'))
    await shoot('effects-lava')
    await press(t('effects.color', { number: 2 }))
    await shoot('effects-color')
}
