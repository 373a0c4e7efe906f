import type { Tour } from '../stage'

const room: Tour = async ({ t, press, scrollTo, openMenu, shoot }) => {
    await openMenu(t('groups.title'))
    await press('Living room')
    await press(t('dynamicScenes.playNamed', { name: 'Film night' }))
    await scrollTo(t('dynamicScenes.title'))
    await shoot('v2-room')
    await press(t('common.back'))
    await press(t('common.back'))
}

const gradientLight: Tour = async ({
    t,
    bridge,
    page,
    press,
    scrollTo,
    shoot,
}) => {
    const points = [
        [0.6, 0.33],
        [0.3, 0.14],
        [0.17, 0.3],
    ].map(([x, y]) => ({ color: { xy: { x, y } } }))
    bridge.putV2('light', '12', { on: { on: true }, gradient: { points } })
    await page.goto(new URL('/light?id=12', page.url()).href)
    await press(t('effects.color', { number: 2 }))
    await press(t('lightEffects.name.candle'))
    await scrollTo(t('gradient.title'))
    await shoot('v2-light')
    await scrollTo(t('schedules.sleep.title'))
    await shoot('light-foreign-schedules')
}

const updates: Tour = async ({ t, bridge, page, press, see, shoot }) => {
    bridge.offerUpdate({ bridge: '1973038060', lightIds: ['1', '5'] })
    await page.goto(new URL('/settings', page.url()).href)
    await see(t('firmware.summary.upToDate'))
    await shoot('v2-settings')
    await press(t('firmware.title'))
    await press(t('firmware.check'))
    await see(t('firmware.install'))
    await shoot('v2-updates')
    await press(t('firmware.install'))
    await shoot('v2-update-question')
    await press(t('firmware.installYes'))
    await see(t('connection.about.restarting'))
    await shoot('v2-update-restart')
}

export const v2: Tour = async (stage) => {
    const { t, pair, openTab, scrollTo, shoot } = stage
    await pair()
    await room(stage)
    await openTab(t('presets.title'))
    await shoot('v2-presets')
    await openTab(t('schedules.title'))
    await scrollTo(t('schedules.foreign.title'))
    await shoot('v2-automations')
    await gradientLight(stage)
    await updates(stage)
}
