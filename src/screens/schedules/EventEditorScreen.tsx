import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { mixed, object, type ObjectSchema } from 'yup'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import { errorKey } from '../../components/form/inputRules'
import { PickerField } from '../../components/form/PickerField'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import type { OneOffEvent } from '../../domain/schedules/schedule'
import { HOUR, MINUTE, parseInstant } from '../../domain/time/time'
import {
    instantAt,
    wallTimeAt,
    type WallTime,
    type Zone,
} from '../../domain/time/wallTime'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useRun } from '../../hooks/useRun'
import {
    selectSkewMs,
    selectZone,
} from '../../store/core/bridgeResources/calendar'
import { saveSchedule } from '../../store/features/schedules/manage'
import { DeleteScheduleButton } from './DeleteScheduleButton'
import { FadeField } from './FadeField'
import { ForecastNotice } from './ForecastNotice'
import { HomeTimeNote } from './HomeTimeNote'
import { LargeTimeField } from './LargeTimeField'
import {
    SHARED_RULES,
    sharedFieldsOf,
    sharedValuesOf,
    useValues,
    type SharedValues,
} from './scheduleForm'
import { useEditedSchedule } from './useEditedSchedule'
import { ZoneNotice } from './ZoneNotice'

interface Values extends SharedValues {
    when: WallTime
}

function schemaOf(now: () => number, zone: Zone): ObjectSchema<Values> {
    return object({
        when: mixed<WallTime>()
            .required()
            .test(
                'exists',
                errorKey('skippedTime'),
                (when) => instantAt(when, zone) !== null,
            )
            .test(
                'future',
                errorKey('pastTime'),
                (when) => (instantAt(when, zone) ?? Infinity) > now(),
            ),
        ...SHARED_RULES,
    })
}

export function EventEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const { clock } = useServices()
    const skewMs = useAppSelector(selectSkewMs)
    const now = useBridgeNow(MINUTE)
    const zone = useAppSelector(selectZone)
    const { id, existing } = useEditedSchedule('event')
    const startAt = existing
        ? parseInstant(existing.at)
        : Math.round(now / HOUR + 1) * HOUR
    const form = useForm<Values>({
        resolver: yupResolver(schemaOf(() => clock.now() + skewMs, zone)),
        defaultValues: {
            when: wallTimeAt(startAt, zone),
            ...sharedValuesOf(existing),
        },
    })
    const when = useField(form, 'when')
    const action = useField(form, 'action')
    const fadeMin = useField(form, 'fadeMin')
    const isSunrise = useField(form, 'isSunrise')
    const name = useField(form, 'name')
    const shared = sharedFieldsOf(id, useValues(form))
    const instant = instantAt(when.value, zone) ?? now
    const event: OneOffEvent | null = shared && {
        kind: 'event',
        ...shared,
        at: new Date(instant).toISOString(),
    }

    return (
        <EditorScreen
            title={t(existing ? 'schedules.event.edit' : 'schedules.event.new')}
            form={form}
            onSave={async () => event && run(saveSchedule(event))}
        >
            <ZoneNotice />
            <PickerField
                mode="date"
                label={t('schedules.date')}
                value={when.value.date}
                onChange={(date) => {
                    when.onChange({ ...when.value, date })
                }}
            />
            <LargeTimeField
                value={when.value.time}
                errorCode={when.errorCode}
                onChange={(time) => {
                    when.onChange({ ...when.value, time })
                }}
            />
            <HomeTimeNote at={instant} />
            <ActionField {...action} />
            <FadeField
                minutes={fadeMin}
                isSunrise={isSunrise}
                action={action.value}
            />
            <TextField label={t('schedules.name')} {...name} />
            {event && <ForecastNotice schedule={event} />}
            {existing && <DeleteScheduleButton schedule={existing} />}
        </EditorScreen>
    )
}
