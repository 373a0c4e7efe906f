import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { mixed, object, type ObjectSchema } from 'yup'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import { errorKey } from '../../components/form/inputRules'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import {
    MAX_FADE_MIN,
    MAX_TIMER_SEC,
    MIN_TIMER_SEC,
    timerStartedAt,
} from '../../domain/schedules/schedule'
import { MINUTE } from '../../domain/time/time'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useRun } from '../../hooks/useRun'
import { startTimer } from '../../store/features/schedules/manage'
import { DeleteScheduleButton } from './DeleteScheduleButton'
import {
    DurationField,
    secondsOf,
    typedDuration,
    type TypedDuration,
} from './DurationField'
import { FadeField } from './FadeField'
import { ForecastNotice } from './ForecastNotice'
import {
    SHARED_RULES,
    sharedFieldsOf,
    sharedValuesOf,
    useValues,
    type SharedValues,
} from './scheduleForm'
import { useEditedSchedule } from './useEditedSchedule'
import { ZoneNotice } from './ZoneNotice'

const DEFAULT_SEC = 30 * 60

interface Values extends SharedValues {
    duration: TypedDuration
}

function isAllowed(duration: TypedDuration): boolean {
    return (
        secondsOf(duration) >= MIN_TIMER_SEC &&
        secondsOf(duration) <= MAX_TIMER_SEC
    )
}

/** A fade cannot begin before its timer does. */
function maxFadeMinOf(duration: TypedDuration): number {
    return isAllowed(duration)
        ? Math.min(MAX_FADE_MIN, secondsOf(duration) / 60)
        : MAX_FADE_MIN
}

const schema: ObjectSchema<Values> = object({
    duration: mixed<TypedDuration>()
        .required()
        .test('length', errorKey('badDuration'), isAllowed),
    ...SHARED_RULES,
})

export function TimerEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const now = useBridgeNow(MINUTE)
    const { id, existing } = useEditedSchedule('timer')
    const form = useForm<Values>({
        resolver: yupResolver(schema),
        defaultValues: {
            duration: typedDuration(existing?.durationSec ?? DEFAULT_SEC),
            ...sharedValuesOf(existing),
        },
    })
    const duration = useField(form, 'duration')
    const action = useField(form, 'action')
    const fadeMin = useField(form, 'fadeMin')
    const isSunrise = useField(form, 'isSunrise')
    const name = useField(form, 'name')
    const maxFadeMin = maxFadeMinOf(duration.value)
    const shared = sharedFieldsOf(id, {
        ...useValues(form),
        fadeMin: Math.min(fadeMin.value, maxFadeMin),
    })
    const durationSec = secondsOf(duration.value)
    const timer =
        shared && isAllowed(duration.value)
            ? timerStartedAt({ ...shared, durationSec }, now)
            : null

    return (
        <EditorScreen
            title={t(existing ? 'schedules.timer.edit' : 'schedules.timer.new')}
            form={form}
            onSave={async () => timer && run(startTimer(timer))}
        >
            <ZoneNotice />
            <DurationField {...duration} />
            <ActionField {...action} />
            <FadeField
                minutes={fadeMin}
                isSunrise={isSunrise}
                action={action.value}
                maxMinutes={maxFadeMin}
            />
            <TextField label={t('schedules.name')} {...name} />
            {timer && <ForecastNotice schedule={timer} />}
            <Muted>{t('schedules.timer.startsOnSave')}</Muted>
            {existing && <DeleteScheduleButton schedule={existing} />}
        </EditorScreen>
    )
}
