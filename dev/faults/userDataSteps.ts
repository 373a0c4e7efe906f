import type { GeoProfile } from '../../src/domain/geofence/geofence'
import type { Schedule } from '../../src/domain/schedules/schedule'
import {
    isSleepTimer,
    SLEEP_MINUTES,
} from '../../src/domain/schedules/sleepTimer'
import { SECOND, WEEKDAYS } from '../../src/domain/time/time'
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
import { pickBackup } from '../../src/store/features/backup/import'
import { stopFade } from '../../src/store/features/schedules/exceptions'
import {
    deleteSchedule,
    retryFailedSchedules,
    saveSchedule,
    startTimer,
    switchSchedule,
} from '../../src/store/features/schedules/manage'
import { selectScheduleViews } from '../../src/store/features/schedules/selectors'
import { startSleepTimer } from '../../src/store/features/schedules/sleepTimer'
import { installSnapshot } from '../../src/store/features/snapshot/install'
import { anyTarget } from './lightSteps'
import {
    anyAction,
    anyAlarm,
    anyEvent,
    anyId,
    anyName,
    anyPreset,
    anyTimer,
    withAnyException,
} from './randomItems'
import type { FaultRun, Step } from './run'

// The list lets nobody touch a schedule that is being deleted.
function isLocked({ app, clock }: FaultRun, id: string): boolean {
    return selectScheduleViews(app.state(), clock.now()).some(
        (view) => view.schedule.id === id && view.isBeingDeleted,
    )
}

function anySchedule(run: FaultRun): Schedule | undefined {
    return run.random.pick(
        run.app
            .state()
            .saved.userData.schedules.filter(
                (each) => !isLocked(run, each.id) && !isSleepTimer(each),
            ),
    )
}

export async function save(run: FaultRun, schedule: Schedule): Promise<void> {
    if (isLocked(run, schedule.id)) return
    const thunk =
        schedule.kind === 'timer'
            ? startTimer(schedule)
            : saveSchedule(schedule)
    await run.editLog.follow(schedule.id, schedule, run.app.dispatch(thunk))
}

export async function importFile(
    { app, phone }: FaultRun,
    text: string,
): Promise<void> {
    phone.files.offer('backup.json', text)
    const preview = await app.dispatch(pickBackup())
    if (preview) await app.dispatch(installSnapshot(preview))
}

/** What an owner does to presets, schedules, profiles and backups. */
export const USER_DATA_STEPS: Record<string, Step> = {
    savePreset(run) {
        const preset = anyPreset(run)
        return run.editLog.follow(
            preset.id,
            preset,
            run.app.dispatch(saveEdit(presetSaved(preset))),
        )
    },
    async deletePreset({ app, random, editLog }) {
        const preset = random.pick(selectPresets(app.state()).slice(2))
        if (!preset) return
        editLog.allowChangesAround(preset.id)
        await editLog.follow(
            preset.id,
            null,
            app.dispatch(saveEdit(presetDeleted(preset))),
        )
    },
    saveAlarm: (run) => save(run, anyAlarm(run)),
    saveEvent: (run) => save(run, anyEvent(run)),
    startTimer: (run) => save(run, anyTimer(run)),
    makeException(run) {
        const schedule = anySchedule(run)
        return schedule?.kind === 'alarm'
            ? save(run, withAnyException(run, schedule))
            : undefined
    },
    async stopFade({ app, clock, editLog }) {
        const view = selectScheduleViews(app.state(), clock.now()).find(
            ({ fading }) => fading,
        )
        if (!view) return
        editLog.allowChangesTo(view.schedule.id)
        await app.dispatch(stopFade(view.schedule.id))
    },
    startSleepTimer: (run) =>
        run.app.dispatch(
            startSleepTimer(anyTarget(run), {
                minutes: run.random.pick(SLEEP_MINUTES) ?? 5,
                fades: run.random.flip(),
            }),
        ),
    async switchSchedule(run) {
        const { app, clock, editLog } = run
        const schedule = anySchedule(run)
        if (!schedule) return
        const switched = { ...schedule, enabled: !schedule.enabled }
        if (switched.kind === 'timer' && switched.enabled)
            switched.endsAt = new Date(
                clock.now() + switched.durationSec * SECOND,
            ).toISOString()
        await editLog.follow(
            schedule.id,
            switched,
            app.dispatch(switchSchedule(schedule, switched.enabled)),
        )
    },
    deleteSchedule(run) {
        const schedule = anySchedule(run)
        return (
            schedule &&
            run.editLog.follow(
                schedule.id,
                null,
                run.app.dispatch(deleteSchedule(schedule.id)),
            )
        )
    },
    retry: ({ app }) => app.dispatch(retryFailedSchedules()),
    saveProfile(run) {
        const { app, random, editLog } = run
        const profile: GeoProfile = {
            id: anyId(run, 'profile'),
            name: anyName(run),
            enabled: true,
            weekdays: random.some(WEEKDAYS),
            startTime: '00:00',
            endTime: '00:00',
            onlyAfterDark: random.flip(),
            arrivePresetId: random.pick(selectPresets(app.state()))?.id ?? null,
            leave: anyAction(run),
        }
        return editLog.follow(
            profile.id,
            profile,
            app.dispatch(saveEdit(profileSaved(profile))),
        )
    },
    chooseButtons({ app, editLog }) {
        const presets = selectPresets(app.state())
            .slice(-2)
            .map(({ id }): WidgetSlot => ({ kind: 'preset', presetId: id }))
        const groups = selectGroups(app.state())
            .slice(-1)
            .map(({ id }): WidgetSlot => ({ kind: 'group', groupId: id }))
        const slots: WidgetSlot[] = [{ kind: 'allOff' }, ...presets, ...groups]
        return editLog.follow(
            'widgetSlots',
            slots,
            app.dispatch(saveEdit(widgetSlotsSaved(slots))),
        )
    },
    async backUpOrRestore(run) {
        const { app, phone, random, editLog } = run
        const backup = random.pick(phone.files.shared)
        if (!backup || random.between(0, 9) > 0)
            return app.dispatch(exportBackup())

        editLog.allowAllChanges()
        await importFile(run, backup.text)
    },
}
