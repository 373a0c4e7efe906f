import fc from 'fast-check'
import { isUsableBedtime, type Away } from '../domain/away/away'
import type { Address } from '../domain/connection/address'
import type { LightState } from '../domain/lights/light'
import { tileKey, type TileRef } from '../domain/presets/tileRef'
import type { Snapshot } from '../domain/snapshot/snapshot'
import type { UserData } from '../domain/userData/userData'
import type { WidgetSlot } from '../domain/widget/widgetSlot'
import { anyMotionSetup, anySwitchSetup } from './accessoryArbitraries'
import {
    anyAction,
    anyDate,
    anyGroupId,
    anyInstant,
    anyLightIds,
    anyName,
    anyPresetId,
    anySelection,
    anyTime,
    anyWeekdays,
    GROUP_IDS,
    LIGHT_IDS,
    PRESET_IDS,
    record,
    whole,
} from './arbitraries'
import { anyAlarm, anyEvent } from './scheduleArbitraries'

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
const [on, bri] = [fc.boolean(), whole(1, 254)]

const state = fc.oneof<fc.Arbitrary<LightState>[]>(
    record({ on }),
    record({ on, bri }),
    record({ on, bri, ct: whole(153, 500) }),
    record({ on, bri, hue: whole(0, 65535), sat: whole(0, 254) }),
    record({ on, bri, xy: fc.tuple(decimal(0, 1), decimal(0, 1)) }),
)

const slot = fc.oneof<fc.Arbitrary<WidgetSlot>[]>(
    fc.constant({ kind: 'allOff' }),
    record({
        kind: fc.constant('sleepTimer'),
        target: anySelection,
        minutes: fc.constantFrom(5, 60),
        fades: fc.boolean(),
    }),
    record({ kind: fc.constant('preset'), presetId: anyPresetId }),
    record({ kind: fc.constant('group'), groupId: anyGroupId }),
    record({
        kind: fc.constant('lights'),
        name: anyName,
        lightIds: anyLightIds,
    }),
)

const tiles = fc.uniqueArray(
    fc.oneof<fc.Arbitrary<TileRef>[]>(
        record({ kind: fc.constant('preset'), presetId: anyPresetId }),
        record({ kind: fc.constant('scene'), sceneId: anyName }),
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
    name: anyName,
    groupId: fc.option(anyGroupId),
    states: fc.dictionary(fc.constantFrom(...LIGHT_IDS), state),
    transitionSec: whole(0, 60),
    createdAt: anyInstant,
})
const profile = record({
    name: anyName,
    enabled: fc.boolean(),
    weekdays: anyWeekdays,
    startTime: anyTime,
    endTime: anyTime,
    onlyAfterDark: fc.boolean(),
    arrivePresetId: fc.option(anyPresetId),
    leave: fc.option(anyAction),
})
const group = record({
    name: anyName,
    lightIds: anyLightIds,
    bridgeGroupId: whole(1, 64).map(String),
    kind: fc.constantFrom('room', 'zone', 'group', 'fixed'),
    roomClass: fc.constantFrom(null, 'Kitchen'),
})

const userData = record<UserData>({
    roomOrder: fc.shuffledSubarray(GROUP_IDS),
    exemptLightIds: fc.subarray(LIGHT_IDS),
    presets: listOf('preset', preset, PRESET_IDS.length),
    pinnedTiles: tiles,
    hiddenTiles: tiles,
    schedules: fc
        .tuple(listOf('alarm', anyAlarm), listOf('event', anyEvent, 1))
        .map((lists) => lists.flat()),
    away: fc.option(
        record<Away>({
            id: fc.constant('away'),
            enabled: fc.boolean(),
            firstDay: fc.constant('2020-01-01'),
            lastDay: anyDate,
            bedtime: anyTime.filter(isUsableBedtime),
            target: anySelection,
            pausedAlarmIds: fc.subarray(['alarm-0', 'alarm-1']),
            skippedDays: fc.array(anyDate, { maxLength: 2 }),
        }),
    ),
    geoHome: fc.option(
        record({
            lat: decimal(-90, 90),
            lng: decimal(-180, 180),
            radiusM: whole(100, 1000),
            enabled: fc.boolean(),
        }),
    ),
    accessorySetups: fc.tuple(anySwitchSetup, anyMotionSetup),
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
                name: anyName,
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
