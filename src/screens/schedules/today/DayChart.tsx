import { clamp, meanBy } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { Text } from 'react-native-paper'
import { Muted } from '../../../components/layout/Muted'
import { Panel } from '../../../components/layout/Panel'
import { describeBri } from '../../../components/light/describe'
import { swatchColors } from '../../../components/light/screenColor'
import { Swatch } from '../../../components/light/Swatch'
import { useAppSelector } from '../../../context/RuntimeProvider'
import { MAX_BRI, type LightState } from '../../../domain/lights/light'
import {
    daySky,
    isInSpan,
    laneStatesAt,
    type Lane,
} from '../../../domain/plan/lanes'
import type { PlanDay } from '../../../domain/plan/plan'
import { MINUTE } from '../../../domain/time/time'
import { instantAtOrAfter, wallTimeAt } from '../../../domain/time/wallTime'
import { useFormats } from '../../../hooks/useFormats'
import { selectCalendar } from '../../../store/core/bridgeResources/calendar'
import { DayTrack } from './DayTrack'
import { LaneBars } from './LaneBars'
import { TimeLabels } from './TimeLabels'

const AXIS_TIMES = ['06:00', '12:00', '18:00']
const SUN_ICONS = { dawn: 'weather-sunset-up', dusk: 'weather-sunset-down' }
const CURSOR_STEP_MS = 5 * MINUTE
const TRACK_HEIGHT = 28

interface Props {
    lanes: Lane[]
    day: PlanDay
    now: number
}

/** A lane for each room. A screen reader gets the sentences under the chart in its place. */
export function DayChart({ lanes, day, now }: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const calendar = useAppSelector(selectCalendar)
    const [width, setWidth] = useState(1)
    const [cursor, setCursor] = useState<number | null>(null)
    const { events, nights } = daySky(day, calendar)
    const shownAt = cursor ?? (isInSpan(now, day) ? now : null)

    function moveCursor({ x }: { x: number }): void {
        const lengthMs = day.until - day.from
        const steps = Math.round(((x / width) * lengthMs) / CURSOR_STEP_MS)
        setCursor(
            day.from +
                clamp(steps * CURSOR_STEP_MS, 0, lengthMs - CURSOR_STEP_MS),
        )
    }

    const pan = usePanGesture({
        testID: 'day-chart',
        // Up and down, the screen scrolls.
        activeOffsetX: [-6, 6],
        failOffsetY: [-12, 12],
        disableReanimated: true,
        onBegin: moveCursor,
        onUpdate: moveCursor,
    })

    return (
        <Panel padded>
            <GestureDetector gesture={pan}>
                <View
                    aria-hidden
                    testID="day-chart-area"
                    style={styles.chart}
                    onLayout={({ nativeEvent }) => {
                        setWidth(nativeEvent.layout.width)
                    }}
                >
                    <Text
                        variant="titleMedium"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {shownAt === null
                            ? formats.date(day.date)
                            : t('plan.plannedAt', {
                                  time: formats.time(
                                      wallTimeAt(shownAt, calendar.zone).time,
                                  ),
                              })}
                    </Text>
                    {events.length > 0 && (
                        <TimeLabels
                            day={day}
                            labels={events.map(({ at, event }) => ({
                                at,
                                icon: SUN_ICONS[event],
                            }))}
                        />
                    )}
                    {lanes.map((lane) => (
                        <View key={lane.id} style={styles.lane}>
                            <View style={styles.caption}>
                                <Text
                                    variant="labelLarge"
                                    numberOfLines={1}
                                    style={styles.name}
                                >
                                    {lane.name ??
                                        t(
                                            lanes.length > 1
                                                ? 'plan.otherLights'
                                                : 'action.allLights',
                                        )}
                                </Text>
                                {shownAt !== null && (
                                    <PlannedLook
                                        states={laneStatesAt(lane, shownAt)}
                                    />
                                )}
                            </View>
                            <DayTrack
                                day={day}
                                nights={nights}
                                now={now}
                                cursor={cursor}
                                height={TRACK_HEIGHT}
                            >
                                <LaneBars lane={lane} day={day} />
                            </DayTrack>
                        </View>
                    ))}
                    <TimeLabels
                        day={day}
                        labels={AXIS_TIMES.map((time) => ({
                            at: instantAtOrAfter(
                                { date: day.date, time },
                                calendar.zone,
                            ),
                        }))}
                    />
                    <Muted variant="bodySmall">{t('plan.dragHint')}</Muted>
                </View>
            </GestureDetector>
        </Panel>
    )
}

function PlannedLook({
    states,
}: Readonly<{ states: LightState[] }>): ReactElement {
    const { t } = useTranslation()
    const lit = states.filter(({ on }) => on)
    if (lit.length === 0)
        return (
            <Muted variant="labelMedium">
                {t(states.length > 0 ? 'lights.off' : 'plan.notPlanned')}
            </Muted>
        )

    return (
        <>
            <Text variant="labelMedium">
                {describeBri(
                    meanBy(lit, ({ bri }) => bri ?? MAX_BRI),
                    t,
                )}
            </Text>
            <Swatch colors={swatchColors(lit)} size={18} />
        </>
    )
}

const styles = StyleSheet.create({
    chart: { gap: 8, userSelect: 'none' },
    lane: { gap: 5 },
    caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flex: 1 },
})
