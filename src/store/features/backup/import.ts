import { BackupError } from '../../../domain/backup/backupError'
import { fromFile } from '../../../domain/backup/fromFile'
import { MAX_BACKUP_BYTES, parseBackup } from '../../../domain/backup/parse'
import type { Preview } from '../../../domain/snapshot/preview'
import { parseInstant } from '../../../domain/time/time'
import { requireBridge } from '../../core/connection/selectors'
import { assertFits } from '../../core/userData/saveEdit'
import type { AppThunk } from '../../types'
import { readPreview } from '../snapshot/preview'

/** What an import would bring in. Nothing has changed yet: `installSnapshot` does that. */
export interface ImportPreview extends Preview {
    fileName: string
    exportedAt: number
    danglingCount: number
}

/** Null if the owner picked no file. */
export function pickBackup(): AppThunk<Promise<ImportPreview | null>> {
    return async (dispatch, getState, { services }) => {
        const picked = await services.files.pick()
        if (picked === null) return null
        if (picked.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge')

        const file = parseBackup(await picked.text())
        const { snapshot, danglingCount } = fromFile(file)
        assertFits(snapshot.userData)

        return {
            ...(await dispatch(
                readPreview(requireBridge(getState()), snapshot),
            )),
            danglingCount,
            fileName: picked.name,
            exportedAt: parseInstant(file.exportedAt),
        }
    }
}
