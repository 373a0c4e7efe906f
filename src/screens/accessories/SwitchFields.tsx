import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import type { Field } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import type { AccessoryReading } from '../../domain/accessories/accessory'
import {
    BUTTON_GESTURES,
    buttonsOn,
    type SwitchSetup,
} from '../../domain/accessories/setup'
import { AccessoryDrawing } from './AccessoryDrawing'
import { ButtonActionField } from './ButtonActionField'
import { describeButton } from './describeAccessory'

interface Props extends Field<SwitchSetup> {
    reading: AccessoryReading
    firstButton: number
}

/** Edits one button at a time. A press on the switch itself chooses that button. */
export function SwitchFields({
    reading: { accessory, state },
    firstButton,
    value,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { lastUsedAt, lastButton } = state
    const [choice, setChoice] = useState({ index: firstButton, lastUsedAt })
    if (lastUsedAt !== choice.lastUsedAt && typeof lastButton === 'number')
        setChoice({ index: lastButton, lastUsedAt })

    const buttons = buttonsOn(accessory, value)
    const chosen = buttons[choice.index]
    const gestures = accessory.canHold ? BUTTON_GESTURES : (['press'] as const)

    return (
        <>
            <Muted>{t('accessories.editor.chooseButton')}</Muted>
            <View style={styles.chooser}>
                <AccessoryDrawing
                    accessory={accessory}
                    size={140}
                    highlighted={choice.index}
                />
                <Panel style={styles.buttons}>
                    {buttons.map((_, index) => {
                        const name = describeButton(accessory, index, t)
                        return (
                            <ButtonRow
                                key={name}
                                name={name}
                                isSelected={index === choice.index}
                                onPress={() => {
                                    setChoice({ index, lastUsedAt })
                                }}
                            />
                        )
                    })}
                </Panel>
            </View>
            {chosen &&
                gestures.map((gesture) => (
                    <ButtonActionField
                        key={`${String(choice.index)} ${gesture}`}
                        label={t(`accessories.gesture.${gesture}`)}
                        value={chosen[gesture]}
                        onChange={(action) => {
                            onChange({
                                ...value,
                                buttons: buttons.map((button, index) =>
                                    index === choice.index
                                        ? { ...button, [gesture]: action }
                                        : button,
                                ),
                            })
                        }}
                    />
                ))}
        </>
    )
}

function ButtonRow({
    name,
    isSelected,
    onPress,
}: Readonly<{
    name: string
    isSelected: boolean
    onPress: () => void
}>): ReactElement {
    const { colors } = useTheme()
    return (
        <Row
            title={name}
            isSelected={isSelected}
            style={isSelected && { backgroundColor: colors.primaryContainer }}
            onPress={onPress}
        />
    )
}

const styles = StyleSheet.create({
    chooser: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    buttons: { flexGrow: 1, flexBasis: 136 },
})
