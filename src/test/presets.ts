import { range } from 'es-toolkit'
import type { RunningApp } from '../../dev/harness/runningApp'
import type { LightState } from '../domain/lights/light'
import type { Preset } from '../domain/presets/preset'
import { presetTile } from '../domain/presets/tile'
import type { Scene } from '../domain/sync/resource'
import { selectGroups, selectLayout } from '../store/core/home/selectors'
import { selectScene } from '../store/features/presets/scenes'
import { selectIsTileApplied } from '../store/features/presets/tiles'
import { seed } from './backup'
import { DEMO_SCENE_COUNT } from './demoHome'

/** Presets leave this many of the bridge's scenes free. */
export const SPARE_SCENES = 20
export const SPACE_FOR_ONE_PRESET = {
    scenes: DEMO_SCENE_COUNT + SPARE_SCENES + 1,
}

export const aScene = (changes: Partial<Scene> = {}): Scene => ({
    type: 'scene',
    id: 'scene',
    name: 'Relax',
    bridgeGroupId: null,
    lightIds: ['1'],
    tag: null,
    hasOurCredential: false,
    isLocked: false,
    isRecyclable: false,
    revision: null,
    ...changes,
})

/** The ids "1" to `count`. */
export const firstIds = (count: number) => range(1, count + 1).map(String)

export function statesOf(ids: string[], state: LightState) {
    return Object.fromEntries(ids.map((id) => [id, state]))
}

export function groupNamed(app: RunningApp, name: string) {
    const group = selectGroups(app.state()).find((each) => each.name === name)
    if (!group) throw new Error(`The app knows no group "${name}".`)
    return group
}

/** Saves the presets, and waits until the bridge has their scenes. */
export function storePresets(app: RunningApp, ...presets: Preset[]) {
    return seed({ app }, { presets })
}

/** Whether the preset's tile is marked as the one that the lights show. */
export function isMarked(app: RunningApp, preset: Preset) {
    const state = app.state()
    return selectIsTileApplied(state, presetTile(preset, selectLayout(state)))
}

export function sceneWithId(app: RunningApp, id: string) {
    const scene = selectScene(app.state(), id)
    if (!scene) throw new Error(`The app knows no scene "${id}".`)
    return scene
}
