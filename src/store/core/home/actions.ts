import { createAction } from '@reduxjs/toolkit'
import type { KnownGroup } from '../../../domain/lights/knownGroups'
import type { KnownLights } from '../../../domain/lights/knownLights'
import type { Lights } from '../../../domain/lights/light'

interface HomeRead {
    lights: Lights
    knownLights: KnownLights
    knownGroups: KnownGroup[]
}

/** A reading of the lights and groups, or an event, brought a change. */
export const homeRead = createAction<HomeRead>('home/read')

/** The lights and groups were read, whether or not anything had changed. */
export const readingEnded = createAction('home/readingEnded')

/** The bridge answered a poll, or a ping while the event stream is open. */
export const pollSucceeded = createAction('home/pollSucceeded')
