import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns'
import { chunk, range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import type { RunningApp } from '../../dev/harness/runningApp'
import type { Away } from '../domain/away/away'
import { DAY } from '../domain/time/time'
import { anAway } from './builders'
import { groupNamed } from './presets'

/** More lights of the demo home: one each of the living room and the kitchen, and the one in no room. */
export const SOFA = '2'
export const PANTRY = '7'
export const BALCONY = '12'

/** The living room and the kitchen look lived in. */
export function anAwayIn(
    { app }: { app: () => RunningApp },
    changes: Partial<Away> = {},
) {
    const groupIds = ['Living room', 'Kitchen'].map(
        (name) => groupNamed(app(), name).id,
    )
    return anAway({ target: { groupIds, lightIds: [] }, ...changes })
}

export function datesFrom(first: string, count: number, step = 1) {
    return range(count).map((index) =>
        new Date(Date.parse(first) + index * step * DAY)
            .toISOString()
            .slice(0, 10),
    )
}

/** "2027-01-13 07:00", to the nearest minute. */
export function berlinText(instant: number) {
    return format(
        new TZDate(instant + 30_000, 'Europe/Berlin'),
        'yyyy-MM-dd HH:mm',
    )
}

/** Each time that the bridge itself had a light on. `until` is infinite if it stayed on. */
export function litTimesOf(bridge: FakeBridge, lightId: string) {
    const switchings = bridge
        .deliveries()
        .filter((each) => each.lightId === lightId)
        .filter(
            ({ state }, index, all) =>
                state.on !== (all[index - 1]?.state.on ?? false),
        )
        .map(({ at }) => at)
    return chunk(switchings, 2).map(([from = 0, until = Infinity]) => ({
        from,
        until,
    }))
}

export function litDatesOf(bridge: FakeBridge, lightId: string) {
    return litTimesOf(bridge, lightId).map(({ from }) =>
        berlinText(from).slice(0, 10),
    )
}
