import { uniqBy } from 'es-toolkit'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { Panel } from '../../../components/layout/Panel'
import { useAppSelector } from '../../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../../context/theme'
import { countClashes } from '../../../domain/plan/clashes'
import { daySky } from '../../../domain/plan/lanes'
import { singleTap } from '../../../hooks/singleTap'
import { useToday } from '../../../hooks/useToday'
import { selectCalendar } from '../../../store/core/bridgeResources/calendar'
import { selectClashes } from '../../../store/features/plan/selectors'
import { DayTrack } from './DayTrack'
import { LaneBars } from './LaneBars'
import { useDayPlan } from './useDayPlan'

const MAX_LANES = 5
const TRACK_HEIGHT = 40

/** Today's plan at a glance. It leads to Today. */
export function TodayStrip(): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const router = useRouter()
    const calendar = useAppSelector(selectCalendar)
    const { day, now, lanes } = useDayPlan(useToday())
    const clashCount = useAppSelector((state) =>
        countClashes(selectClashes(state, now)),
    )
    const lit = lanes.filter(({ bars }) => bars.length > 0).slice(0, MAX_LANES)

    return (
        <Panel>
            <TouchableRipple
                role="button"
                onPress={singleTap(() => {
                    router.push('/today')
                })}
            >
                <View style={styles.strip}>
                    <View style={styles.heading}>
                        <Text variant="titleSmall" style={styles.title}>
                            {t('plan.strip')}
                        </Text>
                        <Icon
                            source="chevron-right"
                            size={20}
                            color={colors.onSurfaceVariant}
                        />
                    </View>
                    <DayTrack
                        day={day}
                        nights={daySky(day, calendar).nights}
                        now={now}
                        height={TRACK_HEIGHT}
                    >
                        {lit.map(({ id, bars }) => (
                            <LaneBars
                                key={id}
                                lane={{ bars, offs: [] }}
                                day={day}
                            />
                        ))}
                        {lit.length === 0 && (
                            <LaneBars
                                lane={{
                                    bars: [],
                                    offs: uniqBy(
                                        lanes.flatMap(({ offs }) => offs),
                                        ({ until }) => until,
                                    ),
                                }}
                                day={day}
                            />
                        )}
                    </DayTrack>
                    {clashCount > 0 && (
                        <Text
                            variant="bodyMedium"
                            style={{ color: colors.error }}
                        >
                            {t('plan.clash.count', { count: clashCount })}
                        </Text>
                    )}
                </View>
            </TouchableRipple>
        </Panel>
    )
}

const styles = StyleSheet.create({
    strip: { gap: 8, padding: GUTTER, paddingTop: GAP },
    heading: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
})
