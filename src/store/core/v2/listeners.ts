import { hasVisibleChange } from '../../../domain/lights/readings'
import type { ListenerApi, StartListening } from '../../types'
import { foregroundChanged } from '../async/phoneEvents'
import { whenAny, whenChanged } from '../async/predicates'
import { sleep } from '../async/repeat'
import { selectStatus } from '../connection/selectors'
import { isPolling, whenRoutesChanged } from '../home/listeners'
import { commandsSettled } from '../home/pendingCommandsSlice'
import { selectConfirmedLights, selectIsStreamOpen } from '../home/selectors'
import { streamLost } from '../home/streamSlice'
import { keepStreamOpen } from './followStream'
import { patchExpired } from './v2Slice'

/** A working stream tells of a change within this time. */
const EVENT_DUE_MS = 3000

export function addStreamListeners(startListening: StartListening): void {
    // A new status can mean a new route, and a stream on the old one ends without a word.
    startListening({
        predicate: whenAny(
            foregroundChanged.match,
            whenRoutesChanged,
            whenChanged(selectStatus),
        ),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (isPolling(api)) await keepStreamOpen(api)
        },
    })

    // This finds a dead stream after the safety read, and after the owner's next tap.
    startListening({
        predicate: whenChanged(selectConfirmedLights),
        effect: async (_action, api) => {
            const before = selectConfirmedLights(api.getOriginalState())
            if (hasVisibleChange(before, selectConfirmedLights(api.getState())))
                await expectEvent(api)
        },
    })

    startListening({
        actionCreator: commandsSettled,
        effect: async ({ payload }, api) => {
            const patched = payload.filter(
                ({ patch, succeeded }) => patch && succeeded,
            )
            if (patched.length === 0) return
            await Promise.all([expectEvent(api), sleep(api, EVENT_DUE_MS)])
            for (const { commandId } of patched)
                api.dispatch(patchExpired(commandId))
        },
    })
}

/** Something has just changed on the bridge. A stream that stays silent about it is dead. */
async function expectEvent(api: ListenerApi): Promise<void> {
    const since = api.extra.services.clock.now() - EVENT_DUE_MS
    const isSilent = (): boolean =>
        selectIsStreamOpen(api.getState()) &&
        (api.getState().stream.lastEventAt ?? -Infinity) < since

    if (!isSilent()) return
    await sleep(api, EVENT_DUE_MS)
    if (isSilent()) api.dispatch(streamLost())
}
