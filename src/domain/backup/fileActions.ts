import type { Selection, Target } from '../lights/target'
import type { LightAction } from '../presets/action'
import type { FileTarget } from './schemaParts'

/** Returns the id if the file defines it, or else null. */
export type Resolve = (
    list: 'presets' | 'groups',
    id: string | null | undefined,
) => string | null

export function presetAction(
    id: string | null | undefined,
    resolve: Resolve,
): LightAction | null {
    const presetId = resolve('presets', id)
    return presetId === null ? null : { kind: 'preset', presetId }
}

export function offAction(
    target: FileTarget,
    otherwise: Target,
    resolve: Resolve,
): LightAction {
    return {
        kind: 'off',
        target: target ? readTarget(target, resolve) : otherwise,
    }
}

export function readTarget(
    target: NonNullable<FileTarget>,
    resolve: Resolve,
): Target {
    return target.all ? 'all' : readSelection(target, resolve)
}

export function readSelection(
    { lightIds, groupIds }: Selection,
    resolve: Resolve,
): Selection {
    return {
        lightIds,
        groupIds: groupIds.flatMap((id) => resolve('groups', id) ?? []),
    }
}

export function presetIdOf(action: LightAction | null): string | null {
    return action?.kind === 'preset' ? action.presetId : null
}

export function targetOf(action: LightAction | null): FileTarget {
    return action?.kind === 'off' ? writeTarget(action.target) : undefined
}

export function writeTarget(target: Target): NonNullable<FileTarget> {
    return target === 'all'
        ? { all: true, lightIds: [], groupIds: [] }
        : { all: false, ...target }
}
