import { isOnline } from '../../domain/bridge'
import { MINUTE } from '../../domain/time'
import { selectIsPaired, selectStatus } from '../connection/selectors'
import { selectShow } from '../effects/selectors'
import { createRepeater } from '../repeater'
import type { Watcher } from '../watcher'
import { noteFailureOfAll } from './notes'
import { selectFavouredPresetIds, selectScheduleNeeds } from './selectors'
import { syncBridge } from './sync'

export const RECHECK_MS = MINUTE

/** While the app is in front, syncs after each edit, on reconnecting, and once a minute. */
export const watchPlacements: Watcher = ({
    dispatch,
    getState,
    onChange,
    services,
}) => {
    const { lifecycle } = services
    const syncing = createRepeater(services, RECHECK_MS, () =>
        dispatch(syncBridge()),
    )

    function syncNow(): void {
        if (lifecycle.isInForeground() && selectIsPaired(getState()))
            syncing.restart()
        else syncing.stop()
    }

    return [
        syncing.stop,
        lifecycle.onForegroundChange(syncNow),
        onChange(selectIsPaired, syncNow),
        // These also change with each preset, lamp and group.
        onChange(selectScheduleNeeds, syncNow),
        onChange(selectFavouredPresetIds, syncNow),
        onChange(selectShow, (show) => {
            if (show === null) syncNow()
        }),
        onChange(selectStatus, (status, before) => {
            if (status === 'revoked') dispatch(noteFailureOfAll('notPaired'))

            const isPairedAnew = status === 'connecting'
            const isBack =
                isOnline(status) && !isOnline(before) && before !== 'connecting'
            if (isPairedAnew || isBack) syncNow()
        }),
    ]
}
