import { compact, meanBy, sortBy } from 'es-toolkit'
import { GAMUTS, isSameGamut } from './gamut'
import {
    isLit,
    MAX_BRI,
    type Abilities,
    type Light,
    type LightState,
} from './light'
import { hasColor } from './lightChange'

/** The union of the lights' abilities. */
export function combinedAbilities(lights: Light[]): Abilities {
    const ranges = compact(lights.map(({ abilities }) => abilities.ct))
    const widest = {
        min: Math.min(...ranges.map(({ min }) => min)),
        max: Math.max(...ranges.map(({ max }) => max)),
    }
    const [gamut = null, ...others] = compact(
        lights.map(({ abilities }) => abilities.gamut),
    )
    const isMixed =
        gamut !== null && others.some((other) => !isSameGamut(gamut, other))
    return {
        dims: lights.some(({ abilities }) => abilities.dims),
        ct: ranges.length > 0 ? widest : null,
        gamut: isMixed ? GAMUTS.C : gamut,
        ...(lights.some(({ abilities }) => abilities.fadesOneAtATime) && {
            fadesOneAtATime: true,
        }),
    }
}

/** What the switch of these lights shows. Unreachable ones count only when there are no others. */
export function isSwitchedOn(lights: Light[]): boolean {
    const isAnyReachable = lights.some((light) => light.reachable)
    return lights.some((light) =>
        isAnyReachable ? isLit(light) : light.state.on,
    )
}

/**
 * One state for a group's controls: the mean brightness and the first colour of the
 * lights that are on.
 */
export function combinedState(lights: Light[]): LightState {
    const on = isSwitchedOn(lights)
    // Colour lights come first: a white one cannot tell which colour was chosen.
    const dimmable = sortBy(
        lights.filter(({ abilities }) => abilities.dims),
        [({ abilities }) => (abilities.gamut ? 0 : 1)],
    )
    const states = (
        dimmable.some(isLit) ? dimmable.filter(isLit) : dimmable
    ).map(({ state }) => state)
    if (states.length === 0) return { on }
    return {
        ...states.find(hasColor),
        on,
        bri: Math.round(meanBy(states, ({ bri }) => bri ?? MAX_BRI)),
    }
}

export function canChangeColor({ ct, gamut }: Abilities): boolean {
    return ct !== null || gamut !== null
}
