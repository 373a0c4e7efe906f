import type { Firmware } from '../domain/firmware/firmware'
import type { GroupDraft, GroupReading } from '../domain/lights/group'
import type { LightIdMap } from '../domain/lights/knownLights'
import type {
    LightChanges,
    LightReading,
    PowerOnMode,
} from '../domain/lights/light'
import type {
    BridgeAction,
    BridgeResource,
    DesiredResource,
    ResourceRef,
    Scene,
} from '../domain/sync/resource'
import type { Daylight, Position } from '../domain/time/sun'
import type { V2Resource } from '../domain/v2/resource'
import type { Services } from '../services/services'
import type { WidgetPlan } from '../services/widget'
import { createAccessoryApi, type AccessoryApi } from './accessoryApi'
import type { AnyCommand, Command } from './commands/command'
import {
    createConnection,
    type ConnectionContext,
} from './connection/connection'
import type { BridgeRequest } from './http/exchange'
import { createQueue } from './queue/queue'
import { performAction } from './v1/actions'
import { readFreeGroupSlots } from './v1/capabilities'
import { withCapabilitiesCache } from './v1/capabilitiesCache'
import { createV1Client } from './v1/client'
import { requestOf, widgetPlanOf, widgetTogglePlanOf } from './v1/commands'
import { readConfig, writeTimeZone, type BridgeConfig } from './v1/config'
import { writeSunLocation } from './v1/daylight'
import { checkForUpdates, installUpdates, readFirmware } from './v1/firmware'
import {
    createGroup,
    createGroupScene,
    deleteGroup,
    readGroupMembers,
    readGroups,
    updateGroup,
} from './v1/groups'
import {
    blinkLight,
    deleteLight,
    hasLight,
    readLights,
    readLightSearch,
    startLightSearch,
    writeLightName,
    writePowerOn,
    type LightSearch,
} from './v1/lights'
import {
    createResource,
    deleteResource,
    readResource,
    readResourceLists,
    updateResource,
    type AccessoryLists,
    type ResourceLists,
} from './v1/resources'
import {
    readSceneChanges,
    readScenes,
    sceneSizeOf,
    writeSceneChanges,
    writeSceneName,
} from './v1/scenes'
import { createV2Client } from './v2/client'
import { patchRequestOf } from './v2/commands'
import { openEventStream, type EventStream } from './v2/eventStream'
import { ping, readV2Lights } from './v2/resources'

export type { ResourceLists }

/**
 * The operations that the store can run on the paired bridge. Paths and wire shapes stay
 * behind this interface. Light ids are the app's own, unless they are named
 * `bridgeLightId`.
 */
export interface BridgeApi extends AccessoryApi {
    send: (command: AnyCommand) => Promise<void>
    /** How many commands have left the phone, answered or not. */
    sentCount: () => number
    /** Makes the next request choose again between the local and the remote route. */
    forgetRoute: () => void

    readLights: () => Promise<LightReading[]>
    /** False only where the bridge says that there is no such light. */
    hasLight: (id: string) => Promise<boolean>
    renameLight: (id: string, name: string) => Promise<void>
    setPowerOn: (id: string, mode: PowerOnMode) => Promise<void>
    blinkLight: (id: string) => Promise<void>
    deleteLight: (id: string) => Promise<void>
    startLightSearch: (serials: string[]) => Promise<void>
    readLightSearch: () => Promise<LightSearch>

    readGroups: () => Promise<GroupReading[]>
    readGroupMembers: (bridgeGroupId: string) => Promise<string[]>
    /** Resolves to the bridge's id for the new group. */
    createGroup: (draft: GroupDraft) => Promise<string>
    updateGroup: (
        bridgeGroupId: string,
        change: Partial<GroupDraft>,
    ) => Promise<void>
    deleteGroup: (bridgeGroupId: string) => Promise<void>
    /** How many more groups the bridge can hold, besides those that it lists. */
    readFreeGroupSlots: (listedCount: number) => Promise<number>

    readResourceLists: () => Promise<ResourceLists & AccessoryLists>
    /** Null if the bridge says that the resource does not exist. */
    readResource: (ref: ResourceRef) => Promise<BridgeResource | null>
    readScenes: () => Promise<Scene[]>
    renameScene: (sceneId: string, name: string) => Promise<void>
    readSceneChanges: (sceneId: string) => Promise<LightChanges>
    writeSceneChanges: (sceneId: string, changes: LightChanges) => Promise<void>
    /** Creates an untagged scene that every app lists under the group. Resolves to its id. */
    createGroupScene: (bridgeGroupId: string, name: string) => Promise<string>
    /** Resolves to the new resource, as read back from the bridge. */
    createResource: (desired: DesiredResource) => Promise<BridgeResource>
    /** Fails as "missing" if the resource has changed since it was read. */
    updateResource: (
        held: BridgeResource,
        desired: DesiredResource,
    ) => Promise<BridgeResource>
    /** Does nothing if the bridge has since given the id to another resource. */
    deleteResource: (held: BridgeResource) => Promise<void>
    /** Does now what a schedule or a rule would do. */
    perform: (action: BridgeAction) => Promise<void>

