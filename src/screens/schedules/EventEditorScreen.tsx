import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { mixed, object, type ObjectSchema } from 'yup'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import { actionRule, errorKey } from '../../components/form/inputRules'
import { PickerField } from '../../components/form/PickerField'
import { useField } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import type { LightAction } from '../../domain/lights/target'
import { ALL_OFF } from '../../domain/presets/action'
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
import { BridgeTimeNote } from './BridgeTimeNote'
import { DeleteScheduleButton } from './DeleteScheduleButton'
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
                errorKey('skippedTime'),
                (when) => instantAt(when, zone) !== null,
            )
            .test(
                'future',
                errorKey('pastTime'),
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
                errorCode={when.errorCode}
                onChange={(time) => {
                    when.onChange({ ...when.value, time })
                }}
            />
            <BridgeTimeNote at={instant} />
            <Heading>{t('schedules.action')}</Heading>
            <ActionField {...action} />
            {existing && <DeleteScheduleButton schedule={existing} />}
        </EditorScreen>
    )
}
