import type { LightChange, LightChanges } from '../domain/light'
import type { BridgeRequest } from './exchange'
import { writeChange } from './lightState'
import { fieldsOf, textOf, type Fields } from './wire'

/** The bridge's own group of every light. */
export const ALL_LIGHTS = '0'

/** In the order in which they are served. A frame is one step of an effect. */
export type Urgency = 'tap' | 'bulk' | 'frame'

interface CommandBase {
    /** What each light that the command reaches will do. */
    expected: LightChanges
    urgency: Urgency
    /** If it is still waiting at this instant, it is dropped as too late. */
    expiresAt?: number
}

interface ChangeCommand extends CommandBase {
    kind: 'light' | 'group'
    id: string
    change: LightChange
}

interface SceneCommand extends CommandBase {
    kind: 'scene'
    id: string
}

/** A request that makes the bridge use its radio. */
export type Command = ChangeCommand | SceneCommand

/** The bridge manages ten commands a second, but only one of them to a group or scene. */
export const GAP_MS = { write: 100, broadcast: 1000 }

export function requestOf(command: Command): BridgeRequest {
    switch (command.kind) {
        case 'light':
            return {
                method: 'PUT',
                path: `/lights/${command.id}/state`,
                body: writeChange(command.change),
            }
        case 'group':
            return {
                method: 'PUT',
                path: `/groups/${command.id}/action`,
                body: writeChange(command.change),
            }
        case 'scene':
            return recallRequest(command.id)
    }
}

// A scene recalled on the group of all lights touches only its own lights.
export function recallRequest(sceneId: string): Required<BridgeRequest> {
    return {
        method: 'PUT',
        path: `/groups/${ALL_LIGHTS}/action`,
        body: { scene: sceneId },
    }
}

/** The scene that a schedule's command or a rule's action recalls on all lights. */
export function readRecall(action: Fields): string | null {
    const isOnAllLights = textOf(action.address)?.endsWith(
        `/groups/${ALL_LIGHTS}/action`,
    )
    return isOnAllLights ? textOf(fieldsOf(action.body).scene) : null
}
