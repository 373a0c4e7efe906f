import { mapValues, pick } from 'es-toolkit'
import type { Layout } from '../lights/home'
import {
    MIN_BRI,
    type LightChange,
    type LightChanges,
    type Xy,
} from '../lights/light'
import {
    changesWhere,
    fitChange,
    hasColor,
    withoutColor,
} from '../lights/lightChange'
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

    const dims = (id: string): boolean => lights[id]?.abilities.dims ?? false
    const fadesOneAtATime = (id: string): boolean =>
        lights[id]?.abilities.fadesOneAtATime ?? false

    function tinted(change: LightChange, id: string, xy: Xy): LightChange {
        const abilities = lights[id]?.abilities
        return isSunrise && abilities && hasColor(change)
            ? { ...withoutColor(change), ...fitChange({ xy }, abilities) }
            : change
    }

    const fading = changesWhere(changes, (_change, id) => dims(id))
    const rising = changesWhere(fading, ({ on }) => on === true)
    // The colour that comes with the end of a colour loop can be lost.
    const colored = changesWhere(
        rising,
        (change, id) =>
            hasColor(change) &&
            (isSunrise || fadesOneAtATime(id) || change.endsLoop === true),
    )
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
        plugs: changesWhere(changes, (_change, id) => !dims(id)),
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
    const looping = changesWhere(changes, ({ endsLoop }) => endsLoop === true)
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
