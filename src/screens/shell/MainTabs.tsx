import { useRouter } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomNavigation } from 'react-native-paper'

const TABS = [
    { name: 'index', href: '/', icon: 'lightbulb', title: 'lights.title' },
    {
        name: 'presets',
        href: '/presets',
        icon: 'palette',
        title: 'presets.title',
    },
    {
        name: 'schedules',
        href: '/schedules',
        icon: 'clock',
        title: 'schedules.title',
    },
    {
        name: 'effects',
        href: '/effects',
        icon: 'creation',
        title: 'effects.title',
    },
] as const

export function MainTabs(): ReactElement {
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            // Only the name is passed on, since the navigator's props are new at each navigation.
            tabBar={({ state }) => (
                <TabBar current={state.routes[state.index]?.name} />
            )}
        >
            {TABS.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    )
}

function TabBar({ current }: Readonly<{ current?: string }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const index = TABS.findIndex(({ name }) => name === current)
    const routes = TABS.map(({ href, icon, title }) => ({
        key: href,
        title: t(title),
        accessibilityLabel: t(title),
        focusedIcon: icon,
        unfocusedIcon: `${icon}-outline`,
    }))

    return (
        <BottomNavigation.Bar
            navigationState={{ index, routes }}
            onTabPress={({ route }) => {
                router.navigate(route.key)
            }}
        />
    )
}
