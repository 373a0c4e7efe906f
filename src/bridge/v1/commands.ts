import { ALL_LIGHTS } from '../../domain/lights/group'
import type { LightIdMap } from '../../domain/lights/knownLights'
import type { WidgetPlan, WidgetRequest } from '../../services/widget'
import { GAP_MS, type Command } from '../commands/command'
import type { BridgeRequest } from '../http/exchange'
import { lightPath } from './lights'
import { writeChange } from './lightState'

type WriteRequest = BridgeRequest & { body: object }

export function requestOf(
    command: Command,
    lightIds: LightIdMap,
): BridgeRequest {
    switch (command.kind) {
        case 'light':
            return {
                method: 'PUT',
                path: `${lightPath(command.id, lightIds)}/state`,
                body: writeChange(command.change),
            }
        case 'group':
            return groupRequest(command.id, writeChange(command.change))
        case 'scene':
            return recallRequest(command.id)
    }
}

// A scene recalled on the group of all lights touches only its own lights.
export function recallRequest(sceneId: string): WriteRequest {
    return groupRequest(ALL_LIGHTS, { scene: sceneId })
}

export function widgetPlanOf(
    commands: Command[],
    lightIds: LightIdMap,
): WidgetPlan {
    return {
        requests: commands.map((command) =>
            forWidget(requestOf(command, lightIds)),
        ),
    }
}

// No brightness goes with "on": by the time of the tap it would be out of date.
export function widgetTogglePlanOf(bridgeGroupId: string): WidgetPlan {
    return {
        anyOnPath: `/groups/${bridgeGroupId}`,
        whenOn: [forWidget(groupRequest(bridgeGroupId, { on: false }))],
        whenOff: [forWidget(groupRequest(bridgeGroupId, { on: true }))],
    }
}

function groupRequest(id: string, body: object): WriteRequest {
    return { method: 'PUT', path: `/groups/${id}/action`, body }
}

function forWidget({ path, body }: BridgeRequest): WidgetRequest {
    return { path, body: JSON.stringify(body), pauseMs: GAP_MS.write }
}
