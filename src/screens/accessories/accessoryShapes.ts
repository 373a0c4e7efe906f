import { range } from 'es-toolkit'
import type {
    Accessory,
    AccessoryModel,
} from '../../domain/accessories/accessory'

/** SVG paths on a square of 120 units. */
export interface AccessoryShape {
    body: string
    /** In the order of the buttons. A sensor's one part is its lens or its magnet. */
    parts: { outline: string; symbol?: string }[]
}

function path(...steps: (string | number)[]): string {
    return steps.join(' ')
}

function box(
    x: number,
    y: number,
    width: number,
    height: number,
    radius = 6,
): string {
    const corner = (right: number, down: number): string =>
        path('a', radius, radius, '0 0 1', right * radius, down * radius)
    const [across, along] = [width - 2 * radius, height - 2 * radius]
    const top = path('M', x + radius, y, 'h', across, corner(1, 1))
    const right = path('v', along, corner(-1, 1))
    const bottom = path('h', -across, corner(-1, -1))
    return path(top, right, bottom, 'v', -along, corner(1, -1), 'z')
}

function disc(x: number, y: number, radius: number): string {
    return box(x - radius, y - radius, 2 * radius, 2 * radius, radius)
}

function dots(count: number, x: number, y: number): string {
    return range(count)
        .map((index) => disc(x + 5 * index - 2.5 * (count - 1), y, 0.6))
        .join('')
}

const PLATE = box(10, 10, 100, 100, 14)
const REMOTE = box(34, 3, 52, 114, 10)

function dimmerWith(top: string, bottom: string): AccessoryShape {
    return {
        body: REMOTE,
        parts: [
            { outline: box(38, 7, 44, 30), symbol: top },
            { outline: box(38, 39, 44, 20), symbol: 'M55 49h10M60 44v10' },
            { outline: box(38, 61, 44, 20), symbol: 'M55 71h10' },
            { outline: box(38, 83, 44, 30), symbol: bottom },
        ],
    }
}

const ROCKERS = {
    topLeft: box(22, 22, 37, 37),
    bottomLeft: box(22, 61, 37, 37),
    topRight: box(61, 22, 37, 37),
    bottomRight: box(61, 61, 37, 37),
}

const SINGLE_ROCKER: AccessoryShape = {
    body: PLATE,
    parts: [{ outline: box(26, 26, 68, 68), symbol: 'M53 82h14' }],
}

const SHAPES: Record<AccessoryModel, AccessoryShape> = {
    dimmer: dimmerWith('M60 16v12', disc(60, 98, 6)),
    dimmer2021: dimmerWith(
        'M60 14v8M55.5 17.5a7 7 0 1 0 9 0',
        disc(56, 98, 5) + disc(64, 98, 5),
    ),
    smartButton: {
        body: PLATE,
        parts: [{ outline: disc(60, 60, 30), symbol: dots(1, 60, 60) }],
    },
    tapDial: {
        body: disc(60, 60, 56),
        parts: [
            {
                outline: 'M59 59H17A43 43 0 0 1 59 17z',
                symbol: dots(1, 42, 43),
            },
            {
                outline: 'M61 59V17A43 43 0 0 1 103 59z',
                symbol: dots(2, 78, 43),
            },
            {
                outline: 'M59 61V103A43 43 0 0 1 17 61z',
                symbol: dots(3, 42, 77),
            },
            {
                outline: 'M61 61H103A43 43 0 0 1 61 103z',
                symbol: dots(4, 78, 77),
            },
        ],
    },
    wallModule: {
        body: PLATE,
        parts: [
            { outline: box(24, 24, 35, 72), symbol: dots(1, 41.5, 84) },
            { outline: box(61, 24, 35, 72), symbol: dots(2, 78.5, 84) },
        ],
    },
    tap: {
        body: disc(60, 60, 56),
        parts: [
            { outline: 'M12 46A50 50 0 0 1 108 46z', symbol: dots(1, 60, 29) },
            { outline: disc(29, 68, 14), symbol: dots(2, 29, 68) },
            { outline: disc(60, 90, 14), symbol: dots(3, 60, 90) },
            { outline: disc(91, 68, 14), symbol: dots(4, 91, 68) },
        ],
    },
    friendsOfHue: {
        body: PLATE,
        parts: [
            ...Object.values(ROCKERS),
            ROCKERS.topLeft + ROCKERS.topRight,
            ROCKERS.bottomLeft + ROCKERS.bottomRight,
        ].map((outline) => ({ outline })),
    },
    motion: {
        body: box(14, 14, 92, 92, 16) + disc(60, 28, 3),
        parts: [{ outline: disc(60, 65, 26), symbol: disc(60, 65, 11) }],
    },
    contact: {
        body: box(28, 12, 40, 96, 12),
        parts: [{ outline: box(74, 32, 18, 56, 8) }],
    },
    other: SINGLE_ROCKER,
}

export function shapeOfAccessory({
    model,
    buttonCount,
}: Accessory): AccessoryShape {
    return model === 'wallModule' && buttonCount === 1
        ? SINGLE_ROCKER
        : SHAPES[model]
}
