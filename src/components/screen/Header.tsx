import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Appbar } from 'react-native-paper'
import { MAX_HEADER_SCALE } from '../../context/theme'

interface Props {
    title: string
    leading: ReactNode
    /** At the end. */
    children: ReactNode
}

export function Header({
    title,
    leading,
    children,
}: Readonly<Props>): ReactElement {
    return (
        <Appbar.Header mode="small">
            {leading}
            <Appbar.Content
                title={title}
                titleMaxFontSizeMultiplier={MAX_HEADER_SCALE}
                style={styles.title}
            />
            {children}
        </Appbar.Header>
    )
}

const styles = StyleSheet.create({
    title: { marginLeft: 4 },
})
