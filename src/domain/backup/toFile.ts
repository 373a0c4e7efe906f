import { formatAddress } from '../connection/address'
import type { GeoProfile } from '../geofence/geofence'
import type { Preset } from '../presets/preset'
import type { Snapshot } from '../snapshot/snapshot'
import type { WidgetSlot } from '../widget/widgetSlot'
import { presetIdOf, targetOf, writeTarget } from './fileActions'
import { writeAway } from './fileAway'
import { writeItems } from './fileItems'
import {
    BACKUP_VERSION,
    type BackupFile,
    type FilePreset,
    type FileProfile,
    type FileSlot,
} from './fileSchema'
import { normalizeStates } from './fileStates'
import { writeTile } from './fileTiles'

export function toFile(snapshot: Snapshot, now: number): BackupFile {
    const { userData, bridgeId, lights, groups, remoteAddress } = snapshot
    const { geoProfiles } = userData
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
        ...writeItems(snapshot),
        away: userData.away && writeAway(userData.away),
        geoHome: userData.geoHome,
        geoProfiles: geoProfiles.map((profile, index) =>
            writeProfile(profile, geoProfiles.length - index),
        ),
        widgetSlots: userData.widgetSlots.map(writeSlot),
        remoteHost: remoteAddress && formatAddress(remoteAddress),
    } satisfies Record<keyof BackupFile, unknown>
}

function writePreset({ groupId, states, ...preset }: Preset): FilePreset {
    return {
        ...preset,
        targetType: groupId === null ? 'lights' : 'group',
        targetIds: groupId === null ? Object.keys(states) : [groupId],
        states: normalizeStates(states),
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
