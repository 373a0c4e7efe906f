import type { LightChange, LightChanges } from '../../domain/lights/light'
import type { V2Patch } from '../../domain/v2/resource'

/**
 * Highest first. "bulk" is one of many commands from a single tap, and "frame" is one
 * step of an effect.
 */
export type Priority = 'tap' | 'bulk' | 'frame'

interface CommandBase {
    /** The change that each affected light is expected to make. */
    expected: LightChanges
    priority: Priority
    /** If it is still waiting at this instant, it is dropped as too late. */
    expiresAt?: number
    /** It is dropped in the same way once this aborts. */
    signal?: AbortSignal
}

interface ChangeCommand extends CommandBase {
    kind: 'light' | 'group'
    id: string
    change: LightChange
    /** One of its lights cannot fade brightness and colour together. */
    fadesOneAtATime?: boolean
}

interface SceneCommand extends CommandBase {
    kind: 'scene'
    id: string
}

/** A request that makes the bridge use its radio. */
export type Command = ChangeCommand | SceneCommand

/** A write to API v2. */
export interface PatchCommand extends CommandBase {
    kind: 'patch'
    patch: V2Patch
}

export type AnyCommand = Command | PatchCommand

/** The bridge manages ten commands a second, but only one of them to a group or scene. */
export const GAP_MS = { write: 100, broadcast: 1000 }
