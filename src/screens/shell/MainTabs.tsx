import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomNavigation } from 'react-native-paper'

const TABS = [
    { name: 'index', icon: 'lightbulb', title: 'lights.title' },
    { name: 'presets', icon: 'palette', title: 'presets.title' },
    { name: 'schedules', icon: 'clock', title: 'schedules.title' },
    { name: 'effects', icon: 'creation', title: 'effects.title' },
] as const

export function MainTabs(): ReactElement {
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            {TABS.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    )
}

function TabBar({
    state,
    insets,
    navigateToTab,
}: Readonly<BottomTabBarProps>): ReactElement {
    const { t } = useTranslation()
    const routes = state.routes.map(({ key, name }) => {
        const { icon, title } = TABS.find((tab) => tab.name === name) ?? TABS[0]
        return {
            key,
            title: t(title),
            accessibilityLabel: t(title),
            focusedIcon: icon,
            unfocusedIcon: `${icon}-outline`,
        }
    })

    return (
        <BottomNavigation.Bar
            navigationState={{ index: state.index, routes }}
            safeAreaInsets={insets}
            onTabPress={({ route }) => {
                navigateToTab(route.key)
            }}
        />
    )
}
