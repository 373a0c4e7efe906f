import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DeleteButton } from '../../components/DeleteButton'
import { useScheduleName } from '../../components/useScheduleName'
import type { Schedule } from '../../domain/schedule'
import { deleteSchedule } from '../../store/schedules/manage'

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
