import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { LightAction } from '../../domain/lights/target'
import { presetOfAction } from '../../domain/presets/action'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { describeAction } from './describe'
import { swatchColors } from './screenColor'
import { Swatch } from './Swatch'

export function ActionLine({
    action,
}: Readonly<{ action: LightAction }>): ReactElement {
    const { t } = useTranslation()
    const presets = useAppSelector(selectPresets)
    const layout = useAppSelector(selectLayout)
    const states = Object.values(presetOfAction(action, presets)?.states ?? {})

    return (
        <View style={styles.line}>
            <Swatch colors={swatchColors(states)} size={24} />
            <Text variant="bodyLarge" style={styles.text}>
                {describeAction(action, presets, layout, t)}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    text: { flex: 1, minWidth: 0 },
})
