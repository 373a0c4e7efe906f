import fc from 'fast-check'
import { addressEndingIn } from '../../dev/fake-bridge/homes/fakeAccessories'
import type {
    ButtonAction,
    MotionSetup,
    SwitchSetup,
    TimeSlot,
} from '../domain/accessories/setup'
import { isUsableBedtime, type Away } from '../domain/away/away'
import type { Address } from '../domain/connection/address'
import type { LightState } from '../domain/lights/light'
import type { LightAction } from '../domain/presets/action'
import { tileKey, type TileRef } from '../domain/presets/tileRef'
import { hasUsableEnd } from '../domain/schedules/end'
import type { AlarmEnd, AlarmTrigger } from '../domain/schedules/schedule'
import type { Snapshot } from '../domain/snapshot/snapshot'
import { MINUTES_PER_DAY, timeAt, WEEKDAYS } from '../domain/time/time'
import { sortedDates } from '../domain/time/wallTime'
import type { UserData } from '../domain/userData/userData'
import type { WidgetSlot } from '../domain/widget/widgetSlot'

const LIGHT_IDS = ['1', '2', '3', '17']
const GROUP_IDS = ['group-0', 'group-1']
const PRESET_IDS = ['preset-0', 'preset-1']

const record = <T>(model: { [Key in keyof T]: fc.Arbitrary<T[Key]> }) =>
    fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<T>
const whole = (min: number, max: number) => fc.integer({ min, max })
const decimal = (min: number, max: number) =>
    whole(min * 1e6, max * 1e6).map((value) => value / 1e6)

function listOf<T>(kind: string, item: fc.Arbitrary<T>, minLength = 0) {
    return fc.array(item, { minLength, maxLength: 3 }).map((items) =>
        items.map((rest, index) => ({
            ...rest,
            id: `${kind}-${String(index)}`,
        })),
    )
}

const name = fc
    .string({
        unit: fc.constantFrom('a', 'Z', ' ', 'ü', '灯', '💡', '"', '\\'),
        maxLength: 32,
        size: 'max',
    })
    .map((text) => text.trim() || 'Light')
