import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { problemOf, type Problem } from '../../domain/problem'
import type { Offer } from '../../services/billing'
import { loadOffers } from '../../store/effects/purchases'

export interface Offers {
    list: Offer[]
    /** Why there are no prices. */
    problem: Problem | null
}

/** The store's prices, asked for each time the screen comes to the front. */
export function useOffers(): Offers {
    const dispatch = useAppDispatch()
    const isFocused = useIsFocused()
    const [offers, setOffers] = useState<Offers>({ list: [], problem: null })

    useEffect(() => {
        if (!isFocused) return
        dispatch(loadOffers()).then(
            (list) => {
                setOffers({ list, problem: null })
            },
            (error: unknown) => {
                setOffers({ list: [], problem: problemOf(error) })
            },
        )
    }, [isFocused, dispatch])

    return offers
}
