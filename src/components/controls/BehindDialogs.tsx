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

/** Hides what is inside from screen readers while a dialog is open. Paper leaves it in their reach. */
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

/** For a dialog: takes the screen reader and the keyboard away from the screen behind it. */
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
