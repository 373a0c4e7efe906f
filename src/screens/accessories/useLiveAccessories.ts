import { noop } from 'es-toolkit'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { useAppDispatch } from '../../context/RuntimeProvider'
import type { AccessoryState } from '../../domain/accessories/accessory'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { followAccessories } from '../../store/features/accessories/manage'

const HIGHLIGHT_MS = 4000

/** Keeps presses, motion and measurements current while the screen is in view. */
export function useLiveAccessories(): void {
    const dispatch = useAppDispatch()
    const isFocused = useIsFocused()

    useEffect(() => {
        const following = new AbortController()
        if (isFocused) dispatch(followAccessories(following.signal)).catch(noop)
        return () => {
            following.abort()
        }
    }, [dispatch, isFocused])
}

/** The part of an accessory's drawing that is in use now, or was a moment ago. */
export function useActivePart({
    lastUsedAt,
    lastButton,
    seesMotion,
    isOpen,
}: AccessoryState): AccessoryState['lastButton'] {
    const now = useBridgeNow()
    const pressed =
        Math.abs(now - (lastUsedAt ?? 0)) <= HIGHLIGHT_MS ? lastButton : null
    return seesMotion || isOpen === true ? 0 : pressed
}
