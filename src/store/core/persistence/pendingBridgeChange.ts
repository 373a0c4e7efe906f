import { unionBy } from 'es-toolkit'
import { idOf } from '../../../domain/common/idOf'
import { planInstall } from '../../../domain/snapshot/planInstall'
import { firedEvents, type Snapshot } from '../../../domain/snapshot/snapshot'
import { doneRecord, NEW_RECORD } from '../../../domain/sync/syncRecord'
import { parseInstant } from '../../../domain/time/time'
import type { UserData } from '../../../domain/userData/userData'
import { MAX_WIDGET_SLOTS, slotKey } from '../../../domain/widget/widgetSlot'
import type { RootState } from '../../types'

export type StoredState = RootState['saved'] & {
    pendingBridgeChange?: Snapshot | null
}

/**
 * Version 1 put the user data aside until the new bridge had every light. This sets
 * that data up as a change of bridge does, beside what the owner has made since.
 */
export function finishPendingBridgeChange({
    pendingBridgeChange: snapshot,
    ...saved
}: StoredState): RootState['saved'] {
    const { bridge, knownLights, knownGroups } = saved
    if (!snapshot || !bridge) return saved

    const now = parseInstant(bridge.lastSeen)
    const plan = planInstall({
        kind: 'bridgeChange',
        snapshot,
        destination: {
            bridge,
            knownLights,
            knownGroups,
            freeGroupSlots: Infinity,
            daylight: null,
        },
        current: saved.userData,
        now,
    })
    const syncRecords = { ...saved.syncRecords }
    for (const { itemId, dueAt } of firedEvents(snapshot, now))
        syncRecords[itemId] = { ...NEW_RECORD, ...doneRecord(dueAt) }

    const address = snapshot.remoteAddress
    return {
        ...saved,
        bridge: {
            ...bridge,
            remote: bridge.remote ?? (address && { address, plain: false }),
        },
        knownLights: plan.knownLights,
        knownGroups: plan.knownGroups,
        userData: joinUserData(plan.userData, saved.userData),
        syncRecords,
    }
}

// The newer `geoHome` and widget buttons take precedence, as they did in version 1.
function joinUserData(older: UserData, newer: UserData): UserData {
    return {
        ...newer,
        presets: unionBy(older.presets, newer.presets, idOf),
        schedules: unionBy(older.schedules, newer.schedules, idOf),
        geoHome: newer.geoHome ?? older.geoHome,
        geoProfiles: unionBy(older.geoProfiles, newer.geoProfiles, idOf),
        widgetSlots: unionBy(
            newer.widgetSlots,
            older.widgetSlots,
            slotKey,
        ).slice(0, MAX_WIDGET_SLOTS),
    }
}
