import { regionIdOf, type Region } from '../../src/domain/geofence/geofence'
import type { Position } from '../../src/domain/time/sun'
import { DAY, SECOND } from '../../src/domain/time/time'
import type { Clock } from '../../src/services/clock'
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
    /** The phone is switched off and on, and reports nothing until `report` is called. */
    restart: () => void
    /** Holds back the report that follows a `watch`, until `report` is called. */
    loseSignal: () => void
    watched: () => Region | null
}

const BERLIN: Position = { lat: 52.52001, lng: 13.40495 }

const GIVES_POSITION: LocationAccess[] = [
    'granted',
    'foregroundOnly',
    'approximate',
]

/** After a `watch`, the last side is reported again this much later, unless `report` comes first. */
const FIRST_REPORT_MS = 20 * SECOND

export function createFakeLocation(clock: Clock): FakeLocation {
    let access: LocationAccess = 'undecided'
    let answer: LocationAccess = 'granted'
    let position: Position | null = BERLIN
    let watched: Region | null = null
    let handler: ReportHandler | null = null
    let lastReport: { side: RegionSide; regionId: string } | null = null
    let bootedAt = clock.now() - DAY

    async function repeatLastReport(region: Region): Promise<void> {
        const report = lastReport
        if (report?.regionId !== regionIdOf(region)) return
        await clock.delay(FIRST_REPORT_MS)
        if (report === lastReport && region === watched)
            await handler?.(report.side, report.regionId)
    }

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
            void repeatLastReport(region)
            return Promise.resolve()
        },
        uptimeMs: () => Promise.resolve(clock.now() - bootedAt),
        reportsAfterEveryRestart: true,
        unwatch: () => {
            watched = null
            lastReport = null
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
            if (!region) return
            lastReport = { side, regionId: regionIdOf(region) }
            await handler(side, lastReport.regionId)
        },
        restart: () => {
            bootedAt = clock.now()
            lastReport = null
        },
        loseSignal: () => {
            lastReport = null
        },
        watched: () => watched,
    }
}
