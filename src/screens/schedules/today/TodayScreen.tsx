import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from 'react-native-paper'
import { StatusNotices } from '../../../components/connection/StatusNotices'
import { Notice } from '../../../components/controls/Notice'
import { Screen } from '../../../components/screen/Screen'
import { useAppSelector } from '../../../context/RuntimeProvider'
import { TOUCH_SIZE } from '../../../context/theme'
import { isInSpan } from '../../../domain/plan/lanes'
import { PLAN_DAYS_AHEAD, type PlanDay } from '../../../domain/plan/plan'
import { shiftDate, wallTimeAt } from '../../../domain/time/wallTime'
import { useFormats } from '../../../hooks/useFormats'
import { useToday } from '../../../hooks/useToday'
import { selectZone } from '../../../store/core/bridgeResources/calendar'
import {
    selectClashes,
    selectLacksSunTimes,
    selectUnplannedCount,
} from '../../../store/features/plan/selectors'
import { HomeTimeNote } from '../HomeTimeNote'
import { SunNotice } from '../SunNotice'
import { ClashNotice } from './ClashNotice'
import { DayChart } from './DayChart'
import { HistoryList } from './HistoryList'
import { PlanList } from './PlanList'
import { UntimedAutomations } from './UntimedAutomations'
import { useDayPlan } from './useDayPlan'

export function TodayScreen(): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const today = useToday()
    const [picked, setPicked] = useState(today)
    // The screen may stay open past midnight.
    const date = picked < today ? today : picked
    const { day, now, entries, lanes } = useDayPlan(date)

    return (
        <Screen
            title={formats.date(date)}
            actions={
                // Not AppIconButton, which would take quick steps for a double tap.
                <>
                    <IconButton
                        icon="chevron-left"
                        accessibilityLabel={t('plan.previousDay')}
                        disabled={date === today}
                        style={styles.step}
                        onPress={() => {
                            setPicked(shiftDate(date, -1))
                        }}
                    />
                    <IconButton
                        icon="chevron-right"
                        accessibilityLabel={t('plan.nextDay')}
                        disabled={date >= shiftDate(today, PLAN_DAYS_AHEAD)}
                        style={styles.step}
                        onPress={() => {
                            setPicked(shiftDate(date, 1))
                        }}
                    />
                </>
            }
        >
            <StatusNotices />
            <MissingFromPlan />
            <HomeTimeNote at={now} />
            {lanes.length > 0 && (
                <DayChart key={date} lanes={lanes} day={day} now={now} />
            )}
            <Clashes day={day} now={now} onShow={setPicked} />
            <PlanList entries={entries} day={day} now={now} />
            {date === today && <UntimedAutomations />}
            {date === today && <HistoryList now={now} />}
        </Screen>
    )
}

function MissingFromPlan(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const count = useAppSelector(selectUnplannedCount)
    const lacksSunTimes = useAppSelector(selectLacksSunTimes)

    return (
        <>
            {count > 0 && (
                <Notice
                    tone="error"
                    text={t('plan.unplanned', { count })}
                    action={{
                        label: t('schedules.title'),
                        onPress: () => {
                            router.dismissTo('/schedules')
                        },
                    }}
                />
            )}
            {lacksSunTimes && <SunNotice events={['dusk']} />}
        </>
    )
}

interface ClashesProps {
    day: PlanDay
    now: number
    onShow: (date: string) => void
}

/** The day's clashes. If it has none, a pointer to the first on another day. */
function Clashes({ day, now, onShow }: Readonly<ClashesProps>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const clashes = useAppSelector((state) => selectClashes(state, now))
    const ofDay = clashes.filter(({ at }) => isInSpan(at, day))
    const [first] = clashes

    if (first && ofDay.length === 0) {
        const { date } = wallTimeAt(first.at, zone)
        return (
            <Notice
                icon="alert-circle-outline"
                text={t('plan.clash.elsewhere', { day: formats.day(date) })}
                action={{
                    label: t('plan.clash.show'),
                    onPress: () => {
                        onShow(date)
                    },
                }}
            />
        )
    }
    return (
        <>
            {ofDay.map((clash, index) => (
                <ClashNotice key={String(index)} clash={clash} />
            ))}
        </>
    )
}

const styles = StyleSheet.create({
    step: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: TOUCH_SIZE / 2,
        margin: 0,
    },
})
