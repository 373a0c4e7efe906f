import type { Address } from '../connection/address'
import type { Group } from '../lights/group'
import type { UserData } from '../userData/userData'
import type { LightIdentity } from '../lights/light'

/** User data with all that is needed to set it up on another phone or another bridge. */
export interface Snapshot {
    userData: UserData
    /** The bridge to which the light ids in `userData` and `groups` belong. */
    bridgeId: string | null
    lights: LightIdentity[]
    groups: Group[]
    /** The events that have fired. */
    doneIds: string[]
    remoteAddress: Address | null
}
