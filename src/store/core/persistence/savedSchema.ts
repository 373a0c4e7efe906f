import { array, mixed, object } from 'yup'
import {
    amount,
    byKind,
    flag,
    instant,
    isLightState,
    listOfShape,
    orNull,
    recordOfShape,
    text,
    texts,
} from './schemaParts'
import { userDataSchema } from './userDataSchema'

// Stored data is checked to the last field that the app reads. Damage that got
// past this would make a selector throw, and the app would never finish loading.

const address = object({ host: text, port: amount.nullable() }).defined()

const bridge = object({
    id: text,
    name: text,
    apiVersion: text,
    lastSeen: instant,
    address,
    pin: text.nullable(),
    remote: object({ address, plain: flag }).nullable().defined(),
})

const absenceShape = { since: amount, isConfirmed: flag }
const absence = object(absenceShape).nullable().defined()
const lightIdentity = { id: text, name: text, uniqueId: text.nullable() }
const group = {
    id: text,
    bridgeGroupId: text,
    name: text,
    kind: text,
    lightIds: texts,
}
const abilities = object({
    dims: flag,
    ct: object({ min: amount, max: amount }).nullable().defined(),
    gamut: array(array().length(2).required()).length(3).nullable().defined(),
}).defined()

const syncRecord = {
    status: object({ kind: text }).required(),
    revisions: object().nullable().defined(),
    ids: object().required(),
    oneOff: object({
        dueAt: amount,
        timing: orNull(
            byKind({ once: { wallTime: text }, countdown: { endsAt: amount } }),
        ),
    })
        .nullable()
        .defined(),
}

const effectSettings = { groupId: text.nullable(), palette: texts }

export const savedSchema = object({
    bridge: bridge.nullable().defined(),
    knownLights: recordOfShape({
        ...lightIdentity,
        bridgeLightId: text.nullable(),
        abilities: abilities.nullable(),
        absence,
    }),
    knownGroups: listOfShape({
        group: object(group).required(),
        absence,
        absentMembers: recordOfShape(absenceShape),
    }),
    moves: listOfShape({ fromGroupId: text, lightIds: texts }),
    userData: userDataSchema,
    syncRecords: recordOfShape(syncRecord),
    recentPresetIds: texts,
    preferences: object({ language: text, collapsedRoomIds: texts }),
    presence: object({
        activity: listOfShape({
            at: instant,
            outcome: object({ kind: text }).required(),
        }),
    }),
    effects: object({
        settings: object({
            lava: object({ ...effectSettings, speed: amount }).required(),
            music: object({
                ...effectSettings,
                sensitivity: amount,
            }).required(),
        }).required(),
        entitlements: recordOfShape({ owned: flag }),
    }),
    pendingBridgeChange: object({
        userData: userDataSchema,
        lights: listOfShape(lightIdentity),
        groups: listOfShape(group),
        doneIds: texts,
        remoteAddress: address.nullable(),
    }).nullable(),
})

export const cacheSchema = object({
    lights: orNull(
        recordOfShape({
            ...lightIdentity,
            abilities,
            state: mixed().test(isLightState),
        }),
    ),
    bridgeResources: object({
        clock: object({ skewMs: amount }).required(),
        capacity: recordOfShape({ used: amount, total: amount }),
        resources: listOfShape({
            type: text,
            id: text,
            name: text,
            tag: text.nullable(),
            lightIds: texts.when('type', {
                is: 'scene',
                otherwise: (ids) => ids.optional(),
            }),
        }),
    })
        .nullable()
        .defined(),
})
