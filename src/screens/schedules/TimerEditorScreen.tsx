import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { mixed, object, type ObjectSchema } from 'yup'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import { actionRule, errorKey } from '../../components/form/inputRules'
import { useField } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import type { LightAction } from '../../domain/lights/target'
import { ALL_OFF } from '../../domain/presets/action'
import { MAX_TIMER_SEC, MIN_TIMER_SEC } from '../../domain/schedules/schedule'
import { useRun } from '../../hooks/useRun'
import { startTimer } from '../../store/features/schedules/manage'
import { DeleteScheduleButton } from './DeleteScheduleButton'
import {
    DurationField,
    secondsOf,
    typedDuration,
    type TypedDuration,
} from './DurationField'
import { useEditedSchedule } from './useEditedSchedule'
import { ZoneNotice } from './ZoneNotice'

const DEFAULT_SEC = 30 * 60

interface Values {
    duration: TypedDuration
    action: LightAction
}

const schema: ObjectSchema<Values> = object({
    duration: mixed<TypedDuration>()
        .required()
        .test(
            'length',
            errorKey('badDuration'),
            (typed) =>
                secondsOf(typed) >= MIN_TIMER_SEC &&
                secondsOf(typed) <= MAX_TIMER_SEC,
        ),
    action: actionRule.required(),
})

export function TimerEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const { id, existing } = useEditedSchedule('timer')
    const form = useForm<Values>({
        resolver: yupResolver(schema),
        defaultValues: {
            duration: typedDuration(existing?.durationSec ?? DEFAULT_SEC),
            action: existing?.action ?? ALL_OFF,
        },
    })
    const duration = useField(form, 'duration')
    const action = useField(form, 'action')

    return (
        <EditorScreen
            title={t(existing ? 'schedules.timer.edit' : 'schedules.timer.new')}
            form={form}
            onSave={(values) =>
                run(
                    startTimer({
                        id,
                        action: values.action,
                        durationSec: secondsOf(values.duration),
                    }),
                )
            }
        >
            <ZoneNotice />
            <DurationField {...duration} />
            <Heading>{t('schedules.action')}</Heading>
            <ActionField {...action} />
            <Muted>{t('schedules.timer.startsOnSave')}</Muted>
            {existing && <DeleteScheduleButton schedule={existing} />}
        </EditorScreen>
    )
}