    readConfig: () => Promise<BridgeConfig>
    setTimeZone: (name: string) => Promise<void>
    setSunLocation: (daylight: Daylight, position: Position) => Promise<void>

    readFirmware: () => Promise<Firmware>
    checkForUpdates: () => Promise<void>
    installUpdates: () => Promise<void>

    /** These three need API v2, and so pinned HTTPS. The stream takes the route of the last request. */
    openEventStream: (signal: AbortSignal) => Promise<EventStream>
    readV2Lights: () => Promise<V2Resource[]>
    ping: () => Promise<void>

    /** The commands as requests that the iOS widget can send without the app. */
    planForWidget: (commands: Command[]) => WidgetPlan
    planToggleForWidget: (bridgeGroupId: string) => WidgetPlan
}

export interface BridgeContext extends ConnectionContext {
    lightIds: () => LightIdMap
}

export function createBridgeApi(
    services: Services,
    context: BridgeContext,
): BridgeApi {
    const { clock } = services
    const connection = createConnection(services, context)
    let sentCount = 0
    const enqueue = createQueue(clock, connection, (command) => {
        sentCount += 1
        return command.kind === 'patch'
            ? patchRequestOf(command, v2.known)
            : requestOf(command, context.lightIds())
    })
    const call = (request: BridgeRequest): Promise<unknown> =>
        enqueue({ kind: 'call', request, sceneSize: sceneSizeOf(request) })
    const v2 = createV2Client({ call, stream: connection.stream, clock })
    const v1 = createV1Client({
        call,
        credential: connection.credential,
        identity: context.bridge,
        lightIds: context.lightIds,
        clock,
    })
    const v1ForLists = withCapabilitiesCache(v1)

    return {
        async send(command) {
            await enqueue(command)
        },
        sentCount: () => sentCount,
        forgetRoute: connection.forget,

        ...createAccessoryApi(v1, v2, context.bridge),

        readLights: () => readLights(v1),
        hasLight: (id) => hasLight(v1, id),
        renameLight: (id, name) => writeLightName(v1, id, name),
        setPowerOn: (id, mode) => writePowerOn(v1, id, mode),
        blinkLight: (id) => blinkLight(v1, id),
        deleteLight: (id) => deleteLight(v1, id),
        startLightSearch: (serials) => startLightSearch(v1, serials),
        readLightSearch: () => readLightSearch(v1),

        readGroups: () => readGroups(v1),
        readGroupMembers: (id) => readGroupMembers(v1, id),
        createGroup: (draft) => createGroup(v1, draft),
        updateGroup: (id, change) => updateGroup(v1, id, change),
        deleteGroup: (id) => deleteGroup(v1, id),
        readFreeGroupSlots: (count) => readFreeGroupSlots(v1, count),

        readResourceLists: () => readResourceLists(v1ForLists),
        readResource: (ref) => readResource(v1, ref),
        readScenes: () => readScenes(v1),
        renameScene: (id, name) => writeSceneName(v1, id, name),
        readSceneChanges: (id) => readSceneChanges(v1, id),
        writeSceneChanges: (id, changes) => writeSceneChanges(v1, id, changes),
        createGroupScene: (id, name) => createGroupScene(v1, id, name),
        createResource: (desired) => createResource(v1, desired),
        updateResource: (held, desired) => updateResource(v1, held, desired),
        deleteResource: (held) => deleteResource(v1, held),
        perform: (action) => performAction(v1, action),

        readConfig: () => readConfig(v1, clock),
        setTimeZone: (name) => writeTimeZone(v1, name),
        setSunLocation: (daylight, position) =>
            writeSunLocation(v1, daylight, position),

        readFirmware: () => readFirmware(v1),
        checkForUpdates: () => checkForUpdates(v1),
        installUpdates: () => installUpdates(v1),

        openEventStream: (signal) => openEventStream(v2, signal),
        readV2Lights: () => readV2Lights(v2),
        ping: () => ping(v2),

        planForWidget: (commands) => widgetPlanOf(commands, context.lightIds()),
        planToggleForWidget: widgetTogglePlanOf,
    }
}
