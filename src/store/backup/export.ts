import type { Belongings } from '../../domain/backup/belongings'
import { toFile } from '../../domain/backup/toFile'
import { wallTimeAt } from '../../domain/homeTime'
import { homeNow } from '../home/calendar'
import { selectScheduleViews } from '../schedules/selectors'
import type { AppThunk, RootState } from '../types'

export function selectBelongings(state: RootState, now: number): Belongings {
    const { luggage, library, bridge, knownLights, groups } = state.saved
    if (luggage) return luggage

    const done = selectScheduleViews(state, now).filter(
        ({ status }) => status.kind === 'done',
    )
    return {
        library,
        groups,
        bridgeId: bridge?.id ?? null,
        lights: Object.values(knownLights),
        doneIds: done.map(({ schedule }) => schedule.id),
        remoteAddress: bridge?.remote?.address ?? null,
    }
}

export function exportBackup(): AppThunk {
    return (_dispatch, getState, { services: { files, clock } }) => {
        const file = toFile(
            selectBelongings(getState(), homeNow(getState(), clock)),
            clock.now(),
        )
        const { date } = wallTimeAt(clock.now(), getState().phone.zone)
        // Not indented: a full library would then be over the size that an import accepts.
        return files.share(`evenglow-${date}.json`, JSON.stringify(file))
    }
}
