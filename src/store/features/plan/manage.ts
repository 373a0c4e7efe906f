import { pick } from 'es-toolkit'
import type { ClashFix } from '../../../domain/plan/clashFixes'
import type { PlanEntry } from '../../../domain/plan/planEntry'
import { exceptionOn } from '../../../domain/schedules/firing'
import type { AppThunk } from '../../types'
import { restoreAwayEvening, skipAwayEvening } from '../away/manage'
import { moveFiring, skipFiring, undoException } from '../schedules/exceptions'
import { saveSchedule, switchSchedule } from '../schedules/manage'

/** Leaves out one firing. A timer or an event has no other, and is switched off. */
export function skipEntry({ source, date }: PlanEntry): AppThunk {
    if (source.kind !== 'schedule') return skipAwayEvening(date)
    return source.schedule.kind === 'alarm'
        ? skipFiring(source.id, date)
        : switchSchedule(source.schedule, false)
}

/** A firing that had been moved before it was skipped gets that time back. */
export function undoSkip({ source, date }: PlanEntry): AppThunk {
    if (source.kind !== 'schedule') return restoreAwayEvening(date)
    const { schedule } = source
    if (schedule.kind !== 'alarm') return saveSchedule(schedule)

    const exception = exceptionOn(date, schedule)
    return exception?.movedTo
        ? moveFiring(schedule.id, exception)
        : undoException(schedule.id, date)
}

export function applyFix(fix: ClashFix): AppThunk {
    if (fix.kind === 'skip') return skipEntry(fix.entry)
    return fix.kind === 'move'
        ? moveFiring(fix.id, pick(fix, ['date', 'movedTo']))
        : saveSchedule(fix.schedule)
}
