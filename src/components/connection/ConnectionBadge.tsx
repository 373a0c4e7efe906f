import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import { MAX_HEADER_SCALE, TOUCH_SIZE } from '../../context/theme'
import { useDisclosure } from '../../hooks/useDisclosure'
import { selectStatus } from '../../store/core/connection/selectors'
import { selectIsOutdated } from '../../store/core/home/selectors'
import { selectIsBridgeRestarting } from '../../store/features/firmware/selectors'
import { AppDialog } from '../controls/AppDialog'

const ICONS = {
    connecting: 'dots-horizontal',
    local: 'wifi',
    remote: 'earth',
    outdated: 'sync-alert',
    restarting: 'update',
    offline: 'wifi-off',
}

export function ConnectionBadge(): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const explanation = useDisclosure()
    const status = useAppSelector((state) => {
        if (selectIsBridgeRestarting(state)) return 'restarting'
        return selectIsOutdated(state) ? 'outdated' : selectStatus(state)
    })
    const badge =
        status === 'revoked' || status === 'newCertificate' ? 'offline' : status
    const label = t(`connection.badge.${badge}`)
    const [backgroundColor, color] =
        badge === 'offline' || badge === 'outdated'
            ? [colors.errorContainer, colors.onErrorContainer]
            : [colors.secondaryContainer, colors.onSecondaryContainer]

    return (
        <>
            <TouchableRipple
                borderless
                role="button"
                aria-label={t('connection.badgeName', { state: label })}
                style={styles.area}
                onPress={explanation.open}
            >
                <View style={[styles.badge, { backgroundColor }]}>
                    <Icon source={ICONS[badge]} size={16} color={color} />
                    <Text
                        variant="labelMedium"
                        maxFontSizeMultiplier={MAX_HEADER_SCALE}
                        style={{ color }}
                    >
                        {label}
                    </Text>
                </View>
            </TouchableRipple>
            {explanation.isOpen && (
                <AppDialog
                    title={label}
                    dismissLabel={t('common.ok')}
                    onDismiss={explanation.close}
                >
                    <Text variant="bodyMedium">
                        {t(`connection.about.${status}`)}
                    </Text>
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    area: { minHeight: TOUCH_SIZE, justifyContent: 'center', borderRadius: 16 },
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 10,
        paddingVertical: 7,
        borderRadius: 16,
    },
})
