import { useNavigation, useRouter } from 'expo-router'
import { createContext, use } from 'react'

/** An editor provides this, so that `useLeave` skips its "Discard changes?" dialog. */
export const AllowLeavingContext = createContext<(() => void) | null>(null)

/** Closes this screen: goes back, or to Lights if a deep link left no history. */
export function useLeave(): () => void {
    const router = useRouter()
    const navigation = useNavigation()
    const allowLeaving = use(AllowLeavingContext)
    return () => {
        // Slow work can end after the owner has moved on to another screen.
        if (!navigation.isFocused()) return
        allowLeaving?.()
        if (router.canGoBack()) router.back()
        else router.replace('/')
    }
}
