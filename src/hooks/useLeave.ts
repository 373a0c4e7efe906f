import { useRouter } from 'expo-router'
import { createContext, use } from 'react'

/** Inside an editor, what turns off its question about unsaved edits. */
export const AllowLeavingContext = createContext<(() => void) | null>(null)

/** Goes back, or to Lights from a screen that a link opened. */
export function useLeave(): () => void {
    const router = useRouter()
    const release = use(AllowLeavingContext)
    return () => {
        release?.()
        if (router.canGoBack()) router.back()
        else router.replace('/')
    }
}
