import { yupResolver } from '@hookform/resolvers/yup'
import { pick } from 'es-toolkit'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { boolean, mixed, object, type ObjectSchema } from 'yup'
import { Toggle } from '../../components/controls/Toggle'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import { errorKey, weekdaysRule } from '../../components/form/inputRules'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { WeekdaysField } from '../../components/form/WeekdaysField'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { hasUsableEnd, sunEventsOf } from '../../domain/schedules/end'
import type {
    Alarm,
    AlarmEnd,
    AlarmTrigger,
} from '../../domain/schedules/schedule'
import {
    STARTING_POINT_IDS,
    STARTING_POINTS,
} from '../../domain/schedules/startingPoints'
import type { Weekday } from '../../domain/time/time'
import { useRun } from '../../hooks/useRun'
import { selectDaylight } from '../../store/core/bridgeResources/calendar'
import { saveSchedule } from '../../store/features/schedules/manage'
import { DeleteScheduleButton } from './DeleteScheduleButton'
import { EndField } from './EndField'
import { FadeField } from './FadeField'
import { ForecastNotice } from './ForecastNotice'
import {
    SHARED_RULES,
    sharedFieldsOf,
    sharedValuesOf,
    useValues,
    type SharedValues,
} from './scheduleForm'
import { SunNotice } from './SunNotice'
import { TriggerField } from './TriggerField'
import { useEditedSchedule } from './useEditedSchedule'
import { ZoneNotice } from './ZoneNotice'

interface Values extends SharedValues {
    trigger: AlarmTrigger
    weekdays: Weekday[]
    end: AlarmEnd | null
    onlyWhenDark: boolean
}

type Times = Pick<
    Alarm,
    'trigger' | 'weekdays' | 'fadeMin' | 'end' | 'onlyWhenDark'
>

/** Leaves out the values of the fields that are hidden. */
function timesOf({
    trigger,
    weekdays,
    fadeMin,
    action,
    end,
    onlyWhenDark,
}: Values): Times {
    return {
        trigger,
        weekdays,
        fadeMin,
        ...(end && action?.kind !== 'off' && { end }),
        ...(onlyWhenDark && trigger.kind === 'time' && { onlyWhenDark }),
    }
}

function schemaOf(canFollowSun: boolean): ObjectSchema<Values> {
    return object({
        ...SHARED_RULES,
        // The field already says that the bridge is too old.
        trigger: mixed<AlarmTrigger>()
            .required()
            .test(({ kind }) => kind === 'time' || canFollowSun),
        weekdays: weekdaysRule,
        end: mixed<AlarmEnd>()
            .nullable()
            .defined()
            .test('usable', errorKey('endAtStart'), (_end, { parent }) =>
                hasUsableEnd(timesOf(parent as Values)),
            ),
        onlyWhenDark: boolean().required(),
    })
}

export function AlarmEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const daylight = useAppSelector(selectDaylight)
    const { id, existing } = useEditedSchedule('alarm')
    const params = useLocalSearchParams<{ start?: string }>()
    const start =
        STARTING_POINT_IDS.find((each) => each === params.start) ?? 'blank'
    const initial = existing ?? {
        ...STARTING_POINTS[start],
        name: start === 'blank' ? '' : t(`schedules.start.${start}.name`),
    }
    const form = useForm<Values>({
        resolver: yupResolver(schemaOf(daylight !== null)),
        defaultValues: {
            ...sharedValuesOf(initial),
            ...pick(initial, ['trigger', 'weekdays']),
            end: initial.end ?? null,
            onlyWhenDark: initial.onlyWhenDark ?? false,
        },
    })
    const trigger = useField(form, 'trigger')
    const weekdays = useField(form, 'weekdays')
    const action = useField(form, 'action')
    const fadeMin = useField(form, 'fadeMin')
    const isSunrise = useField(form, 'isSunrise')
    const end = useField(form, 'end')
    const onlyWhenDark = useField(form, 'onlyWhenDark')
    const name = useField(form, 'name')

    const values = useValues(form)
    const shared = sharedFieldsOf(id, values)
    const alarm: Alarm | null = shared && {
        kind: 'alarm',
        ...shared,
        ...timesOf(values),
        ...pick(initial, ['exceptions', 'pauses']),
    }
    const isAtTime = trigger.value.kind === 'time'
    const sunNotice = <SunNotice events={sunEventsOf(timesOf(values))} />

    return (
        <EditorScreen
            title={t(existing ? 'schedules.alarm.edit' : 'schedules.alarm.new')}
            form={form}
            onSave={async () => alarm && run(saveSchedule(alarm))}
        >
            <ZoneNotice />
            <TriggerField {...trigger} />
            {!isAtTime && sunNotice}
            <WeekdaysField {...weekdays} />
            <ActionField {...action} />
            <FadeField
                minutes={fadeMin}
                isSunrise={isSunrise}
                action={action.value}
                startsOnTime={!isAtTime}
            />
            {action.value?.kind !== 'off' && <EndField {...end} />}
            {isAtTime && (
                <Panel>
                    <Row
                        title={t('schedules.alarm.onlyWhenDark')}
                        controls={
                            <Toggle
                                name={t('schedules.alarm.onlyWhenDark')}
                                value={onlyWhenDark.value}
                                onChange={onlyWhenDark.onChange}
                            />
                        }
                    />
                </Panel>
            )}
            {isAtTime && sunNotice}
            <TextField label={t('schedules.name')} {...name} />
            {alarm && <ForecastNotice schedule={alarm} />}
            {existing && <DeleteScheduleButton schedule={existing} />}
        </EditorScreen>
    )
}
