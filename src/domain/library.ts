import type { GeoHome, GeoProfile } from './geofence'
import type { Preset } from './preset'
import type { Schedule } from './schedule'
import type { WidgetSlot } from './widgetSlot'

/** All that the owner has made in the app. */
export interface Library {
    presets: Preset[]
    schedules: Schedule[]
    geoHome: GeoHome | null
    /** In order of priority, the highest first. */
    geoProfiles: GeoProfile[]
    /** In the order of the widget's buttons. */
    widgetSlots: WidgetSlot[]
}

export const EMPTY_LIBRARY: Library = {
    presets: [],
    schedules: [],
    geoHome: null,
    geoProfiles: [],
    widgetSlots: [],
}
