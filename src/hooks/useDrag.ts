import { useEffect, useState } from 'react'

/** Longer than the throttle holds back the last value of a drag. */
const LINGER_MS = 200

export interface Drag<T> {
    /** The value under the finger, or null. */
    dragged: T | null
    grab: (value: T) => void
    /** Does nothing unless the thumb has been grabbed. */
    move: (value: T) => void
    release: () => void
}

/** Tracks a drag, and keeps its value briefly after release, so that the thumb does not jump back. */
export function useDrag<T>(disabled: boolean): Drag<T> {
    const [dragged, setDragged] = useState<T | null>(null)
    const [isHeld, setIsHeld] = useState(false)
    // A control that is disabled mid-drag never reports the release.
    const isOver = dragged !== null && (!isHeld || disabled)

    useEffect(() => {
        if (!isOver) return
        const timer = setTimeout(() => {
            setDragged(null)
        }, LINGER_MS)
        return () => {
            clearTimeout(timer)
        }
    }, [isOver])

    return {
        dragged,
        grab(value) {
            setIsHeld(true)
            setDragged(value)
        },
        move(value) {
            setDragged((current) => (current === null ? null : value))
        },
        release() {
            setIsHeld(false)
        },
    }
}
