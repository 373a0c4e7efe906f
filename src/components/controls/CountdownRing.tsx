import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    CountdownCircleTimer,
    type ColorFormat,
} from 'react-native-countdown-circle-timer'
import { useTheme } from 'react-native-paper'

interface Props {
    totalSec: number
    leftSec: number
    size: number
    children: ReactNode
}

// The circle's own animation adds up frame times, so it falls behind while the app is in
// the background. It stays paused, and is remounted for each second instead.
export function CountdownRing({
    totalSec,
    leftSec,
    size,
    children,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    return (
        <View>
            <CountdownCircleTimer
                key={leftSec}
                duration={totalSec}
                initialRemainingTime={leftSec}
                size={size}
                strokeWidth={6}
                colors={colors.primary as ColorFormat}
                trailColor={colors.surfaceVariant as ColorFormat}
            />
            <View style={styles.centre}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    centre: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
