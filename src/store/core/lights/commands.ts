import { nanoid } from '@reduxjs/toolkit'
import type { Command } from '../../../bridge/commands/command'
import { planAdjust, planSwitch } from '../../../bridge/commands/plans'
import type { LightChange } from '../../../domain/lights/light'
import type { Target } from '../../../domain/lights/target'
import { selectHome } from '../home/selectors'
import type { AppThunk } from '../../types'
import { lightSetOf } from './lightSet'
import { commandSettled, commandsIssued } from '../home/pendingSlice'

/** Sends commands with an optimistic update, which is rolled back for each one that fails. */
export function sendCommands(
    commands: Command[],
    expiresAt?: number,
): AppThunk {
    return async (dispatch, _getState, { bridge, dragThrottle }) => {
        dragThrottle.flush()
        const issued = commands.map((command) => ({
            ...command,
            expiresAt,
            commandId: nanoid(),
        }))
        dispatch(commandsIssued(issued))

        const results = await Promise.allSettled(
            issued.map(async (command) => {
                let succeeded = false
                try {
                    await bridge.send(command)
                    succeeded = true
                } finally {
                    dispatch(commandSettled({ ...command, succeeded }))
                }
            }),
        )
        const failure = results.find((result) => result.status === 'rejected')
        if (failure) throw failure.reason
    }
}

export function switchLights(
    target: Target,
    on: boolean,
    expiresAt?: number,
): AppThunk {
    return (dispatch, getState) =>
        dispatch(
            sendCommands(
                planSwitch(lightSetOf(target, selectHome(getState())), on),
                expiresAt,
            ),
        )
}

/** Sets brightness or colour. It may be called for each step of a drag. */
export function adjustLights(target: Target, change: LightChange): AppThunk {
    return (dispatch, getState, { dragThrottle }) =>
        dragThrottle.run(JSON.stringify([target, Object.keys(change)]), () =>
            dispatch(
                sendCommands(
                    planAdjust(
                        lightSetOf(target, selectHome(getState())),
                        change,
                    ),
                ),
            ),
        )
}
