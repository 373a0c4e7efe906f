import type { AccessorySetup } from '../accessories/setup'
import type { Away } from '../away/away'
import type { GeoHome, GeoProfile } from '../geofence/geofence'
import type { Preset } from '../presets/preset'
import type { TileRef } from '../presets/tileRef'
import type { Schedule } from '../schedules/schedule'
import type { WidgetSlot } from '../widget/widgetSlot'

/**
 * The lists of items that make the bridge act by itself. After adding one, follow the
 * type errors: CONTRIBUTING.md explains each.
 */
export interface ItemLists {
    schedules: Schedule[]
    accessorySetups: AccessorySetup[]
}

export const EMPTY_ITEM_LISTS: ItemLists = {
    schedules: [],
    accessorySetups: [],
}

/** All that the owner has made in the app. */
export interface UserData extends ItemLists {
    /** Group ids. A room that is not among them comes last. */
    roomOrder: string[]
    /** No action for all lights reaches these. */
    exemptLightIds: string[]
    presets: Preset[]
    /** In the order in which they were pinned. */
    pinnedTiles: TileRef[]
    hiddenTiles: TileRef[]
    /** The latest one. It stays once it is over, as the starting point for the next. */
    away: Away | null
    geoHome: GeoHome | null
    /** In order of priority, the highest first. */
    geoProfiles: GeoProfile[]
    /** In the order of the widget's buttons. */
    widgetSlots: WidgetSlot[]
}

export const EMPTY_USER_DATA: UserData = {
    ...EMPTY_ITEM_LISTS,
    away: null,
    exemptLightIds: [],
    roomOrder: [],
    presets: [],
    pinnedTiles: [],
    hiddenTiles: [],
    geoHome: null,
    geoProfiles: [],
    widgetSlots: [],
}
