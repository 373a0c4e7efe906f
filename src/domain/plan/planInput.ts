import type { Away } from '../away/away'
import type { Layout } from '../lights/home'
import type { LightStates } from '../lights/light'
import type { Calendar } from '../schedules/firing'
import type { Schedule } from '../schedules/schedule'
import type { Variant } from '../schedules/variants'
import type { RuleRun } from '../sync/lightRequest'
import type { Automation } from '../sync/resource'
import type { OfficialAutomation } from '../v2/officialAutomation'

/** One of the owner's schedules, as the bridge holds it. */
export interface HeldSchedule {
    schedule: Schedule
    variant: Variant
    /** When a timer or an event fires. */
    dueAt: number
    /** Since when the bridge has held its present times. */
    since: number
}

/** All that the plan is made from. Its instants are on the bridge's clock. */
export interface PlanInput {
    now: number
    calendar: Calendar
    layout: Layout
    schedules: HeldSchedule[]
    away: { away: Away; since: number } | null
    foreign: Automation[]
    official: OfficialAutomation[]
    /** By scene id. The states are missing until the scene has been read. */
    scenes: Record<string, { lightIds: string[]; states?: LightStates }>
    ruleRuns: RuleRun[]
}
