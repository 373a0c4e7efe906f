import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { mixed, object, type ObjectSchema } from 'yup'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import { PickerField } from '../../components/form/PickerField'
import { useField } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { useHomeNow } from '../../components/useHomeNow'
import { useRun } from '../../components/useRun'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import { ALL_OFF } from '../../domain/action'
import {
    instantAt,
    wallTimeAt,
    type WallTime,
    type Zone,
} from '../../domain/homeTime'
import { actionRule, fault } from '../../domain/inputRules'
import type { LightAction } from '../../domain/target'
import { HOUR, MINUTE } from '../../domain/time'
import { selectSkewMs, selectZone } from '../../store/home/calendar'
import { saveSchedule } from '../../store/schedules/manage'
import { DeleteScheduleButton } from './DeleteScheduleButton'
import { HomeTimeNote } from './HomeTimeNote'
import { useEditedSchedule } from './useEditedSchedule'
import { ZoneNotice } from './ZoneNotice'

interface Values {
    when: WallTime
    action: LightAction
}

function schemaOf(now: () => number, zone: Zone): ObjectSchema<Values> {
    return object({
        when: mixed<WallTime>()
            .required()
            .test(
                'exists',
                fault('skippedTime'),
                (when) => instantAt(when, zone) !== null,
            )
            .test(
                'future',
                fault('pastTime'),
                (when) => (instantAt(when, zone) ?? Infinity) > now(),
            ),
        action: actionRule.required(),
    })
}

export function EventEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const { clock } = useServices()
    const skewMs = useAppSelector(selectSkewMs)
    const now = useHomeNow(MINUTE)
    const zone = useAppSelector(selectZone)
    const { id, existing } = useEditedSchedule('event')
    const startAt = existing
        ? Date.parse(existing.at)
        : Math.round(now / HOUR + 1) * HOUR
    const form = useForm<Values>({
        resolver: yupResolver(schemaOf(() => clock.now() + skewMs, zone)),
        defaultValues: {
            when: wallTimeAt(startAt, zone),
            action: existing?.action ?? ALL_OFF,
        },
    })
    const when = useField(form, 'when')
    const action = useField(form, 'action')
    const instant = instantAt(when.value, zone) ?? now

    function save(values: Values): Promise<object | null> {
        const at = new Date(instant).toISOString()
        return run(
            saveSchedule({
                kind: 'event',
                id,
                enabled: true,
                at,
                action: values.action,
            }),
        )
    }

    return (
        <EditorScreen
            title={t(existing ? 'schedules.event.edit' : 'schedules.event.new')}
            form={form}
            onSave={save}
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
            <PickerField
                mode="time"
                label={t('schedules.time')}
                value={when.value.time}
                fault={when.fault}
                onChange={(time) => {
                    when.onChange({ ...when.value, time })
                }}
            />
            <HomeTimeNote at={instant} />
            <Heading>{t('schedules.action')}</Heading>
            <ActionField {...action} />
            {existing && <DeleteScheduleButton schedule={existing} />}
        </EditorScreen>
    )
}
