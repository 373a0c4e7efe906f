import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { TOUCH_SIZE } from '../../context/theme'
import type { CtRange } from '../../domain/lights/light'
import { Muted } from '../layout/Muted'
import { ValueSlider } from '../controls/ValueSlider'
import { describeWhite } from './describeColor'
import { screenColor } from './screenColor'

interface Props {
    ct: number
    range: CtRange
    disabled?: boolean
    onChange: (ct: number) => void
}

export function WarmthSlider({
    ct,
    range: { min, max },
    disabled,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    // Mireds grow towards warm, but the track runs from warm to cool.
    const mirror = (value: number): number => min + max - value

    return (
        <View style={styles.whole}>
            <LinearGradient
                colors={[
                    screenColor({ ct: max }),
                    screenColor({ ct: (min + max) / 2 }),
                    screenColor({ ct: min }),
                ]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={[styles.track, { borderColor: colors.outlineVariant }]}
            >
                <ValueSlider
                    name={t('controls.warmth')}
                    variant="bare"
                    value={mirror(ct)}
                    min={min}
                    max={max}
                    disabled={disabled}
                    describe={(value) => describeWhite(mirror(value), t)}
                    onChange={(value) => {
                        onChange(mirror(value))
                    }}
                />
            </LinearGradient>
            <View style={styles.ends}>
                <Muted>{t('controls.warm')}</Muted>
                <Muted>{t('controls.cool')}</Muted>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    whole: { gap: 4 },
    track: {
        borderRadius: TOUCH_SIZE / 2,
        borderWidth: StyleSheet.hairlineWidth,
        paddingHorizontal: 10,
        overflow: 'hidden',
    },
    ends: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingHorizontal: 8,
    },
})
