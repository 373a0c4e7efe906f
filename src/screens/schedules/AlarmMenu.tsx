import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import { useAppSelector } from '../../context/RuntimeProvider'
import { moveError, moveTarget } from '../../domain/schedules/exceptions'
import type { Firing } from '../../domain/schedules/firing'
import type { Alarm } from '../../domain/schedules/schedule'
import { shiftDate, wallTimeAt } from '../../domain/time/wallTime'
import { showToast } from '../../hooks/toast'
import { useRun } from '../../hooks/useRun'
import { useScheduleName } from '../../hooks/useScheduleName'
import { selectCalendar } from '../../store/core/bridgeResources/calendar'
import {
    moveFiring,
    pauseAlarm,
} from '../../store/features/schedules/exceptions'
import { PickerDialog } from '../../components/form/PickerDialog'

const ICONS = { move: 'clock-edit-outline', pause: 'pause' }
const SUGGESTED_PAUSE_DAYS = 7

type Entry = keyof typeof ICONS

interface Props {
    alarm: Alarm
    next: Firing | null
    now: number
    disabled: boolean
}

/** Moves an alarm's next firing, or pauses the alarm until a date. */
export function AlarmMenu({
    alarm,
    next,
    now,
    disabled,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const name = useScheduleName()(alarm)
    const calendar = useAppSelector(selectCalendar)
    const [open, setOpen] = useState<Entry | 'menu' | null>(null)
    const today = wallTimeAt(now, calendar.zone).date
    const entries: Entry[] = next ? ['move', 'pause'] : ['pause']

    function close(): void {
        setOpen(null)
    }

    function move(firing: Firing, time: string): void {
        const exception = {
            date: firing.date,
            movedTo: moveTarget(firing, time, calendar.zone),
        }
        const error = moveError(alarm, exception, calendar, now)
        if (error) showToast('error', t(`invalid.${error}`))
        else void run(moveFiring(alarm.id, exception))
    }

    function pause(until: string): void {
        if (until <= today) showToast('error', t('invalid.pastDate'))
        else void run(pauseAlarm(alarm.id, until))
    }

    return (
        <>
            <AppIconButton
                icon="dots-vertical"
                name={t('common.moreFor', { name })}
                disabled={disabled}
                onPress={() => {
                    setOpen('menu')
                }}
            />
            {open === 'menu' && (
                <ChoiceDialog
                    title={name}
                    choices={entries.map((entry) => ({
                        value: entry,
                        label: t(`schedules.exception.${entry}`),
                        leading: ICONS[entry],
                    }))}
                    onChoose={setOpen}
                    onDismiss={close}
                />
            )}
            {open === 'move' && next && (
                <PickerDialog
                    mode="time"
                    title={t('schedules.exception.move')}
                    value={wallTimeAt(next.at, calendar.zone).time}
                    onPick={(time) => {
                        move(next, time)
                    }}
                    onDismiss={close}
                />
            )}
            {open === 'pause' && (
                <PickerDialog
                    mode="date"
                    title={t('schedules.exception.resumeOn')}
                    value={shiftDate(today, SUGGESTED_PAUSE_DAYS)}
                    onPick={pause}
                    onDismiss={close}
                />
            )}
        </>
    )
}
