import { addDays } from 'date-fns/addDays'
import { aFullDay, locateBridge } from '../fullDay'
import type { Tour } from '../stage'

export const today: Tour = async (stage) => {
    locateBridge(stage.bridge)
    await stage.pairAndImport(aFullDay())
    await stage.openTab(stage.t('schedules.title'))
    await stage.shoot('schedules-strip')
    await dayPlan(stage)
    await shiftDays(stage)
    await holiday(stage)
}

const dayPlan: Tour = async ({ t, page, press, scrollTo, shoot }) => {
    await press(t('plan.strip'))
    await shoot('today')
    await scrollTo(t('plan.entries'))
    await shoot('today-entries')
    await scrollTo(t('plan.history.title'))
    await shoot('today-history')
    await press(t('plan.nextDay'))
    await press(t('plan.clash.apply'))
    await page
        .getByTestId('day-chart-area')
        .click({ position: { x: 230, y: 90 } })
    await shoot('tomorrow')
    await press(t('common.back'))
}

const shiftDays: Tour = async ({ t, page, press, shoot }) => {
    await page.getByText('Wake up', { exact: true }).click()
    await press(t('schedules.dates.dates'))
    for (const days of [1, 2, 3, 7]) {
        const day = addDays(new Date(), days)
        await page
            .getByTestId(
                [
                    'react-native-paper-dates-day',
                    day.getFullYear(),
                    day.getMonth(),
                    day.getDate(),
                ].join('-'),
            )
            .click()
    }
    await shoot('shift-days')
    await press(t('common.done'))
    await shoot('alarm-editor-dates')
    await press(t('common.save'))
}

const holiday: Tour = async ({
    t,
    press,
    see,
    scrollTo,
    openMenu,
    openTab,
    shoot,
}) => {
    await openMenu(t('away.title'))
    await shoot('away-editor')
    await scrollTo(t('away.alarms'))
    await shoot('away-editor-foot')
    await press(t('common.save'))
    await see(t('away.callOff'))
    await shoot('schedules-away')
    await openTab(t('lights.title'))
    await shoot('lights-away')
}
