import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { GAP, GUTTER } from '../../context/theme'
import { AppButton } from './AppButton'
import { Panel } from '../layout/Panel'

interface NoticeAction {
    label: string
    isBusy?: boolean
    onPress: () => void
}

interface Props {
    tone?: 'info' | 'error'
    icon?: string
    text: string
    action?: NoticeAction
    secondAction?: NoticeAction
}

/** A banner with a message and up to two actions. */
export function Notice({
    tone = 'info',
    icon,
    text,
    action,
    secondAction,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    const [backgroundColor, color, defaultIcon] =
        tone === 'error'
            ? [
                  colors.errorContainer,
                  colors.onErrorContainer,
                  'alert-circle-outline',
              ]
            : [
                  colors.secondaryContainer,
                  colors.onSecondaryContainer,
                  'information-outline',
              ]

    return (
        <Panel style={{ backgroundColor }}>
            <View style={styles.message} aria-live="polite">
                <Icon source={icon ?? defaultIcon} size={22} color={color} />
                <Text variant="bodyMedium" style={[styles.text, { color }]}>
                    {text}
                </Text>
            </View>
            {action && (
                <View style={styles.actions}>
                    {compact([secondAction, action]).map(
                        ({ label, isBusy, onPress }) => (
                            <AppButton
                                key={label}
                                textColor={color}
                                loading={isBusy}
                                onPress={onPress}
                            >
                                {label}
                            </AppButton>
                        ),
                    )}
                </View>
            )}
        </Panel>
    )
}

const styles = StyleSheet.create({
    message: { flexDirection: 'row', gap: GAP, padding: GUTTER },
    text: { flex: 1 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        marginTop: -GUTTER,
        marginRight: 8,
        marginBottom: 2,
    },
})
