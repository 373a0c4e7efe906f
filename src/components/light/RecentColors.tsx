import { range } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { TOUCH_SIZE } from '../../context/theme'
import {
    MAX_RECENT_COLORS,
    type RecentColor,
} from '../../domain/lights/recentColors'
import { describeHue, describeWhite } from './describeColor'
import { screenColor } from './screenColor'
import { Swatch } from './Swatch'

const DOT_SIZE = 40

interface Props {
    colors: RecentColor[]
    disabled?: boolean
    onChoose: (color: RecentColor) => void
}

/** The free places are drawn too, so that nothing below moves when a colour is added. */
export function RecentColors({
    colors,
    disabled,
    onChoose,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const borderColor = useTheme().colors.outlineVariant

    return (
        <View style={styles.whole}>
            <Text variant="titleSmall">{t('controls.recent')}</Text>
            <View style={[styles.row, disabled && styles.disabled]}>
                {colors.map((color) => (
                    <TouchableRipple
                        key={JSON.stringify(color)}
                        borderless
                        role="button"
                        aria-label={
                            color.ct === undefined
                                ? describeHue(screenColor(color), t)
                                : describeWhite(color.ct, t)
                        }
                        disabled={disabled}
                        style={styles.place}
                        onPress={() => {
                            onChoose(color)
                        }}
                    >
                        <Swatch colors={[screenColor(color)]} size={DOT_SIZE} />
                    </TouchableRipple>
                ))}
                {range(colors.length, MAX_RECENT_COLORS).map((index) => (
                    <View key={index} style={styles.place}>
                        <View style={[styles.free, { borderColor }]} />
                    </View>
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    whole: { gap: 4 },
    row: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginHorizontal: -4,
    },
    disabled: { opacity: 0.4 },
    place: {
        padding: (TOUCH_SIZE - DOT_SIZE) / 2,
        borderRadius: TOUCH_SIZE / 2,
    },
    free: {
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: DOT_SIZE / 2,
        borderWidth: 1,
        borderStyle: 'dashed',
    },
})
