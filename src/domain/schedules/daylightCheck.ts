import type { Condition, DesiredResource } from '../sync/resource'
import { tagFor, TRIGGER_PART } from '../sync/tag'
import { requiredDaylight } from './end'
import { numbered, PARTS, setStatus, whenSet, type PlanContext } from './parts'
import { getsRule } from './ruleBudget'
import type { Schedule } from './schedule'
import { isDaylight } from './sunRule'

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
    const callOff: DesiredResource = {
        type: 'rule',
        tag: numbered(tagFor(schedule.id, PARTS.darkness)),
        conditions: [...whenSet(trigger, 0), isDaylight(true, daylightId)],
        actions: [setStatus(trigger, 0)],
    }
    return { resources: [callOff], startConditions, mainConditions: [] }
}
