import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { mixed, number, object, type ObjectSchema } from 'yup'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { ActionField } from '../../components/form/ActionField'
import { firstPresetAction } from '../../components/form/choices'
import { EditorScreen } from '../../components/form/EditorScreen'
import { actionRule, weekdaysRule } from '../../components/form/inputRules'
import { useField } from '../../components/form/useField'
import { WeekdaysField } from '../../components/form/WeekdaysField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    MAX_FADE_MIN,
    type Alarm,
    type AlarmTrigger,
} from '../../domain/schedules/schedule'
import { useRun } from '../../hooks/useRun'
import { selectDaylight } from '../../store/core/bridgeResources/calendar'
import { selectPresets } from '../../store/core/userData/selectors'
import { saveSchedule } from '../../store/features/schedules/manage'
import { DeleteScheduleButton } from './DeleteScheduleButton'
import { FirstFiring } from './FirstFiring'
import { MORNING, TriggerField } from './TriggerField'
import { useEditedSchedule } from './useEditedSchedule'
import { ZoneNotice } from './ZoneNotice'

type Values = Pick<Alarm, 'trigger' | 'weekdays' | 'action' | 'fadeMin'>

function schemaOf(canFollowSun: boolean): ObjectSchema<Values> {
    return object({
        // The field already says that the bridge is too old.
        trigger: mixed<AlarmTrigger>()
            .required()
            .test(({ kind }) => kind === 'time' || canFollowSun),
        weekdays: weekdaysRule,
        action: actionRule.required(),
        fadeMin: number().required(),
    })
}

export function AlarmEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const presets = useAppSelector(selectPresets)
    const daylight = useAppSelector(selectDaylight)
    const { id, existing } = useEditedSchedule('alarm')
    const form = useForm<Values>({
        resolver: yupResolver(schemaOf(daylight !== null)),
        defaultValues: existing ?? {
            trigger: MORNING,
            weekdays: [1, 2, 3, 4, 5],
            action: firstPresetAction(presets),
            fadeMin: 0,
        },
    })
    const trigger = useField(form, 'trigger')
    const weekdays = useField(form, 'weekdays')
    const action = useField(form, 'action')
    const fade = useField(form, 'fadeMin')
    const alarm: Alarm = {
        kind: 'alarm',
        id,
        enabled: true,
        trigger: trigger.value,
        weekdays: weekdays.value,
        action: action.value,
        fadeMin: fade.value,
    }

    return (
        <EditorScreen
            title={t(existing ? 'schedules.alarm.edit' : 'schedules.alarm.new')}
            form={form}
            onSave={() => run(saveSchedule(alarm))}
        >
            <ZoneNotice />
            <TriggerField {...trigger} />
            <WeekdaysField {...weekdays} />
            <Heading>{t('schedules.action')}</Heading>
            <ActionField {...action} />
            <Panel padded>
                <LabelledSlider
                    name={t(
                        action.value.kind === 'off'
                            ? 'schedules.alarm.fadeOut'
                            : 'schedules.alarm.fadeIn',
                    )}
                    value={fade.value}
                    min={0}
                    max={MAX_FADE_MIN}
                    describe={(minutes) => t('time.minutes', { minutes })}
                    onChange={fade.onChange}
                />
                {fade.value > 0 && (
                    <Muted>
                        {t(
                            trigger.value.kind === 'time'
                                ? 'schedules.alarm.fadeEnds'
                                : 'schedules.alarm.fadeStarts',
                        )}
                    </Muted>
                )}
            </Panel>
            <FirstFiring alarm={alarm} />
            {existing && <DeleteScheduleButton schedule={existing} />}
        </EditorScreen>
    )
}
