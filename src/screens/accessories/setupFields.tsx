import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppButton } from '../../components/controls/AppButton'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { PickerField } from '../../components/form/PickerField'
import type { Field } from '../../components/form/useField'
import { Panel } from '../../components/layout/Panel'
import {
    MAX_MINUTES_UNTIL_OFF,
    MAX_TIME_SLOTS,
    type TimeSlot,
} from '../../domain/accessories/setup'
import { withAnotherSlot } from '../../domain/accessories/timeSlots'
import { MINUTE } from '../../domain/time/time'
import { useFormats } from '../../hooks/useFormats'

export function MinutesUntilOffField({
    value,
    onChange,
}: Readonly<Field<number>>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    return (
        <LabelledSlider
            name={t('accessories.editor.minutes')}
            value={value}
            min={1}
            max={MAX_MINUTES_UNTIL_OFF}
            describe={(minutes) => formats.span(minutes * MINUTE)}
            onChange={onChange}
        />
    )
}

interface RemovableProps {
    name: string
    disabled?: boolean
    onRemove: () => void
    children: ReactNode
}

export function RemovableField({
    name,
    disabled,
    onRemove,
    children,
}: Readonly<RemovableProps>): ReactElement {
    const { t } = useTranslation()
    return (
        <View style={styles.line}>
            <View style={styles.field}>{children}</View>
            <AppIconButton
                icon="close"
                name={t('common.removeNamed', { name })}
                disabled={disabled}
                onPress={onRemove}
            />
        </View>
    )
}

interface SlotsProps<Slot> extends Field<Slot[]> {
    /** The fields under a slot's time. */
    renderSlot: (slot: Slot, change: (slot: Slot) => void) => ReactNode
}

export function TimeSlotsField<Slot extends TimeSlot>({
    value,
    onChange,
    renderSlot,
}: Readonly<SlotsProps<Slot>>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()

    return (
        <>
            {value.map((slot, index) => {
                const others = value.filter((_, other) => other !== index)
                const change = (changed: Slot): void => {
                    onChange(
                        value.map((each, other) =>
                            other === index ? changed : each,
                        ),
                    )
                }
                return (
                    <Panel key={String(index)} padded>
                        <RemovableField
                            name={t('accessories.slotFrom', {
                                time: formats.time(slot.start),
                            })}
                            disabled={others.length === 0}
                            onRemove={() => {
                                onChange(others)
                            }}
                        >
                            <PickerField
                                mode="time"
                                label={t('accessories.editor.from')}
                                value={slot.start}
                                errorCode={
                                    others.some(
                                        ({ start }) => start === slot.start,
                                    )
                                        ? 'sameStart'
                                        : undefined
                                }
                                onChange={(start) => {
                                    change({ ...slot, start })
                                }}
                            />
                        </RemovableField>
                        {renderSlot(slot, change)}
                    </Panel>
                )
            })}
            {value.length < MAX_TIME_SLOTS && (
                <AppButton
                    icon="plus"
                    onPress={() => {
                        onChange(withAnotherSlot(value))
                    }}
                >
                    {t('accessories.editor.addSlot')}
                </AppButton>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    field: { flex: 1 },
})
