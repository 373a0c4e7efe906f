import { uniq } from 'es-toolkit'
import { combinedAbilities } from '../../domain/lights/lightSet'
import {
    isLit,
    type Light,
    type LightChange,
    type LightChanges,
} from '../../domain/lights/light'
import { fitChange, fitEach } from '../../domain/lights/lightChange'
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
        ([, change]) => !isEmpty(change),
    )
    return entries.map(([id, change]) => ({
        kind: 'light',
        id,
        change,
        expected: { [id]: change },
        priority: priority ?? (entries.length > FEW_LIGHTS ? 'bulk' : 'tap'),
    }))
}

export function planScene(sceneId: string, expected: LightChanges): Command[] {
    return [{ kind: 'scene', id: sceneId, expected, priority: 'tap' }]
}

export function planSwitch(set: LightSet, on: boolean): Command[] {
    if (on) return planOn(set)
    return (
        planForGroup(set, { on }) ??
        planEach(fitEach(set.lights, () => ({ on })))
    )
}

// After a fade to off, a bare "on" lights a light at its minimum. So each light's
// brightness goes with it or, where a group's lights differ, follows it.
function planOn(set: LightSet): Command[] {
    const levels = uniq(set.lights.flatMap(({ state }) => state.bri ?? []))
    const together = planForGroup(
        set,
        levels.length === 1 ? { on: true, bri: levels[0] } : { on: true },
    )
    if (together === null)
        return planEach(
            fitEach(set.lights, ({ state }) => ({ on: true, bri: state.bri })),
        )
    if (levels.length <= 1) return together

    return [
        ...together,
        ...planEach(
            fitEach(set.lights, ({ state }) => ({ bri: state.bri })),
            'bulk',
        ),
    ]
}

/** Dims or colours the lights that are on. If none is, it lights all that can show the change. */
export function planAdjust(set: LightSet, change: LightChange): Command[] {
    const able = set.lights.filter(
        (light) => !isEmpty(fitChange(change, light.abilities)),
    )
    const isAnyLit = able.some(isLit)
    const touched = isAnyLit ? able.filter((light) => light.state.on) : able
    const oneByOne = planEach(fitEach(touched, () => ({ ...change, on: true })))
    // "On" to the whole group would also start its plugs.
    if (!isAnyLit && able.length < set.lights.length) return oneByOne

    const together = planForGroup(
        set,
        isAnyLit ? change : { ...change, on: true },
    )
    if (together === null) return oneByOne

    const deaf = touched.filter((light) =>
        isEmpty(fitChange(heardBy(light, change), light.abilities)),
    )
    return [
        ...together,
        ...planEach(
            fitEach(deaf, () => change),
            'bulk',
        ),
    ]
}

/** Null where light by light is the only way, or the quicker one. */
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
                    ? heardBy(light, change)
                    : {},
            ),
            priority: 'tap',
        },
    ]
}

// In a group, a light ignores a form of colour that it does not have.
function heardBy({ abilities }: Light, change: LightChange): LightChange {
    return {
        ...change,
        xy: abilities.gamut === null ? undefined : change.xy,
        ct: abilities.ct === null ? undefined : change.ct,
    }
}

function isEmpty(change: LightChange): boolean {
    return Object.keys(change).length === 0
}
