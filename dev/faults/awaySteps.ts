import { range } from 'es-toolkit'
import type { Away } from '../../src/domain/away/away'
import type { Alarm } from '../../src/domain/schedules/schedule'
import type { SyncStatus } from '../../src/domain/sync/syncRecord'
import { timeAt } from '../../src/domain/time/time'
import { shiftDate, sortedDates } from '../../src/domain/time/wallTime'
import { selectGroups } from '../../src/store/core/home/selectors'
import {
    selectAway,
    selectSchedules,
} from '../../src/store/core/userData/selectors'
import { endAway, saveAway } from '../../src/store/features/away/manage'
import { selectAwayItem } from '../../src/store/features/away/selectors'
import { selectSyncStatus } from '../../src/store/sync/selectors'
import { anyAlarm } from './randomItems'
import type { FaultRun, Step } from './run'
import { save } from './userDataSteps'

function dateIn({ clock }: FaultRun, days: number): string {
    return shiftDate(new Date(clock.now()).toISOString().slice(0, 10), days)
}

/** With few enough dates for the bridge to hold them all. */
export function anyShiftAlarm(run: FaultRun): Alarm {
    const days = range(4).map(() => run.random.between(0, 12))
    return anyAlarm(run, {
        dates: sortedDates(days.map((each) => dateIn(run, each))),
    })
}

export function saveAnyAway(run: FaultRun): Promise<void> {
    const { app, random, editLog } = run
    const rooms = selectGroups(app.state()).filter(
        ({ kind }) => kind === 'room',
    )
    const alarms = selectSchedules(app.state()).filter(
        ({ kind }) => kind === 'alarm',
    )
    const daysAhead = random.between(0, 3)
    const away: Away = {
        id: 'away',
        enabled: true,
        firstDay: dateIn(run, daysAhead),
        lastDay: dateIn(run, daysAhead + random.between(0, 14)),
        bedtime: timeAt(23 * 60 + random.between(0, 90)),
        target: {
            groupIds: random
                .some(rooms)
                .slice(0, 4)
                .map(({ id }) => id),
            lightIds: [],
        },
        pausedAlarmIds: random.some(alarms).map(({ id }) => id),
        skippedDays: random.flip() ? [dateIn(run, random.between(1, 6))] : [],
    }
    return editLog.follow('away', away, app.dispatch(saveAway(away)))
}

export function awaySyncStatus({ app }: FaultRun): SyncStatus {
    const item = selectAwayItem(app.state())
    return item ? selectSyncStatus(app.state(), item) : { kind: 'off' }
}

/** What an owner does about holidays and shifts. */
export const AWAY_STEPS: Record<string, Step> = {
    saveAnyAway,

    comeBack({ app, editLog }) {
        const away = selectAway(app.state())
        return (
            away &&
            editLog.follow(
                'away',
                { ...away, enabled: false },
                app.dispatch(endAway()),
            )
        )
    },

    saveShiftAlarm: (run) => save(run, anyShiftAlarm(run)),
}
