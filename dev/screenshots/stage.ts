import { delay, retry } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { Locator, Page } from 'playwright-core'
import type { BackupFile } from '../../src/domain/backup/fileSchema'
import { isDoubleTap, type Tap } from '../../src/hooks/singleTap'
import type { Language } from '../../src/i18n/languages'
import { createTranslator } from '../../src/i18n/translator'
import type { FakeBridge } from '../fake-bridge/fakeBridge'
import { demoBackup } from './demoBackup'

/** Some screens never come to rest. */
const MAX_FRAMES = 8

/** The preview in a browser, with a fake bridge of its own. */
export interface Stage {
    page: Page
    bridge: FakeBridge
    language: Language
    t: TFunction
    /** Presses the last visible control with this label or text. */
    press: (name: string) => Promise<void>
    fill: (label: string, text: string) => Promise<void>
    see: (text: string) => Promise<void>
    scrollTo: (text: string) => Promise<void>
    openMenu: (entry: string) => Promise<void>
    openTab: (title: string) => Promise<void>
    pair: () => Promise<void>
    chooseFile: (text: string) => Promise<void>
    /** Pairs, imports a backup (by default the demo one), and ends on Lights. */
    pairAndImport: (backup?: BackupFile) => Promise<void>
    shoot: (name: string) => Promise<void>
    /** Presses a control, shoots the dialog that it opens, and cancels that. */
    shootDialog: (control: string, name: string) => Promise<void>
}

/** A walk through some screens that starts from a fresh install. */
export type Tour = (stage: Stage) => Promise<void>

export function createStage(
    page: Page,
    bridge: FakeBridge,
    language: Language,
    fileOf: (name: string) => string,
): Stage {
    const t = createTranslator().getFixedT(language)
    const find = (name: string): Locator =>
        page
            .getByLabel(name, { exact: true })
            .or(page.getByText(name, { exact: true }))
            .filter({ visible: true })
            .last()

    let lastTap: Tap | null = null

    // The app would take a quick second press on the same spot for a double tap.
    async function press(name: string): Promise<void> {
        // A list can replace the row in the meantime.
        await retry(() => find(name).scrollIntoViewIfNeeded(), { retries: 1 })
        const box = await find(name).boundingBox()
        const centre = box && {
            x: box.x + box.width / 2,
            y: box.y + box.height / 2,
        }
        while (centre && isDoubleTap(lastTap, { ...centre, at: Date.now() }))
            await delay(50)
        await find(name).click()
        lastTap = centre && { ...centre, at: Date.now() }
    }

    const stage: Stage = {
        page,
        bridge,
        language,
        t,
        press,
        fill: (label, text) =>
            page.getByRole('textbox', { name: label }).fill(text),
        see: (text) => find(text).waitFor(),
        scrollTo: (text) =>
            find(text).evaluate((element) => {
                element.scrollIntoView()
            }),
        async openMenu(entry) {
            await stage.press(t('shell.menu'))
            await stage.press(entry)
        },
        openTab: (name) => page.getByRole('tab', { name }).click(),
        async pair() {
            bridge.pressLinkButton()
            await stage.press(bridge.config().name)
            await stage.see(t('lights.allOff'))
        },
        async chooseFile(text) {
            const chooser = page.waitForEvent('filechooser')
            await stage.press(t('backup.choose'))
            await (
                await chooser
            ).setFiles({
                name: 'evenglow-backup.json',
                mimeType: 'application/json',
                buffer: Buffer.from(text),
            })
        },
        async pairAndImport(backup = demoBackup()) {
            await stage.pair()
            await stage.openMenu(t('settings.title'))
            await stage.press(t('backup.import'))
            await stage.chooseFile(JSON.stringify(backup))
            await stage.press(t('backup.confirm'))
            await stage.press(t('common.done'))
        },
        async shoot(name) {
            await page.mouse.move(0, 0)
            await untilStill(page)
            await page.screenshot({ path: fileOf(name) })
        },

        async shootDialog(control, name) {
            await stage.press(control)
            await stage.see(t('common.cancel'))
            await stage.shoot(name)
            await stage.press(t('common.cancel'))
        },
    }
    return stage
}

async function untilStill(page: Page): Promise<void> {
    const frames: string[] = []
    while (frames.length < MAX_FRAMES) {
        const frame = (
            await page.screenshot({ scale: 'css', type: 'jpeg' })
        ).toString('base64')
        if (frame === frames.at(-1) && frame === frames.at(-2)) return
        frames.push(frame)
    }
}
