import { isAnyOf } from '@reduxjs/toolkit'
import { isOnline } from '../../domain/connection/bridge'
import { firingInstant } from '../../domain/sync/timing'
import { MINUTE } from '../../domain/time/time'
import { foregroundChanged } from '../core/async/phoneEvents'
import { whenAny, whenChanged } from '../core/async/predicates'
import { repeat } from '../core/async/repeat'
import { selectSkewMs, selectZone } from '../core/bridgeResources/calendar'
import { bridgePaired } from '../core/connection/bridgeSlice'
import { selectIsPaired, selectIsReadOnly } from '../core/connection/selectors'
import { statusChanged } from '../core/connection/statusSlice'
import type { RootState, StartListening, ThunkExtra } from '../types'
import { recordFailureOfAll } from './failures'
import { selectSyncRecords } from './selectors'
import { syncBridge } from './syncBridge'
import { deletionRequested, writeRequested } from './syncRecordsSlice'

export const RECHECK_MS = MINUTE
/** By then the bridge shows that a timer or an event has fired. */
const AFTER_FIRING_MS = 1500

export function addSyncListeners(
    startListening: StartListening,
    { itemKinds, services }: ThunkExtra,
): void {
    const whenItemsChanged = whenChanged(
        ...itemKinds.map((kind) => kind.selectItems),
    )

    // While the app is in front, it syncs after each edit, on reconnecting, and once a minute.
    startListening({
        predicate: whenAny(
            isAnyOf(
                foregroundChanged,
                bridgePaired,
                writeRequested,
                deletionRequested,
            ),
            whenChanged(selectIsPaired),
            // Working out every item would hold up the widget and the geofence.
            (action, state, before) =>
                services.lifecycle.isInForeground() &&
                !haveOnlyLightsChanged(state, before) &&
                whenItemsChanged(action, state, before),
            (_action, { status }, before) =>
                isOnline(status) && selectIsReadOnly(before),
        ),
        effect: async (_action, api) => {
            const { lifecycle, clock } = api.extra.services
            api.cancelActiveListeners()
            if (lifecycle.isInForeground() && selectIsPaired(api.getState()))
                await repeat(api, syncBridge(), () =>
                    selectPauseMs(api.getState(), clock.now()),
                )
        },
    })

    startListening({
        actionCreator: statusChanged,
        effect: ({ payload: status }, { dispatch }) => {
            if (status === 'revoked') dispatch(recordFailureOfAll('notPaired'))
        },
    })
}

// No item depends on the lights' states, and a drag or an event has no time to work them all out.
function haveOnlyLightsChanged(state: RootState, before: RootState): boolean {
    return (
        isSameExcept(state, before, ['pendingCommands', 'stream', 'cache']) &&
        isSameExcept(state.cache, before.cache, ['lights'])
    )
}

function isSameExcept<T extends object>(
    a: T,
    b: T,
    ignored: (keyof T)[],
): boolean {
    const keys = Object.keys(a) as (keyof T)[]
    return keys.every((key) => a[key] === b[key] || ignored.includes(key))
}

function selectPauseMs(state: RootState, phoneNow: number): number {
    const now = phoneNow + selectSkewMs(state)
    const untilFirings = Object.values(selectSyncRecords(state))
        .flatMap(({ oneOff }) => oneOff?.timing ?? [])
        .flatMap((timing) => firingInstant(timing, selectZone(state)) ?? [])
        .map((firesAt) => firesAt + AFTER_FIRING_MS - now)
    return Math.min(RECHECK_MS, ...untilFirings.filter((ms) => ms > 0))
}
