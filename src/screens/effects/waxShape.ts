// The lava preview's wax, as metaballs. The drops of a plume share one axis, so
// its outline has a closed form and is cheap enough to redraw on each frame.

export const ARTWORK_HEIGHT = 184

export interface Drop {
    radius: number
    /** The highest point of its centre, from the top. */
    peak: number
    /** How often it rises in one cycle. */
    laps: number
    /** Its place in the cycle, from 0 to 1. */
    phase: number
}

export interface Plume {
    /** As a share of the width. */
    x: number
    drops: Drop[]
}

interface Ball {
    y: number
    radius: number
    stretch: number
}

type Point = [x: number, y: number]
type Span = [top: number, bottom: number]

export const PLUMES: Plume[] = [
    {
        x: 0.14,
        drops: [
            { radius: 29, peak: 44, laps: 1, phase: 0.3 },
            { radius: 15, peak: 20, laps: 2, phase: 0.13 },
        ],
    },
    {
        x: 0.385,
        drops: [
            { radius: 35, peak: 50, laps: 1, phase: 0.54 },
            { radius: 19, peak: 60, laps: 2, phase: 0.84 },
        ],
    },
    {
        x: 0.635,
        drops: [
            { radius: 28, peak: 40, laps: 1, phase: 0.765 },
            { radius: 13, peak: 22, laps: 2, phase: 0.41 },
        ],
    },
    {
        x: 0.865,
        drops: [
            { radius: 25, peak: 36, laps: 2, phase: 0.45 },
            { radius: 18, peak: 34, laps: 1, phase: 0.725 },
        ],
    },
]

const FULL_CIRCLE = 2 * Math.PI
const POOL_TOP = ARTWORK_HEIGHT - 26
const FLOOR = ARTWORK_HEIGHT + 4
/** The larger, the further two drops reach for each other. */
const STICKINESS = 1000
const SCAN_STEP = 3

export function heightOf({ peak, laps, phase }: Drop, cycle: number): number {
    'worklet'
    const risen = (1 - Math.cos((cycle * laps + phase) * FULL_CIRCLE)) / 2
    return FLOOR + (peak - FLOOR) * risen
}

/** How far the current pushes a plume aside at this height. */
export function swayOf({ x }: Plume, y: number, cycle: number): number {
    'worklet'
    return 7 * Math.sin(y / 42 + (cycle + 1.7 * x) * FULL_CIRCLE)
}

/** The square of a plume's half-width at this height, which is negative between its drops. */
function halfWidthSquaredAt(balls: Ball[], y: number): number {
    'worklet'
    const depth = y - POOL_TOP
    const pool = Math.min(70 * depth + 150 * Math.exp(depth / 3.5), 1e5)
    let field = Math.exp(pool / STICKINESS)
    for (const ball of balls) {
        const offset = (y - ball.y) / ball.stretch
        field += Math.exp((ball.radius ** 2 - offset ** 2) / STICKINESS)
    }
    return STICKINESS * Math.log(field)
}

function spansOf(balls: Ball[]): Span[] {
    'worklet'
    const spans: Span[] = []
    let top = 0
    let above = -1
    for (let y = -30; y < FLOOR; y += SCAN_STEP) {
        const bulk = halfWidthSquaredAt(balls, y)
        const edge = y - (SCAN_STEP * bulk) / (bulk - above)
        if (above < 0 && bulk >= 0) top = edge
        if (above >= 0 && bulk < 0) spans.push([top, edge])
        above = bulk
    }
    return [...spans, [top, FLOOR]]
}

function outlineOf(
    plume: Plume,
    balls: Ball[],
    [top, bottom]: Span,
    cycle: number,
): Point[] {
    'worklet'
    const rows = 10 + Math.round((bottom - top) / 6)
    const outline: Point[] = []
    for (let row = 0; row < rows; row += 1) {
        // The rows crowd at both ends, where the outline turns fastest.
        const share = (1 - Math.cos(((row + 0.5) / rows) * Math.PI)) / 2
        const y = top + (bottom - top) * share
        const reach = Math.sqrt(Math.max(0, halfWidthSquaredAt(balls, y)))
        const axis = swayOf(plume, y, cycle)
        outline.push([axis + reach, y])
        outline.unshift([axis - reach, y])
    }
    return outline
}

function smoothLoop(outline: Point[], left: number): string {
    'worklet'
    const write = (x: number, y: number): string =>
        `${(left + x).toFixed(2)} ${y.toFixed(2)}`
    let curves = ''
    let end = ''
    outline.forEach(([x, y], index) => {
        const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y]
        end = write((x + nextX) / 2, (y + nextY) / 2)
        curves += `Q${write(x, y)} ${end}`
    })
    return `M${end}${curves}Z`
}

/** All the wax as one SVG path. It is the same again after each whole cycle. */
export function waxPath(width: number, cycle: number): string {
    'worklet'
    let path = ''
    for (const plume of PLUMES) {
        const balls = plume.drops.map((drop) => ({
            y: heightOf(drop, cycle),
            radius: drop.radius,
            // Long while it travels, and squat where it turns.
            stretch:
                1.03 -
                0.1 *
                    Math.cos(
                        2 * (cycle * drop.laps + drop.phase) * FULL_CIRCLE,
                    ),
        }))
        for (const span of spansOf(balls))
            path += smoothLoop(
                outlineOf(plume, balls, span, cycle),
                plume.x * width,
            )
    }
    return path
}
