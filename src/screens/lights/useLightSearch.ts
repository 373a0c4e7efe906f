import { useEffect, useState } from 'react'
import { useRun } from '../../hooks/useRun'
import { searchForLights } from '../../store/core/lights/manage'

export interface LightSearch {
    /** Null until a search has found a light or come to its end. */
    foundIds: string[] | null
    isRunning: boolean
    start: (serials: string[]) => Promise<void>
}

export function useLightSearch(): LightSearch {
    const run = useRun()
    const [foundIds, setFoundIds] = useState<string[] | null>(null)
    const [running, setRunning] = useState<AbortController | null>(null)

    useEffect(() => () => running?.abort(), [running])

    async function start(serials: string[]): Promise<void> {
        const controller = new AbortController()
        setFoundIds(null)
        setRunning(controller)
        await run(searchForLights(serials, controller.signal, setFoundIds))
        setRunning(null)
    }

    return { foundIds, isRunning: running !== null, start }
}
