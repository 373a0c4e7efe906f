import { addDays } from 'date-fns/addDays'
import { compact } from 'es-toolkit'
import type {
    BackupFile,
    FilePreset,
} from '../../../src/domain/backup/fileSchema'
import { WEEKDAYS } from '../../../src/domain/time/time'
import { demoBackup } from '../demoBackup'
import type { Tour } from '../stage'

const EVERY_DAY = { weekdays: [...WEEKDAYS], fadeMin: 0, enabled: true }

/** The demo backup with a fuller day, in which All off cuts the night light short. */
function aFullDay(): BackupFile {
    const backup = demoBackup()
    const [, sunrise] = backup.presets
    const presets = compact([sunrise]).flatMap((preset): FilePreset[] => [
        {
            ...preset,
            id: 'breakfast',
            name: 'Breakfast',
            states: {
                5: { on: true, bri: 254, ct: 250 },
                6: { on: true, bri: 254, ct: 250 },
                7: { on: true, bri: 200 },
            },
        },
        {
            ...preset,
            id: 'lantern',
            name: 'Lantern',
            states: { 10: { on: true, bri: 120 }, 11: { on: true, bri: 120 } },
        },
    ])
    return {
        ...backup,
        version: 2,
        presets: [...backup.presets, ...presets],
        alarms: [
            {
                ...EVERY_DAY,
                id: 'wake',
                name: 'Wake up',
                time: '07:20',
                presetId: 'sunrise',
                fadeMin: 30,
                isSunrise: true,
                end: { kind: 'after', minutes: 60 },
            },
            {
                ...EVERY_DAY,
                id: 'kitchen',
                name: 'Breakfast',
                time: '07:30',
                presetId: 'breakfast',
                end: { kind: 'time', time: '10:00' },
            },
            {
                ...EVERY_DAY,
                id: 'cosy',
                name: 'Evening',
                time: '18:30',
                presetId: 'evening',
                fadeMin: 30,
            },
            {
                ...EVERY_DAY,
                id: 'hall',
                name: 'Night light',
                time: '18:00',
                sun: { event: 'dusk', delayMin: 0 },
                presetId: 'lantern',
                end: { kind: 'dawn' },
            },
            {
                ...EVERY_DAY,
                id: 'night',
                name: 'Good night',
                time: '23:00',
                fadeMin: 30,
                target: { all: true, lightIds: [], groupIds: [] },
            },
        ],
    }
}

export const today: Tour = async (stage) => {
    stage.bridge.call('PUT', '/sensors/1/config', {
        lat: '052.5200N',
        long: '013.4050E',
    })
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
