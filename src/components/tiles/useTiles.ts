import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { isOnline } from '../../domain/connection/bridge'
import type { LightStates } from '../../domain/lights/light'
import { groupTarget, type Target } from '../../domain/lights/target'
import { LOOKS } from '../../domain/presets/looks'
import { explicitPresets } from '../../domain/presets/preset'
import {
    lookTiles,
    presetTile,
    sceneTile,
    type Tile,
} from '../../domain/presets/tile'
import { selectStatus } from '../../store/core/connection/selectors'
import { selectGroups, selectLayout } from '../../store/core/home/selectors'
import {
    selectHiddenTiles,
    selectPresets,
} from '../../store/core/userData/selectors'
import { selectOtherAppsScenes } from '../../store/features/presets/scenes'
import {
    prefetchSceneStates,
    selectSceneStates,
} from '../../store/features/presets/sceneStates'
import { selectTileStates } from '../../store/features/presets/tiles'
import { sortByName } from '../light/sortByName'
import { tileSections, type TileSection } from './sections'

/** Every tile of the home: presets and scenes in order of name, then the ready-made looks. */
export function useTiles(): Tile[] {
    const { t } = useTranslation()
    const layout = useAppSelector(selectLayout)
    const presets = useAppSelector(selectPresets)
    const scenes = useAppSelector(selectOtherAppsScenes)
    const targets: Target[] = [
        ...layout.groups.map(({ id }) => groupTarget(id)),
        'all',
    ]

    return [
        ...sortByName([
            ...explicitPresets(presets).map((preset) =>
                presetTile(preset, layout),
            ),
            ...scenes.map((scene) => sceneTile(scene, layout)),
        ]),
        ...targets.flatMap((target) =>
            lookTiles(LOOKS, target, layout, (id) => t(`presets.look.${id}`)),
        ),
    ]
}

export function useTileSections(): TileSection[] {
    const { t } = useTranslation()
    const groups = useAppSelector(selectGroups)
    const hidden = useAppSelector(selectHiddenTiles)
    return tileSections(useTiles(), groups, hidden, t)
}

/** What a tile gives its lights. A scene is read from the bridge once its tile is drawn. */
export function useTileStates(tile: Tile): LightStates {
    const dispatch = useAppDispatch()
    const unreadScene = useAppSelector((state) =>
        tile.kind === 'scene' &&
        isOnline(selectStatus(state)) &&
        !selectSceneStates(state, tile.scene)
            ? tile.scene
            : null,
    )
    useEffect(() => {
        if (unreadScene) void dispatch(prefetchSceneStates(unreadScene))
    }, [unreadScene, dispatch])

    return useAppSelector((state) => selectTileStates(state, tile))
}
