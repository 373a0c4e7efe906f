import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PresetIdField } from '../../components/form/PresetIdField'
import type { Field } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { AccessoryReading } from '../../domain/accessories/accessory'
import type { MotionSetup } from '../../domain/accessories/setup'
import { slotsOutsideRoom } from '../../domain/accessories/validSetup'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { DarknessField } from './DarknessField'
import { MinutesUntilOffField, TimeSlotsField } from './setupFields'

export function MotionFields({
    reading,
    value,
    onChange,
}: Readonly<Field<MotionSetup> & { reading: AccessoryReading }>): ReactElement {
    const { t } = useTranslation()
    const presets = useAppSelector(selectPresets)
    const layout = useAppSelector(selectLayout)
    const outside = slotsOutsideRoom(value, presets, layout)

    return (
        <>
            {reading.accessory.sensorIds.lightLevel !== undefined && (
                <DarknessField
                    lightLevel={reading.state.lightLevel}
                    value={value.darkLevel}
                    onChange={(darkLevel) => {
                        onChange({ ...value, darkLevel })
                    }}
                />
            )}
            <Heading>{t('accessories.editor.timesOfDay')}</Heading>
            <TimeSlotsField
                value={value.slots}
                onChange={(slots) => {
                    onChange({ ...value, slots })
                }}
                renderSlot={(slot, change) => (
                    <>
                        <PresetIdField
                            label={t('accessories.editor.onMotion')}
                            value={slot.presetId}
                            errorCode={
                                outside.includes(slot)
                                    ? 'presetOutsideRoom'
                                    : undefined
                            }
                            onChange={(presetId) => {
                                change({ ...slot, presetId })
                            }}
                            onClear={() => {
                                change({ ...slot, presetId: null })
                            }}
                        />
                        {slot.presetId !== null && (
                            <MinutesUntilOffField
                                value={slot.minutes}
                                onChange={(minutes) => {
                                    change({ ...slot, minutes })
                                }}
                            />
                        )}
                    </>
                )}
            />
            <Muted>{t('accessories.editor.motionHint')}</Muted>
        </>
    )
}
