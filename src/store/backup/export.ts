import { toFile } from '../../domain/backup/toFile'
import { wallTimeAt } from '../../domain/homeTime'
import { homeNow } from '../home/calendar'
import type { AppThunk } from '../types'
import { selectBelongings } from './selectors'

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
