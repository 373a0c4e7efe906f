import type { LightChange } from '../lights/light'

/** A request that a schedule or a rule makes to one light or to a group. */
export interface LightRequest {
    lightId: string | null
    bridgeGroupId: string | null
    /** The scene that it recalls on the group. */
    sceneId: string | null
    change: LightChange
}

/** A time at which a rule that changes lights has fired, as its `lasttriggered` told. */
export interface RuleRun {
    ruleId: string
    name: string
    tag: string | null
    /** The switch or motion sensor that the rule listens to. */
    sensorName: string | null
    /** On the bridge's clock. */
    at: number
    requests: LightRequest[]
}
