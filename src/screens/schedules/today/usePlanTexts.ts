import { useTranslation } from 'react-i18next'
import { describeTarget } from '../../../components/light/describe'
import { useAppSelector } from '../../../context/RuntimeProvider'
import type { TimeSpan } from '../../../domain/plan/lanes'
import {
    onlyEndsFrom,
    powerOf,
    type PlanEntry,
    type PlanSource,
} from '../../../domain/plan/planEntry'
import { MINUTE } from '../../../domain/time/time'
import { wallTimeAt } from '../../../domain/time/wallTime'
import { useFormats } from '../../../hooks/useFormats'
import { useScheduleName } from '../../../hooks/useScheduleName'
import { selectZone } from '../../../store/core/bridgeResources/calendar'
import { selectLayout } from '../../../store/core/home/selectors'

interface PlanTexts {
    /** "07:00", or "about 23:00" for a time that the bridge varies. */
    time: (instant: number, randomMs?: number) => string
    name: (source: PlanSource) => string
    /** "Bedroom brightens from 06:30 to 07:00" */
    sentence: (entry: PlanEntry, day: TimeSpan) => string
    /** "Made in the official app". Undefined for the owner's own. */
    maker: (source: PlanSource) => string | undefined
}

const ROUGH_STEP_MS = 5 * MINUTE

export function usePlanTexts(): PlanTexts {
    const { t } = useTranslation()
    const formats = useFormats()
    const nameOf = useScheduleName()
    const zone = useAppSelector(selectZone)
    const layout = useAppSelector(selectLayout)
    const exact = (instant: number): string =>
        formats.time(wallTimeAt(instant, zone).time)

    function time(instant: number, randomMs = 0): string {
        return randomMs > 0
            ? t('plan.about', {
                  time: exact(
                      Math.round(instant / ROUGH_STEP_MS) * ROUGH_STEP_MS,
                  ),
              })
            : exact(instant)
    }

    function name(source: PlanSource): string {
        if (source.kind === 'schedule') return nameOf(source.schedule)
        if (source.kind === 'away') return t('away.title')
        return (
            source.name ??
            t(
                source.kind === 'otherPhone'
                    ? 'schedules.foreign.otherPhone'
                    : 'officialAutomations.unnamed',
            )
        )
    }

    function sentence(entry: PlanEntry, day: TimeSpan): string {
        const { target, startsAt, fadeEndsAt, endsAt, randomMs } = entry
        const from = time(startsAt, randomMs)
        if (target === null) return t('plan.entry.unknown', { from })

        return t(`plan.entry.${sentenceKind(entry, day)}`, {
            names: describeTarget(target, layout, t),
            // "All lights" is a plural.
            count:
                target === 'all'
                    ? 2
                    : target.groupIds.length + target.lightIds.length,
            from,
            to: time(fadeEndsAt, randomMs),
            end: time(endsAt ?? startsAt, randomMs),
        })
    }

    return {
        time,
        name,
        sentence,
        maker: ({ kind }) =>
            kind === 'schedule' || kind === 'away'
                ? undefined
                : t(`plan.by.${kind}`),
    }
}

type SentenceKind =
    'change' | 'off' | 'fadeOut' | `${'on' | 'fadeIn'}${'' | 'ThenOff'}`

function sentenceKind(entry: PlanEntry, day: TimeSpan): SentenceKind {
    const effect = powerOf(entry)
    const fades = entry.fadeEndsAt > entry.startsAt
    if (effect === 'unknown') return 'change'
    if (effect === 'off') return fades ? 'fadeOut' : 'off'
    if (onlyEndsFrom(entry, day.from)) return 'off'

    const start = fades ? 'fadeIn' : 'on'
    return entry.endsAt === null ? start : `${start}ThenOff`
}
