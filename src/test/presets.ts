import { range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import type { RunningApp } from '../../dev/world/runningApp'
import type { LightState } from '../domain/light'
import type { Preset } from '../domain/preset'
import type { Scene } from '../domain/scene'
import { selectGroups } from '../store/home/selectors'
import { presetSaved } from '../store/library/librarySlice'
import { saveNow } from '../store/persistence/savedData'
import { syncBridge } from '../store/placements/sync'
import { isCommand } from './world'

export const aScene = (changes: Partial<Scene> = {}): Scene => ({
    id: 'scene',
    name: 'Relax',
    bridgeGroupId: null,
    lightIds: ['1'],
    mark: null,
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
export async function storePresets(app: RunningApp, ...presets: Preset[]) {
    for (const preset of presets) app.dispatch(presetSaved(preset))
    await app.dispatch(syncBridge())
    await app.dispatch(saveNow())
}

export function helperSceneIds(bridge: FakeBridge) {
    return Object.entries(bridge.scenes())
        .filter(([, { name }]) => name.startsWith('Evenglow'))
        .map(([id]) => id)
}

/** The paths, less the credential, of the commands that the work sends. */
export async function commandsDuring(
    bridge: FakeBridge,
    work: () => Promise<unknown>,
) {
    const before = bridge.requests.length
    await work()
    return bridge.requests
        .slice(before)
        .filter(isCommand)
        .map(({ path }) => path.replace(/^\/api\/[^/]+/, ''))
}
