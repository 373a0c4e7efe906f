import { useEffect, useState } from 'react'
import { useRun } from '../../components/useRun'
import { scanForLights } from '../../store/lights/manage'

export interface LampScan {
    /** Null until a search has found a lamp or come to its end. */
    foundIds: string[] | null
    isRunning: boolean
    start: (serials: string[]) => Promise<void>
}

export function useLampScan(): LampScan {
    const run = useRun()
    const [foundIds, setFoundIds] = useState<string[] | null>(null)
    const [running, setRunning] = useState<AbortController | null>(null)

    useEffect(() => () => running?.abort(), [running])

    async function start(serials: string[]): Promise<void> {
        const scan = new AbortController()
        setFoundIds(null)
        setRunning(scan)
        await run(scanForLights(serials, scan.signal, setFoundIds))
        setRunning(null)
    }

    return { foundIds, isRunning: running !== null, start }
}
