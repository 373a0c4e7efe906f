import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { GAP, GUTTER } from '../../context/theme'
import { AppButton } from '../AppButton'
import { Panel } from './Panel'

interface NoticeAction {
    label: string
    isBusy?: boolean
    onPress: () => void
}

interface Props {
    tone?: 'info' | 'problem'
    icon?: string
    text: string
    action?: NoticeAction
}

/** A banner that says how things stand, and what can be done about it. */
export function Notice({
    tone = 'info',
    icon,
    text,
    action,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    const [backgroundColor, color, usualIcon] =
        tone === 'problem'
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
                <Icon source={icon ?? usualIcon} size={22} color={color} />
                <Text variant="bodyMedium" style={[styles.text, { color }]}>
                    {text}
                </Text>
            </View>
            {action && (
                <AppButton
                    textColor={color}
                    loading={action.isBusy}
                    style={styles.action}
                    onPress={action.onPress}
                >
                    {action.label}
                </AppButton>
            )}
        </Panel>
    )
}

const styles = StyleSheet.create({
    message: { flexDirection: 'row', gap: GAP, padding: GUTTER },
    text: { flex: 1 },
    action: {
        alignSelf: 'flex-end',
        marginTop: -GUTTER,
        marginRight: 8,
        marginBottom: 2,
    },
})
