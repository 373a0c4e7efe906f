import { useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Appbar } from 'react-native-paper'
import { GAP } from '../../context/theme'
import { ConnectionBadge } from '../connection/ConnectionBadge'

interface Props {
    title: string
    add?: { label: string; disabled?: boolean; onPress: () => void }
    children: ReactNode
}

export function TabScreen({
    title,
    add,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const navigation = useNavigation()

    return (
        <View style={styles.screen}>
            <Appbar.Header mode="small">
                <Appbar.Action
                    icon="menu"
                    isLeading
                    accessibilityLabel={t('shell.menu')}
                    onPress={() => {
                        navigation.dispatch(DrawerActions.openDrawer())
                    }}
                />
                <Appbar.Content title={title} />
                <View style={!add && styles.lastInHeader}>
                    <ConnectionBadge />
                </View>
                {add && (
                    <Appbar.Action
                        icon="plus"
                        accessibilityLabel={add.label}
                        disabled={add.disabled}
                        onPress={add.onPress}
                    />
                )}
            </Appbar.Header>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    lastInHeader: { marginRight: GAP },
})
