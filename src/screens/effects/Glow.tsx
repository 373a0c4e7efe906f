import { useId, type ReactElement } from 'react'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

/** A soft pool of light that fills its parent. */
export function Glow({ color }: Readonly<{ color: string }>): ReactElement {
    const id = useId()
    return (
        <Svg width="100%" height="100%">
            <Defs>
                <RadialGradient id={id}>
                    <Stop offset={0} stopColor={color} />
                    <Stop offset={0.35} stopColor={color} stopOpacity={0.65} />
                    <Stop offset={0.7} stopColor={color} stopOpacity={0.17} />
                    <Stop offset={1} stopColor={color} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
    )
}
