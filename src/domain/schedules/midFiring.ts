import { clamp, mapValues, pick } from 'es-toolkit'
import { MIN_BRI, type LightChanges, type Lights } from '../lights/light'
import { changesWhere } from '../lights/lightChange'
import { setLights, undoActions } from '../rules/actions'
import type { BridgeAction, BridgeResource, Scene } from '../sync/resource'
import { letterOf, MAIN_PART } from '../sync/tag'
import { MINUTE, parseInstant, SECOND } from '../time/time'
import { fallingIds, type Fade } from './fade'
import { MAX_FADE_MIN } from './schedule'

// What the app sends when a schedule is written, or taken back, while it is firing.

/** A fade that the lights are in. */
export interface RunningFade {
    risingIds: string[]
    fallingIds: string[]
    /** Both on the bridge's clock. */
    startedAt: number
    endsAt: number
}

export function runningFade(
    fade: Fade,
    startedAt: number,
    endsAt: number,
): RunningFade {
    return {
        risingIds: Object.keys(fade.start),
        fallingIds: fallingIds(fade),
        startedAt,
        endsAt,
    }
}

/**
 * What the bridge's rules would have done at the start, for the time that is left. After
 * the fade, `leftSec` is negative, and only the end is still to be set going.
 */
export function catchUpActions(
    fade: Fade,
    held: BridgeResource[],
    lights: Lights,
    leftSec: number,
): BridgeAction[] {
    const passedSec = fade.lengthSec - leftSec
    const isOn = (id: string): boolean => lights[id]?.state.on === true
    const ofMainRule = mainActionsOf(held).flatMap((action): BridgeAction[] => {
        if (action.kind === 'startTimer' && action.delaySec > passedSec)
            return [{ ...action, delaySec: action.delaySec - passedSec }]
        // Lights that are already fading out read as off, and must not be stored as such.
        const stores =
            action.kind === 'storeScene' && fallingIds(fade).some(isOn)
        return stores || action.kind === 'setStatus' ? [action] : []
    })
    if (leftSec <= 0) return ofMainRule

    const shortened = (changes: LightChanges): LightChanges =>
        mapValues(changes, (change) => ({
            ...change,
            transitionMs: leftSec * SECOND,
        }))
    return [
        ...ofMainRule,
        ...setLights(changesWhere(fade.start, (_, id) => !isOn(id))),
        ...setLights(shortened(fade.main)),
        ...setLights(
            fade.colorsAfterSec > passedSec ? {} : shortened(fade.colors),
        ),
    ]
}

/** Keeps the lights where they are, and calls the later steps off. */
export function stopActions(
    { risingIds }: RunningFade,
    held: BridgeResource[],
    levels: LightChanges,
): BridgeAction[] {
    return [
        ...risingIds.map((lightId): BridgeAction => ({
            kind: 'stopFade',
            lightId,
        })),
        // A light that is fading out counts as off, and refuses a stop. It gets the level that it has reached.
        ...setLights(levels),
        ...undoActions(mainActionsOf(held)),
    ]
}

/** False if the scene still holds the lights' states from before an earlier fade. */
export function wasStoredFor(
    { endsAt }: RunningFade,
    { revision }: Scene,
): boolean {
    const earliestStart = endsAt - (MAX_FADE_MIN + 1) * MINUTE
    return revision === null || parseInstant(`${revision}Z`) >= earliestStart
}

/** How bright the lights that are fading out still are. `before` is how the fade found them. */
export function fadeOutLevels(
    fade: RunningFade,
    before: LightChanges,
    now: number,
): LightChanges {
    const { startedAt, endsAt } = fade
    const shareLeft = clamp((endsAt - now) / (endsAt - startedAt), 0, 1)
    const wereOn = pick(
        before,
        fade.fallingIds.filter((id) => before[id]?.on),
    )
    return mapValues(wereOn, ({ bri = MIN_BRI }) => ({
        on: true,
        bri: Math.round(MIN_BRI + (bri - MIN_BRI) * shareLeft),
    }))
}

export function mainActionsOf(held: BridgeResource[]): BridgeAction[] {
    return held
        .filter((resource) => resource.type === 'rule')
        .filter((rule) => letterOf(rule) === MAIN_PART)
        .flatMap(({ actions }) => actions ?? [])
}
