import { clamp } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { hexToXy, xyToCt } from '../../domain/lights/color'
import { isNearestPossible } from '../../domain/lights/compareStates'
import {
    type Abilities,
    type LightChange,
    type LightState,
} from '../../domain/lights/light'
import type { RecentColor } from '../../domain/lights/recentColors'
import { Segments } from '../controls/Segments'
import { ColorWheel } from './ColorWheel'
import { RecentColors } from './RecentColors'
import { screenColor } from './screenColor'
import { WarmthSlider } from './WarmthSlider'

const MODES = ['color', 'white'] as const
const MAX_WHEEL_SIZE = 280
/** Leaves a strip beside the wheel by which the screen can be scrolled. */
const WHEEL_MARGINS = 110

function modeOf({ ct }: LightChange): (typeof MODES)[number] {
    return ct === undefined ? 'color' : 'white'
}

export interface ColorControlsProps {
    state: LightState
    abilities: Abilities
    recentColors?: RecentColor[]
    disabled?: boolean
    onChange: (change: LightChange) => void
}

/** The colour wheel and the warm-to-cool track, as far as the lights support them. */
export function ColorControls({
    state,
    abilities: { ct, gamut },
    recentColors,
    disabled,
    onChange,
}: Readonly<ColorControlsProps>): ReactElement {
    const { t } = useTranslation()
    const { width } = useWindowDimensions()
    const [mode, setMode] = useState(modeOf(state))
    const [picked, setPicked] = useState<string | null>(null)
    // The thumb stays on the picked colour even if the light can only approximate it.
    // Otherwise a screen reader could never step past the hues that the light lacks.
    const color =
        picked &&
        gamut &&
        state.xy &&
        isNearestPossible(state.xy, hexToXy(picked), gamut)
            ? picked
            : screenColor(state, gamut)

    return (
        <>
            {gamut && ct && (
                <Segments
                    values={MODES}
                    value={mode}
                    labelOf={(each) => t(`controls.${each}`)}
                    onChange={setMode}
                />
            )}
            {gamut && (mode === 'color' || !ct) && (
                <ColorWheel
                    color={color}
                    size={Math.min(MAX_WHEEL_SIZE, width - WHEEL_MARGINS)}
                    disabled={disabled}
                    onChange={(hex) => {
                        setPicked(hex)
                        onChange({ xy: hexToXy(hex) })
                    }}
                />
            )}
            {ct && (mode === 'white' || !gamut) && (
                <WarmthSlider
                    ct={clamp(
                        state.ct ?? xyToCt(hexToXy(color)),
                        ct.min,
                        ct.max,
                    )}
                    range={ct}
                    disabled={disabled}
                    onChange={(white) => {
                        onChange({ ct: white })
                    }}
                />
            )}
            {recentColors && (
                <RecentColors
                    colors={recentColors}
                    disabled={disabled}
                    onChoose={(recent) => {
                        setMode(modeOf(recent))
                        onChange(recent)
                    }}
                />
            )}
        </>
    )
}
