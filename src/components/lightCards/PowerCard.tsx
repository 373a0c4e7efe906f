import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GUTTER } from '../../context/theme'
import { Row } from '../layout/Row'
import { BrightnessSlider } from '../light/BrightnessSlider'
import { Swatch } from '../light/Swatch'
import type { LiveLights } from '../light/useLiveLights'
import { GlowCard, OnGlow } from './GlowCard'
import { PowerSwitch } from './PowerSwitch'
import { useGlow } from './useGlow'

interface Props {
    name: string
    icon: string
    live: LiveLights
    hasBrightness: boolean
}

/** The card at the top of the screen of a light or a group. */
export function PowerCard({
    name,
    icon,
    live,
    hasBrightness,
}: Readonly<Props>): ReactElement {
    const glow = useGlow(live.lights)
    return (
        <GlowCard glow={glow} style={styles.card}>
            <OnGlow glow={glow}>
                <Row
                    isProminent
                    title={live.description}
                    leading={
                        <Swatch colors={live.colors} icon={icon} size={48} />
                    }
                    controls={<PowerSwitch name={name} live={live} />}
                />
                {hasBrightness && (
                    <View style={styles.slider}>
                        <BrightnessSlider
                            state={live.state}
                            color={glow.text}
                            disabled={live.isReadOnly}
                            onChange={live.adjust}
                        />
                    </View>
                )}
            </OnGlow>
        </GlowCard>
    )
}

const styles = StyleSheet.create({
    card: { paddingVertical: 4 },
    slider: { paddingHorizontal: GUTTER, paddingTop: 4 },
})
