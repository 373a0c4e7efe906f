import { clamp, isNil, isNotNil, isPlainObject } from 'es-toolkit'
import { MAX_HUE, MAX_SAT } from '../lights/color'
import {
    WIDEST_CT_RANGE,
    MAX_BRI,
    MIN_BRI,
    type LightChange,
    type LightState,
    type LightStates,
    type Xy,
} from '../lights/light'
import { BackupError, type BackupErrorCode } from './backupError'

// A large home has tens of thousands of light states, which yup takes seconds to
// validate. So these are checked without it.

export interface FileLightState {
    on: boolean
    bri?: number | null
    hue?: number | null
    sat?: number | null
    ct?: number | null
    xy?: Xy | null
}

export type FileLightStates = Record<string, FileLightState>

const RANGES = {
    bri: { min: MIN_BRI, max: MAX_BRI },
    hue: { min: 0, max: MAX_HUE },
    sat: { min: 0, max: MAX_SAT },
    ct: WIDEST_CT_RANGE,
}

type Level = keyof typeof RANGES
type Check = (value: unknown) => BackupErrorCode | null

const CHECKS = Object.entries<Check>({
    on: checkOn,
    bri: checkLevel('bri'),
    hue: checkLevel('hue'),
    sat: checkLevel('sat'),
    ct: checkLevel('ct'),
    xy: checkXy,
})

export function assertStates(
    states: Record<string, unknown>,
    path: string,
): void {
    for (const [id, state] of Object.entries(states)) {
        if (!isPlainObject(state))
            throw new BackupError('wrongType', `${path}.${id}`, state)

        for (const [key, check] of CHECKS) {
            const errorCode = check(state[key])
            if (errorCode !== null)
                throw new BackupError(
                    errorCode,
                    `${path}.${id}.${key}`,
                    state[key],
                )
        }
    }
}

/**
 * Keeps only the known fields and one colour mode, and clamps each value. A preset can
 * hold values out of range, because lights and scenes report them.
 */
export function normalizeStates(states: FileLightStates): LightStates {
    return Object.fromEntries(
        Object.entries(states).map(([id, state]) => [
            id,
            normalizeState(state),
        ]),
    )
}

function normalizeState(state: FileLightState): LightState {
    return {
        on: state.on,
        ...(isNotNil(state.bri) ? { bri: clampLevel('bri', state.bri) } : {}),
        ...normalizeColor(state),
    }
}

// The bridge uses the same precedence: xy, then ct, then hue and saturation.
function normalizeColor({ xy, ct, hue, sat }: FileLightState): LightChange {
    if (isNotNil(xy)) return { xy: [clamp(xy[0], 0, 1), clamp(xy[1], 0, 1)] }
    if (isNotNil(ct)) return { ct: clampLevel('ct', ct) }
    if (isNil(hue)) return {}
    return {
        hue: clampLevel('hue', hue),
        sat: clampLevel('sat', sat ?? MAX_SAT),
    }
}

function clampLevel(level: Level, value: number): number {
    return clamp(Math.round(value), RANGES[level].min, RANGES[level].max)
}

function checkOn(value: unknown): BackupErrorCode | null {
    if (isNil(value)) return 'missing'
    return typeof value === 'boolean' ? null : 'wrongType'
}

function checkLevel(level: Level): Check {
    return (value) => {
        if (isNil(value)) return null
        if (typeof value !== 'number') return 'wrongType'
        if (!Number.isInteger(value)) return 'wrongForm'
        return clampLevel(level, value) === value ? null : 'outOfRange'
    }
}

function checkXy(value: unknown): BackupErrorCode | null {
    if (isNil(value)) return null
    if (!isPair(value)) return 'wrongType'
    return value.every((part) => part >= 0 && part <= 1) ? null : 'outOfRange'
}

function isPair(value: unknown): value is Xy {
    return (
        Array.isArray(value) &&
        value.length === 2 &&
        value.every((part) => typeof part === 'number')
    )
}
