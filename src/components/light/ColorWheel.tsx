import { colord } from 'colord'
import { range } from 'es-toolkit'
import { useId, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Svg, {
    Circle,
    Defs,
    Polygon,
    RadialGradient,
    Stop,
} from 'react-native-svg'
import { useDrag } from '../../hooks/useDrag'
import { describeHue, HUE_STEP } from './describeColor'
import { colorAt, pointAt, pointOf, type Point } from './wheelGeometry'

const THUMB_SIZE = 34
const WEDGE_DEGREES = 2
const SATURATION_STEP = 20

/** What each action of a screen reader adds to hue and saturation. */
const NUDGES: Record<string, [hue: number, saturation: number]> = {
    increment: [HUE_STEP, 0],
    decrement: [360 - HUE_STEP, 0],
    deeper: [0, SATURATION_STEP],
    paler: [0, -SATURATION_STEP],
}

interface Props {
    /** Hex. */
    color: string
    size: number
    disabled?: boolean
    onChange: (color: string) => void
}

export function ColorWheel({
    color,
    size,
    disabled = false,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { dragged, grab, release } = useDrag<string>(disabled)
    const shown = dragged ?? color
    const radius = size / 2
    const thumb = pointOf(shown, radius)
    const { h, s } = colord(shown).toHsv()

    function pick(point: Point): void {
        const picked = colorAt(point, radius)
        grab(picked)
        onChange(picked)
    }

    function nudge({ nativeEvent }: AccessibilityActionEvent): void {
        const [hue, saturation] = NUDGES[nativeEvent.actionName] ?? [0, 0]
        if (!disabled)
            onChange(
                colord({
                    h: h + hue,
                    s: Math.max(SATURATION_STEP, s + saturation),
                    v: 100,
                }).toHex(),
            )
    }

    const pan = usePanGesture({
        testID: 'color-wheel',
        enabled: !disabled,
        // It takes the touch at once, before the screen can begin to scroll.
        minDistance: 0,
        disableReanimated: true,
        onBegin: pick,
        onUpdate: pick,
        onFinalize: release,
    })

    return (
        <GestureDetector gesture={pan}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={t('controls.wheel')}
                aria-disabled={disabled}
                aria-valuetext={describeHue(shown, t)}
                accessibilityActions={[
                    { name: 'increment' },
                    { name: 'decrement' },
                    { name: 'deeper', label: t('controls.deeper') },
                    { name: 'paler', label: t('controls.paler') },
                ]}
                onAccessibilityAction={nudge}
                style={[
                    styles.wheel,
                    { width: size, height: size },
                    disabled && styles.disabled,
                ]}
            >
                <Disc radius={radius} />
                <View
                    style={[
                        styles.thumb,
                        { backgroundColor: shown, left: thumb.x, top: thumb.y },
                    ]}
                />
            </View>
        </GestureDetector>
    )
}

function Disc({ radius }: Readonly<{ radius: number }>): ReactElement {
    const fadeId = useId()
    return (
        <Svg width={2 * radius} height={2 * radius} pointerEvents="none">
            <Defs>
                <RadialGradient id={fadeId}>
                    <Stop offset={0} stopColor="white" />
                    <Stop offset={1} stopColor="white" stopOpacity={0} />
                </RadialGradient>
            </Defs>
            {range(0, 360, WEDGE_DEGREES).map((h) => {
                // Each wedge reaches under the next, so that no seam shows.
                const corners = [
                    h,
                    h + WEDGE_DEGREES,
                    h + 2 * WEDGE_DEGREES,
                ].map((degrees) => pointAt(degrees, 1, radius))
                const points = [
                    radius,
                    radius,
                    ...corners.flatMap(({ x, y }) => [x, y]),
                ]
                return (
                    <Polygon
                        key={h}
                        points={points.join(' ')}
                        fill={colord({ h, s: 100, v: 100 }).toHex()}
                    />
                )
            })}
            <Circle
                cx={radius}
                cy={radius}
                r={radius}
                fill={`url(#${fadeId})`}
            />
        </Svg>
    )
}

const styles = StyleSheet.create({
    wheel: { alignSelf: 'center', marginVertical: THUMB_SIZE / 2 },
    disabled: { opacity: 0.4 },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        margin: -THUMB_SIZE / 2,
        borderRadius: THUMB_SIZE / 2,
        borderWidth: 3,
        borderColor: 'white',
        boxShadow: '0 1px 5px rgba(0, 0, 0, 0.45)',
        pointerEvents: 'none',
    },
})
