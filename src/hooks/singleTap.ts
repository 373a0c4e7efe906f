import type { GestureResponderEvent, NativeTouchEvent } from 'react-native'

const DOUBLE_TAP_MS = 400
const DOUBLE_TAP_DISTANCE = 16

export interface Tap {
    x: number
    y: number
    at: number
}

// Shared by all controls, since the two taps often land on different ones.
let lastTap: Tap | null = null

export function isDoubleTap(first: Tap | null, second: Tap): boolean {
    return (
        first !== null &&
        Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
        Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE
    )
}

/**
 * Wraps a press handler so that it ignores the second tap of a double tap. The first may
 * have closed a screen or removed a row, and so put another control under the finger.
 */
export function singleTap(
    onPress: () => void,
): (event?: GestureResponderEvent) => void {
    return (event) => {
        const tap = event ? tapOf(event) : null
        if (tap && isDoubleTap(lastTap, tap)) return
        lastTap = tap ?? lastTap
        onPress()
    }
}

/** Null for a press by keyboard or screen reader, which has no position. */
function tapOf(event: GestureResponderEvent): Tap | null {
    const touch: Partial<NativeTouchEvent> = event.nativeEvent
    const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = touch
    return x && y ? { x, y, at } : null
}
