import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { CORNER, GAP } from '../../context/theme'
import { ARTWORK_HEIGHT } from './waxShape'

/** Dark in both themes, so that the palette's colours stand out. */
const NIGHT = '#140B14'
const ON_NIGHT = '#FFFFFF'
const BADGE_ICONS = { locked: 'lock-outline', playing: 'play' }

interface Props {
    palette: string[]
    badge: keyof typeof BADGE_ICONS | null
    children: ReactNode
}

/** The top of an effect's card. */
export function Artwork({
    palette,
    badge,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    return (
        <View style={styles.artwork}>
            <LinearGradient
                colors={[NIGHT, palette[0] ?? NIGHT]}
                style={styles.haze}
            />
            {children}
            {badge && (
                <View style={styles.badge}>
                    <Icon
                        source={BADGE_ICONS[badge]}
                        size={16}
                        color={ON_NIGHT}
                    />
                    <Text variant="labelMedium" style={styles.badgeText}>
                        {t(`effects.${badge}`)}
                    </Text>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    artwork: {
        height: ARTWORK_HEIGHT,
        overflow: 'hidden',
        backgroundColor: NIGHT,
    },
    haze: { position: 'absolute', inset: 0, opacity: 0.3 },
    badge: {
        position: 'absolute',
        top: GAP,
        left: GAP,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingVertical: 5,
        paddingLeft: 8,
        paddingRight: GAP,
        borderRadius: CORNER,
        backgroundColor: 'rgba(52, 40, 52, 0.8)',
    },
    badgeText: { color: ON_NIGHT },
})
