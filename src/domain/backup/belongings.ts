import type { Address } from '../address'
import type { Group } from '../group'
import type { Library } from '../library'
import type { LightIdentity } from '../light'

/** A library with all that is needed to set it up on another phone or another bridge. */
export interface Belongings {
    library: Library
    /** The bridge whose light ids the library and the groups use. */
    bridgeId: string | null
    lights: LightIdentity[]
    groups: Group[]
    /** The events that have fired. */
    doneIds: string[]
    remoteAddress: Address | null
}
