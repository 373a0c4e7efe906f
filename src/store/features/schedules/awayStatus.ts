import { awayPhase, type AwayPhase } from '../../../domain/away/away'
import type { ErrorCode } from '../../../domain/common/appError'
import type { Schedule } from '../../../domain/schedules/schedule'
import { isConflict, needsAttention } from '../../../domain/sync/syncRecord'
import { selectZone } from '../../core/bridgeResources/calendar'
import { selectAway } from '../../core/userData/selectors'
import { selectSyncStatus } from '../../sync/selectors'
import type { RootState } from '../../types'
import { selectAwayItem } from '../away/selectors'
import { selectScheduleViews } from './selectors'

/** How Away stands, together with the alarms that it pauses. */
export type AwayStatus =
    | { kind: AwayPhase | 'saving' | 'conflict' }
    | { kind: 'failed' | 'notEnded'; errorCode: ErrorCode }
    | { kind: 'alarmsNotPaused'; alarms: Schedule[] }

export function selectAwayStatus(state: RootState, now: number): AwayStatus {
    const [away, item] = [selectAway(state), selectAwayItem(state)]
    if (!away || !item) return { kind: 'over' }

    const phase = awayPhase(away, selectZone(state), now)
    const status = selectSyncStatus(state, item)
    if (status.kind === 'failed' && !away.enabled)
        return { ...status, kind: 'notEnded' }
    if (phase === 'over') return { kind: phase }
    if (status.kind === 'failed') return status
    if (isConflict(status)) return { kind: 'conflict' }

    const views = selectScheduleViews(state, now).filter(
        ({ schedule }) =>
            schedule.enabled && away.pausedAlarmIds.includes(schedule.id),
    )
    if (
        status.kind === 'saving' ||
        views.some((view) => view.status.kind === 'saving')
    )
        return { kind: 'saving' }

    const alarms = views
        .filter(
            (view) =>
                needsAttention(view.status) ||
                view.limitations.includes('exceptions'),
        )
        .map(({ schedule }) => schedule)
    return alarms.length > 0
        ? { kind: 'alarmsNotPaused', alarms }
        : { kind: phase }
}