const instant = fc
    .date({
        min: new Date('2020-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
    })
    .map((date) => date.toISOString())
const time = whole(0, MINUTES_PER_DAY - 1).map(timeAt)
const weekdays = fc.subarray([...WEEKDAYS], { minLength: 1 })
const lightIds = fc.subarray(LIGHT_IDS)
const groupId = fc.constantFrom(...GROUP_IDS)
const presetId = fc.constantFrom(...PRESET_IDS)
const [on, enabled, bri] = [fc.boolean(), fc.boolean(), whole(1, 254)]

const state = fc.oneof<fc.Arbitrary<LightState>[]>(
    record({ on }),
    record({ on, bri }),
    record({ on, bri, ct: whole(153, 500) }),
    record({ on, bri, hue: whole(0, 65535), sat: whole(0, 254) }),
    record({ on, bri, xy: fc.tuple(decimal(0, 1), decimal(0, 1)) }),
)

const action = fc.oneof<fc.Arbitrary<LightAction>[]>(
    record({ kind: fc.constant('preset'), presetId }),
    fc.constant({ kind: 'off', target: 'all' }),
    record({
        kind: fc.constant('off'),
        target: record({ lightIds, groupIds: fc.subarray(GROUP_IDS) }),
    }),
)

const trigger = fc.oneof<fc.Arbitrary<AlarmTrigger>[]>(
    record({ kind: fc.constant('time'), time }),
    record({ kind: fc.constantFrom('dusk', 'dawn'), delayMin: whole(0, 120) }),
)

const slot = fc.oneof<fc.Arbitrary<WidgetSlot>[]>(
    fc.constant({ kind: 'allOff' }),
    record({
        kind: fc.constant('sleepTimer'),
        target: record({ lightIds, groupIds: fc.subarray(GROUP_IDS) }),
        minutes: fc.constantFrom(5, 60),
        fades: fc.boolean(),
    }),
    record({ kind: fc.constant('preset'), presetId }),
    record({ kind: fc.constant('group'), groupId }),
    record({ kind: fc.constant('lights'), name, lightIds }),
)

const tiles = fc.uniqueArray(
    fc.oneof<fc.Arbitrary<TileRef>[]>(
        record({ kind: fc.constant('preset'), presetId }),
        record({ kind: fc.constant('scene'), sceneId: name }),
        record({
            kind: fc.constant('look'),
            lookId: fc.constantFrom('ember', 'lagoon'),
            groupId: fc.constantFrom(null, ...GROUP_IDS),
        }),
    ),
    { selector: tileKey, maxLength: 3 },
)

const preset = record({
    isImplicit: fc.boolean(),
    name,
    groupId: fc.option(groupId),
    states: fc.dictionary(fc.constantFrom(...LIGHT_IDS), state),
    transitionSec: whole(0, 60),
    createdAt: instant,
})
const date = instant.map((text) => text.slice(0, 10))
const end = fc.oneof<fc.Arbitrary<AlarmEnd>[]>(
    record({ kind: fc.constant('after'), minutes: whole(1, 720) }),
    record({ kind: fc.constant('time'), time }),
    record({ kind: fc.constantFrom('dusk', 'dawn') }),
)

const alarm = record({
    kind: fc.constant('alarm' as const),
    enabled,
    action,
    trigger,
    weekdays,
    fadeMin: whole(0, 30),
    name,
    isSunrise: fc.boolean(),
    end,
    onlyWhenDark: fc.boolean(),
    dates: fc.array(date, { maxLength: 3 }).map(sortedDates),
    exceptions: fc.uniqueArray(
        record({ date, movedTo: fc.option(record({ date, time })) }),
        {
            maxLength: 2,
            selector: (exception) => exception.date,
        },
    ),
    pauses: fc.array(record({ from: date, until: date }), { maxLength: 2 }),
}).filter(hasUsableEnd)
const event = record({
    kind: fc.constant('event' as const),
    enabled,
    action,
    at: instant,
    name,
    fadeMin: whole(0, 30),
    isSunrise: fc.boolean(),
})
const profile = record({
    name,
    enabled,
    weekdays,
    startTime: time,
    endTime: time,
    onlyAfterDark: fc.boolean(),
    arrivePresetId: fc.option(presetId),
    leave: fc.option(action),
})
const group = record({
    name,
    lightIds,
    bridgeGroupId: whole(1, 64).map(String),
    kind: fc.constantFrom('room', 'zone', 'group', 'fixed'),
    roomClass: fc.constantFrom(null, 'Kitchen'),
})

const timeSlot = { start: time, presetId: fc.option(presetId) }
const slotsOf = <Slot extends TimeSlot>(each: fc.Arbitrary<Slot>) =>
    fc.uniqueArray(each, {
        minLength: 1,
        maxLength: 3,
        selector: ({ start }) => start,
    })
const buttonAction: fc.Arbitrary<ButtonAction> = fc.oneof(
    record({
        kind: fc.constantFrom(
            'toggle',
            'on',
            'off',
            'brighter',
            'dimmer',
            'allOff',
            'none',
        ),
    }),
    record({
        kind: fc.constant('preset' as const),
        presetId: fc.option(presetId),
    }),
    record({
        kind: fc.constant('cycle' as const),
        presetIds: fc.array(presetId, { maxLength: 5 }),
    }),
    record({
        kind: fc.constant('byTime' as const),
        slots: slotsOf(record(timeSlot)),
    }),
    record({ kind: fc.constant('sleepTimer' as const), minutes: whole(1, 60) }),
)
const switchSetup = record<SwitchSetup>({
    kind: fc.constant('switch'),
    id: fc.constant(addressEndingIn('0f:01')),
    name,
    groupId: fc.constantFrom(null, ...GROUP_IDS),
    buttons: fc.array(record({ press: buttonAction, hold: buttonAction }), {
        maxLength: 2,
    }),
})
const motionSetup = record<MotionSetup>({
    kind: fc.constant('motion'),
    id: fc.constant(addressEndingIn('0f:02')),
    name,
    groupId: fc.constantFrom(null, ...GROUP_IDS),
    slots: slotsOf(record({ ...timeSlot, minutes: whole(1, 60) })),
    darkLevel: fc.option(whole(1000, 30_000)),
})

const userData = record<UserData>({
    roomOrder: fc.shuffledSubarray(GROUP_IDS),
    exemptLightIds: fc.subarray(LIGHT_IDS),
    presets: listOf('preset', preset, PRESET_IDS.length),
    pinnedTiles: tiles,
    hiddenTiles: tiles,
    schedules: fc
        .tuple(listOf('alarm', alarm), listOf('event', event, 1))
        .map((lists) => lists.flat()),
    away: fc.option(
        record<Away>({
            id: fc.constant('away'),
            enabled,
            firstDay: fc.constant('2020-01-01'),
            lastDay: date,
            bedtime: time.filter(isUsableBedtime),
            target: record({ lightIds, groupIds: fc.subarray(GROUP_IDS) }),
            pausedAlarmIds: fc.subarray(['alarm-0', 'alarm-1']),
            skippedDays: fc.array(date, { maxLength: 2 }),
        }),
    ),
    geoHome: fc.option(
        record({
            lat: decimal(-90, 90),
            lng: decimal(-180, 180),
            radiusM: whole(100, 1000),
            enabled,
        }),
    ),
    accessorySetups: fc.tuple(switchSetup, motionSetup),
    geoProfiles: listOf('profile', profile),
    widgetSlots: fc.array(slot, { maxLength: 4 }),
})

/** Anything that the app can hold, but for timers, which no backup has. */
export const anySnapshot = record<Snapshot>({
    userData,
    bridgeId: fc.constant('020000FFFE0A0B0C'),
    lights: fc.tuple(
        ...LIGHT_IDS.map((id) =>
            record({
                id: fc.constant(id),
                name,
                uniqueId: fc.constantFrom(null, `radio-${id}`),
            }),
        ),
    ),
    groups: listOf('group', group, GROUP_IDS.length),
    doneIds: fc.subarray(['event-0']),
    omittedParts: fc.constant([]),
    remoteAddress: fc.option(
        record<Address>({
            host: fc.constantFrom('home.example', '203.0.113.7'),
            port: fc.option(whole(1, 65535)),
        }),
    ),
})

const junk = fc.oneof(
    fc.constantFrom<unknown>(
        undefined,
        null,
        '',
        '__proto__',
        'constructor',
        'toString',
        '1',
        -1,
        0,
        0.5,
        1e21,
        [],
        ['constructor'],
        {},
    ),
    fc.jsonValue({ maxDepth: 1 }),
)

/** The JSON text cut short, or with one character or one value replaced. */
export function anyDamageTo(text: string) {
    const withValue = (place: number, value: unknown) => {
        let count = 0
        const damaged = JSON.stringify(
            JSON.parse(text),
            (_key, old: unknown) => (count++ === place ? value : old),
        )
        return { damaged, count }
    }
    const offset = fc.noBias(fc.nat(text.length - 1))
    const place = fc.noBias(whole(1, withValue(-1, null).count - 1))
    return fc.oneof(
        offset.map((end) => text.slice(0, end)),
        fc
            .tuple(offset, fc.string({ maxLength: 1 }))
            .map(([at, typo]) => text.slice(0, at) + typo + text.slice(at + 1)),
        {
            weight: 8,
            arbitrary: fc
                .tuple(place, junk)
                .map(([at, value]) => withValue(at, value).damaged),
        },
    )
}
