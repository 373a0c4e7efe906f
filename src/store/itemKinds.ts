import { compact } from 'es-toolkit'
import type { ItemLists, UserData } from '../domain/userData/userData'
import { accessoryKind } from './features/accessories/syncItems'
import { awayKind } from './features/away/syncItems'
import { allOffKind } from './features/allOff/syncItems'
import { restoreSceneKind } from './features/effects/restoreScenes'
import { presetKind } from './features/presets/syncItems'
import { scheduleKind } from './features/schedules/syncItems'
import type { ItemKind } from './sync/itemKind'

/**
 * What each part of the user data, and a running effect, keeps on the bridge.
 * A new part of `UserData` does not compile until it is listed here.
 */
const KINDS: Record<keyof UserData | 'effectSession', ItemKind | null> &
    Record<keyof ItemLists, ItemKind> = {
    effectSession: restoreSceneKind,
    schedules: scheduleKind,
    accessorySetups: accessoryKind,
    away: awayKind,
    exemptLightIds: allOffKind,
    presets: presetKind,
    pinnedTiles: null,
    hiddenTiles: null,
    roomOrder: null,
    geoHome: null,
    geoProfiles: null,
    widgetSlots: null,
}

export const ITEM_KINDS: ItemKind[] = compact(Object.values(KINDS))
