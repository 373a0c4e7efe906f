import { setStatus } from '../rules/actions'
import { isDaylight, whenSetTo } from '../rules/conditions'
import { ruleFor } from '../rules/resources'
import type { Condition, DesiredResource } from '../sync/resource'
import { numbered, tagFor, TRIGGER_PART } from '../sync/tag'
import { requiredDaylight } from './end'
import { PARTS, type PlanContext } from './parts'
import { getsRule } from './ruleBudget'
import type { Schedule } from './schedule'

/** What keeps an alarm from firing when it is too light, or too dark. */
interface DaylightCheck {
    resources: DesiredResource[]
    startConditions: Condition[]
    mainConditions: Condition[]
}

// The main rule fires some seconds after the start rules, and dawn can come in between.
// So it does not ask again: at the start, a rule of its own resets the trigger if it is light.
export function daylightCheckOf(
    schedule: Schedule,
    context: PlanContext,
): DaylightCheck {
    const { daylightId } = context
    const startConditions = requiredDaylight(schedule).map((value) =>
        isDaylight(value, daylightId),
    )
    if (!getsRule('darkness', schedule, context))
        return {
            resources: [],
            startConditions,
            mainConditions: startConditions,
        }

    const trigger = tagFor(schedule.id, TRIGGER_PART)
    const callOff = ruleFor(
        numbered(tagFor(schedule.id, PARTS.darkness)),
        [...whenSetTo(trigger, 1), isDaylight(true, daylightId)],
        [setStatus(trigger, 0)],
    )
    return { resources: [callOff], startConditions, mainConditions: [] }
}
