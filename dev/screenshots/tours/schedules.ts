import type { Tour } from '../stage'

export const schedules: Tour = async ({
    t,
    bridge,
    page,
    press,
    see,
    openTab,
    moveIn,
    shoot,
}) => {
    await moveIn()
    await openTab(t('schedules.title'))
    await shoot('alarms')

    await press(t('schedules.alarm.new'))
    await shoot('alarm-editor')
    await press(t('schedules.trigger.dusk'))
    await shoot('alarm-editor-dusk')
    await press(t('common.back'))
    await press(t('common.discard'))

    await press(t('schedules.timer.tab'))
    await shoot('timers-empty')
    await press(t('schedules.timer.new'))
    await shoot('timer-editor')
    await press(t('common.save'))
    await page.getByRole('timer').waitFor()
    await shoot('timers')

    await press(t('schedules.event.tab'))
    await press(t('schedules.event.new'))
    await shoot('event-editor')
    bridge.switches.refusing = true
    await press(t('common.save'))
    await see(t('common.retry'))
    await shoot('events-failed')
}
