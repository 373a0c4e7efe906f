import { uniqBy } from 'es-toolkit'
import type { Group } from '../lights/group'
import { roomOfLight, type Layout } from '../lights/home'
import { actionChanges } from '../presets/action'
import type { Preset } from '../presets/preset'
import { nominalTime, type Schedule } from '../schedules/schedule'
import { shiftDate } from '../time/wallTime'
import type { Away } from './away'
import { lightsForAway } from './awayRooms'

const SUGGESTED_DAYS = 7
const SUGGESTED_BEDTIME = '23:00'
const MORNING = { from: '03:00', until: '12:00' }

// The bridge's words for types of room.
const LIVED_IN_CLASSES = new Set<string | null>([
    'Living room',
    'Lounge',
    'Kitchen',
    'Bedroom',
])
const OUTDOOR_CLASSES = new Set<string | null>([
    'Front door',
    'Terrace',
    'Garden',
    'Driveway',
    'Carport',
    'Balcony',
    'Porch',
    'Barbecue',
    'Pool',
])

interface SuggestionContext {
    layout: Layout
    presets: Preset[]
    schedules: Schedule[]
    today: string
}

/** A week from tomorrow, with the wake-ups paused. Rooms and bedtime are those of the last time. */
export function suggestedAway(
    last: Away | null,
    { layout, presets, schedules, today }: SuggestionContext,
): Omit<Away, 'id'> {
    const rooms = uniqBy(
        roomsForAway(layout).filter(({ roomClass }) =>
            LIVED_IN_CLASSES.has(roomClass),
        ),
        ({ roomClass }) => roomClass,
    )
    return {
        enabled: true,
        firstDay: shiftDate(today, 1),
        lastDay: shiftDate(today, SUGGESTED_DAYS),
        bedtime: last?.bedtime ?? SUGGESTED_BEDTIME,
        target: last?.target ?? {
            groupIds: rooms.map(({ id }) => id),
            lightIds: [],
        },
        pausedAlarmIds: schedules
            .filter((each) => isWakeUp(each, presets, layout))
            .map(({ id }) => id),
        skippedDays: [],
    }
}

/** The rooms that have a light which Away may switch. */
export function roomsForAway(layout: Layout): Group[] {
    return layout.groups.filter(
        ({ kind, lightIds }) =>
            kind === 'room' && lightsForAway(lightIds, layout).length > 0,
    )
}

/** An alarm that lights something indoors, in the morning or as a sunrise. */
function isWakeUp(
    schedule: Schedule,
    presets: Preset[],
    layout: Layout,
): boolean {
    if (schedule.kind !== 'alarm') return false

    const time = nominalTime(schedule.trigger)
    const isMorning = time >= MORNING.from && time < MORNING.until
    const lightsIndoors = Object.entries(
        actionChanges(schedule.action, presets, layout),
    ).some(
        ([id, { on }]) =>
            on &&
            layout.lights[id]?.abilities.dims &&
            !OUTDOOR_CLASSES.has(roomOfLight(layout, id)?.roomClass ?? null),
    )
    return lightsIndoors && (isMorning || schedule.isSunrise === true)
}
