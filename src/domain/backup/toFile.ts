import { pick, union } from 'es-toolkit'
import { formatAddress } from '../connection/address'
import type { GeoProfile } from '../geofence/geofence'
import type { LightAction, Target } from '../lights/target'
import type { Preset } from '../presets/preset'
import {
    nominalTime,
    type Alarm,
    type OneOffEvent,
} from '../schedules/schedule'
import type { Snapshot } from '../snapshot/snapshot'
import type { WidgetSlot } from '../widget/widgetSlot'
import { writeAway } from './fileAway'
import { ALARM_OPTIONS, SCHEDULE_OPTIONS } from './fileScheduleOptions'
import {
    BACKUP_VERSION,
    type BackupFile,
    type FileAlarm,
    type FileEvent,
    type FilePreset,
    type FileProfile,
    type FileSlot,
    type FileTarget,
} from './fileSchema'
import { normalizeStates } from './fileStates'
import { writeTile } from './fileTiles'

export function toFile(snapshot: Snapshot, now: number): BackupFile {
    const { userData, bridgeId, lights, groups, remoteAddress } = snapshot
    const { schedules, geoProfiles } = userData
    return {
        version: BACKUP_VERSION,
        exportedAt: new Date(now).toISOString(),
        bridgeId,
        lights: lights.map(({ id, name, uniqueId }) => ({
            id,
            name,
            uniqueid: uniqueId,
        })),
        groups,
        roomOrder: userData.roomOrder,
        exemptLightIds: userData.exemptLightIds,
        presets: userData.presets.map(writePreset),
        pinnedTiles: userData.pinnedTiles.map(writeTile),
        hiddenTiles: userData.hiddenTiles.map(writeTile),
        alarms: schedules
            .filter((item) => item.kind === 'alarm')
            .map(writeAlarm),
        events: schedules
            .filter((item) => item.kind === 'event')
            .map((event) => writeEvent(event, snapshot)),
        accessories: userData.accessorySetups,
        away: userData.away && writeAway(userData.away),
        geoHome: userData.geoHome,
        geoProfiles: geoProfiles.map((profile, index) =>
            writeProfile(profile, geoProfiles.length - index),
        ),
        widgetSlots: userData.widgetSlots.map(writeSlot),
        remoteHost: remoteAddress && formatAddress(remoteAddress),
    }
}

function writePreset({ groupId, states, ...preset }: Preset): FilePreset {
    return {
        ...preset,
        targetType: groupId === null ? 'lights' : 'group',
        targetIds: groupId === null ? Object.keys(states) : [groupId],
        states: normalizeStates(states),
    }
}

function writeAlarm(alarm: Alarm): FileAlarm {
    const { id, trigger, weekdays, enabled, action } = alarm
    const sun =
        trigger.kind === 'time'
            ? undefined
            : { event: trigger.kind, delayMin: trigger.delayMin }
    return {
        id,
        time: nominalTime(trigger),
        sun,
        weekdays,
        ...pick(alarm, [...SCHEDULE_OPTIONS, ...ALARM_OPTIONS]),
        enabled,
        presetId: presetIdOf(action),
        target: targetOf(action),
    }
}

function writeEvent(
    event: OneOffEvent,
    { doneIds, groups }: Snapshot,
): FileEvent {
    const { id, at, enabled, action } = event
    const target = targetOf(action)
    const members = groups
        .filter((group) => target?.groupIds.includes(group.id))
        .flatMap((group) => group.lightIds)
    return {
        id,
        at,
        enabled,
        ...pick(event, SCHEDULE_OPTIONS),
        action: action.kind,
        presetId: presetIdOf(action),
        targetIds: union(target?.lightIds ?? [], members),
        target,
        state: doneIds.includes(id) ? 'done' : 'pending',
    }
}

function writeProfile(
    { leave, ...profile }: GeoProfile,
    priority: number,
): FileProfile {
    return {
        ...profile,
        priority,
        leaveAction: leave?.kind ?? 'none',
        leavePresetId: presetIdOf(leave),
        leaveTarget: targetOf(leave),
    }
}

function writeSlot(slot: WidgetSlot, index: number): FileSlot {
    switch (slot.kind) {
        case 'allOff':
            return { index, kind: 'allOff', refId: null }
        case 'sleepTimer': {
            const { kind, target, minutes, fades } = slot
            const sleepTimer = { target: writeTarget(target), minutes, fades }
            return { index, kind, refId: null, sleepTimer }
        }
        case 'preset':
            return { index, kind: 'preset', refId: slot.presetId }
        case 'group':
            return { index, kind: 'group', refId: slot.groupId }
        case 'lights':
            return {
                index,
                kind: 'group',
                refId: null,
                lights: { name: slot.name, lightIds: slot.lightIds },
            }
    }
}

function presetIdOf(action: LightAction | null): string | null {
    return action?.kind === 'preset' ? action.presetId : null
}

function targetOf(action: LightAction | null): FileTarget {
    return action?.kind === 'off' ? writeTarget(action.target) : undefined
}

function writeTarget(target: Target): NonNullable<FileTarget> {
    return target === 'all'
        ? { all: true, lightIds: [], groupIds: [] }
        : { all: false, ...target }
}
