import { clamp } from 'es-toolkit'
import type { Gamut, Xy } from './light'

/** The three gamuts of Hue lights, by the letter that the bridge reports. */
export const GAMUTS = {
    A: [
        [0.704, 0.296],
        [0.2151, 0.7106],
        [0.138, 0.08],
    ],
    B: [
        [0.675, 0.322],
        [0.409, 0.518],
        [0.167, 0.04],
    ],
    C: [
        [0.6915, 0.3083],
        [0.17, 0.7],
        [0.1532, 0.0475],
    ],
} satisfies Record<string, Gamut>

/** The colour itself where the light can show it, or else the nearest that it can. */
export function nearestInGamut(xy: Xy, [red, green, blue]: Gamut): Xy {
    const inside =
        crossProduct(red, green, xy) >= 0 &&
        crossProduct(green, blue, xy) >= 0 &&
        crossProduct(blue, red, xy) >= 0
    if (inside) return xy

    const onEdges = [
        nearestOnEdge(xy, red, green),
        nearestOnEdge(xy, green, blue),
        nearestOnEdge(xy, blue, red),
    ]
    return onEdges.reduce(
        (best, point) =>
            distance(point, xy) < distance(best, xy) ? point : best,
        red,
    )
}

/** Some lights report three points that enclose nothing. */
export function enclosesColors([red, green, blue]: Gamut): boolean {
    return crossProduct(red, green, blue) > 0.01
}

export function isSameGamut(a: Gamut, b: Gamut): boolean {
    return a.every(
        (corner, index) =>
            corner[0] === b[index]?.[0] && corner[1] === b[index][1],
    )
}

export function distance(a: Xy, b: Xy): number {
    return Math.hypot(a[0] - b[0], a[1] - b[1])
}

/** The point that lies `share` of the way from one colour to another. */
export function between(from: Xy, to: Xy, share: number): Xy {
    return [
        from[0] + (to[0] - from[0]) * share,
        from[1] + (to[1] - from[1]) * share,
    ]
}

/** Positive where the point lies to the left of the line from `a` to `b`. */
function crossProduct(a: Xy, b: Xy, point: Xy): number {
    return (b[0] - a[0]) * (point[1] - a[1]) - (b[1] - a[1]) * (point[0] - a[0])
}

function nearestOnEdge(point: Xy, a: Xy, b: Xy): Xy {
    const along =
        (point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1])
    return between(a, b, clamp(along / distance(a, b) ** 2, 0, 1))
}
