import { noop } from 'es-toolkit'
import {
    createContext,
    use,
    useEffect,
    useReducer,
    type ReactElement,
    type ReactNode,
} from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

const CountContext = createContext<(change: number) => void>(noop)

/** Hides its children from screen readers while a dialog is open, which Paper does not do. */
export function BehindDialogs({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    const [openCount, count] = useReducer(
        (sum: number, change: number) => sum + change,
        0,
    )
    return (
        <CountContext value={count}>
            <View
                aria-hidden={openCount > 0}
                collapsable={false}
                style={styles.fill}
            >
                {children}
            </View>
        </CountContext>
    )
}

/**
 * While the calling dialog is mounted, hides the screen from screen readers. Also
 * dismisses the keyboard.
 */
export function useHideScreenBehind(): void {
    const count = use(CountContext)
    useEffect(() => {
        Keyboard.dismiss()
        count(1)
        return () => {
            count(-1)
        }
    }, [count])
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
