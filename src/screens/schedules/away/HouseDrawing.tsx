import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Svg, { Circle, Path } from 'react-native-svg'
import { screenColor } from '../../../components/light/screenColor'
import { AWAY_LOOK } from '../../../domain/away/awayRooms'
import { useSkyColors } from '../useSkyColors'

const WINDOW_CORNERS = ['122 82', '178 52', '178 82', '122 52', '150 52']
const STARS = [
    { cx: 30, cy: 30 },
    { cx: 64, cy: 16 },
    { cx: 92, cy: 34 },
    { cx: 222, cy: 18 },
    { cx: 298, cy: 52 },
]

/** A house at night, with a lit window for each room. */
export function HouseDrawing({
    litCount,
}: Readonly<{ litCount: number }>): ReactElement {
    const { colors } = useTheme()
    const { night, onNight } = useSkyColors()

    return (
        <View aria-hidden style={{ backgroundColor: night }}>
            <Svg
                width="100%"
                height={112}
                viewBox="0 0 320 112"
                preserveAspectRatio="xMidYMax"
            >
                {STARS.map((star) => (
                    <Circle key={star.cx} {...star} r={1.2} fill={onNight} />
                ))}
                <Path
                    d="M266 16a12 12 0 1 0 11 17a10 10 0 0 1-11-17z"
                    fill={onNight}
                />
                <Path
                    d="M58 112l16-48l16 48zM230 112l12-34l12 34z"
                    fill={colors.outline}
                    opacity={0.35}
                />
                <Path
                    d="M110 112V46H98l62-34l62 34h-12v66z"
                    fill={colors.outline}
                    opacity={0.6}
                />
                <Path d="M151 112V82h18v30z" fill={night} />
                {WINDOW_CORNERS.map((corner, index) => (
                    <Path
                        key={corner}
                        d={`M${corner}h20v18h-20z`}
                        fill={index < litCount ? screenColor(AWAY_LOOK) : night}
                    />
                ))}
            </Svg>
        </View>
    )
}
