import type { ReactElement, ReactNode } from 'react'
import { useTheme } from 'react-native-paper'
import {
    Circle,
    Ellipse,
    G,
    Line,
    Path,
    Polyline,
    Rect,
    Text,
} from 'react-native-svg'

// The parts of the guide's drawings. Each is centred on `x`, in a picture 100 units high.

type At = Readonly<{ x: number }>

const moveTo = (x: number, y: number): string =>
    `translate(${String(x)} ${String(y)})`

function Outline({
    x,
    children,
}: At & Readonly<{ children: ReactNode }>): ReactElement {
    const { colors } = useTheme()
    return (
        <G
            transform={moveTo(x, 50)}
            fill={colors.elevation.level3}
            stroke={colors.outline}
            strokeWidth={1.5}
            strokeLinecap="round"
        >
            {children}
        </G>
    )
}

export function Router({ x }: At): ReactElement {
    const { colors } = useTheme()
    return (
        <Outline x={x}>
            <Path d="M-20 -10 L-25 -34 M20 -10 L25 -34" />
            <Rect
                transform="translate(-32 -10)"
                width={64}
                height={26}
                rx={8}
            />
            {[-18, -8, 2].map((cx) => (
                <Circle
                    key={cx}
                    cx={cx}
                    cy={3}
                    r={2.4}
                    fill={colors.primary}
                    stroke="none"
                />
            ))}
        </Outline>
    )
}

export function Globe({ x }: At): ReactElement {
    return (
        <Outline x={x}>
            <Circle r={24} />
            <Ellipse rx={11} ry={24} fill="none" />
            <Path d="M-22 -9 H22 M-22 9 H22" />
        </Outline>
    )
}

export function Phone({ x }: At): ReactElement {
    const { colors } = useTheme()
    return (
        <Outline x={x}>
            <Rect
                transform="translate(-24 -44)"
                width={48}
                height={88}
                rx={10}
            />
            <Path d="M-6 36 H6" />
            <Circle r={14} fill={colors.primary} stroke="none" />
            <Path
                d="M-6 0 L-2 5 L7 -5"
                fill="none"
                stroke={colors.onPrimary}
                strokeWidth={2.5}
            />
        </Outline>
    )
}

export function Arrow({
    from,
    to,
}: Readonly<{ from: number; to: number }>): ReactElement {
    const { colors } = useTheme()
    return (
        <G
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            fill="none"
        >
            <Line x1={from} y1={50} x2={to} y2={50} strokeDasharray="1 5" />
            <Polyline points={[to - 6, 44, to, 50, to - 6, 56].join(' ')} />
        </G>
    )
}

export function Label({
    x,
    y,
    text,
}: Readonly<{ x: number; y: number; text: string }>): ReactElement {
    const { colors, fonts } = useTheme()
    const width = text.length * 7.5 + 22
    return (
        <>
            <Rect
                transform={moveTo(x - width / 2, y - 12)}
                width={width}
                height={24}
                rx={12}
                fill={colors.primaryContainer}
            />
            <Text
                transform={moveTo(x, y + 4.5)}
                textAnchor="middle"
                fontSize={13}
                fontFamily={fonts.labelLarge.fontFamily}
                fill={colors.onPrimaryContainer}
            >
                {text}
            </Text>
        </>
    )
}
