import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Heading } from './Heading'

/** A heading with buttons at its end. */
export function HeadingRow({
    title,
    children,
}: Readonly<{ title: string; children: ReactNode }>): ReactElement {
    return (
        <View style={styles.row}>
            <View style={styles.title}>
                <Heading>{title}</Heading>
            </View>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    // The buttons' touch targets reach into the gaps above and below.
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        marginVertical: -8,
    },
    title: { flexGrow: 1, marginBottom: 8 },
})
