import { uniqBy } from 'es-toolkit'
import { useEffect, useEffectEvent, useState } from 'react'
import { useAppDispatch, useServices } from '../../context/RuntimeProvider'
import type { FoundBridge } from '../../domain/connection/bridge'
import { searchForBridges } from '../../store/features/pairing/pairing'

export interface BridgeSearch {
    bridges: FoundBridge[]
    isSearching: boolean
    /** From 0 to 1. */
    progress: number
    restart: () => void
    cancel: () => void
}

/** Searches the network from the moment it is mounted. */
export function useBridgeSearch(): BridgeSearch {
    const dispatch = useAppDispatch()
    const { lifecycle } = useServices()
    const [bridges, setBridges] = useState<FoundBridge[]>([])
    const [progress, setProgress] = useState(0)
    // Each new object is a new search.
    const [search, setSearch] = useState<object | null>({})
    const [isCancelled, setIsCancelled] = useState(false)

    useEffect(() => {
        if (search === null) return

        const controller = new AbortController()
        const { signal } = controller
        // New bridges are appended, so that no row moves under a finger.
        const onFound = (bridge: FoundBridge): void => {
            setBridges((found) => uniqBy([...found, bridge], ({ id }) => id))
        }
        void dispatch(
            searchForBridges({ signal, onFound, onProgress: setProgress }),
        ).finally(() => {
            if (!signal.aborted) setSearch(null)
        })
        return () => {
            controller.abort()
        }
    }, [search, dispatch])

    function restart(): void {
        setBridges([])
        setProgress(0)
        setIsCancelled(false)
        setSearch({})
    }

    // iOS fails every probe while it asks for access to the local network.
    const resume = useEffectEvent(() => {
        if (bridges.length === 0 && !isCancelled) restart()
    })
    useEffect(() => lifecycle.onActive(resume), [lifecycle])

    return {
        bridges,
        progress,
        isSearching: search !== null,
        restart,
        cancel: () => {
            setIsCancelled(true)
            setSearch(null)
        },
    }
}
