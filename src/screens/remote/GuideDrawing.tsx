import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { G } from 'react-native-svg'
import { BridgeShape } from '../../components/controls/BridgeDrawing'
import { Arrow, Globe, Phone, Router, Label } from './shapes'

export const GUIDE_STEPS = [
    'findBridge',
    'forward',
    'findPublic',
    'enter',
] as const

/** From the range that is reserved for examples. */
const EXAMPLE_ADDRESS = '203.0.113.7'

interface Props {
    step: (typeof GUIDE_STEPS)[number]
    host: string
    port: number
}

export function GuideDrawing({
    step,
    host,
    port,
}: Readonly<Props>): ReactElement {
    const drawings = {
        findBridge: (
            <>
                <G transform="translate(24 14) scale(0.72)">
                    <BridgeShape />
                </G>
                <Label x={190} y={50} text={host} />
            </>
        ),
        forward: (
            <>
                <Globe x={28} />
                <Arrow from={58} to={100} />
                <Router x={138} />
                <Arrow from={176} to={218} />
                <G transform="translate(224 24) scale(0.52)">
                    <BridgeShape />
                </G>
                <Label x={138} y={87} text={`TCP ${String(port)}`} />
            </>
        ),
        findPublic: (
            <>
                <Router x={40} />
                <Arrow from={78} to={104} />
                <Globe x={134} />
                <Label x={222} y={50} text={EXAMPLE_ADDRESS} />
            </>
        ),
        enter: (
            <>
                <Label x={74} y={50} text={EXAMPLE_ADDRESS} />
                <Arrow from={140} to={186} />
                <Phone x={220} />
            </>
        ),
    }

    // The text beside it says all that the drawing shows.
    return (
        <View aria-hidden>
            <Svg width="100%" height={110} viewBox="0 0 280 100">
                {drawings[step]}
            </Svg>
        </View>
    )
}
