import { mapValues, omit } from 'es-toolkit'
import type { MigrationManifest } from 'redux-persist'
import type { UserData } from '../../../domain/userData/userData'

// A migration declares the old shapes itself, with their old field names, since
// the app's own types keep changing.

interface V1Placement {
    digest: string
    dueAt: number | null
    result: { state: string; since?: number; problem?: string }
}

interface V1UserData {
    presets: object[]
    schedules: { id: string; enabled: boolean }[]
    geoHome: object | null
    geoProfiles: object[]
    widgetSlots: object[]
}

interface V1 {
    knownLights: Record<string, { id: string }>
    groups: object[]
    library: V1UserData
    placements: { byItem: Record<string, V1Placement>; deleting: string[] }
    moves?: object[]
    sceneWishes?: string[]
    presence?: { activity: { outcome: { problem?: string } }[] }
    luggage?: { library: V1UserData } | null
}

const V1_UNWRITTEN: V1Placement = {
    digest: '',
    dueAt: null,
    result: { state: 'waiting' },
}

function savedFromV1(saved: V1): object {
    const {
        knownLights,
        groups,
        library,
        placements,
        sceneWishes,
        presence,
        luggage,
        moves = [],
        ...rest
    } = saved
    // A schedule could be deleted before it had a record.
    const records: Record<string, V1Placement> = {
        ...Object.fromEntries(
            placements.deleting.map((id) => [id, V1_UNWRITTEN]),
        ),
        ...placements.byItem,
    }
    return {
        pendingRestores: {},
        scheduleRuns: {},
        takeovers: {},
        ...rest,
        moves: moves.map((move, index) => ({
            ...move,
            id: String(index),
            scenes: [],
            newRoomName: null,
            undoAttempts: 0,
        })),
        knownLights: mapValues(knownLights, (light) => ({
            ...light,
            bridgeLightId: light.id,
            abilities: null,
            absence: null,
        })),
        knownGroups: groups.map((group) => ({
            group,
            absence: null,
            absentMembers: {},
        })),
        userData: userDataFromV1(library),
        syncRecords: mapValues(records, (record, id) =>
            recordFromV1(id, record, saved),
        ),
        recentPresetIds: sceneWishes ?? [],
        pendingBridgeChange: luggage
            ? {
                  ...omit(luggage, ['library']),
                  userData: userDataFromV1(luggage.library),
              }
            : null,
        ...(presence && {
            presence: {
                ...presence,
                activity: presence.activity.map(({ outcome, ...entry }) => ({
                    ...entry,
                    outcome: withErrorCode(outcome),
                })),
            },
        }),
    }
}

// The newest migration returns this type, so that a new part of the user data does not
// compile until stored data gets it too.
function userDataFromV1(library: V1UserData): Record<keyof UserData, unknown> {
    return {
        away: null,
        roomOrder: [],
        exemptLightIds: [],
        pinnedTiles: [],
        hiddenTiles: [],
        accessorySetups: [],
        ...library,
    }
}

function recordFromV1(
    id: string,
    { digest, dueAt, result }: V1Placement,
    saved: V1,
): object {
    const schedule = saved.library.schedules.find((each) => each.id === id)
    const { state, ...details } = result
    const kinds: Record<string, string> = {
        waiting: 'saving',
        placed: schedule?.enabled ? 'active' : 'off',
    }
    // Version 1 emptied the digest to ask for a write.
    const isToBeWritten = digest === '' || ['waiting', 'failed'].includes(state)
    const wasWritten = dueAt !== null && !['waiting', 'failed'].includes(state)
    return {
        status: { kind: kinds[state] ?? state, ...withErrorCode(details) },
        hash: null,
        revisions: null,
        ids: {},
        fallback: null,
        isWriteRequested: schedule !== undefined && isToBeWritten,
        isWriteUnconfirmed: false,
        isDeleting: saved.placements.deleting.includes(id),
        oneOff: wasWritten ? { dueAt, timing: null } : null,
        emptySince: null,
    }
}

function withErrorCode({ problem, ...rest }: { problem?: string }): object {
    return problem === undefined ? rest : { ...rest, errorCode: problem }
}

// The lights are kept, so that an app that is offline after the update still shows them.
function cacheFromV1({ lights }: { lights: unknown }): object {
    return { lights, bridgeResources: null }
}

// By the version that each one leads to. redux-persist types the data as little more than `{}`.
export const SAVED_MIGRATIONS = {
    2: savedFromV1,
} as unknown as MigrationManifest
export const CACHE_MIGRATIONS = {
    2: cacheFromV1,
} as unknown as MigrationManifest
