import type { TZDate } from '@date-fns/tz'
import type { UserData } from '../../../src/domain/userData/userData'
import type { ById, Look, WireLight } from '../../fake-bridge/wire'

// This folder takes only types from src/, so that a bug there cannot be here too.

export const TIME_ZONE = 'Europe/Berlin'
export const POSITION = { lat: 52.52, lng: 13.405 }

/** What the owner saved, and the lights and groups that it refers to. */
export interface Setup {
    userData: UserData
    lights: ById<WireLight>
    /** By the group's id in the user data. */
    groupMembers: ById<string[]>
}

/** A command that must reach a light. */
export interface ExpectedDelivery {
    itemId: string
    lightId: string
    at: number
    /** When the firing that it belongs to began. */
    startedAt: number
    toleranceMs: number
    /** What is left out is not checked. */
    state: Pick<Look, 'on' | 'bri' | 'ct'>
    transitionMs: number
    /** It depends on the light's state, or only repeats a command. */
    isOptional?: boolean
}

/** What one feature makes the lights do on these days, each given by its noon. */
export type Expectation = (setup: Setup, days: TZDate[]) => ExpectedDelivery[]
