import { toFile } from '../../../domain/backup/toFile'
import { wallTimeAt } from '../../../domain/time/wallTime'
import type { AppThunk } from '../../types'
import { selectSnapshot } from '../snapshot/selectors'

export function exportBackup(): AppThunk {
    return (_dispatch, getState, { services: { files, clock } }) => {
        const file = toFile(selectSnapshot(getState()), clock.now())
        const { date } = wallTimeAt(clock.now(), getState().phone.zone)
        // Not indented, or the largest possible export would exceed the import's size limit.
        return files.share(`evenglow-${date}.json`, JSON.stringify(file))
    }
}
