import type { Tour } from '../stage'

export const remote: Tour = async (stage) => {
    const { t, page, press, fill, see, scrollTo, openMenu, shoot } = stage
    // Only a bridge without HTTPS leads to the question about port 80.
    stage.bridge.switches.generation = 'httpOnly'
    await page.reload()
    const bridgeAddress = await page.getByText(/^127\.0\.0\.1:/).innerText()
    await stage.pair()
    await openMenu(t('remote.title'))
    await shoot('remote')

    await fill(t('remote.host'), bridgeAddress)
    await press(t('remote.test'))
    await see(t('remote.verdict.privateAddress'))
    await shoot('remote-tested')
    await press(t('common.save'))
    await shoot('remote-save-anyway')
    await press(t('remote.failedYes'))
    await shoot('remote-consent')
    await press(t('common.cancel'))

    await press(t('guide.title'))
    await shoot('remote-guide')
    await scrollTo(t('guide.step.findPublic.text'))
    await shoot('remote-guide-end')
}
