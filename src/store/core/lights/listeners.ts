import { isEmptyObject, omit } from 'es-toolkit'
import { planEach } from '../../../bridge/commands/plans'
import { ignoreAppErrors } from '../../../domain/common/appError'
import type { LightChanges } from '../../../domain/lights/light'
import { changesWhere } from '../../../domain/lights/lightChange'
import type { ListenerApi, StartListening } from '../../types'
import { waitForState } from '../async/predicates'
import { sleep } from '../async/repeat'
import { selectBridge, selectIsReadOnly } from '../connection/selectors'
import {
    commandsIssued,
    type IssuedCommand,
} from '../home/pendingCommandsSlice'
import {
    selectAreCommandsSettled,
    selectHasCommandSince,
    selectIsStreamOpen,
} from '../home/selectors'
import { v2LightsRead } from '../v2/v2Slice'
import { sendCommands } from './commands'
import { selectRunningLightEffect } from './lightEffects'

const STREAM_OPENING_MS = 3000

/**
 * Without the event stream, the app does not know which lights run their own effect. That
 * is so for the widget, the geofence and the first moment in front. Their commands do not
 * wait to find out. Instead, those that an effect has hidden are sent again.
 */
export function addLightEffectListeners(startListening: StartListening): void {
    startListening({
        actionCreator: commandsIssued,
        effect: async ({ payload: commands }, api) => {
            const state = api.getState()
            if (selectIsStreamOpen(state) || !selectBridge(state)?.pin) return

            const changes = changesThatEffectsHide(commands)
            if (isEmptyObject(changes)) return
            await api.extra.services.lifecycle
                .finishInBackground(() =>
                    resendIfHidden(api, changes, commands[0]?.expiresAt),
                )
                .catch(ignoreAppErrors)
        },
    })
}

function changesThatEffectsHide(commands: IssuedCommand[]): LightChanges {
    const changes = commands
        .filter(({ intent }) => !intent)
        .flatMap(({ expected }) => Object.entries(expected))
    const patchedIds = commands
        .filter(({ patch }) => patch)
        .flatMap(({ expected }) => Object.keys(expected))
    return omit(Object.fromEntries(changes), patchedIds)
}

async function resendIfHidden(
    api: ListenerApi,
    changes: LightChanges,
    expiresAt?: number,
): Promise<void> {
    const {
        dispatch,
        extra: { bridge, services },
    } = api
    const before = api.getState()
    const isLatest = (id: string): boolean =>
        !selectHasCommandSince(api.getState(), before, id)

    await dispatch(waitForState(selectAreCommandsSettled))
    if (
        selectIsReadOnly(api.getState()) ||
        !Object.keys(changes).some(isLatest)
    )
        return

    if (!services.lifecycle.isInForeground())
        dispatch(v2LightsRead(await bridge.readV2Lights()))
    else if (!selectIsStreamOpen(api.getState()))
        await Promise.race([
            api.condition((_action, state) => selectIsStreamOpen(state)),
            sleep(api, STREAM_OPENING_MS),
        ])

    const hidden = changesWhere(
        changes,
        (_change, id) =>
            isLatest(id) &&
            selectRunningLightEffect(api.getState(), id) !== null,
    )
    if (!isEmptyObject(hidden))
        await dispatch(sendCommands(planEach(hidden), expiresAt))
}
