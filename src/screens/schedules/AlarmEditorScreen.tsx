import { yupResolver } from '@hookform/resolvers/yup'
import { pick } from 'es-toolkit'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { array, boolean, mixed, object, string, type ObjectSchema } from 'yup'
import { ToggleRow } from '../../components/controls/ToggleRow'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import { errorKey, weekdaysRule } from '../../components/form/inputRules'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Panel } from '../../components/layout/Panel'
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
import { WEEKDAYS, type Weekday } from '../../domain/time/time'
import { useRun } from '../../hooks/useRun'
import { useToday } from '../../hooks/useToday'
import { selectDaylight } from '../../store/core/bridgeResources/calendar'
import { saveSchedule } from '../../store/features/schedules/manage'
import { DaysField } from './DaysField'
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
    /** Null while the alarm goes by its weekdays. */
    dates: string[] | null
    end: AlarmEnd | null
    onlyWhenDark: boolean
}

type Times = Pick<
    Alarm,
    'trigger' | 'weekdays' | 'dates' | 'fadeMin' | 'end' | 'onlyWhenDark'
>

/** Leaves out the values of the fields that are hidden. */
function timesOf({
    trigger,
    weekdays,
    dates,
    fadeMin,
    action,
    end,
    onlyWhenDark,
}: Values): Times {
    return {
        trigger,
        weekdays,
        fadeMin,
        ...(dates && { dates, weekdays: [...WEEKDAYS] }),
        ...(end && action?.kind !== 'off' && { end }),
        ...(onlyWhenDark && trigger.kind === 'time' && { onlyWhenDark }),
    }
}

function schemaOf(canFollowSun: boolean, today: string): ObjectSchema<Values> {
    return object({
        ...SHARED_RULES,
        // The field already says that the bridge is too old.
        trigger: mixed<AlarmTrigger>()
            .required()
            .test(({ kind }) => kind === 'time' || canFollowSun),
        weekdays: weekdaysRule.when('dates', ([dates], rule) =>
            dates ? rule.min(0) : rule,
        ),
        dates: array(string().required())
            .nullable()
            .defined()
            .test(
                'coming',
                errorKey('noWeekday'),
                (dates) => dates?.some((date) => date >= today) ?? true,
            ),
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
    const today = useToday()
    const { id, existing } = useEditedSchedule('alarm')
    const params = useLocalSearchParams<{ start?: string; presetId?: string }>()
    const start =
        STARTING_POINT_IDS.find((each) => each === params.start) ?? 'blank'
    const initial = existing ?? {
        ...STARTING_POINTS[start],
        name: start === 'blank' ? '' : t(`schedules.start.${start}.name`),
        ...(params.presetId !== undefined && {
            action: { kind: 'preset' as const, presetId: params.presetId },
        }),
    }
    const form = useForm<Values>({
        resolver: yupResolver(schemaOf(daylight !== null, today)),
        defaultValues: {
            ...sharedValuesOf(initial),
            ...pick(initial, ['trigger', 'weekdays']),
            dates: initial.dates ?? null,
            end: initial.end ?? null,
            onlyWhenDark: initial.onlyWhenDark ?? false,
        },
    })
    const trigger = useField(form, 'trigger')
    const weekdays = useField(form, 'weekdays')
    const dates = useField(form, 'dates')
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
            <DaysField alarmId={id} weekdays={weekdays} dates={dates} />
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
                    <ToggleRow
                        {...onlyWhenDark}
                        title={t('schedules.alarm.onlyWhenDark')}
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
