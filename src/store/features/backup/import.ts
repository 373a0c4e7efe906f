import { parseISO } from 'date-fns/parseISO'
import { BackupError } from '../../../domain/backup/backupError'
import { fromFile } from '../../../domain/backup/fromFile'
import { MAX_BACKUP_BYTES, parseBackup } from '../../../domain/backup/parse'
import { fitToBridge, type Fitted } from '../../../domain/snapshot/fitToBridge'
import { keepTimers } from '../../../domain/snapshot/merge'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
import { requireBridge } from '../../core/connection/selectors'
import { refreshHome } from '../../core/home/refresh'
import { selectLights } from '../../core/home/selectors'
import { assertFits } from '../../core/userData/saveEdit'
import type { AppThunk } from '../../types'
import { installSnapshot, type Combine } from '../snapshot/install'

/** What an import would bring in. Nothing has changed yet: `importSnapshot` does that. */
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
        const { snapshot, danglingCount } = fromFile(file)
        assertFits(snapshot.userData)

        // Against an old list of lights, references would be dropped for good.
        await dispatch(refreshHome())
        const fitted = fitToBridge(
            snapshot,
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

/** Replaces the user data with a snapshot that uses this bridge's light ids. */
export function importSnapshot(snapshot: Snapshot): AppThunk {
    const replace: Combine = (incoming, current) => ({
        ...incoming,
        userData: keepTimers(incoming.userData, current.userData),
    })
    return (dispatch, _getState, { mutexes }) =>
        mutexes.snapshot.run(() => dispatch(installSnapshot(snapshot, replace)))
}
