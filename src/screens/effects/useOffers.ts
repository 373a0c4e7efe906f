import { useIsFocused } from 'expo-router'
import { useEffect, useReducer, useState } from 'react'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { errorCodeOf, type ErrorCode } from '../../domain/common/appError'
import type { Offer } from '../../services/billing'
import { loadOffers } from '../../store/features/effects/purchases'

interface Answer {
    list: Offer[]
    /** Why there are no prices. */
    errorCode: ErrorCode | null
}

export interface Offers extends Answer {
    reload: () => void
}

/** The store's prices, asked for each time the screen comes to the front. */
export function useOffers(): Offers {
    const dispatch = useAppDispatch()
    const isFocused = useIsFocused()
    const [answer, setAnswer] = useState<Answer>({ list: [], errorCode: null })
    const [attempt, reload] = useReducer((count: number) => count + 1, 0)

    useEffect(() => {
        if (!isFocused) return
        dispatch(loadOffers()).then(
            (list) => {
                setAnswer({ list, errorCode: null })
            },
            (error: unknown) => {
                setAnswer({ list: [], errorCode: errorCodeOf(error) })
            },
        )
    }, [isFocused, attempt, dispatch])

    return { ...answer, reload }
}
