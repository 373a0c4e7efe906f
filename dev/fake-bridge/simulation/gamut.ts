import { clamp, minBy, round } from 'es-toolkit'
import type { Xy } from '../wire'

// A point on an edge, rounded to four places, may lie just outside it.
const ROUNDING_SLACK = 0.0002

function side([x, y]: Xy, [ax, ay]: Xy, [bx, by]: Xy): number {
    return Math.sign((bx - ax) * (y - ay) - (by - ay) * (x - ax))
}

function nearestOnEdge([x, y]: Xy, [ax, ay]: Xy, [bx, by]: Xy): Xy {
    const [dx, dy] = [bx - ax, by - ay]
    const along = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy)
    const share = clamp(along, 0, 1)
    return [round(ax + share * dx, 4), round(ay + share * dy, 4)]
}

/** The nearest colour that a light with this gamut can show. */
export function withinGamut(point: Xy, gamut?: [Xy, Xy, Xy]): Xy {
    if (!gamut || side(...gamut) === 0) return point
    const [red, green, blue] = gamut
    const edges: [Xy, Xy][] = [
        [red, green],
        [green, blue],
        [blue, red],
    ]
    if (edges.every((edge) => side(point, ...edge) === side(...gamut))) {
        return point
    }
    const distance = ([x, y]: Xy): number =>
        Math.hypot(x - point[0], y - point[1])
    const candidates = edges.map((edge) => nearestOnEdge(point, ...edge))
    const nearest = minBy(candidates, distance) ?? point
    return distance(nearest) < ROUNDING_SLACK ? point : nearest
}
