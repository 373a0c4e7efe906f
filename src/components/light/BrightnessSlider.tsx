import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
    MAX_BRI,
    MIN_BRI,
    type LightChange,
    type LightState,
} from '../../domain/lights/light'
import { LabelledSlider } from '../controls/LabelledSlider'
import { ValueSlider } from '../controls/ValueSlider'
import { describeBri } from './describe'

interface Props {
    /** The light or group whose row the slider is in. Outside a row, it has a visible label. */
    rowName?: string
    state: LightState
    color?: string
    disabled?: boolean
    onChange: (change: LightChange) => void
}

export function BrightnessSlider({
    rowName,
    state,
    onChange,
    ...props
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const Slider = rowName === undefined ? LabelledSlider : ValueSlider
    return (
        <Slider
            {...props}
            name={
                rowName === undefined
                    ? t('controls.brightness')
                    : t('lights.brightnessOf', { name: rowName })
            }
            value={state.bri ?? MAX_BRI}
            min={MIN_BRI}
            max={MAX_BRI}
            variant={state.on ? 'active' : 'idle'}
            describe={(bri) => describeBri(bri, t)}
            onChange={(bri) => {
                onChange({ bri })
            }}
        />
    )
}
