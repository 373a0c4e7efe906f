import { omit } from 'es-toolkit'
import { DEFAULT_TRANSITION_TIME } from '../simulation/lightState'
import type { Model } from '../simulation/model'
import type { StateChange } from '../wire'

/** What a read gives as the `owner` of something that this credential made. */
export function ownerAsRead(model: Model, username: string): string {
    if (!model.quirks.opaqueOwners) return username
    const ids = model.opaqueOwnerIds
    const nextNumber = String(ids.size + 1).padStart(12, '0')
    const id = ids.get(username) ?? `00000000-0000-4000-8000-${nextNumber}`
    ids.set(username, id)
    return id
}

/** What a read gives for a stored lightstate. A recall uses the stored one. */
export function lightstateAsRead(
    model: Model,
    stored: StateChange,
): StateChange {
    const { sceneTransitions } = model.quirks
    const { transitiontime = DEFAULT_TRANSITION_TIME } = stored
    if (sceneTransitions === 'addsDefault') return { ...stored, transitiontime }
    const isDropped =
        sceneTransitions === 'dropsDefault' &&
        [0, DEFAULT_TRANSITION_TIME].includes(transitiontime)
    return isDropped ? omit(stored, ['transitiontime']) : stored
}
