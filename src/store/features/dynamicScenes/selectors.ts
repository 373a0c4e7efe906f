import { createSelector } from '@reduxjs/toolkit'
import type { Group } from '../../../domain/lights/group'
import { joinGroup } from '../../../domain/v2/join'
import {
    resourcesOfType,
    type V2Resources,
    type V2Scene,
    type V2SmartScene,
} from '../../../domain/v2/resource'
import { selectGroups } from '../../core/home/selectors'
import { selectV2Resources } from '../../core/v2/selectors'

/** A scene whose palette the bridge can play. */
export type DynamicScene = V2Scene & { group: Group }
export type SmartScene = V2SmartScene & { group: Group }

function withGroups<S extends V2Scene | V2SmartScene>(
    scenes: S[],
    resources: V2Resources,
    groups: Group[],
): (S & { group: Group })[] {
    return scenes.flatMap((scene) => {
        const group = joinGroup(resources, scene.groupId, groups)
        return group ? [{ ...scene, group }] : []
    })
}

// Plain scenes such as Relax have a palette too, of their one colour.
export const selectDynamicScenes = createSelector(
    [selectV2Resources, selectGroups],
    (resources, groups): DynamicScene[] =>
        withGroups(
            resourcesOfType(resources, 'scene').filter(
                ({ palette, isPlaying }) => palette.length > 1 || isPlaying,
            ),
            resources,
            groups,
        ),
)

export const selectSmartScenes = createSelector(
    [selectV2Resources, selectGroups],
    (resources, groups): SmartScene[] =>
        withGroups(resourcesOfType(resources, 'smartScene'), resources, groups),
)
