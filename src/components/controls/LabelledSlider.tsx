import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { GAP } from '../../context/theme'
import { Muted } from '../layout/Muted'
import { ValueSlider, type ValueSliderProps } from './ValueSlider'

export function LabelledSlider(
    props: Readonly<ValueSliderProps>,
): ReactElement {
    return (
        <View>
            <View style={styles.heading}>
                <Text variant="titleSmall" style={styles.name}>
                    {props.name}
                </Text>
                <Muted>{props.describe(props.value)}</Muted>
            </View>
            <ValueSlider {...props} />
        </View>
    )
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    name: { flex: 1 },
})
