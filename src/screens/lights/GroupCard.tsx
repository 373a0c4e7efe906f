import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Row } from '../../components/layout/Row'
import { BrightnessSlider } from '../../components/light/BrightnessSlider'
import { groupIcon } from '../../components/light/icons'
import { Swatch } from '../../components/light/Swatch'
import { useLiveLights } from '../../components/light/useLiveLights'
import { edgeStyle } from '../../components/lightCards/edges'
import { GlowCard, OnGlow } from '../../components/lightCards/GlowCard'
import { PowerSwitch } from '../../components/lightCards/PowerSwitch'
import { SleepTimerButton } from '../../components/sleepTimer/SleepTimerButton'
import { SleepTimerCountdown } from '../../components/sleepTimer/SleepTimerCountdown'
import { useGlow } from '../../components/lightCards/useGlow'
import { useAppDispatch } from '../../context/RuntimeProvider'
import type { Group } from '../../domain/lights/group'
import { groupTarget } from '../../domain/lights/target'
import { roomFolded } from '../../store/core/preferences/preferencesSlice'

interface Props {
    group: Group
    /** Null for a group that cannot be folded or unfolded. */
    isCollapsed: boolean | null
    /** None of its lights is listed under it. */
    isLast: boolean
}

export function GroupCard({
    group,
    isCollapsed,
    isLast,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const dispatch = useAppDispatch()
    const { id, name } = group
    const target = groupTarget(id)
    const live = useLiveLights(target)
    const glow = useGlow(live.lights)

    return (
        <GlowCard glow={glow} style={edgeStyle({ isFirst: true, isLast })}>
            <OnGlow glow={glow}>
                <Row
                    isProminent
                    isDense
                    title={name}
                    detail={live.description}
                    leading={
                        <Swatch
                            colors={live.colors}
                            icon={groupIcon(group)}
                            size={36}
                        />
                    }
                    controls={<PowerSwitch name={name} live={live} />}
                    style={styles.upper}
                    onPress={() => {
                        router.push({ pathname: '/group', params: { id } })
                    }}
                />
            </OnGlow>
            {live.lights.length > 0 && (
                <View style={styles.lower}>
                    <View style={styles.side}>
                        {isCollapsed !== null && (
                            <AppIconButton
                                icon={
                                    isCollapsed ? 'chevron-down' : 'chevron-up'
                                }
                                iconColor={glow.text}
                                name={t(
                                    isCollapsed
                                        ? 'lights.expand'
                                        : 'lights.collapse',
                                    { name },
                                )}
                                onPress={() =>
                                    dispatch(
                                        roomFolded({
                                            id,
                                            isCollapsed: !isCollapsed,
                                        }),
                                    )
                                }
                            />
                        )}
                    </View>
                    <View style={styles.slider}>
                        {live.abilities.dims && (
                            <BrightnessSlider
                                rowName={name}
                                state={live.state}
                                color={glow.text}
                                disabled={live.isReadOnly}
                                onChange={live.adjust}
                            />
                        )}
                    </View>
                    <View style={styles.side}>
                        <SleepTimerButton target={target} color={glow.text} />
                    </View>
                </View>
            )}
            <SleepTimerCountdown target={target} />
        </GlowCard>
    )
}

const styles = StyleSheet.create({
    upper: { paddingVertical: 2 },
    lower: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: -8,
        paddingRight: 4,
    },
    side: { width: 60, alignItems: 'center' },
    slider: { flex: 1 },
})
