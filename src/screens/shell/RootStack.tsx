import { Stack } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import { selectIsPaired } from '../../store/core/connection/selectors'
import { LoadingScreen } from './LoadingScreen'
import { useWidgetFailureToast } from './useWidgetFailureToast'

const PAIRED_ROUTES = [
    '(drawer)',
    'light',
    'rename-light',
    'add-lights',
    'room-order',
    'groups',
    'group',
    'edit-group',
    'accessories',
    'accessory',
    'edit-accessory',
    'rename-accessory',
    'preset',
    'rename-scene',
    'alarm',
    'timer',
    'event',
    'today',
    'away',
    'geofence',
    'profile',
    'remote',
    'remote-guide',
    'settings',
    'widget-settings',
    'bridge-space',
    'updates',
    'import',
    'set-up-again',
    'pair',
    'find-bridge',
    'licenses',
    'privacy',
]

export function RootStack(): ReactElement {
    const { lifecycle } = useServices()
    const load = useAppSelector((state) => state.storage.load)
    const isPaired = useAppSelector(selectIsPaired)
    useWidgetFailureToast()

    useEffect(() => {
        if (load !== 'loading') lifecycle.hideSplash()
    }, [load, lifecycle])

    if (load !== 'loaded') return <LoadingScreen load={load} />

    // A swipe from anywhere to go back would fight with the sliders.
    return (
        <Stack
            screenOptions={{
                headerShown: false,
                fullScreenGestureEnabled: false,
            }}
        >
            <Stack.Protected guard={isPaired} redirectTo="setup">
                {PAIRED_ROUTES.map((name) => (
                    <Stack.Screen key={name} name={name} />
                ))}
            </Stack.Protected>
            <Stack.Protected guard={!isPaired} redirectTo="(drawer)">
                <Stack.Screen name="setup" />
            </Stack.Protected>
        </Stack>
    )
}
