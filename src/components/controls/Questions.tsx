import {
    createContext,
    use,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react'
import { Text } from 'react-native-paper'
import { AppDialog } from './AppDialog'

export interface Question {
    title: string
    text: string
    /** The label of the confirm button. */
    yes: string
    isDestructive?: boolean
}

type Ask = (question: Question) => Promise<boolean>

interface OpenQuestion extends Question {
    resolve: (isAgreed: boolean) => void
}

const AskContext = createContext<Ask | null>(null)

export function useAsk(): Ask {
    const ask = use(AskContext)
    if (ask === null) throw new Error('useAsk needs a Questions provider')
    return ask
}

/** Provides `useAsk`, which shows confirmation dialogs, one after the other. */
export function Questions({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    const [waiting, setWaiting] = useState<OpenQuestion[]>([])
    const [open] = waiting

    const ask: Ask = (question) =>
        new Promise((resolve) => {
            setWaiting((others) => [...others, { ...question, resolve }])
        })

    const answer = (isAgreed: boolean) => () => {
        open?.resolve(isAgreed)
        setWaiting((all) => all.filter((question) => question !== open))
    }

    return (
        <AskContext value={ask}>
            {children}
            {open && (
                <AppDialog
                    title={open.title}
                    onDismiss={answer(false)}
                    confirm={{
                        label: open.yes,
                        isDestructive: open.isDestructive,
                        onPress: answer(true),
                    }}
                >
                    <Text variant="bodyMedium">{open.text}</Text>
                </AppDialog>
            )}
        </AskContext>
    )
}
