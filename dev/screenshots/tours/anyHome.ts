import { maxBy } from 'es-toolkit'
import type { Stage, Tour } from '../stage'

/** Names no light or room, so that it works on whatever `--homes` gives. */
export const anyHome: Tour = async (stage) => {
    const { t, bridge, page, pair, press, shoot } = stage
    await pair()
    await shoot('home')
    // A bridge that is too old for schedules has no such card.
    const dismiss = page.getByLabel(t('lights.wakeUpDismiss'))
    if (await dismiss.isVisible()) await dismiss.click()
    await scrollBy(stage, 700)
    await shoot('home-lower')
    console.log(`Lights is ${await listLength(stage)}.`)
    await scrollBy(stage, -700)

    const largest = maxBy(
        Object.values(bridge.groups()),
        ({ lights }) => lights.length,
    )
    const name = (largest ?? Object.values(bridge.lights())[0])?.name ?? ''
    await press(t('lights.search'))
    await page.getByPlaceholder(t('lights.searchHint')).fill(name)
    await shoot('home-search')

    await page
        .getByText(name, { exact: true })
        .filter({ visible: true })
        .first()
        .click()
    await shoot('home-detail')
    await scrollBy(stage, 650)
    await shoot('home-detail-lower')
}

async function scrollBy({ page }: Stage, distance: number): Promise<void> {
    await page.mouse.move(8, 300)
    await page.mouse.wheel(0, distance)
}

function listLength({ t, page }: Stage): Promise<string> {
    return page
        .getByText(t('lights.allOff'), { exact: true })
        .evaluate((button) => {
            let list: Element = button
            while (
                list.parentElement &&
                getComputedStyle(list).overflowY !== 'auto'
            )
                list = list.parentElement
            const screens = (list.scrollHeight / list.clientHeight).toFixed(2)
            return `${String(list.scrollHeight)} dp long, or ${screens} screens`
        })
}
