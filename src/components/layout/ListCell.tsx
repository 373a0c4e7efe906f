import { attempt } from 'es-toolkit'
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * A cell for FlashList, which throws when a row reports its size after the list
 * has shrunk past it: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({
    onLayout,
    ...props
}: Readonly<ViewProps>): ReactElement {
    return (
        <View
            {...props}
            onLayout={(event) => {
                attempt(() => onLayout?.(event))
            }}
        />
    )
}
