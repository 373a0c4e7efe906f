import { parseISO } from 'date-fns/parseISO'
import { BackupError } from '../../domain/backup/backupError'
import { fitToBridge, type Fitted } from '../../domain/backup/fitToBridge'
import { fromFile } from '../../domain/backup/fromFile'
import { MAX_BACKUP_BYTES, parseBackup } from '../../domain/backup/parse'
import { requireBridge } from '../connection/selectors'
import { refreshHome } from '../home/refresh'
import { selectLights } from '../home/selectors'
import { assertFits } from '../persistence/savedData'
import type { AppThunk } from '../types'

/** What an import would bring in. Nothing has changed yet: `installBelongings` does that. */
export interface ImportPreview extends Fitted {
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
        const { belongings, danglingCount } = fromFile(file)
        assertFits(belongings.library)

        // Against an old list of lamps, references would be dropped for good.
        await dispatch(refreshHome())
        const fitted = fitToBridge(
            belongings,
            requireBridge(getState()).id,
            selectLights(getState()),
        )
        return {
            ...fitted,
            danglingCount,
            fileName: picked.name,
            exportedAt: parseISO(file.exportedAt).getTime(),
        }
    }
}
