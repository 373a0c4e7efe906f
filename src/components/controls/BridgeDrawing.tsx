import type { ReactElement } from 'react'
import { useTheme } from 'react-native-paper'
import Svg, { Circle, Rect } from 'react-native-svg'

export function BridgeDrawing({
    size,
}: Readonly<{ size: number }>): ReactElement {
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100">
            <BridgeShape />
        </Svg>
    )
}

/** A bridge from above, with its link button, 100 units wide. */
export function BridgeShape(): ReactElement {
    const { colors } = useTheme()
    return (
        <>
            <Rect
                transform="translate(2 2)"
                width={96}
                height={96}
                rx={24}
                fill={colors.elevation.level3}
                stroke={colors.outline}
                strokeWidth={2}
            />
            {[38, 50, 62].map((x) => (
                <Circle key={x} cx={x} cy={15} r={2.2} fill={colors.primary} />
            ))}
            <Circle cx={50} cy={54} r={28} fill={colors.primaryContainer} />
            <Circle cx={50} cy={54} r={19} fill={colors.primary} />
        </>
    )
}
