import { colord } from 'colord'
import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useServices } from '../../context/RuntimeProvider'
import { DISABLED_OPACITY } from '../../context/theme'
import type { LightStates } from '../../domain/lights/light'
import { singleTap } from '../../hooks/singleTap'
import { AppIconButton } from '../controls/AppIconButton'
import { FadingGradient } from '../light/FadingGradient'
import { TILE_RIM, useTileSurface } from './useTileSurface'

const TILE_CORNER = 16
const RING_OFFSET = 3
const ICON_SIZE = 20

interface Props {
    name: string
    /** Its room or lights, for screen readers: every room has tiles of the same name. */
    place?: string
    caption?: string
    states?: LightStates
    icons?: string[]
    isSelected?: boolean
    disabled?: boolean
    onPress: () => void
    onOpenMenu?: () => void
}

/** How every tile looks: a name on the colours that it gives the lights. */
export function TileFace({
    name,
    place,
    caption,
    states,
    icons = [],
    isSelected = false,
    disabled,
    onPress,
    onOpenMenu,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { haptics } = useServices()
    const { background, text: color } = useTileSurface(states)
    const shownIcons = isSelected ? ['check-circle', ...icons] : icons

    return (
        <View style={styles.fill}>
            {isSelected && (
                <View style={[styles.ring, { borderColor: colors.primary }]} />
            )}
            <View style={styles.surface}>
                <FadingGradient colors={background} />
                <View style={styles.rim} />
                <TouchableRipple
                    role="button"
                    aria-label={compact([name, place]).join(', ')}
                    aria-selected={isSelected}
                    disabled={disabled}
                    rippleColor={colord(color).alpha(0.16).toRgbString()}
                    style={styles.fill}
                    onPress={singleTap(() => {
                        haptics.tap()
                        onPress()
                    })}
                    onLongPress={onOpenMenu}
                >
                    <View style={[styles.content, disabled && styles.disabled]}>
                        <View style={styles.icons}>
                            {shownIcons.map((icon) => (
                                <Icon
                                    key={icon}
                                    source={icon}
                                    size={ICON_SIZE}
                                    color={color}
                                />
                            ))}
                        </View>
                        <Text
                            variant="titleSmall"
                            numberOfLines={3}
                            android_hyphenationFrequency="normal"
                            style={{ color }}
                        >
                            {name}
                        </Text>
                        {caption !== undefined && (
                            <Text
                                variant="bodySmall"
                                numberOfLines={1}
                                style={{ color }}
                            >
                                {caption}
                            </Text>
                        )}
                    </View>
                </TouchableRipple>
                {onOpenMenu && (
                    <View style={styles.menu}>
                        <AppIconButton
                            icon="dots-horizontal"
                            name={t('common.moreFor', { name })}
                            iconColor={color}
                            size={ICON_SIZE}
                            onPress={onOpenMenu}
                        />
                    </View>
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
    surface: { flexGrow: 1, borderRadius: TILE_CORNER, overflow: 'hidden' },
    ring: {
        position: 'absolute',
        inset: -RING_OFFSET,
        borderWidth: 2,
        borderRadius: TILE_CORNER + RING_OFFSET,
    },
    rim: {
        position: 'absolute',
        inset: 0,
        borderWidth: 1,
        borderRadius: TILE_CORNER,
        borderColor: TILE_RIM,
    },
    content: { flexGrow: 1, minHeight: 88, padding: 10 },
    disabled: { opacity: DISABLED_OPACITY },
    icons: {
        flexGrow: 1,
        flexDirection: 'row',
        gap: 2,
        minHeight: 28,
        paddingTop: 4,
    },
    menu: { position: 'absolute', top: 0, right: 0 },
})
