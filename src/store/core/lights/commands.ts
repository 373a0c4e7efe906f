import { nanoid } from '@reduxjs/toolkit'
import type { AnyCommand, Command } from '../../../bridge/commands/command'
import { planEffectEndings } from '../../../bridge/commands/patches'
import { planAdjust, planSwitch } from '../../../bridge/commands/plans'
import { adaptToLights } from '../../../bridge/commands/quirks'
import type { LightChange } from '../../../domain/lights/light'
import { hasColor } from '../../../domain/lights/lightChange'
import type { Target } from '../../../domain/lights/target'
import type { AppThunk } from '../../types'
import { commandsIssued, type Intent } from '../home/pendingCommandsSlice'
import { selectHome, selectLights } from '../home/selectors'
import { selectV2Lights } from '../v2/selectors'
import { lightSetOf } from './lightSet'

/** Sends commands with an optimistic update, which is rolled back for each one that fails. */
export function sendCommands(
    commands: AnyCommand[],
    expiresAt?: number,
    intent?: Intent,
): AppThunk {
    return async (
        dispatch,
        getState,
        { bridge, dragThrottle, reportSettled, services },
    ) => {
        dragThrottle.flush()
        // Switching and dimming leave a light's own effect running.
        const endings = intent
            ? []
            : planEffectEndings(commands, selectV2Lights(getState()))
        const adapted = adaptToLights(commands, selectLights(getState()))
        const issued = [...endings, ...adapted].map((command) => ({
            ...command,
            expiresAt,
            intent,
            commandId: nanoid(),
        }))
        // Sent first, so that the lights do not wait for the screen.
        const sending = Promise.allSettled(
            issued.map(async (command) => {
                let succeeded = false
                try {
                    await bridge.send(command)
                    succeeded = true
                } finally {
                    await reportSettled({
                        ...command,
                        succeeded,
                        at: services.clock.now(),
                    })
                }
            }),
        )
        dispatch(commandsIssued(issued))

        const results = await sending
        // An effect that could not be ended shows as running again, and fails nothing else.
        const failure = results
            .slice(endings.length)
            .find((result) => result.status === 'rejected')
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
                { kind: 'switch' },
            ),
        )
}

/** Sets brightness or colour. It may be called for each step of a drag. */
export function adjustLights(target: Target, change: LightChange): AppThunk {
    const key = JSON.stringify([target, Object.keys(change)])
    return (dispatch, getState, { dragThrottle }) =>
        dragThrottle.run(key, () => {
            const set = lightSetOf(target, selectHome(getState()))
            const commands = planAdjust(set, change)
            if (change.bri === undefined || hasColor(change))
                return dispatch(sendColorStep(key, commands))

            const lightIds = set.lights.map(({ id }) => id)
            const intent: Intent = { kind: 'dim', lightIds, bri: change.bri }
            return dispatch(sendCommands(commands, undefined, intent))
        })
}

// The lights that ignore a group's colour get commands of their own. These wait in the
// throttle, where the next step of a drag replaces them.
function sendColorStep(key: string, commands: Command[]): AppThunk {
    return async (dispatch, _getState, { dragThrottle }) => {
        const [first, ...rest] = commands
        if (first?.kind !== 'group' || rest.length === 0)
            return dispatch(sendCommands(commands))

        await Promise.all([
            dispatch(sendCommands([first])),
            dragThrottle.run(key, () => dispatch(sendCommands(rest))),
        ])
    }
}
