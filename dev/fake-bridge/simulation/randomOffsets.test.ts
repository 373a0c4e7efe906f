import { uniq } from 'es-toolkit'
import { createFakeBridge } from '../fakeBridge'
import { OTHER_APP, type Quirks } from './model'
import { DAY_MS, MINUTE_MS } from './wallClock'

const START = Date.parse('2027-01-12T00:00:00Z')

/** How many minutes after 12:00 UTC a daily schedule with a random half hour fired on each of 20 days. */
function offsetsWith(randomOffsets: Quirks['randomOffsets']) {
    let now = START
    const clock = { now: () => now, delay: () => Promise.resolve() }
    const bridge = createFakeBridge({ clock, quirks: { randomOffsets } })
    bridge.call('POST', '/schedules', {
        localtime: 'W127/T13:00:00A00:30:00',
        command: {
            address: `/api/${OTHER_APP}/lights/7/state`,
            method: 'PUT',
            body: { on: true },
        },
    })
    now += 20 * DAY_MS
    return bridge
        .deliveries()
        .filter(({ lightId }) => lightId === '7')
        .map(({ at }) => (at % DAY_MS) / MINUTE_MS - 12 * 60)
}

it.each([
    ['later', 0, 30],
    ['earlier', -30, 0],
    ['either', -30, 30],
] as const)(
    'fires once a day at a random time, where offsets go %s',
    (direction, min, max) => {
        const offsets = offsetsWith(direction)

        expect(offsets).toHaveLength(20)
        expect(
            uniq(offsets).filter((minutes) => minutes >= min && minutes <= max),
        ).toEqual(offsets)
    },
)

it('draws the same offsets in each run', () => {
    const [first, second] = [offsetsWith('either'), offsetsWith('either')]

    expect(first).toEqual(second)
})
