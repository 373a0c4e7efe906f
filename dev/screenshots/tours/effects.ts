import type { Tour } from '../stage'

export const effects: Tour = async ({
    page,
    bridge,
    t,
    press,
    see,
    openTab,
    pair,
    shoot,
}) => {
    const lava = { name: t('effects.lava.title') }
    const music = { name: t('effects.music.title') }

    async function buyAndStart(effect: { name: string }): Promise<void> {
        await press(t('effects.buyNamed', effect))
        const toast = await page
            .getByText(t('effects.bought', effect))
            .elementHandle()
        await press(t('effects.startNamed', effect))
        await see(t('effects.stopNamed', effect))
        // A toast stays in the page after it has faded.
        await page.waitForFunction(
            (element) => !element.checkVisibility({ opacityProperty: true }),
            toast,
        )
    }

    // The wax then stands still, in the same place in each picture.
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await page.reload()
    await pair()
    await openTab(t('effects.title'))
    await shoot('effects-locked')
    await press(t('effects.startNamed', lava))
    await shoot('effects-buy')

    await buyAndStart(lava)
    await shoot('effects-lava')
    await openTab(t('lights.title'))
    await shoot('effects-on-lights')
    await openTab(t('effects.title'))
    await press(t('effects.palettes.aurora'))
    await press(t('effects.color', { number: 2 }))
    await shoot('effects-color')
    await press(t('common.done'))

    await buyAndStart(music)
    await page.getByLabel(t('effects.sensitivity')).scrollIntoViewIfNeeded()
    await shoot('effects-music')

    bridge.switches.unreachable = true
    await see(t('effects.restorePending', { reason: t('errorCode.noAnswer') }))
    await shoot('effects-interrupted')
}
