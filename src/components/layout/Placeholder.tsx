import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Avatar, Text, useTheme } from 'react-native-paper'
import { GAP } from '../../context/theme'
import { Muted } from './Muted'

interface Props {
    icon: string
    title: string
    /** What to do next. */
    text: string
    children?: ReactNode
}

/** An empty state: an icon, a title, and what to do next. */
export function Placeholder({
    icon,
    title,
    text,
    children,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    return (
        <View style={styles.placeholder}>
            <Avatar.Icon
                icon={icon}
                size={72}
                color={colors.onPrimaryContainer}
                style={{ backgroundColor: colors.primaryContainer }}
            />
            <Text variant="titleLarge" role="heading" style={styles.text}>
                {title}
            </Text>
            <Muted style={styles.text}>{text}</Muted>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    placeholder: {
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: 12,
        paddingVertical: 28,
    },
    text: { textAlign: 'center' },
})
