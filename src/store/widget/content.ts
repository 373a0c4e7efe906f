import type { TFunction } from 'i18next'
import {
    ALL_LIGHTS,
    GAP_MS,
    requestOf,
    type Command,
} from '../../bridge/command'
import { originOf } from '../../bridge/exchange'
import { planEach, planScene } from '../../bridge/plans'
import { routesOf } from '../../bridge/routes'
import type { Group } from '../../domain/group'
import { swatchColors } from '../../domain/likeness'
import { presetChanges, type Preset } from '../../domain/preset'
import { slotKey, type WidgetSlot } from '../../domain/widgetSlot'
import type {
    WidgetButton,
    WidgetContent,
    WidgetPlan,
    WidgetRequest,
} from '../../services/widget'
import { selectBridge } from '../connection/selectors'
import { selectGroup, selectGroups, selectLayout } from '../home/selectors'
import {
    selectPreset,
    selectPresets,
    selectWidgetSlots,
} from '../library/selectors'
import { selectPresetSceneId } from '../placements/selectors'
import type { RootState } from '../types'

/** What `widgetContent` is made from. It need not be made again until one of these changes. */
export const CONTENT_SOURCES: ((state: RootState) => unknown)[] = [
    selectBridge,
    selectWidgetSlots,
    selectPresets,
    selectLayout,
    selectSceneIdsOfButtons,
    (state) => state.widgetFailure,
]

// As one text, which stays equal while a sync notes the scenes of other presets.
function selectSceneIdsOfButtons(state: RootState): string {
    return selectWidgetSlots(state)
        .flatMap((slot) => presetOf(slot, state) ?? [])
        .map((preset) => selectPresetSceneId(state, preset))
        .join()
}

export function widgetContent(state: RootState, t: TFunction): WidgetContent {
    const bridge = selectBridge(state)
    const slots = selectWidgetSlots(state)
    const plans = slots.flatMap((slot) => {
        const plan = planOf(slot, state)
        return plan ? [[slotKey(slot), plan] as const] : []
    })
    return {
        buttons: slots.map((slot) =>
            buttonOf(slot, selectPresets(state), selectGroups(state), t),
        ),
        failure: state.widgetFailure && t(`problem.${state.widgetFailure}`),
        texts: { setUp: t('widget.setUp'), failed: t('widget.failed') },
        bridgeId: bridge?.id ?? null,
        // Plain HTTP needs the bridge's id checked first, which only the app does.
        routes: (bridge ? routesOf(bridge) : []).flatMap((route) =>
            route.pin === null
                ? []
                : [
                      {
                          origin: originOf(route),
                          pin: route.pin,
                          timeoutMs: route.timeoutMs,
                      },
                  ],
        ),
        plans: Object.fromEntries(plans),
    }
}

export function buttonOf(
    slot: WidgetSlot,
    presets: Preset[],
    groups: Group[],
    t: TFunction,
): WidgetButton {
    const key = slotKey(slot)
    switch (slot.kind) {
        case 'allOff':
            return {
                key,
                kind: 'allOff',
                label: t('lights.allOff'),
                colors: [],
            }
        case 'preset': {
            const preset = presets.find(({ id }) => id === slot.presetId)
            return {
                key,
                kind: 'preset',
                label: preset?.name ?? '',
                colors: swatchColors(Object.values(preset?.states ?? {})),
            }
        }
        case 'group':
            return {
                key,
                kind: 'toggle',
                label: groups.find(({ id }) => id === slot.groupId)?.name ?? '',
                colors: [],
            }
        case 'lights':
            return { key, kind: 'toggle', label: slot.name, colors: [] }
    }
}

function presetOf(slot: WidgetSlot, state: RootState): Preset | undefined {
    return slot.kind === 'preset'
        ? selectPreset(state, slot.presetId)
        : undefined
}

function planOf(slot: WidgetSlot, state: RootState): WidgetPlan | null {
    if (slot.kind === 'allOff')
        return { requests: prepareSwitch(ALL_LIGHTS, false) }

    const preset = presetOf(slot, state)
    if (preset) {
        const changes = presetChanges(preset, selectLayout(state))
        const sceneId = selectPresetSceneId(state, preset)
        const requests = prepare(
            sceneId === null ? planEach(changes) : planScene(sceneId, changes),
        )
        return requests.length > 0 ? { requests } : null
    }

    const id =
        slot.kind === 'group'
            ? selectGroup(state, slot.groupId)?.bridgeGroupId
            : undefined
    if (id === undefined) return null
    return {
        anyOnPath: `/groups/${id}`,
        whenOn: prepareSwitch(id, false),
        whenOff: prepareSwitch(id, true),
    }
}

// No brightness goes with "on": by the time of the tap it would be out of date.
function prepareSwitch(id: string, on: boolean): WidgetRequest[] {
    return prepare([
        { kind: 'group', id, change: { on }, expected: {}, urgency: 'tap' },
    ])
}

function prepare(commands: Command[]): WidgetRequest[] {
    return commands.map(requestOf).map(({ path, body }) => ({
        path,
        body: JSON.stringify(body),
        pauseMs: GAP_MS.write,
    }))
}
