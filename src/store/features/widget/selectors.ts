import type { BridgeApi } from '../../../bridge/api'
import { planChanges } from '../../../bridge/commands/plans'
import { routesOf } from '../../../bridge/connection/routes'
import { originOf } from '../../../bridge/http/exchange'
import { ALL_LIGHTS } from '../../../domain/lights/group'
import { isEveryLight } from '../../../domain/lights/target'
import { actionChanges, ALL_OFF } from '../../../domain/presets/action'
import {
    presetChanges,
    presetLoopEndings,
    type Preset,
} from '../../../domain/presets/preset'
import { slotKey, type WidgetSlot } from '../../../domain/widget/widgetSlot'
import type { WidgetContent, WidgetPlan } from '../../../services/widget'
import { selectBridge } from '../../core/connection/selectors'
import { selectGroup, selectLayout } from '../../core/home/selectors'
import { selectPreset, selectWidgetSlots } from '../../core/userData/selectors'
import type { RootState } from '../../types'
import { selectAllOffSceneId } from '../allOff/syncItems'
import { selectPresetSceneId } from '../presets/syncItems'

/** What the iOS widget needs to reach the bridge by itself. */
export function selectWidgetRequests(
    state: RootState,
    bridgeApi: BridgeApi,
): Pick<WidgetContent, 'bridgeId' | 'routes' | 'plans'> {
    const bridge = selectBridge(state)
    const plans = selectWidgetSlots(state).flatMap((slot) => {
        const plan = planOf(slot, state, bridgeApi)
        return plan ? [[slotKey(slot), plan] as const] : []
    })
    // Plain HTTP needs the bridge's id checked first, which only the app does.
    const routes = (bridge ? routesOf(bridge) : []).flatMap((route) =>
        route.pin === null
            ? []
            : {
                  origin: originOf(route),
                  pin: route.pin,
                  timeoutMs: route.timeoutMs,
              },
    )
    return {
        bridgeId: bridge?.id ?? null,
        routes,
        plans: Object.fromEntries(plans),
    }
}

/** The ids of the scenes that the widget recalls, joined into a string so that they compare by value. */
export function selectWidgetSceneIds(state: RootState): string {
    const presetSceneIds = selectWidgetSlots(state)
        .flatMap((slot) => presetOf(slot, state) ?? [])
        .map((preset) => selectPresetSceneId(state, preset))
    return [...presetSceneIds, selectAllOffSceneId(state)].join()
}

function presetOf(slot: WidgetSlot, state: RootState): Preset | undefined {
    return slot.kind === 'preset'
        ? selectPreset(state, slot.presetId)
        : undefined
}

function planOf(
    slot: WidgetSlot,
    state: RootState,
    bridge: BridgeApi,
): WidgetPlan | null {
    const layout = selectLayout(state)
    if (slot.kind === 'allOff') {
        if (!isEveryLight('all', layout))
            return bridge.planForWidget(
                planChanges(
                    actionChanges(ALL_OFF, [], layout),
                    selectAllOffSceneId(state),
                ),
            )
        return bridge.planForWidget([
            {
                kind: 'group',
                id: ALL_LIGHTS,
                change: { on: false },
                expected: {},
                priority: 'tap',
            },
        ])
    }
    const preset = presetOf(slot, state)
    if (preset) {
        const sceneId = selectPresetSceneId(state, preset)
        const commands = [
            ...planChanges(presetLoopEndings(preset, layout), sceneId),
            ...planChanges(presetChanges(preset, layout), sceneId),
        ]
        return commands.length > 0 ? bridge.planForWidget(commands) : null
    }
    const group =
        slot.kind === 'group' ? selectGroup(state, slot.groupId) : undefined
    return group ? bridge.planToggleForWidget(group.bridgeGroupId) : null
}
