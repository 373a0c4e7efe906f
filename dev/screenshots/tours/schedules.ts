import { findKey } from 'es-toolkit'
import type { Stage, Tour } from '../stage'

export const schedules: Tour = async (stage) => {
    await stage.pair()
    await stage.openTab(stage.t('schedules.title'))
    await stage.shoot('alarms-empty')
    await wakeUp(stage)
    await outdoorLight(stage)
    await timerAndEvent(stage)
    await failures(stage)
}

async function chooseLight(
    { t, press }: Stage,
    tile: string,
    room: string,
): Promise<void> {
    await press(`${t('presets.chooser.label')}: ${t('common.choose')}`)
    await press(`${tile}, ${room}`)
}

const wakeUp: Tour = async (stage) => {
    const { t, press, scrollTo, shoot } = stage
    await press(t('schedules.start.wakeUp.name'))
    await chooseLight(stage, 'Film night', 'Living room')
    await shoot('alarm-editor')
    await scrollTo(t('schedules.alarm.onlyWhenDark'))
    await shoot('alarm-editor-foot')
    await press(t('common.save'))
    await press(t('schedules.exception.skip'))
}

const outdoorLight: Tour = async (stage) => {
    const { t, page, press, shoot } = stage
    await press(t('schedules.alarm.new'))
    await press(t('schedules.start.outdoor.name'))
    await shoot('alarm-editor-location-question')
    await press(t('geofence.useCurrent'))
    await chooseLight(stage, 'Film night', 'Living room')
    await press(t('common.save'))
    await page.getByText(t('schedules.exception.skip')).nth(1).waitFor()
    await shoot('alarms')
}

const timerAndEvent: Tour = async (stage) => {
    const { t, page, press, shoot } = stage
    await press(t('schedules.timer.tab'))
    await press(t('schedules.timer.new'))
    await press(t('time.minutes', { minutes: 5 }))
    await chooseLight(stage, t('lights.off'), t('action.allLights'))
    // The middle of the slider is longer than the timer, which then fades from its start.
    await page
        .getByLabel(t('schedules.fade.out'), { exact: true })
        .last()
        .click()
    await shoot('timer-editor')
    await press(t('common.save'))
    await page.getByRole('timer').waitFor()
    await shoot('timers')
    await press(t('schedules.event.tab'))
    await press(t('schedules.event.new'))
    await chooseLight(stage, t('lights.off'), t('action.allLights'))
    await shoot('event-editor')
    await press(t('common.save'))
    await press(t('schedules.event.new'))
    await chooseLight(stage, 'Film night', 'Living room')
}

const failures: Tour = async ({ t, bridge, press, see, shoot }) => {
    const weekly = findKey(bridge.schedules(), ({ localtime }) =>
        localtime.startsWith('W124/T06:29:55'),
    )
    bridge.call('PUT', `/schedules/${String(weekly)}`, { status: 'disabled' })
    bridge.call('PUT', '/config', { timezone: 'America/New_York' })
    bridge.switches.refusing = true
    await press(t('common.save'))
    await see(t('common.retry'))
    await shoot('events')
    await press(t('schedules.alarm.tab'))
    await see(t('schedules.putBack'))
    await shoot('alarms-changed')
}
