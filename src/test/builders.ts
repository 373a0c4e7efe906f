import type { Away } from '../domain/away/away'
import type { GeoProfile } from '../domain/geofence/geofence'
import { GAMUTS } from '../domain/lights/gamut'
import type { Group } from '../domain/lights/group'
import { USUAL_CT_RANGE, type Light } from '../domain/lights/light'
import { ALL_OFF } from '../domain/presets/action'
import type { Preset } from '../domain/presets/preset'
import type { Alarm, OneOffEvent } from '../domain/schedules/schedule'
import { WEEKDAYS } from '../domain/time/time'

export const BERLIN = { lat: 52.52, lng: 13.405 }

export const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] =
    [0, 1, 2, 3, 4, 5, 6] as const

function builder<T>(defaults: T) {
    return (changes: Partial<T> = {}): T => ({ ...defaults, ...changes })
}

export const aLight = builder<Light>({
    id: '1',
    name: 'Desk',
    uniqueId: null,
    reachable: true,
    state: { on: true, bri: 254, ct: 366 },
    abilities: { dims: true, ct: USUAL_CT_RANGE, gamut: GAMUTS.C },
    maker: null,
    model: null,
    firmware: null,
    powerOn: null,
})

export const aGroup = builder<Group>({
    id: 'group',
    bridgeGroupId: '1',
    name: 'Study',
    kind: 'group',
    roomClass: null,
    lightIds: ['1'],
})

export const aPreset = builder<Preset>({
    id: 'preset',
    name: 'Evening',
    groupId: null,
    states: { 1: { on: true, bri: 200 } },
    transitionSec: 0,
    createdAt: '2027-01-01T12:00:00.000Z',
})

export const anAlarm = builder<Alarm>({
    kind: 'alarm',
    id: 'alarm',
    enabled: true,
    action: ALL_OFF,
    trigger: { kind: 'time', time: '07:00' },
    weekdays: [...WEEKDAYS],
    fadeMin: 0,
})

export const anEvent = builder<OneOffEvent>({
    kind: 'event',
    id: 'event',
    enabled: true,
    action: ALL_OFF,
    at: '2027-01-12T20:00:00.000Z',
})

export const aProfile = builder<GeoProfile>({
    id: 'profile',
    name: 'Any time',
    enabled: true,
    weekdays: [...WEEKDAYS],
    startTime: '00:00',
    endTime: '00:00',
    onlyAfterDark: false,
    arrivePresetId: null,
    leave: ALL_OFF,
})

/** A fortnight from the Saturday after the tests' start. */
export const anAway = builder<Away>({
    id: 'away',
    enabled: true,
    firstDay: '2027-01-16',
    lastDay: '2027-01-29',
    bedtime: '23:00',
    target: { groupIds: [], lightIds: [] },
    pausedAlarmIds: [],
    skippedDays: [],
})
