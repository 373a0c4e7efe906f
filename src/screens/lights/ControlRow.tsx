import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { Row } from '../../components/layout/Row'
import { describeBri } from '../../components/light/describe'
import { Swatch } from '../../components/light/Swatch'
import type { LiveLights } from '../../components/light/useLiveLights'
import { Toggle } from '../../components/controls/Toggle'
import { ValueSlider } from '../../components/controls/ValueSlider'
import { CORNER, GAP, GUTTER } from '../../context/theme'
import { MAX_BRI, MIN_BRI } from '../../domain/lights/light'
import type { Edges } from './listItems'

interface Props extends Edges {
    name: string
    icon: string
    live: LiveLights
    isGroup?: boolean
    /** Shown to the left of the slider. */
    expander?: ReactNode
    onOpen: () => void
}

/** The row of a light or a group: its dot, name, state, switch and slider. */
export function ControlRow({
    name,
    icon,
    live,
    isGroup = false,
    expander,
    isFirst,
    isLast,
    onOpen,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { elevation } = useTheme().colors
    const { on, bri } = live.state
    const backgroundColor = isGroup ? elevation.level4 : elevation.level1
    // The list recycles rows. Without a key, a drag would carry over to other lights,
    // and on iOS the switch would animate to their state.
    const lightsKey = live.lights.map(({ id }) => id).join()

    return (
        <View
            style={[
                styles.row,
                { backgroundColor },
                isFirst && styles.first,
                isLast && styles.last,
            ]}
        >
            <Row
                title={name}
                isProminent={isGroup}
                detail={live.description}
                leading={<Swatch colors={live.colors} icon={icon} />}
                controls={
                    <Toggle
                        key={lightsKey}
                        name={name}
                        value={on}
                        disabled={live.isReadOnly}
                        onChange={live.switchTo}
                    />
                }
                onPress={onOpen}
            />
            {(bri !== undefined || expander !== undefined) && (
                <View style={styles.lower}>
                    <View style={styles.gutter}>{expander}</View>
                    <View style={styles.slider}>
                        {bri !== undefined && (
                            <ValueSlider
                                key={lightsKey}
                                name={t('lights.brightnessOf', { name })}
                                value={bri}
                                min={MIN_BRI}
                                max={MAX_BRI}
                                variant={
                                    live.colors.length > 0 ? 'active' : 'idle'
                                }
                                disabled={live.isReadOnly}
                                describe={(value) => describeBri(value, t)}
                                onChange={(value) => {
                                    live.adjust({ bri: value })
                                }}
                            />
                        )}
                    </View>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { overflow: 'hidden', marginBottom: 2, borderRadius: 4 },
    first: { borderTopLeftRadius: CORNER, borderTopRightRadius: CORNER },
    last: {
        borderBottomLeftRadius: CORNER,
        borderBottomRightRadius: CORNER,
        marginBottom: GAP,
    },
    lower: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: -8,
        paddingRight: GUTTER,
    },
    gutter: { width: 72, alignItems: 'center' },
    slider: { flex: 1 },
})
