/** A "fixed" group is a fitting of several lamps: the bridge makes it, and refuses edits. */
export type GroupKind = 'room' | 'zone' | 'group' | 'fixed'

/** A group as the bridge lists it. */
export interface GroupReading {
    bridgeGroupId: string
    name: string
    kind: GroupKind
    /** The bridge's word for the type of room or zone, such as "Living room". */
    roomClass: string | null
    lightIds: string[]
}

export interface Group extends GroupReading {
    /** The app's own id. Unlike the bridge's, it is never given to another group. */
    id: string
}
