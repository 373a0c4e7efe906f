import type { AccessoryModel } from './accessory'

/** Switches without a battery have codes of their own: each button's press, then its release. */
const FIXED_CODES: Partial<Record<AccessoryModel, number[][]>> = {
    tap: [[34], [16], [17], [18]],
    friendsOfHue: [
        [16, 20],
        [17, 21],
        [19, 23],
        [18, 22],
        [100, 101],
        [98, 99],
    ],
}

/**
 * Other switches report the button's number times 1000, plus one of these. 2003 is button 2's long
 * release.
 */
const EVENT_OFFSETS = { press: 0, repeat: 1, shortRelease: 2, longRelease: 3 }

export type ButtonEvent = keyof typeof EVENT_OFFSETS

/** Buttons are counted from 0. Of a switch without a battery, only the press is used. */
export function buttonEventCode(
    model: AccessoryModel,
    button: number,
    event: ButtonEvent,
): number {
    return (
        FIXED_CODES[model]?.[button]?.[0] ??
        (button + 1) * 1000 + EVENT_OFFSETS[event]
    )
}

export function buttonOfCode(
    model: AccessoryModel,
    code: number,
): number | null {
    const button =
        FIXED_CODES[model]?.findIndex((codes) => codes.includes(code)) ??
        Math.floor(code / 1000) - 1
    return button < 0 ? null : button
}
