import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DeleteButton } from '../../components/controls/DeleteButton'
import { useScheduleName } from '../../hooks/useScheduleName'
import type { Schedule } from '../../domain/schedules/schedule'
import { deleteSchedule } from '../../store/features/schedules/manage'

export function DeleteScheduleButton({
    schedule,
}: Readonly<{ schedule: Schedule }>): ReactElement {
    const { t } = useTranslation()
    const nameOf = useScheduleName()
    return (
        <DeleteButton
            label={t(`schedules.${schedule.kind}.delete`)}
            question={{
                title: t('common.deleteTitle', { name: nameOf(schedule) }),
                text: t('schedules.deleteText'),
            }}
            deletion={deleteSchedule(schedule.id)}
        />
    )
}
