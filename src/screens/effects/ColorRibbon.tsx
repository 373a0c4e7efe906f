import { colord } from 'colord'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { AppDialog } from '../../components/controls/AppDialog'
import type { Field } from '../../components/form/useField'
import { ColorWheel } from '../../components/light/ColorWheel'
import { GAP, TOUCH_SIZE } from '../../context/theme'
import {
    MAX_PALETTE_SIZE,
    MIN_PALETTE_SIZE,
} from '../../domain/effects/settings'
import { useColorList } from '../../hooks/useColorList'

/** How far round the colour wheel a new colour lies from the last, in degrees. */
const NEXT_HUE = 40

/** A palette's colours side by side, to change, add and remove. */
export function ColorRibbon({
    value,
    onChange,
}: Readonly<Field<string[]>>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const list = useColorList(value, onChange)

    function addColor(): void {
        const last = colord(value.at(-1) ?? '')
        list.add(last.rotate(NEXT_HUE).toHex())
    }

    function removeColor(): void {
        list.removeChosen()
        list.chooseNone()
    }

    return (
        <View style={styles.ribbon}>
            {value.map((color, index) => (
                <Segment
                    key={index}
                    name={t('effects.color', { number: index + 1 })}
                    color={color}
                    icon="pencil-outline"
                    onPress={() => {
                        list.choose(index)
                    }}
                />
            ))}
            {value.length < MAX_PALETTE_SIZE && (
                <Segment
                    name={t('effects.addColor')}
                    color={colors.surfaceVariant}
                    icon="plus"
                    onPress={addColor}
                />
            )}
            {list.chosen !== undefined && (
                <AppDialog
                    title={t('effects.color', { number: list.chosenIndex + 1 })}
                    dismissLabel={t('common.done')}
                    onDismiss={list.chooseNone}
                >
                    <ColorWheel
                        color={list.chosen}
                        size={210}
                        onChange={list.changeChosen}
                    />
                    {value.length > MIN_PALETTE_SIZE && (
                        <AppButton
                            icon="delete-outline"
                            textColor={colors.error}
                            style={styles.remove}
                            onPress={removeColor}
                        >
                            {t('effects.removeColor')}
                        </AppButton>
                    )}
                </AppDialog>
            )}
        </View>
    )
}

interface SegmentProps {
    name: string
    color: string
    icon: string
    onPress: () => void
}

function Segment({
    name,
    color,
    icon,
    onPress,
}: Readonly<SegmentProps>): ReactElement {
    const ink = colord(color).isLight() ? '#000000A6' : '#FFFFFFE6'
    return (
        <TouchableRipple
            role="button"
            aria-label={name}
            style={[styles.segment, { backgroundColor: color }]}
            onPress={onPress}
        >
            <Icon source={icon} size={18} color={ink} />
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    ribbon: {
        flexDirection: 'row',
        gap: 2,
        borderRadius: GAP,
        overflow: 'hidden',
    },
    segment: {
        flex: 1,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    remove: { alignSelf: 'center', marginTop: GAP },
})
