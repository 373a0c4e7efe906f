import { noop } from 'es-toolkit'
import { useEffect, useRef, useState } from 'react'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import {
    followLightSearch,
    searchForLights,
    type LightSearchProgress,
} from '../../store/core/lights/search'

export interface LightSearch extends LightSearchProgress {
    /** A search that this screen showed as running has come to its end. */
    hasEnded: boolean
    start: (serials: string[]) => Promise<void>
}

type SearchState = Omit<LightSearch, 'start'>

const IDLE: SearchState = { isRunning: false, hasEnded: false, foundIds: [] }

function withProgress(
    progress: LightSearchProgress,
): (state: SearchState) => SearchState {
    return (state) => ({
        ...progress,
        hasEnded: state.isRunning && !progress.isRunning,
    })
}

/** Picks up the bridge's running or last search, and starts new ones. */
export function useLightSearch(): LightSearch {
    const dispatch = useAppDispatch()
    const run = useRun()
    const [state, setState] = useState(IDLE)
    const following = useRef<AbortController>(null)

    useEffect(() => {
        following.current = new AbortController()
        dispatch(
            followLightSearch(following.current.signal, (progress) => {
                setState(withProgress(progress))
            }),
        ).catch(noop)
        return () => following.current?.abort()
    }, [dispatch])

    async function start(serials: string[]): Promise<void> {
        following.current?.abort()
        following.current = new AbortController()
        setState((before) => ({ ...before, isRunning: true, hasEnded: false }))
        await run(
            searchForLights(serials, following.current.signal, (progress) => {
                setState(withProgress(progress))
            }),
        )
        setState((before) => ({ ...before, isRunning: false }))
    }

    return { ...state, start }
}
