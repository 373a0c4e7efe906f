import { parseISO } from 'date-fns/parseISO'
import { isNil, orderBy, pick, sortBy, uniq } from 'es-toolkit'
import { parseAddress } from '../connection/address'
import type { GeoProfile } from '../geofence/geofence'
import { NO_BRIDGE_GROUP_ID } from '../lights/pending'
import type { LightAction } from '../presets/action'
import type { Preset } from '../presets/preset'
import {
    OPTIONAL_PARTS,
    type OptionalPart,
    type Snapshot,
} from '../snapshot/snapshot'
import type { WidgetSlot } from '../widget/widgetSlot'
import {
    offAction,
    presetAction,
    readTarget,
    type Resolve,
} from './fileActions'
import { readAway } from './fileAway'
import { readItems } from './fileItems'
import type {
    BackupFile,
    FilePreset,
    FileProfile,
    FileSlot,
} from './fileSchema'
import { normalizeStates } from './fileStates'
import { readTiles } from './fileTiles'
import { normalizeName } from './schemaParts'

// Each field is picked by name, so that no unknown key of the file gets into the app's data.

export interface ReadBackup {
    snapshot: Snapshot
    /** How many references were dropped because their preset or group is not in the file. */
    danglingCount: number
}

export function fromFile(file: BackupFile): ReadBackup {
    let danglingCount = 0
    const idsIn = {
        presets: new Set(file.presets.map(({ id }) => id)),
        groups: new Set(file.groups.map(({ id }) => id)),
    }
    const resolve: Resolve = (list, id) => {
        if (isNil(id)) return null
        if (idsIn[list].has(id)) return id
        danglingCount += 1
        return null
    }

    const snapshot: Snapshot = {
        bridgeId: file.bridgeId?.toUpperCase() ?? null,
        lights: (file.lights ?? []).map(({ id, name, uniqueid }) => ({
            id,
            name,
            uniqueId: uniqueid?.toLowerCase() ?? null,
        })),
        groups: file.groups.map(
            ({
                id,
                bridgeGroupId,
                name,
                lightIds,
                kind = 'group',
                roomClass = null,
            }) => ({
                id,
                bridgeGroupId: bridgeGroupId ?? NO_BRIDGE_GROUP_ID,
                name: normalizeName(name),
                lightIds: uniq(lightIds),
                kind,
                roomClass,
            }),
        ),
        doneIds: file.events
            .filter(({ state }) => state === 'done')
            .map(({ id }) => id),
        remoteAddress: parseAddress(file.remoteHost ?? '').address,
        omittedParts: omittedPartsOf(file),
        userData: {
            roomOrder: uniq(file.roomOrder ?? []).filter((id) =>
                idsIn.groups.has(id),
            ),
            exemptLightIds: uniq(file.exemptLightIds ?? []),
            presets: file.presets.map((preset) => readPreset(preset, resolve)),
            pinnedTiles: readTiles(file.pinnedTiles, idsIn),
            hiddenTiles: readTiles(file.hiddenTiles, idsIn),
            ...readItems(file, resolve),
            away: file.away ? readAway(file.away, resolve) : null,
            geoHome: file.geoHome
                ? pick(file.geoHome, ['lat', 'lng', 'radiusM', 'enabled'])
                : null,
            geoProfiles: orderBy(file.geoProfiles, ['priority'], ['desc']).map(
                (profile) => readProfile(profile, resolve),
            ),
            widgetSlots: sortBy(file.widgetSlots, ['index']).flatMap(
                (slot) => readSlot(slot, resolve) ?? [],
            ),
        },
    }
    return { snapshot, danglingCount }
}

function omittedPartsOf(file: BackupFile): OptionalPart[] {
    const parts = { ...file, accessorySetups: file.accessories }
    return OPTIONAL_PARTS.filter((part) => parts[part] === undefined)
}

function readPreset(preset: FilePreset, resolve: Resolve): Preset {
    return {
        ...pick(preset, ['id', 'transitionSec', 'isImplicit']),
        name: normalizeName(preset.name),
        groupId:
            preset.targetType === 'group'
                ? resolve('groups', preset.targetIds[0])
                : null,
        states: normalizeStates(preset.states),
        createdAt: parseISO(preset.createdAt).toISOString(),
    }
}

function readProfile(profile: FileProfile, resolve: Resolve): GeoProfile {
    return {
        ...pick(profile, ['id', 'startTime', 'endTime']),
        name: normalizeName(profile.name),
        weekdays: uniq(profile.weekdays),
        enabled: profile.enabled ?? true,
        onlyAfterDark: profile.onlyAfterDark ?? false,
        arrivePresetId: resolve('presets', profile.arrivePresetId),
        leave: readLeave(profile, resolve),
    }
}

function readLeave(
    { leaveAction, leaveTarget, leavePresetId }: FileProfile,
    resolve: Resolve,
): LightAction | null {
    if (leaveAction === 'none') return null
    return leaveAction === 'off'
        ? offAction(leaveTarget, 'all', resolve)
        : presetAction(leavePresetId, resolve)
}

function readSlot(
    { kind, refId, lights, sleepTimer }: FileSlot,
    resolve: Resolve,
): WidgetSlot | null {
    if (kind === 'allOff') return { kind }
    if (kind === 'sleepTimer') {
        if (!sleepTimer) return null
        const { target, minutes, fades } = sleepTimer
        return { kind, target: readTarget(target, resolve), minutes, fades }
    }
    if (lights)
        return { kind: 'lights', name: lights.name, lightIds: lights.lightIds }

    const id = resolve(kind === 'preset' ? 'presets' : 'groups', refId)
    if (id === null) return null
    return kind === 'preset' ? { kind, presetId: id } : { kind, groupId: id }
}
