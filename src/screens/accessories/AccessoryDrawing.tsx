import { sortBy } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTheme } from 'react-native-paper'
import Svg, { G, Path } from 'react-native-svg'
import type {
    Accessory,
    AccessoryState,
} from '../../domain/accessories/accessory'
import { shapeOfAccessory } from './accessoryShapes'

interface Props {
    accessory: Accessory
    size: number
    /** A button, or 0 for a sensor's only part. */
    highlighted: AccessoryState['lastButton']
}

export function AccessoryDrawing({
    accessory,
    size,
    highlighted,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    const { body, parts } = shapeOfAccessory(accessory)
    const lit = parts.find((_, index) => index === highlighted)
    // Parts can overlap.
    const litLast = sortBy(parts, [(part) => part === lit])

    return (
        <Svg width={size} height={size} viewBox="0 0 120 120">
            <Path
                d={body}
                fill={
                    highlighted === 'dial'
                        ? colors.primary
                        : colors.surfaceVariant
                }
                stroke={colors.outline}
                strokeWidth={1.2}
            />
            {litLast.map((part) => (
                <G key={part.outline}>
                    <Path
                        d={part.outline}
                        fill={part === lit ? colors.primary : colors.surface}
                        stroke={colors.outlineVariant}
                        strokeWidth={0.8}
                    />
                    {part.symbol !== undefined && (
                        <Path
                            d={part.symbol}
                            fill="none"
                            stroke={
                                part === lit
                                    ? colors.onPrimary
                                    : colors.onSurfaceVariant
                            }
                            strokeWidth={1.8}
                            strokeLinecap="round"
                        />
                    )}
                </G>
            ))}
        </Svg>
    )
}
