import type { ReactElement } from 'react'
import { BrightnessSlider } from './BrightnessSlider'
import { ColorControls, type ColorControlsProps } from './ColorControls'

/** Controls for brightness, colour and white, each shown only if the lights support it. */
export function StateControls(
    props: Readonly<ColorControlsProps>,
): ReactElement {
    const { state, abilities, disabled, onChange } = props
    return (
        <>
            {abilities.dims && (
                <BrightnessSlider
                    state={state}
                    disabled={disabled}
                    onChange={onChange}
                />
            )}
            <ColorControls {...props} />
        </>
    )
}
