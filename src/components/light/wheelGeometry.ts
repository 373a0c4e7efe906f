import { colord } from 'colord'

export interface Point {
    x: number
    y: number
}

/** The colour at a point of a wheel whose centre is at (radius, radius). Beyond the rim it is the rim's. */
export function colorAt({ x, y }: Point, radius: number): string {
    const degrees = (Math.atan2(y - radius, x - radius) * 180) / Math.PI
    const saturation = Math.min(1, Math.hypot(x - radius, y - radius) / radius)
    return colord({
        h: (degrees + 360) % 360,
        s: saturation * 100,
        v: 100,
    }).toHex()
}

export function pointOf(color: string, radius: number): Point {
    const { h, s } = colord(color).toHsv()
    return pointAt(h, s / 100, radius)
}

export function pointAt(
    degrees: number,
    saturation: number,
    radius: number,
): Point {
    const angle = (degrees * Math.PI) / 180
    return {
        x: radius * (1 + saturation * Math.cos(angle)),
        y: radius * (1 + saturation * Math.sin(angle)),
    }
}
