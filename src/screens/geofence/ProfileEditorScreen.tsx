import { yupResolver } from '@hookform/resolvers/yup'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { boolean, object, string, type ObjectSchema } from 'yup'
import { DeleteButton } from '../../components/controls/DeleteButton'
import { ToggleRow } from '../../components/controls/ToggleRow'
import { ActionField } from '../../components/form/ActionField'
import { EditorScreen } from '../../components/form/EditorScreen'
import {
    actionRule,
    nameRule,
    weekdaysRule,
} from '../../components/form/inputRules'
import { PickerField } from '../../components/form/PickerField'
import { PresetIdField } from '../../components/form/PresetIdField'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { WeekdaysField } from '../../components/form/WeekdaysField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import type { GeoProfile } from '../../domain/geofence/geofence'
import { WEEKDAYS } from '../../domain/time/time'
import { useRun } from '../../hooks/useRun'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { selectProfiles } from '../../store/core/userData/selectors'
import {
    profileDeleted,
    profileSaved,
} from '../../store/core/userData/userDataSlice'

const NEW_PROFILE: Omit<GeoProfile, 'id'> = {
    name: '',
    enabled: true,
    weekdays: [...WEEKDAYS],
    startTime: '00:00',
    endTime: '00:00',
    onlyAfterDark: false,
    arrivePresetId: null,
    leave: null,
}

const schema: ObjectSchema<GeoProfile> = object({
    id: string().required(),
    name: nameRule,
    enabled: boolean().required(),
    weekdays: weekdaysRule,
    startTime: string().required(),
    endTime: string().required(),
    onlyAfterDark: boolean().required(),
    arrivePresetId: string().nullable().defined(),
    leave: actionRule.nullable().defined(),
})

export function ProfileEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const params = useLocalSearchParams<{ id?: string }>()
    const [newId] = useState(useServices().newUuid)
    const existing = useAppSelector(selectProfiles).find(
        ({ id }) => id === params.id,
    )
    const form = useForm<GeoProfile>({
        resolver: yupResolver(schema),
        defaultValues: existing ?? { ...NEW_PROFILE, id: newId },
    })
    const name = useField(form, 'name')
    const weekdays = useField(form, 'weekdays')
    const start = useField(form, 'startTime')
    const end = useField(form, 'endTime')
    const afterDark = useField(form, 'onlyAfterDark')
    const arrive = useField(form, 'arrivePresetId')
    const leave = useField(form, 'leave')

    return (
        <EditorScreen
            title={t(
                existing ? 'geofence.profile.edit' : 'geofence.profile.new',
            )}
            form={form}
            onSave={(profile) => run(saveEdit(profileSaved(profile)))}
        >
            <TextField {...name} label={t('common.name')} />
            <Heading>{t('geofence.profile.when')}</Heading>
            <WeekdaysField {...weekdays} />
            <PickerField
                {...start}
                mode="time"
                label={t('geofence.profile.from')}
            />
            <PickerField
                {...end}
                mode="time"
                label={t('geofence.profile.until')}
            />
            {start.value === end.value && (
                <Muted>{t('geofence.profile.allDayHint')}</Muted>
            )}
            {start.value > end.value && (
                <Muted>{t('geofence.profile.overnightHint')}</Muted>
            )}
            <Panel>
                <ToggleRow
                    {...afterDark}
                    title={t('geofence.profile.afterDark')}
                    detail={t('geofence.profile.afterDarkHint')}
                    leading="weather-night"
                />
            </Panel>
            <Heading>{t('lights.title')}</Heading>
            <PresetIdField
                {...arrive}
                label={t('geofence.profile.onArrive')}
                onClear={() => {
                    arrive.onChange(null)
                }}
            />
            <ActionField
                {...leave}
                label={t('geofence.profile.onLeave')}
                onClear={() => {
                    leave.onChange(null)
                }}
            />
            {existing && (
                <DeleteButton
                    label={t('geofence.profile.delete')}
                    question={{
                        title: t('common.deleteTitle', { name: existing.name }),
                        text: t('common.noUndo'),
                    }}
                    deletion={saveEdit(profileDeleted(existing.id))}
                />
            )}
        </EditorScreen>
    )
}
