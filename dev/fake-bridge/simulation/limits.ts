/** How many of each thing the whole bridge holds. */
export interface Limits {
    lights: number
    groups: number
    scenes: number
    lightstates: number
    schedules: number
    rules: number
    conditions: number
    actions: number
    sensors: number
    resourcelinks: number
}

const LIMITS: Limits = {
    lights: 63,
    groups: 64,
    scenes: 200,
    lightstates: 2048,
    schedules: 100,
    rules: 250,
    conditions: 1500,
    actions: 1000,
    sensors: 250,
    resourcelinks: 64,
}

const LIMITS_BEFORE_1_15: Limits = {
    ...LIMITS,
    rules: 200,
    conditions: 400,
    actions: 400,
    sensors: 64,
}

/** The limits of a bridge with API 1.`minor`. */
export function limitsFor(minor: number): Limits {
    return minor < 15 ? LIMITS_BEFORE_1_15 : LIMITS
}
