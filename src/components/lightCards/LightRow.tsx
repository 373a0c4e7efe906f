import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GUTTER } from '../../context/theme'
import { isLit } from '../../domain/lights/light'
import { lightTarget } from '../../domain/lights/target'
import { Panel } from '../layout/Panel'
import { Row } from '../layout/Row'
import { BrightnessSlider } from '../light/BrightnessSlider'
import { lightIcon } from '../light/icons'
import { Swatch } from '../light/Swatch'
import { useLiveLights } from '../light/useLiveLights'
import { edgeStyle, type Edges } from './edges'
import { PowerSwitch } from './PowerSwitch'
import { SleepTimerCountdown } from '../sleepTimer/SleepTimerCountdown'

/** On a narrower screen, or with larger text, the slider goes below the name. */
const MIN_WIDTH_FOR_ONE_LINE = 360
const SLIDER_SHARE_OF_WIDTH = 0.29

export function LightRow({
    id,
    ...edges
}: Readonly<{ id: string } & Edges>): ReactElement | null {
    const router = useRouter()
    const { width, fontScale } = useWindowDimensions()
    const target = lightTarget(id)
    const live = useLiveLights(target)
    const [light] = live.lights
    if (!light) return null

    const isOneLine = width / fontScale >= MIN_WIDTH_FOR_ONE_LINE
    const slider = light.abilities.dims && (
        <View
            style={
                isOneLine
                    ? { width: width * SLIDER_SHARE_OF_WIDTH }
                    : styles.below
            }
        >
            <BrightnessSlider
                rowName={light.name}
                state={{ ...live.state, on: isLit(light) }}
                disabled={live.isReadOnly}
                onChange={live.adjust}
            />
        </View>
    )

    return (
        <Panel style={edgeStyle(edges)}>
            <Row
                isDense
                title={light.name}
                detail={live.description}
                leading={
                    <Swatch
                        colors={live.colors}
                        icon={lightIcon(light)}
                        size={36}
                    />
                }
                controls={
                    <View style={styles.controls}>
                        {isOneLine && slider}
                        <PowerSwitch name={light.name} live={live} />
                    </View>
                }
                onPress={() => {
                    router.push({ pathname: '/light', params: { id } })
                }}
            />
            {!isOneLine && slider}
            <SleepTimerCountdown target={target} />
        </Panel>
    )
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    below: { marginTop: -8, marginLeft: 60, marginRight: GUTTER },
})
