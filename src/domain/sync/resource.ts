import type { LightChange, LightChanges } from '../lights/light'
import type { Weekday } from '../time/time'
import type { LightRequest } from './lightRequest'
import { isSupportingPart } from './tag'
import type { Timing } from './timing'

// In a desired resource, `sceneId`, `sensorId` and `scheduleId` hold the tag of another
// resource of the same item, since its id is not known yet. A resource that is
// not the app's own, such as the Daylight sensor, is named by its id.

export type BridgeAction =
    | { kind: 'recallScene'; sceneId: string }
    /** Overwrites a scene with the present states of its lights. */
    | { kind: 'storeScene'; sceneId: string }
    | { kind: 'setStatus'; sensorId: string; status: number }
    | { kind: 'setLight'; lightId: string; change: LightChange }
    | { kind: 'stopFade'; lightId: string }
    | {
          kind: 'startTimer'
          scheduleId: string
          delaySec: number
          randomSec?: number
      }
    /** Starts a timer that fires again and again, until it is stopped. */
    | { kind: 'repeatTimer'; scheduleId: string; intervalSec: number }
    | { kind: 'stopTimer'; scheduleId: string }
    | { kind: 'switchGroup'; bridgeGroupId: string; on: boolean }
    /** Changes the brightness of the lights that are on. A step of 0 stops a change that is under way. */
    | {
          kind: 'dimGroup'
          bridgeGroupId: string
          step: number
          transitionMs: number
      }

export type Condition =
    | { kind: 'lightIsOn'; lightId: string; value: boolean }
    /** A group is on if any of its lights is. */
    | { kind: 'groupIsOn'; bridgeGroupId: string; value: boolean }
    | {
          kind: 'sensorAbove' | 'sensorBelow'
          sensorId: string
          attribute: string
          value: number
      }
    | {
          kind: 'sensorEquals'
          sensorId: string
          attribute: string
          value: boolean | number
      }
    /** True for a moment, `delaySec` after the attribute changed. */
    | {
          kind: 'sensorChanged'
          sensorId: string
          attribute: string
          delaySec: number
      }
    /** At most 23 hours. A window over midnight belongs to the day on which it starts. */
    | {
          kind: 'timeWindow'
          weekdays: Weekday[]
          fromSec: number
          toSec: number
      }

export interface DesiredScene {
    type: 'scene'
    tag: string
    changes: LightChanges
}

/** A CLIP sensor: a number that the bridge keeps for schedules and rules. */
export interface DesiredSensor {
    type: 'sensor'
    tag: string
    /** A sensor of another version is replaced. Up to 7 letters and digits. */
    version?: string
    /** The number that it starts with. It is 0 by default, and never compared. */
    status?: number
}

export interface DesiredSchedule {
    type: 'schedule'
    tag: string
    timing: Timing
    actions: [BridgeAction]
}

export interface DesiredRule {
    type: 'rule'
    tag: string
    conditions: Condition[]
    actions: BridgeAction[]
}

/** Something that the bridge must hold for one of the owner's items. */
export type DesiredResource =
    DesiredScene | DesiredSensor | DesiredSchedule | DesiredRule

export type ResourceType = DesiredResource['type']

export interface ResourceRef {
    type: ResourceType
    id: string
}

interface Listed {
    id: string
    name: string
    /** Set on what Evenglow wrote, on this phone or another. */
    tag: string | null
    /** A schedule or rule stops working when the credential that wrote it is revoked. */
    hasOurCredential: boolean
}

/** A scene as the bridge lists it, without the states of its lights. */
export interface Scene extends Listed {
    type: 'scene'
    bridgeGroupId: string | null
    lightIds: string[]
    /** When it was last edited: "2027-03-01T06:30:00" in UTC. */
    revision: string | null
    /** A schedule or rule recalls it, so it cannot be deleted. */
    isLocked: boolean
    /** The app that made it lets the bridge delete it when space runs out. */
    isRecyclable: boolean
}

export interface BridgeSensor extends Listed {
    type: 'sensor'
    version: string
    /** Any app can switch a sensor off, which freezes it. */
    enabled: boolean
}

interface ListedAutomation extends Listed {
    enabled: boolean
    /** An instant on the bridge's clock. */
    createdAt: number | null
    /** Null where it does something that this app does not know. */
    actions: BridgeAction[] | null
}

export interface BridgeSchedule extends ListedAutomation {
    type: 'schedule'
    /** Null for a pattern that this app does not know. */
    timing: Timing | null
    /** Set if its request goes straight to lights, whichever app wrote it. */
    lightRequest?: LightRequest
}

export interface BridgeRule extends ListedAutomation {
    type: 'rule'
    /** Null where it has a condition that this app does not know. */
    conditions: Condition[] | null
}

/** A resource that makes the bridge act by itself. */
export type Automation = BridgeSchedule | BridgeRule

/** Something that the bridge holds. */
export type BridgeResource = Scene | BridgeSensor | Automation

export function isAutomation<Resource extends { type: ResourceType }>(
    resource: Resource,
): resource is Extract<Resource, { type: Automation['type'] }> {
    return resource.type === 'schedule' || resource.type === 'rule'
}

/** Unique on a bridge at any one time. The bridge reuses ids. */
export function keyOf({ type, id }: ResourceRef): string {
    return `${type}/${id}`
}

/** Unlike the key, this tells a resource from an earlier one that had its id. */
export function identityOf(resource: BridgeResource): string {
    const createdAt = isAutomation(resource) ? resource.createdAt : null
    return `${keyOf(resource)}@${String(createdAt ?? '')}`
}

export function canFire(resource: BridgeResource): boolean {
    return (
        isAutomation(resource) &&
        resource.enabled &&
        !isSupportingPart(resource)
    )
}
