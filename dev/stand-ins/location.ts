import { regionIdOf, type Region } from '../../src/domain/geofence/geofence'
import type { Position } from '../../src/domain/time/sun'
import type {
    Location,
    LocationAccess,
    RegionSide,
    ReportHandler,
} from '../../src/services/location'

export interface FakeLocation extends Location {
    /** As if changed in the phone's settings. */
    setAccess: (access: LocationAccess) => void
    /** The access that the permission prompts end in. */
    setAnswer: (access: LocationAccess) => void
    /** With null, the phone finds no position. */
    setPosition: (position: Position | null) => void
    /** Runs the background task, by default for the watched region if there is one, and resolves when it ends. */
    report: (side: RegionSide, region?: Region | null) => Promise<void>
    watched: () => Region | null
}

const BERLIN: Position = { lat: 52.52001, lng: 13.40495 }

const GIVES_POSITION: LocationAccess[] = [
    'granted',
    'foregroundOnly',
    'approximate',
]

export function createFakeLocation(): FakeLocation {
    let access: LocationAccess = 'undecided'
    let answer: LocationAccess = 'granted'
    let position: Position | null = BERLIN
    let watched: Region | null = null
    let handler: ReportHandler | null = null

    return {
        access: () => Promise.resolve(access),
        requestForegroundAccess: () => {
            if (access === 'undecided')
                access = answer === 'granted' ? 'foregroundOnly' : answer
            return Promise.resolve(access)
        },
        requestAccess: () => {
            if (access !== 'granted') access = answer
            return Promise.resolve(access)
        },
        position: () =>
            position && GIVES_POSITION.includes(access)
                ? Promise.resolve(position)
                : Promise.reject(new Error('No position is available.')),
        watch: (region) => {
            if (access !== 'granted') {
                return Promise.reject(new Error('Watching needs full access.'))
            }
            watched = region
            return Promise.resolve()
        },
        unwatch: () => {
            watched = null
            return Promise.resolve()
        },
        onReport: (next) => {
            handler = next
        },
        setAccess: (next) => {
            access = next
        },
        setAnswer: (next) => {
            answer = next
        },
        setPosition: (next) => {
            position = next
        },
        report: async (side, region = watched) => {
            if (!handler) throw new Error('The task was never defined.')
            if (region) await handler(side, regionIdOf(region))
        },
        watched: () => watched,
    }
}
