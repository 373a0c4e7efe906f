import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../domain/geofence/geofence'

const MAX_DIAMETER = 88
const MIN_DIAMETER = 48

/** A house in a circle that grows with the geofence's radius. */
export function GeofenceDrawing({
    radiusM,
}: Readonly<{ radiusM: number }>): ReactElement {
    const { colors } = useTheme()
    const share = (radiusM - MIN_RADIUS_M) / (MAX_RADIUS_M - MIN_RADIUS_M)
    return (
        <View
            aria-hidden
            style={[
                styles.circle,
                { width: MAX_DIAMETER, borderColor: colors.outlineVariant },
            ]}
        >
            <View
                style={[
                    styles.circle,
                    {
                        width:
                            MIN_DIAMETER +
                            share * (MAX_DIAMETER - MIN_DIAMETER),
                        borderColor: colors.primary,
                        backgroundColor: colors.primaryContainer,
                    },
                ]}
            >
                <Icon
                    source="home"
                    size={24}
                    color={colors.onPrimaryContainer}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    circle: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: MAX_DIAMETER / 2,
    },
})
