import { TZDate, tzOffset } from '@date-fns/tz'
import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'
import { range } from 'es-toolkit'
import { DAY, HOUR, MINUTE } from '../../src/domain/time/time'
import {
    selectAbsentGroups,
    selectGroups,
} from '../../src/store/core/home/selectors'
import type { LoggedLightChange } from '../fake-bridge/simulation/model'
import { TIME_ZONE, type Setup } from './expectation/expectation'
import type { FaultRun } from './run'

/** A delay after dusk or dawn can be this long, and a write, a restart or a clock jump upsets it. */
const UNCHECKED_START_MS = 2 * HOUR
/** Long enough for a fade that has just started to go on. */
const UNCHECKED_END_MS = 2 * MINUTE
const NOON = { hours: 12, minutes: 0, seconds: 0, milliseconds: 0 }

/** What the lights did in a week with the app closed. */
export interface Week {
    deliveries: LoggedLightChange[]
    /** The noon of each day that can have a part in it. */
    days: TZDate[]
    closedAt: number
    isChecked: (instant: number) => boolean
}

/** The owner's data as the app holds it. Other checks compare that with the owner's edits, and the groups with the bridge's. */
export function setupOf({ app, bridge }: FaultRun): Setup {
    const groups = [
        ...selectGroups(app.state()),
        ...selectAbsentGroups(app.state()),
    ]
    return {
        userData: app.state().saved.userData,
        lights: bridge.lights(),
        groupMembers: Object.fromEntries(
            groups.map(({ id, lightIds }) => [id, lightIds]),
        ),
    }
}

export async function closeForAWeek({
    bridge,
    clock,
    killApp,
    counts,
}: FaultRun): Promise<Week> {
    killApp()
    const today = set(new TZDate(clock.now(), TIME_ZONE), NOON)
    const closedAt = clock.now()
    const from = closedAt + UNCHECKED_START_MS
    const to = from + 7 * DAY
    const earlierCount = bridge.deliveries().length
    await clock.delay(to + UNCHECKED_END_MS - clock.now())

    const deliveries = bridge.deliveries().slice(earlierCount)
    counts.weeks += 1
    counts.deliveries += deliveries.length
    return {
        deliveries,
        days: range(-1, 10).map((days) => addDays(today, days)),
        closedAt,
        isChecked: (at) => from <= at && at <= to && !isNearClockChange(at),
    }
}

// What a real bridge does in a skipped or repeated hour is not known.
function isNearClockChange(at: number): boolean {
    return (
        tzOffset(TIME_ZONE, new Date(at - 2 * HOUR)) !==
        tzOffset(TIME_ZONE, new Date(at + 2 * HOUR))
    )
}
