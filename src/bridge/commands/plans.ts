import { isEmptyObject, sortBy, uniq } from 'es-toolkit'
import {
    isLit,
    type Light,
    type LightChange,
    type LightChanges,
    type Lights,
} from '../../domain/lights/light'
import {
    acceptsChange,
    fitChange,
    fitEach,
} from '../../domain/lights/lightChange'
import { combinedAbilities } from '../../domain/lights/lightSet'
import { FEW_LIGHTS } from '../../domain/presets/preset'
import type { Command, Priority } from './command'

/** Lights, with the bridge group that holds exactly these if there is one. */
export interface LightSet {
    lights: Light[]
    bridgeGroupId: string | null
}

export function planEach(
    changes: LightChanges,
    priority?: Priority,
): Command[] {
    const entries = Object.entries(changes).filter(
        ([, change]) => !isEmptyObject(change),
    )
    return entries.map(([id, change]) => ({
        kind: 'light',
        id,
        change,
        expected: { [id]: change },
        priority: priority ?? (entries.length > FEW_LIGHTS ? 'bulk' : 'tap'),
    }))
}

/** Light by light takes seconds in a large home, so the lights that only stay dark go last. */
export function planVisibleFirst(
    changes: LightChanges,
    lights: Lights,
): Command[] {
    const staysDark = ({ id }: Command): boolean =>
        changes[id]?.on === false && lights[id]?.state.on === false
    return sortBy(planEach(changes), [staysDark])
}

export function planScene(sceneId: string, expected: LightChanges): Command[] {
    return [{ kind: 'scene', id: sceneId, expected, priority: 'tap' }]
}

/** By the scene that stores the changes, or else light by light. */
export function planChanges(
    changes: LightChanges,
    sceneId: string | null,
): Command[] {
    if (isEmptyObject(changes)) return []
    return sceneId === null ? planEach(changes) : planScene(sceneId, changes)
}

export function planSwitch(set: LightSet, on: boolean): Command[] {
    if (on) return planOn(set)
    return (
        planForGroup(set, { on }) ??
        planEach(fitEach(set.lights, () => ({ on })))
    )
}

// After a fade to off, a plain "on" brings a light back at minimum brightness, so the
// brightness is sent too. If a group's lights differ in brightness, each gets its own
// command after the group's.
function planOn(set: LightSet): Command[] {
    const levels = uniq(set.lights.flatMap(({ state }) => state.bri ?? []))
    const groupCommands = planForGroup(
        set,
        levels.length === 1 ? { on: true, bri: levels[0] } : { on: true },
    )
    if (groupCommands === null)
        return planEach(
            fitEach(set.lights, ({ state }) => ({ on: true, bri: state.bri })),
        )
    if (levels.length <= 1) return groupCommands

    return [
        ...groupCommands,
        ...planEach(
            fitEach(set.lights, ({ state }) => ({ bri: state.bri })),
            'bulk',
        ),
    ]
}

/**
 * Dims or colours the lights that are on. If none is on, it switches on all that support
 * the change.
 */
export function planAdjust(set: LightSet, change: LightChange): Command[] {
    const capable = set.lights.filter(({ abilities }) =>
        acceptsChange(change, abilities),
    )
    const isAnyLit = capable.some(isLit)
    const affected = isAnyLit
        ? capable.filter((light) => light.state.on)
        : capable
    const planForEach = (): Command[] =>
        planEach(fitEach(affected, () => ({ ...change, on: true })))
    // Sending "on" to the whole group would also switch its plugs on.
    if (!isAnyLit && capable.length < set.lights.length) return planForEach()

    const groupCommands = planForGroup(
        set,
        isAnyLit ? change : { ...change, on: true },
    )
    if (groupCommands === null) return planForEach()

    const ignoringGroup = affected.filter(
        (light) =>
            !acceptsChange(supportedPart(light, change), light.abilities),
    )
    return [
        ...groupCommands,
        ...planEach(
            fitEach(ignoringGroup, () => change),
            'bulk',
        ),
    ]
}

/** Null if the lights form no bridge group, or are so few that single commands are quicker. */
function planForGroup(
    { lights, bridgeGroupId }: LightSet,
    change: LightChange,
): Command[] | null {
    if (bridgeGroupId === null || lights.length <= FEW_LIGHTS) return null

    const reachesLightsThatAreOff = change.on !== undefined
    return [
        {
            kind: 'group',
            id: bridgeGroupId,
            change: fitChange(change, combinedAbilities(lights)),
            expected: fitEach(lights, (light) =>
                light.state.on || reachesLightsThatAreOff
                    ? supportedPart(light, change)
                    : {},
            ),
            priority: 'tap',
        },
    ]
}

// A light ignores a group command's colour if it lacks that colour mode.
function supportedPart({ abilities }: Light, change: LightChange): LightChange {
    const lacksMode =
        (change.xy !== undefined && abilities.gamut === null) ||
        (change.ct !== undefined && abilities.ct === null)
    const { on, bri, transitionMs } = change
    return lacksMode ? { on, bri, transitionMs } : change
}
