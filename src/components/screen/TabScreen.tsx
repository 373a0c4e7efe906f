import { useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../context/theme'
import { AppIconButton } from '../controls/AppIconButton'
import { ConnectionBadge } from '../connection/ConnectionBadge'
import { Header } from './Header'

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
            <Header
                title={title}
                leading={
                    <AppIconButton
                        icon="menu"

                        name={t('shell.menu')}
                        onPress={() => {
                            navigation.dispatch(DrawerActions.openDrawer())
                        }}
                    />
                }
            >
                <View style={!add && styles.lastInHeader}>
                    <ConnectionBadge />
                </View>
                {add && (
                    <AppIconButton
                        icon="plus"
                        name={add.label}
                        disabled={add.disabled}
                        onPress={add.onPress}
                    />
                )}
            </Header>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    lastInHeader: { marginRight: GAP },
})
