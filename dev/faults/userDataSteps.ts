import type { GeoProfile } from '../../src/domain/geofence/geofence'
import type { LightAction } from '../../src/domain/lights/target'
import type { Preset } from '../../src/domain/presets/preset'
import type {
    AlarmTrigger,
    Schedule,
} from '../../src/domain/schedules/schedule'
import {
    MINUTE,
    MINUTES_PER_DAY,
    timeAt,
    WEEKDAYS,
} from '../../src/domain/time/time'
import type { WidgetSlot } from '../../src/domain/widget/widgetSlot'
import { selectGroups } from '../../src/store/core/home/selectors'
import { saveEdit } from '../../src/store/core/userData/saveEdit'
import { selectPresets } from '../../src/store/core/userData/selectors'
import {
    presetDeleted,
    presetSaved,
    profileSaved,
    widgetSlotsSaved,
} from '../../src/store/core/userData/userDataSlice'
import { exportBackup } from '../../src/store/features/backup/export'
import {
    importSnapshot,
    pickBackup,
} from '../../src/store/features/backup/import'
import {
    deleteSchedule,
    retryFailedSchedules,
    saveSchedule,
    startTimer,
    switchSchedule,
} from '../../src/store/features/schedules/manage'
import { selectScheduleViews } from '../../src/store/features/schedules/selectors'
import { anyTarget, lightIdsOf } from './lightSteps'
import type { Step, Trial } from './trial'

/** Ids come from a small pool, so that a save is as often an edit as something new. */
const anyId = ({ random }: Trial, kind: string): string =>
    `${kind}-${String(random.between(1, 5))}`

const anyName = ({ random }: Trial): string =>
    `Name ${String(random.between(1, 1e6))}`

function anyAction(trial: Trial): LightAction {
    const preset = trial.random.pick(selectPresets(trial.app.state()))
    return preset && trial.random.flip()
        ? { kind: 'preset', presetId: preset.id }
        : { kind: 'off', target: anyTarget(trial) }
}

function anyTrigger({ random }: Trial): AlarmTrigger {
    if (random.between(0, 3) > 0)
        return {
            kind: 'time',
            time: timeAt(random.between(0, MINUTES_PER_DAY)),
        }
    return {
        kind: random.flip() ? 'dusk' : 'dawn',
        delayMin: random.between(0, 60),
    }
}

// The list lets nobody touch a schedule that is being deleted.
function isLocked({ app, clock }: Trial, id: string): boolean {
    return selectScheduleViews(app.state(), clock.now()).some(
        (view) => view.schedule.id === id && view.isBeingDeleted,
    )
}

function anySchedule(trial: Trial): Schedule | undefined {
    return trial.random.pick(
        trial.app
            .state()
            .saved.userData.schedules.filter(({ id }) => !isLocked(trial, id)),
    )
}

async function save(trial: Trial, schedule: Schedule): Promise<void> {
    if (isLocked(trial, schedule.id)) return
    const thunk =
        schedule.kind === 'timer'
            ? startTimer(schedule)
            : saveSchedule(schedule)
    await trial.ledger.follow(schedule.id, schedule, trial.app.dispatch(thunk))
}

/** What an owner does to presets, schedules, profiles and backups. */
export const USER_DATA_STEPS: Record<string, Step> = {
    savePreset(trial) {
        const { app, random, ledger, clock } = trial
        const states = random.some(lightIdsOf(trial)).map(
            (id) =>
                [
                    id,
                    {
                        on: random.flip(),
                        bri: random.between(1, 254),
                        ct: random.between(153, 500),
                    },
                ] as const,
        )
        const preset: Preset = {
            id: anyId(trial, 'preset'),
            name: anyName(trial),
            groupId: null,
            states: Object.fromEntries(states),
            transitionSec: random.between(0, 2),
            createdAt: new Date(clock.now()).toISOString(),
        }
        return ledger.follow(
            preset.id,
            preset,
            app.dispatch(saveEdit(presetSaved(preset))),
        )
    },
    deletePreset({ app, random, ledger }) {
        const preset = random.pick(selectPresets(app.state()).slice(2))
        return (
            preset &&
            ledger.follow(
                preset.id,
                null,
                app.dispatch(saveEdit(presetDeleted(preset))),
            )
        )
    },
    saveAlarm: (trial) =>
        save(trial, {
            kind: 'alarm',
            id: anyId(trial, 'alarm'),
            enabled: true,
            action: anyAction(trial),
            trigger: anyTrigger(trial),
            weekdays: trial.random.some(WEEKDAYS),
            fadeMin: trial.random.flip() ? 0 : trial.random.between(1, 30),
        }),
    saveEvent(trial) {
        const at =
            (Math.floor(trial.clock.now() / MINUTE) +
                trial.random.between(1, 10)) *
            MINUTE
        return save(trial, {
            kind: 'event',
            id: anyId(trial, 'event'),
            enabled: true,
            action: anyAction(trial),
            at: new Date(at).toISOString(),
        })
    },
    startTimer: (trial) =>
        save(trial, {
            kind: 'timer',
            id: anyId(trial, 'timer'),
            enabled: true,
            action: anyAction(trial),
            durationSec: 60 * trial.random.between(1, 10),
            endsAt: '',
        }),
    switchSchedule(trial) {
        const schedule = anySchedule(trial)
        return (
            schedule &&
            trial.app.dispatch(switchSchedule(schedule, !schedule.enabled))
        )
    },
    deleteSchedule(trial) {
        const schedule = anySchedule(trial)
        return (
            schedule &&
            trial.ledger.follow(
                schedule.id,
                null,
                trial.app.dispatch(deleteSchedule(schedule.id)),
            )
        )
    },
    retry: ({ app }) => app.dispatch(retryFailedSchedules()),
    saveProfile(trial) {
        const { app, random, ledger } = trial
        const profile: GeoProfile = {
            id: anyId(trial, 'profile'),
            name: anyName(trial),
            enabled: true,
            weekdays: random.some(WEEKDAYS),
            startTime: '00:00',
            endTime: '00:00',
            onlyAfterDark: random.flip(),
            arrivePresetId: random.pick(selectPresets(app.state()))?.id ?? null,
            leave: anyAction(trial),
        }
        return ledger.follow(
            profile.id,
            profile,
            app.dispatch(saveEdit(profileSaved(profile))),
        )
    },
    chooseButtons({ app }) {
        const presets = selectPresets(app.state())
            .slice(-2)
            .map(({ id }): WidgetSlot => ({ kind: 'preset', presetId: id }))
        const groups = selectGroups(app.state())
            .slice(-1)
            .map(({ id }): WidgetSlot => ({ kind: 'group', groupId: id }))
        return app.dispatch(
            saveEdit(
                widgetSlotsSaved([{ kind: 'allOff' }, ...presets, ...groups]),
            ),
        )
    },
    async backUpOrRestore({ app, phone, random, ledger }) {
        const backup = random.pick(phone.files.shared)
        if (!backup || random.between(0, 9) > 0)
            return app.dispatch(exportBackup())

        ledger.excuse()
        phone.files.offer(backup.name, backup.text)
        const preview = await app.dispatch(pickBackup())
        if (preview) await app.dispatch(importSnapshot(preview.snapshot))
    },
}
