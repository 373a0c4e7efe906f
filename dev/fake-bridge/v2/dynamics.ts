import type { Model } from '../simulation/model'
import {
    transmit,
    type CommandKind,
    type LightCommand,
} from '../simulation/radio'
import type { StateChange } from '../wire'

const SLOWEST_STEP_MS = 12_000
const FASTEST_STEP_MS = 2000

const hasColor = (change: StateChange): boolean =>
    ['xy', 'ct', 'hue', 'sat'].some((key) => key in change)

/**
 * Ends the gradients, palettes and smart scenes that these commands replace. A light's
 * own effect goes on: whether a real one does is unknown.
 */
export function endDynamics(
    model: Model,
    kind: CommandKind,
    commands: LightCommand[],
): void {
    const { gradients, palettes, smartScenes } = model.v2
    const replaces = (sceneId: string): boolean =>
        commands.some(
            ([id, change]) =>
                (hasColor(change) || change.on === false) &&
                model.scenes.get(sceneId)?.lights.includes(id),
        )

    for (const [id, change] of commands) {
        if (id in gradients && hasColor(change)) gradients[id] = []
    }
    for (const [sceneId, palette] of Object.entries(palettes)) {
        if (replaces(sceneId)) palette.isPlaying = false
    }
    for (const smart of Object.values(smartScenes)) {
        if (kind === 'group' && replaces(smart.scene)) smart.isActive = false
    }
}

export function recall(model: Model, sceneId: string): void {
    const commands = Object.entries(
        model.scenes.get(sceneId)?.lightstates ?? {},
    )
    endDynamics(model, 'group', commands)
    transmit(model, 'group', commands, 'request')
}

/** Moves each light of a playing scene on to the next colour of its palette, again and again. */
export function planPaletteStep(model: Model, sceneId: string, step = 1): void {
    const [palette, scene] = [
        model.v2.palettes[sceneId],
        model.scenes.get(sceneId),
    ]
    if (!palette || !scene) return

    const { colors, speed } = palette
    const key = `/scenes/${sceneId}`
    const pauseMs =
        SLOWEST_STEP_MS - speed * (SLOWEST_STEP_MS - FASTEST_STEP_MS)
    model.events.cancel(key)
    model.events.add(model.now + Math.round(pauseMs), key, () => {
        if (!palette.isPlaying) return
        const commands = scene.lights.map((id, index): LightCommand => [
            id,
            { xy: colors[(index + step) % colors.length] },
        ])
        transmit(model, 'light', commands, 'request')
        planPaletteStep(model, sceneId, step + 1)
    })
}
