import { useEffect, useRef, useState } from 'react'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { errorCodeOf, type ErrorCode } from '../../domain/common/appError'
import type { Tile } from '../../domain/presets/tile'
import { ensurePreset } from '../../store/features/presets/tiles'

/** Turns a tapped tile into a preset. A scene may have to be read first, which can fail. */
export function useChooseTile(
    onChoose: (presetId: string) => void,
): [choose: (tile: Tile) => void, errorCode: ErrorCode | null] {
    const dispatch = useAppDispatch()
    const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)
    // A slow answer must not override a later choice, or a cancellation.
    const awaited = useRef<Tile | null>(null)
    useEffect(
        () => () => {
            awaited.current = null
        },
        [],
    )

    function choose(tile: Tile): void {
        awaited.current = tile
        setErrorCode(null)
        dispatch(ensurePreset(tile)).then(
            (presetId) => {
                if (awaited.current === tile) onChoose(presetId)
            },
            (error: unknown) => {
                setErrorCode(errorCodeOf(error))
            },
        )
    }

    return [choose, errorCode]
}
