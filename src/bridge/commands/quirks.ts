import { pick } from 'es-toolkit'
import { loopEndings } from '../../domain/lights/colorLoop'
import { pickLights, type Lights } from '../../domain/lights/light'
import type { AnyCommand } from './command'
import { planEach } from './plans'

/** Ends the colour loops that would hide a command, and tells the queue how it may be merged. */
export function adaptToLights(
    commands: AnyCommand[],
    lights: Lights,
): AnyCommand[] {
    const isLooping = (id: string): boolean =>
        lights[id]?.state.isLooping === true

    return commands.flatMap((command): AnyCommand[] => {
        const { expected, priority } = command
        const reached = pickLights(lights, Object.keys(expected))
        const fadesOneAtATime = reached.some(
            ({ abilities }) => abilities.fadesOneAtATime,
        )
        const endings = reached.some(({ state }) => state.isLooping)
            ? loopEndings(expected, isLooping)
            : {}
        // On a busy radio, a group or scene command can overtake the endings.
        const isBroadcast = command.kind === 'group' || command.kind === 'scene'
        const repeated = isBroadcast ? pick(expected, Object.keys(endings)) : {}
        return [
            ...planEach(endings, priority),
            'change' in command ? { ...command, fadesOneAtATime } : command,
            ...planEach(repeated, priority),
        ]
    })
}
