import { useRouter } from 'expo-router'
import { createContext, use } from 'react'

/** An editor provides this, so that `useLeave` skips its "Discard changes?" dialog. */
export const AllowLeavingContext = createContext<(() => void) | null>(null)

/** Goes back, or to Lights if a deep link left no history. */
export function useLeave(): () => void {
    const router = useRouter()
    const allowLeaving = use(AllowLeavingContext)
    return () => {
        allowLeaving?.()
        if (router.canGoBack()) router.back()
        else router.replace('/')
    }
}
