import { createAction } from '@reduxjs/toolkit'
import type { KnownGroup } from '../../../domain/lights/knownGroups'
import type { KnownLights } from '../../../domain/lights/knownLights'
import type { Lights } from '../../../domain/lights/light'

interface HomeRead {
    lights: Lights
    knownLights: KnownLights
    knownGroups: KnownGroup[]
}

/** A reading of the lights and groups found a change. */
export const homeRead = createAction<HomeRead>('home/read')

/** The bridge answered a poll, whether or not anything had changed. */
export const pollSucceeded = createAction('home/pollSucceeded')
