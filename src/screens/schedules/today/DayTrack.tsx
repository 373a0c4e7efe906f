import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { isInSpan, type TimeSpan } from '../../../domain/plan/lanes'
import { useSkyColors } from '../useSkyColors'
import { percent, placeIn, shareOf } from './chartGeometry'

interface Props {
    day: TimeSpan
    nights: TimeSpan[]
    now: number
    /** The instant under the finger. */
    cursor?: number | null
    height: number
    children: ReactNode
}

/** A day from left to right, with its night shaded and the present marked. */
export function DayTrack({
    day,
    nights,
    now,
    cursor = null,
    height,
    children,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    const sky = useSkyColors()
    const lineAt = (instant: number, backgroundColor: string): ReactElement => (
        <View
            style={[
                styles.line,
                {
                    left: percent(shareOf(instant, day)),
                    backgroundColor,
                    borderColor: colors.elevation.level1,
                },
            ]}
        />
    )

    return (
        <View>
            <View style={[styles.track, { height, backgroundColor: sky.day }]}>
                {nights.map((night) => (
                    <View
                        key={night.from}
                        style={[
                            placeIn(night, day),
                            { backgroundColor: sky.night },
                        ]}
                    />
                ))}
                {children}
            </View>
            {isInSpan(now, day) && lineAt(now, colors.primary)}
            {cursor !== null && lineAt(cursor, colors.onSurface)}
        </View>
    )
}

const styles = StyleSheet.create({
    track: { gap: 2, paddingVertical: 4, borderRadius: 8, overflow: 'hidden' },
    line: {
        position: 'absolute',
        top: -4,
        bottom: -4,
        width: 5,
        marginLeft: -2.5,
        borderWidth: 1,
        borderRadius: 2.5,
    },
})
