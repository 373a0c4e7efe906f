import { clamp } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { hexToXy, xyToCt } from '../../domain/lights/color'
import { isNearestPossible } from '../../domain/lights/compareStates'
import {
    MAX_BRI,
    MIN_BRI,
    type Abilities,
    type LightChange,
    type LightState,
} from '../../domain/lights/light'
import { LabelledSlider } from '../controls/LabelledSlider'
import { Segments } from '../controls/Segments'
import { ColorWheel } from './ColorWheel'
import { describeBri } from './describe'
import { screenColor } from './screenColor'
import { WarmthSlider } from './WarmthSlider'

const MODES = ['color', 'white'] as const
const MAX_WHEEL_SIZE = 280
/** Leaves a strip beside the wheel by which the screen can be scrolled. */
const WHEEL_MARGINS = 110

interface Props {
    state: LightState
    abilities: Abilities
    disabled?: boolean
    onChange: (change: LightChange) => void
}

/** Controls for brightness, colour and white, each shown only if the lights support it. */
export function StateControls({
    state,
    abilities: { dims, ct, gamut },
    disabled,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { width } = useWindowDimensions()
    const [mode, setMode] = useState<(typeof MODES)[number]>(
        state.ct === undefined ? 'color' : 'white',
    )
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
            {dims && (
                <LabelledSlider
                    name={t('controls.brightness')}
                    value={state.bri ?? MAX_BRI}
                    min={MIN_BRI}
                    max={MAX_BRI}
                    variant={state.on ? 'active' : 'idle'}
                    disabled={disabled}
                    describe={(bri) => describeBri(bri, t)}
                    onChange={(bri) => {
                        onChange({ bri })
                    }}
                />
            )}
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
        </>
    )
}
