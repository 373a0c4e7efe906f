import { isPlainObject, isString } from 'es-toolkit'
import { array, object } from 'yup'
import { MAX_SENSITIVITY, MAX_SPEED } from '../../../domain/effects/settings'
import type { CrossingOutcome } from '../../../domain/geofence/activity'
import { CROSSINGS } from '../../../domain/geofence/profileChoice'
import { GROUP_KINDS } from '../../../domain/lights/group'
import type { SyncRecord, SyncStatus } from '../../../domain/sync/syncRecord'
import type { OneOffTiming } from '../../../domain/sync/timing'
import { LANGUAGES } from '../../../i18n/languages'
import type { RootState } from '../../types'
import { takeoversSchema } from './accessorySchemas'
import {
    abilities,
    amount,
    between,
    byKind,
    flag,
    id,
    ids,
    instant,
    isLightState,
    lightChange,
    lightIdentity,
    listOfShape,
    milliseconds,
    ONE_OFF_TIMINGS,
    orNull,
    recordOf,
    recordOfShape,
    text,
    type ShapeOf,
} from './schemaParts'
import { userDataSchema } from './userDataSchema'

// Stored data is checked to the last field that the app reads. Damage that got
// past this would make a selector throw, and the app would never finish loading.

const address = object({ host: text, port: amount.nullable() }).defined()

const bridge = object({
    id,
    name: text,
    modelId: text,
    apiVersion: text,
    lastSeen: instant,
    address,
    pin: text.nullable(),
    remote: object({ address, plain: flag }).nullable().defined(),
})

const absenceShape = { since: milliseconds, isConfirmed: flag }
const absence = object(absenceShape).nullable().defined()
const group = {
    id,
    bridgeGroupId: text,
    name: text,
    kind: text.oneOf(GROUP_KINDS),
    roomClass: text.nullable(),
    lightIds: ids,
}

const move = {
    id,
    fromGroupId: text,
    lightIds: ids,
    scenes: listOfShape({
        id,
        name: text,
        changes: recordOf(
            (change) =>
                isPlainObject(change) && isLightState({ on: true, ...change }),
        ),
    }),
    newRoomName: text.nullable(),
    undoAttempts: amount,
}

const syncRecord = {
    status: byKind<SyncStatus['kind']>({
        active: { since: milliseconds },
        failed: { errorCode: text },
        saving: {},
        deleting: {},
        off: {},
        missing: {},
        changed: {},
        otherPhone: {},
        done: {},
        missed: {},
        past: {},
    }),
    hash: text.nullable(),
    revisions: orNull(recordOf(isString)),
    ids: recordOf(isString),
    fallback: object({ level: amount, errorCode: text }).nullable().defined(),
    isWriteRequested: flag,
    isWriteUnconfirmed: flag,
    isDeleting: flag,
    oneOff: object({
        dueAt: milliseconds,
        timing: orNull(byKind<OneOffTiming['kind']>(ONE_OFF_TIMINGS)),
    })
        .nullable()
        .defined(),
    emptySince: milliseconds.nullable(),
} satisfies ShapeOf<SyncRecord>

const presence = object({
    side: text.oneOf(['inside', 'outside', 'drift']).nullable(),
    lastCrossedAt: milliseconds.nullable(),
    activity: listOfShape({
        at: instant,
        crossing: text.oneOf(CROSSINGS),
        outcome: byKind<CrossingOutcome['kind']>({
            applied: { profile: text, preset: text },
            switchedOff: { profile: text },
            nothingToDo: { profile: text },
            unconfirmed: { profile: text },
            failed: { errorCode: text },
            noProfile: {},
            tooSoon: {},
            drift: {},
            missed: {},
        }),
    }),
})

const effectSettings = {
    groupId: text.nullable(),
    palette: array(text.matches(/^#[\da-f]{6}$/i))
        .min(1)
        .required(),
}

const pendingRestore = {
    change: lightChange,
    output: object({
        levels: array(amount).required(),
        colors: array(array(amount).length(2).required()).required(),
        fades: flag,
    }).required(),
}

const slices = {
    bridge: bridge.nullable().defined(),
    knownLights: recordOfShape({
        ...lightIdentity,
        bridgeLightId: text.nullable(),
        abilities: abilities.nullable(),
        absence,
        isPending: flag.optional(),
    }),
    knownGroups: listOfShape({
        group: object(group).required(),
        absence,
        absentMembers: recordOfShape(absenceShape),
    }),
    moves: listOfShape(move),
    userData: userDataSchema,
    syncRecords: recordOfShape(syncRecord),
    scheduleRuns: recordOfShape({
        plannedAt: milliseconds.optional(),
        maxDates: amount.min(1).optional(),
        fadeToStop: object({
            risingIds: ids,
            fallingIds: ids,
            startedAt: milliseconds,
            endsAt: milliseconds,
        })
            .nullable()
            .optional(),
    }),
    takeovers: takeoversSchema,
    awayRun: object({ plannedAt: milliseconds, lightIdsToSwitchOff: ids }),
    recentPresetIds: ids,
    preferences: object({
        language: text.oneOf(['system', ...LANGUAGES]),
        collapsedRoomIds: ids,
        expandedRoomIds: ids.optional(),
        isWakeUpCardDismissed: flag.optional(),
        resetDismissedAt: milliseconds.optional(),
    }),
    recentColors: array(lightChange),
    presence,
    geofenceRegistration: object({
        openedAt: milliseconds.nullable(),
        reportedAt: milliseconds.nullable(),
    }),
    pendingSunLocation: object({
        lat: between(-90, 90),
        lng: between(-180, 180),
    }).nullable(),
    effects: object({
        settings: object({
            lava: object({
                ...effectSettings,
                speed: between(1, MAX_SPEED),
            }).required(),
            music: object({
                ...effectSettings,
                sensitivity: between(1, MAX_SENSITIVITY),
            }).required(),
        }).required(),
        entitlements: recordOfShape({ owned: flag }),
    }),
    pendingRestores: recordOfShape(pendingRestore),
} satisfies ShapeOf<RootState['saved']>

// A damaged key must not pass for a slice that was never stored.
export const savedSchema = object({
    ...slices,
    // Only in data from version 1.
    pendingBridgeChange: object({
        userData: userDataSchema,
        bridgeId: text.nullable(),
        lights: listOfShape(lightIdentity),
        groups: listOfShape(group),
        doneIds: ids,
        remoteAddress: address.nullable(),
    }).nullable(),
    version: amount,
    _persist: object(),
}).noUnknown()
