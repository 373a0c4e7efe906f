import { isEmptyObject, isEqual, omit } from 'es-toolkit'
import type { Layout } from '../lights/home'
import type { LightChanges } from '../lights/light'
import type { DesiredResource } from '../sync/resource'
import { endOf, requiredDaylight } from './end'
import { fadeOf, fallingIds, straightSunriseOf, type Fade } from './fade'
import { gateOf } from './gate'
import type { PlanContext } from './parts'
import { hasPlainEnd, plainResources } from './plainResources'
import { getsRule } from './ruleBudget'
import { ruleResources } from './ruleResources'
import { hasDates, type Schedule } from './schedule'
import { FADE_LEAD_SEC, leadSec } from './timings'
import { singleTimings } from './trigger'

/** A cautious figure for commands that carry power, brightness and colour. */
const LIGHTS_PER_SEC = 5

/** What a variant of a schedule cannot do. */
const LIMITATIONS = [
    'exceptions',
    'end',
    'darkness',
    'fade',
    'sunrise',
    'amber',
    'litLights',
    'stop',
] as const
export type Limitation = (typeof LIMITATIONS)[number]

/** One way to put a schedule on the bridge. */
export interface Variant {
    /** The schedule without what this variant leaves out. */
    schedule: Schedule
    fade: Fade
    resources: DesiredResource[]
    limitations: Limitation[]
}

export interface VariantContext extends PlanContext {
    changes: LightChanges
    lights: Layout['lights']
    canUseRules: boolean
    knowsDaylight: boolean
}

/** Best first. Each reaches the look on time, and each later one asks less of the bridge. */
export function variantsOf(
    wanted: Schedule,
    context: VariantContext,
): Variant[] {
    const schedule = context.knowsDaylight ? wanted : withoutDaylight(wanted)
    return draftsOf(schedule, context).map((draft) => {
        const lacks = {
            ...leftOut(wanted, draft.schedule, context),
            ...draft.lacks,
        }
        return {
            ...omit(draft, ['lacks']),
            limitations: LIMITATIONS.filter((each) => lacks[each]),
        }
    })
}

type Lacks = Partial<Record<Limitation, boolean>>
type Draft = Omit<Variant, 'limitations'> & { lacks: Lacks }

function draftsOf(schedule: Schedule, context: VariantContext): Draft[] {
    // Without rules, each date would take a schedule for each of its steps.
    if (hasDates(schedule)) return ruleVariants(schedule, context)

    const withRules =
        context.canUseRules && needsRules(schedule, context)
            ? ruleVariants(schedule, context)
            : []
    return [...withRules, plainVariant(schedule, context)]
}

function needsRules(schedule: Schedule, context: PlanContext): boolean {
    return (
        Boolean(schedule.fadeMin) ||
        endOf(schedule) !== undefined ||
        needsDaylight(schedule) ||
        hasExceptions(schedule, context)
    )
}

function ruleVariants(schedule: Schedule, context: VariantContext): Draft[] {
    const { changes, lights } = context
    const { fadeMin = 0, isSunrise } = schedule
    // The fade begins once each light has had time to reach its minimum.
    const startSec = Math.max(
        FADE_LEAD_SEC,
        Math.ceil(Object.keys(changes).length / LIGHTS_PER_SEC),
    )
    const lengthSec =
        fadeMin > 0 ? fadeMin * 60 + leadSec(schedule) - startSec : 0
    const skipsAmber =
        isSunrise && fadeMin > 0 && !getsRule('sunrise', schedule, context)
    const fade = skipsAmber
        ? straightSunriseOf(changes, lights, lengthSec)
        : fadeOf(changes, lights, lengthSec, isSunrise)
    // A timer or an event keeps its plain schedule, which also proves that it fired.
    const atItsTime =
        schedule.kind === 'alarm'
            ? []
            : plainVariant(schedule, context).resources

    return (isEmptyObject(fade.start) ? [true] : [true, false]).map(
        (checksLights) => ({
            schedule,
            fade,
            resources: [
                ...atItsTime,
                ...ruleResources(schedule, fade, context, { checksLights }),
            ],
            lacks: { amber: skipsAmber, litLights: !checksLights },
        }),
    )
}

function plainVariant(full: Schedule, context: VariantContext): Draft {
    const schedule = withoutRules(full)
    const fade = fadeOf(
        context.changes,
        context.lights,
        (schedule.fadeMin ?? 0) * 60,
    )
    return {
        schedule,
        fade,
        resources: plainResources(schedule, fade, context),
        lacks: {
            litLights: !isEmptyObject(fade.start),
            stop: fallingIds(fade).length > 0,
        },
    }
}

function withoutDaylight(schedule: Schedule): Schedule {
    if (schedule.kind !== 'alarm') return schedule
    const { end } = schedule
    const followsSun = end?.kind === 'dusk' || end?.kind === 'dawn'
    return {
        ...schedule,
        onlyWhenDark: false,
        end: followsSun ? undefined : end,
    }
}

function withoutRules(schedule: Schedule): Schedule {
    if (schedule.kind !== 'alarm') return { ...schedule, fadeMin: 0 }
    return {
        ...omit(schedule, [
            'isSunrise',
            'onlyWhenDark',
            'exceptions',
            'pauses',
        ]),
        end: hasPlainEnd(schedule) ? schedule.end : undefined,
    }
}

function leftOut(
    wanted: Schedule,
    kept: Schedule,
    context: PlanContext,
): Lacks {
    const isDropped = (read: (schedule: Schedule) => unknown): boolean =>
        wanted !== kept && !isEqual(read(wanted), read(kept))
    return {
        exceptions: isDropped((schedule) => hasExceptions(schedule, context)),
        end: isDropped(endOf),
        darkness: isDropped(needsDaylight),
        fade: isDropped(({ fadeMin = 0 }) => fadeMin),
        sunrise:
            Boolean(kept.fadeMin) &&
            isDropped(({ isSunrise = false }) => isSunrise),
    }
}

function needsDaylight(schedule: Schedule): boolean {
    return requiredDaylight(schedule).length > 0
}

function hasExceptions(schedule: Schedule, context: PlanContext): boolean {
    return (
        schedule.kind === 'alarm' &&
        gateOf(schedule, context).resources.length +
            singleTimings(schedule, context).length >
            0
    )
}
