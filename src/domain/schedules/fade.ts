import { mapValues, omitBy, pick, pickBy } from 'es-toolkit'
import {
    MIN_BRI,
    type LightChange,
    type LightChanges,
    type Xy,
} from '../lights/light'
import { fitChange, hasColor, withoutColor } from '../lights/lightChange'
import type { Layout } from '../lights/target'
import { SECOND } from '../time/time'

const DEEP_RED: Xy = [0.67, 0.32]
const AMBER: Xy = [0.57, 0.405]
/** A sunrise heads from deep red for this colour, and so is amber when it turns. */
const GOLD: Xy = [0.5, 0.46]
/** After this share of its length, a sunrise turns towards the colours of its preset. */
const SUNRISE_TURN = 0.6
/** Long enough for the bridge to have sent one scene before the next is due. */
const COLOR_DELAY_SEC = 2

/** The commands by which lights reach a look over some time, which may be none. */
export interface Fade {
    lengthSec: number
    /** Goes first, to the lights that are off. They would otherwise jump to their old brightness. */
    start: LightChanges
    /** Reaches the look's brightness on time, whatever becomes of the later commands. */
    main: LightChanges
    /** The colours that `main` does not bring, or may not. */
    colors: LightChanges
    colorsAfterSec: number
    /** These cannot fade, and switch when the fade ends. */
    plugs: LightChanges
}

export function fadeOf(
    changes: LightChanges,
    lights: Layout['lights'],
    lengthSec: number,
    isSunrise = false,
): Fade {
    if (lengthSec === 0) return atOnce(changes)

    const dims = (_: unknown, id: string): boolean =>
        lights[id]?.abilities.dims ?? false
    const fadesOneAtATime = (id: string): boolean =>
        lights[id]?.abilities.fadesOneAtATime ?? false

    function tinted(change: LightChange, id: string, xy: Xy): LightChange {
        const abilities = lights[id]?.abilities
        return isSunrise && abilities && hasColor(change)
            ? { ...withoutColor(change), ...fitChange({ xy }, abilities) }
            : change
    }

    const fading = pickBy(changes, dims) as LightChanges
    const rising = pickBy(fading, ({ on }) => on === true) as LightChanges
    // The colour that comes with the end of a colour loop can be lost.
    const colored = pickBy(
        rising,
        (change, id) =>
            hasColor(change) &&
            (isSunrise || fadesOneAtATime(id) || change.endsLoop === true),
    ) as LightChanges
    const colorsAfterSec = isSunrise
        ? Math.round(lengthSec * SUNRISE_TURN)
        : COLOR_DELAY_SEC

    return {
        lengthSec,
        start: mapValues(rising, (change, id) => ({
            ...tinted(change, id, fadesOneAtATime(id) ? AMBER : DEEP_RED),
            bri: MIN_BRI,
            transitionMs: 0,
        })),
        main: mapValues(fading, (change, id) => ({
            ...(fadesOneAtATime(id)
                ? withoutColor(change)
                : tinted(change, id, GOLD)),
            transitionMs: lengthSec * SECOND,
        })),
        colors: mapValues(colored, (change) => ({
            ...colorOf(change),
            transitionMs: (lengthSec - colorsAfterSec) * SECOND,
        })),
        colorsAfterSec,
        plugs: omitBy(changes, dims) as LightChanges,
    }
}

/** A sunrise that goes from deep red straight to the colours of its preset, with no turn on the way. */
export function straightSunriseOf(
    changes: LightChanges,
    lights: Layout['lights'],
    lengthSec: number,
): Fade {
    const { start } = fadeOf(changes, lights, lengthSec, true)
    return { ...fadeOf(changes, lights, lengthSec), start }
}

/** The lights that the fade takes to off. */
export function fallingIds({ main, lengthSec }: Fade): string[] {
    return Object.keys(main).filter((id) => lengthSec > 0 && !main[id]?.on)
}

function atOnce(changes: LightChanges): Fade {
    const looping = pickBy(
        changes,
        ({ endsLoop }) => endsLoop === true,
    ) as LightChanges
    return {
        lengthSec: 0,
        start: {},
        main: changes,
        colors: mapValues(looping, colorOf),
        colorsAfterSec: COLOR_DELAY_SEC,
        plugs: {},
    }
}

function colorOf(change: LightChange): LightChange {
    return pick(change, ['xy', 'ct', 'transitionMs'])
}
