import { hasEndRule, needsDarknessRule } from './end'
import type { PlanContext } from './parts'
import type { Schedule } from './schedule'

/** With eight rules each, so many fades of four lights fit into half of a bridge's 250. Twenty can have six. */
const MANY_FADES = 15

/** The rules besides the main one and one for each light, the most important first. */
const EXTRA_RULES = ['end', 'darkness', 'sunrise'] as const
type ExtraRule = (typeof EXTRA_RULES)[number]

export function mustSaveRules(schedules: Schedule[]): boolean {
    const fades = schedules.filter(
        ({ kind, enabled, fadeMin = 0 }) =>
            kind === 'alarm' && enabled && fadeMin > 0,
    )
    return fades.length > MANY_FADES
}

/** Where rules must be saved, a schedule gets only the first extra rule that it has a use for. */
export function getsRule(
    rule: ExtraRule,
    schedule: Schedule,
    { savesRules }: PlanContext,
): boolean {
    const { isSunrise = false, fadeMin = 0 } = schedule
    const isWanted: Record<ExtraRule, boolean> = {
        end: hasEndRule(schedule),
        darkness: needsDarknessRule(schedule),
        sunrise: isSunrise && fadeMin > 0,
    }
    return savesRules
        ? EXTRA_RULES.find((each) => isWanted[each]) === rule
        : isWanted[rule]
}
