import { findKey } from 'es-toolkit'
import type { Tour } from '../stage'

export const schedules: Tour = async (stage) => {
    await stage.pairAndImport()
    await stage.openTab(stage.t('schedules.title'))
    await stage.shoot('alarms')

    await dawnAlarm(stage)
    await timerAndEvent(stage)
    await failures(stage)
}

const dawnAlarm: Tour = async ({ t, page, press, see, scrollTo, shoot }) => {
    await press(t('schedules.alarm.new'))
    await shoot('alarm-editor')
    await press(t('schedules.trigger.dawn'))
    await shoot('alarm-editor-no-location')
    await press(t('schedules.sun.give'))
    await shoot('alarm-editor-location-question')
    await press(t('schedules.sun.giveYes'))
    await page.getByText(t('schedules.sun.today.dawn', { time: '' })).waitFor()
    await shoot('alarm-editor-dawn')
    await press(t('common.save'))
    await see(t('schedules.alarm.new'))
    await scrollTo(t('schedules.foreign.unseen'))
    await shoot('alarms-of-others')
}

const timerAndEvent: Tour = async ({ t, page, press, shoot }) => {
    await press(t('schedules.timer.tab'))
    await shoot('timers-empty')
    await press(t('schedules.timer.new'))
    await press(t('time.hours', { hours: 2 }))
    await shoot('timer-editor')
    await press(t('common.save'))
    await page.getByRole('timer').waitFor()
    await shoot('timers')

    await press(t('schedules.event.tab'))
    await press(t('schedules.event.new'))
    await shoot('event-editor')
    await press(t('common.back'))
}

const failures: Tour = async ({ t, bridge, press, see, shoot }) => {
    const wakeUp = findKey(bridge.schedules(), ({ localtime }) =>
        localtime.startsWith('W124'),
    )
    bridge.call('PUT', `/schedules/${String(wakeUp)}`, { status: 'disabled' })
    bridge.call('PUT', '/config', { timezone: 'America/New_York' })
    bridge.switches.refusing = true

    await press(t('schedules.event.new'))
    await press(t('common.save'))
    await see(t('common.retry'))
    await shoot('events-failed')
    await press(t('schedules.alarm.tab'))
    await see(t('schedules.putBack'))
    await shoot('alarms-changed')
}
