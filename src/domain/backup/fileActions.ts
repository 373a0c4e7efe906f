import type { Schedule } from '../schedules/schedule'
import type { LightAction, Target } from '../lights/target'
import type { FileTarget } from './fileSchema'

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
    if (target.all) return 'all'

    const groupIds = target.groupIds.flatMap(
        (id) => resolve('groups', id) ?? [],
    )
    return { lightIds: target.lightIds, groupIds }
}

/** A schedule that has lost its preset is kept, but disabled and with no target lights. */
export function orDisabled(
    action: LightAction | null,
    enabled: boolean,
): Pick<Schedule, 'action' | 'enabled'> {
    if (action) return { action, enabled }
    return {
        action: { kind: 'off', target: { lightIds: [], groupIds: [] } },
        enabled: false,
    }
}
