import { findKey } from 'es-toolkit'
import type { Stage, Tour } from '../stage'

export const schedules: Tour = async (stage) => {
    await stage.pair()
    await stage.openTab(stage.t('schedules.title'))
    await stage.shoot('alarms-empty')
    await wakeUp(stage)
    await outdoorLight(stage)
    await alarmDialogs(stage)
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
    await shoot('alarm-starting-points')
    await press(t('schedules.start.outdoor.name'))
    await shoot('alarm-editor-location-question')
    await press(t('geofence.useCurrent'))
    await chooseLight(stage, 'Film night', 'Living room')
    await press(t('common.save'))
    await page.getByText(t('schedules.exception.skip')).nth(1).waitFor()
    await shoot('alarms')
}

const alarmDialogs: Tour = async ({ t, page, press, shoot, shootDialog }) => {
    const name = t('schedules.start.wakeUp.name')
    await press(t('common.moreFor', { name }))
    await shoot('alarm-menu')
    await press(t('schedules.exception.pause'))
    await press(t('common.ok'))
    await shoot('alarm-paused')

    await page.getByText(name, { exact: true }).click()
    await shootDialog(t('schedules.end.label'), 'alarm-end')
    await shootDialog(t('schedules.alarm.delete'), 'alarm-delete')
    await press(t('common.back'))
    await shootDialog(
        t('common.deleteNamed', { name: 'Balcony off' }),
        'foreign-delete',
    )
}

const timerAndEvent: Tour = async (stage) => {
    const { t, page, press, shoot } = stage
    await press(t('schedules.timer.tab'))
    await shoot('timers-empty')
    await press(t('schedules.timer.new'))
    await press(t('time.minutes', { minutes: 5 }))
    await chooseLight(stage, t('lights.off'), t('action.allLights'))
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
