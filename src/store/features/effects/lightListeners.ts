import { intersection } from 'es-toolkit'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { isOnline } from '../../../domain/connection/bridge'
import { pickLights } from '../../../domain/lights/light'
import { SECOND } from '../../../domain/time/time'
import { foregroundChanged } from '../../core/async/phoneEvents'
import { whenAny, whenChanged } from '../../core/async/predicates'
import { repeat } from '../../core/async/repeat'
import { homeRead } from '../../core/home/actions'
import { commandsIssued } from '../../core/home/pendingCommandsSlice'
import type { RootState, StartListening } from '../../types'
import { recordRestores } from './pendingRestores'
import { brightnessChosen } from './pendingRestoresSlice'
import {
    selectDimmedTo,
    selectDueRestoreCount,
    selectEffectSettings,
    selectIdleRestoreIds,
    selectLiveLightIds,
    selectRunningSession,
} from './selectors'
import { interruptEffect, retryRestore } from './session'
import { sessionDimmed } from './sessionSlice'

const RESTORE_RETRY_MS = 5 * SECOND

/** Makes an effect follow what others do to its lights, while it plays and afterwards. */
export function addLightChangeListeners(startListening: StartListening): void {
    followCommands(startListening)
    stopWhenSwitchedOff(startListening)
    restoreWhenPossible(startListening)
}

function followCommands(startListening: StartListening): void {
    startListening({
        actionCreator: commandsIssued,
        effect: ({ payload: commands }, api) => {
            const liveIds = selectLiveLightIds(api.getState())
            const intent = commands[0]?.intent
            if (intent?.kind !== 'dim') {
                const ids = commands.flatMap(({ expected }) =>
                    Object.keys(expected),
                )
                if (intersection(ids, liveIds).length > 0)
                    api.dispatch(interruptEffect(null))
                return
            }

            const lightIds = intersection(intent.lightIds, liveIds)
            if (lightIds.length > 0)
                api.dispatch(sessionDimmed({ lightIds, bri: intent.bri }))
            const idleIds = intersection(
                intent.lightIds,
                selectIdleRestoreIds(api.getState()),
            )
            if (idleIds.length > 0) api.dispatch(brightnessChosen(idleIds))
        },
    })
}

// A frame finds this out too, but Music sends none in silence, and a light without power accepts them.
function stopWhenSwitchedOff(startListening: StartListening): void {
    startListening({
        actionCreator: homeRead,
        effect: ({ payload }, api) => {
            const before = api.getOriginalState().cache.lights
            const lights = pickLights(
                payload.lights,
                selectLiveLightIds(api.getState()),
            )
            const wasSwitchedOff = lights.some(
                ({ id, state }) => !state.on && before?.[id]?.state.on,
            )
            const hasLostPower =
                lights.length > 0 && lights.every(({ reachable }) => !reachable)
            if (wasSwitchedOff || hasLostPower)
                api.dispatch(interruptEffect(null))
        },
    })
}

function restoreWhenPossible(startListening: StartListening): void {
    const selectRestorableCount = (state: RootState): number =>
        isOnline(state.status) &&
        state.effectSession.current?.phase !== 'stopped'
            ? selectDueRestoreCount(state)
            : 0

    startListening({
        predicate: whenChanged(selectEffectSettings, selectDimmedTo),
        effect: (_action, api) => {
            if (selectRunningSession(api.getState()))
                api.dispatch(recordRestores())
        },
    })
    startListening({
        predicate: whenAny(
            foregroundChanged.match,
            whenChanged(selectRestorableCount),
        ),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (selectRestorableCount(api.getState()) === 0) return

            if (api.extra.services.lifecycle.isInForeground())
                await repeat(api, retryRestore(), () => RESTORE_RETRY_MS)
            else await api.dispatch(retryRestore()).catch(ignoreAppErrors)
        },
    })
}
