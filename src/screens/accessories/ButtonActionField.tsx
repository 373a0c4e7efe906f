import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PresetIdField } from '../../components/form/PresetIdField'
import { SelectField } from '../../components/form/SelectField'
import type { Field } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import {
    changeActionKind,
    lacksPreset,
} from '../../domain/accessories/buttonActions'
import {
    BUTTON_ACTION_KINDS,
    MAX_CYCLE_PRESETS,
    type ButtonAction,
} from '../../domain/accessories/setup'
import { BUTTON_ACTION_ICONS } from './describeAccessory'
import {
    MinutesUntilOffField,
    RemovableField,
    TimeSlotsField,
} from './setupFields'

export function ButtonActionField({
    label,
    value,
    onChange,
}: Readonly<Field<ButtonAction> & { label: string }>): ReactElement {
    const { t } = useTranslation()
    return (
        <>
            <SelectField
                label={label}
                choices={BUTTON_ACTION_KINDS.map((kind) => ({
                    value: kind,
                    label: t(`accessories.action.${kind}`),
                    leading: BUTTON_ACTION_ICONS[kind],
                }))}
                value={value.kind}
                onChange={(kind) => {
                    onChange(changeActionKind(value, kind))
                }}
            />
            <Details value={value} onChange={onChange} />
            {lacksPreset(value) && (
                <Muted variant="bodySmall">
                    {t('accessories.editor.noPresetYet')}
                </Muted>
            )}
        </>
    )
}

function Details({
    value,
    onChange,
}: Readonly<Field<ButtonAction>>): ReactElement | null {
    const { t } = useTranslation()
    const label = t('accessories.editor.preset')

    switch (value.kind) {
        case 'preset':
            return (
                <PresetIdField
                    label={label}
                    value={value.presetId}
                    onChange={(presetId) => {
                        onChange({ ...value, presetId })
                    }}
                />
            )
        case 'cycle':
            return (
                <CycleField
                    value={value.presetIds}
                    onChange={(presetIds) => {
                        onChange({ ...value, presetIds })
                    }}
                />
            )
        case 'byTime':
            return (
                <TimeSlotsField
                    value={value.slots}
                    onChange={(slots) => {
                        onChange({ ...value, slots })
                    }}
                    renderSlot={(slot, change) => (
                        <PresetIdField
                            label={label}
                            value={slot.presetId}
                            onChange={(presetId) => {
                                change({ ...slot, presetId })
                            }}
                        />
                    )}
                />
            )
        case 'sleepTimer':
            return (
                <MinutesUntilOffField
                    value={value.minutes}
                    onChange={(minutes) => {
                        onChange({ ...value, minutes })
                    }}
                />
            )
        default:
            return null
    }
}

function CycleField({
    value,
    onChange,
}: Readonly<Field<string[]>>): ReactElement {
    const { t } = useTranslation()
    return (
        <>
            {value.map((presetId, index) => {
                const name = t('accessories.editor.step', { number: index + 1 })
                return (
                    <RemovableField
                        key={name}
                        name={name}
                        onRemove={() => {
                            onChange(
                                value.filter((_, other) => other !== index),
                            )
                        }}
                    >
                        <PresetIdField
                            label={name}
                            value={presetId}
                            onChange={(chosen) => {
                                onChange(
                                    value.map((id, other) =>
                                        other === index ? chosen : id,
                                    ),
                                )
                            }}
                        />
                    </RemovableField>
                )
            })}
            {value.length < MAX_CYCLE_PRESETS && (
                <PresetIdField
                    label={t('accessories.editor.addStep')}
                    value={null}
                    onChange={(presetId) => {
                        onChange([...value, presetId])
                    }}
                />
            )}
        </>
    )
}
