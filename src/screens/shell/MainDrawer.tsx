import { useRouter } from 'expo-router'
import { Drawer as DrawerNavigator } from 'expo-router/drawer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Divider, Drawer, Text, useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { AppButton } from '../../components/controls/AppButton'
import { AppIcon } from '../../components/controls/AppIcon'
import { GAP } from '../../context/theme'

const MENU_ITEMS = [
    { href: '/groups', icon: 'lightbulb-group-outline', title: 'groups.title' },
    { href: '/accessories', icon: 'light-switch', title: 'accessories.title' },
    { href: '/away', icon: 'bag-suitcase-outline', title: 'away.title' },
    {
        href: '/geofence',
        icon: 'map-marker-radius-outline',
        title: 'geofence.title',
    },
    { href: '/remote', icon: 'earth', title: 'remote.title' },
    { href: '/settings', icon: 'cog-outline', title: 'settings.title' },
] as const

const FOOTER_LINKS = [
    { href: '/licenses', title: 'about.licenses' },
    { href: '/privacy', title: 'about.privacy' },
] as const

export function MainDrawer(): ReactElement {
    const { t } = useTranslation()
    // Only a narrow edge opens it by swiping, so that it takes no drag from a slider.
    return (
        <DrawerNavigator
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                swipeEdgeWidth: 16,
                overlayAccessibilityLabel: t('shell.closeMenu'),
            }}
            drawerContent={({ navigation }) => <Menu navigation={navigation} />}
        >
            <DrawerNavigator.Screen name="(tabs)" />
        </DrawerNavigator>
    )
}

function Menu({
    navigation,
}: Readonly<{ navigation: { closeDrawer: () => void } }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const router = useRouter()

    const goTo = (href: string) => () => {
        navigation.closeDrawer()
        router.push(href)
    }

    return (
        <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.menu}>
            <ScrollView>
                <View style={styles.brand}>
                    <AppIcon size={40} />
                    <Text variant="headlineSmall" role="heading">
                        {t('common.appName')}
                    </Text>
                </View>
                <Divider style={styles.divider} />
                {MENU_ITEMS.map(({ href, icon, title }) => (
                    <Drawer.Item
                        key={href}
                        icon={icon}
                        label={t(title)}
                        onPress={goTo(href)}
                    />
                ))}
            </ScrollView>
            <View style={styles.footer}>
                {FOOTER_LINKS.map(({ href, title }) => (
                    <AppButton
                        key={href}
                        textColor={colors.onSurfaceVariant}
                        onPress={goTo(href)}
                    >
                        {t(title)}
                    </AppButton>
                ))}
            </View>
        </SafeAreaView>
    )
}

const styles = StyleSheet.create({
    menu: { flex: 1 },
    brand: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: 24,
        paddingVertical: 24,
    },
    divider: { marginHorizontal: 24, marginBottom: GAP },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        padding: 8,
    },
})
