import { partition, sortBy } from 'es-toolkit'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AwayNotice } from '../../components/away/AwayNotice'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { Notice } from '../../components/controls/Notice'
import { Segments } from '../../components/controls/Segments'
import { Placeholder } from '../../components/layout/Placeholder'
import { TabBody } from '../../components/screen/TabBody'
import { TabScreen } from '../../components/screen/TabScreen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { listOrder, type Schedule } from '../../domain/schedules/schedule'
import { needsAttention } from '../../domain/sync/syncRecord'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useDisclosure } from '../../hooks/useDisclosure'
import { selectCanSchedule } from '../../store/core/connection/selectors'
import { selectScheduleViews } from '../../store/features/schedules/selectors'
import { ForeignSchedules } from './ForeignSchedules'
import { PastEvents } from './PastEvents'
import { ScheduleCard } from './ScheduleCard'
import { StartingPointDialog, StartingPointList } from './StartingPoints'
import { TodayStrip } from './today/TodayStrip'
import { ZoneNotice } from './ZoneNotice'

const KINDS = ['alarm', 'timer', 'event'] as const
const ICONS = { alarm: 'alarm', timer: 'timer-sand', event: 'calendar-clock' }

export function SchedulesScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const now = useBridgeNow()
    const starting = useDisclosure()
    const canSchedule = useAppSelector(selectCanSchedule)
    const [kind, setKind] = useState<Schedule['kind']>('alarm')
    const views = useAppSelector((state) => selectScheduleViews(state, now))
    const shown = sortBy(
        views.filter(({ schedule }) => schedule.kind === kind),
        [({ schedule }) => listOrder(schedule)],
    )

    const [past, coming] = partition(
        shown,
        ({ isPast, status }) =>
            kind === 'event' && isPast && !needsAttention(status),
    )

    return (
        <TabScreen
            title={t('schedules.title')}
            add={{
                label: t(`schedules.${kind}.new`),
                disabled: !canSchedule,
                onPress: () => {
                    if (kind === 'alarm') starting.open()
                    else router.push(`/${kind}`)
                },
            }}
        >
            <TabBody>
                {canSchedule && <TodayStrip />}
                <AwayNotice />
                <Segments
                    values={KINDS}
                    value={kind}
                    labelOf={(each) => t(`schedules.${each}.tab`)}
                    onChange={setKind}
                />
                <StatusNotices />
                {canSchedule ? (
                    <ZoneNotice />
                ) : (
                    <Notice text={t('schedules.tooOld')} />
                )}
                <RetryNotice />
                {canSchedule && shown.length === 0 && (
                    <Placeholder
                        icon={ICONS[kind]}
                        title={t(`schedules.${kind}.emptyTitle`)}
                        text={t(`schedules.${kind}.emptyText`)}
                    />
                )}
                {canSchedule && shown.length === 0 && kind === 'alarm' && (
                    <StartingPointList />
                )}
                {coming.map((view) => (
                    <ScheduleCard
                        key={view.schedule.id}
                        view={view}
                        now={now}
                    />
                ))}
                {past.length > 0 && <PastEvents views={past} now={now} />}
                <ForeignSchedules />
            </TabBody>
            {starting.isOpen && (
                <StartingPointDialog onDismiss={starting.close} />
            )}
        </TabScreen>
    )
}
