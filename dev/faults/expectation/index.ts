import { expectAway } from './away'
import type { Expectation } from './expectation'
import { expectSchedules } from './schedules'

/** Each feature that changes lights with the app closed adds its part here. */
const PARTS: Expectation[] = [expectSchedules, expectAway]

export const expectDeliveries: Expectation = (setup, days) =>
    PARTS.flatMap((part) => part(setup, days)).filter(
        ({ lightId }) => setup.lights[lightId]?.state.reachable,
    )
