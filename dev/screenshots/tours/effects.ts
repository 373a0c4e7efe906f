import type { Stage, Tour } from '../stage'

export async function buyAndStart(
    { t, page, press, see }: Stage,
    effect: { name: string },
): Promise<void> {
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

/** The wax then stands still, in the same place in each picture. */
export async function reduceMotion({ page }: Stage): Promise<void> {
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await page.reload()
}

export const effects: Tour = async (stage) => {
    const { page, bridge, t, press, see, openTab, pair, shoot } = stage
    const lava = { name: t('effects.lava.title') }
    const music = { name: t('effects.music.title') }

    await reduceMotion(stage)
    await pair()
    await openTab(t('effects.title'))
    await shoot('effects-locked')
    await press(t('effects.startNamed', lava))
    await shoot('effects-buy')

    await buyAndStart(stage, lava)
    await shoot('effects-lava')
    await openTab(t('lights.title'))
    await shoot('effects-on-lights')
    await openTab(t('effects.title'))
    await press(t('effects.palettes.aurora'))
    await press(t('effects.color', { number: 2 }))
    await shoot('effects-color')
    await press(t('common.done'))

    await buyAndStart(stage, music)
    await page
        .getByLabel(`${t('effects.group')}: `)
        .first()
        .click()
    await shoot('effects-group')
    await press(t('common.cancel'))
    await page.getByLabel(t('effects.sensitivity')).scrollIntoViewIfNeeded()
    await shoot('effects-music')

    bridge.switches.unreachable = true
    await see(t('effects.restorePending', { reason: t('errorCode.noAnswer') }))
    await shoot('effects-interrupted')
}
