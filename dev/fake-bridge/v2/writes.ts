import {
    array,
    boolean,
    mixed,
    number,
    object,
    string,
    ValidationError,
} from 'yup'
import { isBody } from '../api/checks'
import { lightOf, type Model } from '../simulation/model'
import { transmit } from '../simulation/radio'
import type { StateChange, Xy } from '../wire'
import { endDynamics, planPaletteStep, recall } from './dynamics'
import { effectsOf, MAX_GRADIENT_POINTS } from './lightViews'

// A write throws a ValidationError for a body that the bridge refuses.

const STRICT = { strict: true }

const share = number().min(0).max(1)
const color = object({
    xy: object({ x: share.required(), y: share.required() }).required(),
})
const effect = object({ effect: string().required() })

const LIGHT = object({
    on: object({ on: boolean().required() }).optional(),
    dimming: object({
        brightness: number().min(0).max(100).required(),
    }).optional(),
    color: color.optional(),
    effects: effect.optional(),
    effects_v2: object({ action: effect.required() }).optional(),
    gradient: object({
        points: array(object({ color: color.required() }))
            .min(2)
            .max(MAX_GRADIENT_POINTS)
            .required(),
    }).optional(),
}).noUnknown()

const SCENE = object({
    speed: share,
    recall: object({
        action: string()
            .oneOf(['active', 'static', 'dynamic_palette'])
            .required(),
    }).optional(),
}).noUnknown()

const SMART_SCENE = object({
    recall: object({
        action: string().oneOf(['activate', 'deactivate']).required(),
    }).required(),
}).noUnknown()

const BEHAVIOR = object({
    enabled: boolean(),
    configuration: mixed(isBody),
}).noUnknown()

const DEVICE = object({
    metadata: object({ name: string().required().max(32) }).required(),
}).noUnknown()

function refuse(description: string): never {
    throw new ValidationError(description)
}

function writeLight(model: Model, id: string, body: unknown): void {
    const sent = LIGHT.validateSync(body, STRICT)
    const name = sent.effects_v2?.action.effect ?? sent.effects?.effect
    const points = sent.gradient?.points.map(({ color: { xy } }): Xy => [
        xy.x,
        xy.y,
    ])
    if (sent.effects_v2 && model.quirks.oldEffects)
        refuse('effects_v2 is not supported')
    if (name && !effectsOf(lightOf(model, id).info).includes(name))
        refuse('the effect is not supported')
    if (points && !(id in model.v2.gradients))
        refuse('gradient is not supported')

    const xy = (sent.color ?? sent.gradient?.points[0]?.color)?.xy
    const change: StateChange = {
        ...sent.on,
        ...(sent.dimming && {
            bri: 1 + Math.round(sent.dimming.brightness * 2.53),
        }),
        ...(xy && { xy: [xy.x, xy.y] }),
    }
    endDynamics(model, 'light', [[id, change]])
    transmit(model, 'light', [[id, change]], 'request')
    if (name) model.v2.effects[id] = name
    if (points) model.v2.gradients[id] = points
}

function writeScene(model: Model, id: string, body: unknown): void {
    const sent = SCENE.validateSync(body, STRICT)
    const palette = model.v2.palettes[id]
    if (sent.recall) recall(model, id)
    if (!palette) return

    palette.speed = sent.speed ?? palette.speed
    if (sent.recall)
        palette.isPlaying = sent.recall.action === 'dynamic_palette'
    planPaletteStep(model, id)
}

function writeSmartScene(model: Model, id: string, body: unknown): void {
    const { action } = SMART_SCENE.validateSync(body, STRICT).recall
    const smart = model.v2.smartScenes[id] ?? refuse('no such smart scene')
    if (action === 'activate') recall(model, smart.scene)
    smart.isActive = action === 'activate'
}

function writeBehavior(model: Model, id: string, body: unknown): void {
    const { enabled, configuration } = BEHAVIOR.validateSync(body, STRICT)
    const behavior = model.v2.behaviors[id] ?? refuse('no such instance')
    if (['accessory', 'motion'].includes(behavior.script) && !configuration)
        refuse('the configuration is required')
    behavior.enabled = enabled ?? behavior.enabled
    behavior.configuration = configuration ?? behavior.configuration
}

function writeContactDevice(model: Model, id: string, body: unknown): void {
    const contact = model.v2.contacts[id] ?? refuse('no such device')
    contact.name = DEVICE.validateSync(body, STRICT).metadata.name
}

interface Writable {
    ids: (model: Model) => string[]
    write: (model: Model, id: string, body: unknown) => void
}

export const WRITABLE = new Map<string, Writable>([
    [
        'device',
        {
            ids: ({ v2 }) => Object.keys(v2.contacts),
            write: writeContactDevice,
        },
    ],
    ['light', { ids: ({ lights }) => [...lights.keys()], write: writeLight }],
    ['scene', { ids: ({ scenes }) => [...scenes.keys()], write: writeScene }],
    [
        'smart_scene',
        {
            ids: ({ v2 }) => Object.keys(v2.smartScenes),
            write: writeSmartScene,
        },
    ],
    [
        'behavior_instance',
        { ids: ({ v2 }) => Object.keys(v2.behaviors), write: writeBehavior },
    ],
])
