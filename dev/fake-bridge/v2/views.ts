import { weakMapMemoize } from '@reduxjs/toolkit'
import { groupOf, groupState } from '../simulation/attributes'
import type { Model } from '../simulation/model'
import type { Body, StateChange, WireScene, Xy } from '../wire'
import { viewAccessories } from './accessoryViews'
import { SCRIPTS, type WireResource } from './home'
import { identity, reference } from './ids'
import { viewColor, viewDimming, viewLight } from './lightViews'

const WEEK = [
    'monday',
    'tuesday',
    'wednesday',
    'thursday',
    'friday',
    'saturday',
    'sunday',
]

const NO_PALETTE = { colors: [], speed: 0.5, isPlaying: false }

/** Null for the groups that API v2 does not show. */
function groupTypeOf(model: Model, id: string): string | null {
    if (id === '0') return 'bridge_home'
    const type = model.groups.get(id)?.type
    return type === 'Room' || type === 'Zone' ? type.toLowerCase() : null
}

function viewGroup(model: Model, id: string): WireResource[] {
    const [group, type] = [groupOf(model, id), groupTypeOf(model, id)]
    if (!group || type === null) return []

    const childType = type === 'zone' ? 'light' : 'device'
    return [
        {
            ...identity(type, id),
            id_v1: `/groups/${id}`,
            metadata: { name: group.name },
            children: group.lights.map((light) => reference(childType, light)),
            services: [reference('grouped_light', id)],
        },
        {
            ...identity('grouped_light', id),
            id_v1: `/groups/${id}`,
            owner: reference(type, id),
            on: { on: groupState(model, group).any_on },
        },
    ]
}

function groupOfScene(model: Model, scene?: WireScene): Body | null {
    const type = groupTypeOf(model, scene?.group ?? '')
    return type === null ? null : reference(type, scene?.group ?? '')
}

function viewAction([id, { on, bri, xy, ct }]: [string, StateChange]): Body {
    return {
        target: reference('light', id),
        action: {
            on: { on },
            ...(bri !== undefined && viewDimming(bri)),
            ...(xy && viewColor(xy)),
            ...(ct !== undefined && { color_temperature: { mirek: ct } }),
        },
    }
}

/** Memoised, so that the event stream need not compare the scenes that are unchanged. */
const viewScene = weakMapMemoize(
    (
        lightstates: WireScene['lightstates'],
        id: string,
        name: string,
        group: Body,
        colors: Xy[],
        speed: number,
        isPlaying: boolean,
    ): WireResource => ({
        ...identity('scene', id),
        id_v1: `/scenes/${id}`,
        metadata: { name },
        group,
        actions: Object.entries(lightstates).map(viewAction),
        palette: {
            color: colors.map(viewColor),
            dimming: [],
            color_temperature: [],
        },
        speed,
        auto_dynamic: false,
        status: { active: isPlaying ? 'dynamic_palette' : 'inactive' },
    }),
)

function viewScenes(model: Model): WireResource[] {
    return [...model.scenes].flatMap(([id, scene]) => {
        const group = groupOfScene(model, scene)
        if (group === null) return []

        const { lightstates, name } = scene
        const { colors, speed, isPlaying } = model.v2.palettes[id] ?? NO_PALETTE
        return [
            viewScene(lightstates, id, name, group, colors, speed, isPlaying),
        ]
    })
}

function viewSmartScenes(model: Model): WireResource[] {
    return Object.entries(model.v2.smartScenes).flatMap(([id, smart]) => {
        const group = groupOfScene(model, model.scenes.get(smart.scene))
        if (group === null) return []

        const allDay = {
            start_time: { kind: 'time', time: { hour: 0, minute: 0 } },
            target: reference('scene', smart.scene),
        }
        return [
            {
                ...identity('smart_scene', id),
                metadata: { name: smart.name },
                group,
                week_timeslots: [{ recurrence: WEEK, timeslots: [allDay] }],
                state: smart.isActive ? 'active' : 'inactive',
            },
        ]
    })
}

function viewBehaviors(model: Model): WireResource[] {
    const scripts = Object.entries(SCRIPTS).map(([name, id]) => ({
        id,
        type: 'behavior_script',
        metadata: {
            name,
            category: ['accessory', 'motion'].includes(name)
                ? 'accessory'
                : 'automation',
        },
    }))
    const instances = Object.entries(model.v2.behaviors).map(
        ([id, { name, script, enabled, configuration }]) => ({
            ...identity('behavior_instance', id),
            metadata: { name },
            script_id: SCRIPTS[script],
            enabled,
            configuration,
            status: enabled ? 'running' : 'disabled',
        }),
    )
    return [...scripts, ...instances]
}

export function viewBridge(model: Model): WireResource {
    return {
        ...identity('bridge', 'bridge'),
        owner: reference('device', 'bridge'),
        bridge_id: model.identity.bridgeid.toLowerCase(),
        time_zone: { time_zone: model.timeZone },
    }
}

/** The whole model as API v2 shows it. */
export function viewResources(model: Model): WireResource[] {
    return [
        viewBridge(model),
        ...[...model.lights].flatMap(([id, light]) =>
            viewLight(model, id, light),
        ),
        ...['0', ...model.groups.keys()].flatMap((id) => viewGroup(model, id)),
        ...viewScenes(model),
        ...viewSmartScenes(model),
        ...viewBehaviors(model),
        ...viewAccessories(model),
    ]
}
