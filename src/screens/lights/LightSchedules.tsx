import { sortBy } from 'es-toolkit'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { SyncStatus } from '../../domain/sync/syncRecord'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useScheduleName } from '../../hooks/useScheduleName'
import { selectScheduleIdsOfLight } from '../../store/features/overview/schedules'
import { selectScheduleViews } from '../../store/features/schedules/selectors'
import { useDescribeFiring } from './useDescribeFiring'

const ICONS = {
    alarm: 'alarm',
    timer: 'timer-outline',
    event: 'calendar-outline',
}

/** The owner's schedules that act on a light, the next one first. */
export function LightSchedules({
    lightId,
}: Readonly<{ lightId: string }>): ReactElement | null {
    const { t } = useTranslation()
    const router = useRouter()
    const now = useBridgeNow()
    const nameOf = useScheduleName()
    const describeFiring = useDescribeFiring()
    const ids = useAppSelector((state) =>
        selectScheduleIdsOfLight(state, lightId),
    )
    const views = useAppSelector((state) =>
        selectScheduleViews(state, now),
    ).filter(({ schedule, isPast }) => ids.includes(schedule.id) && !isPast)
    if (views.length === 0) return null

    return (
        <>
            <Heading>{t('light.schedules')}</Heading>
            <Panel>
                {sortBy(views, [({ firesAt }) => firesAt ?? Infinity]).map(
                    ({ schedule, status, firesAt }) => (
                        <Row
                            key={schedule.id}
                            title={nameOf(schedule)}
                            detail={
                                firesAt === null
                                    ? t(
                                          `light.scheduleStatus.${shortStatus(status)}`,
                                      )
                                    : describeFiring(
                                          schedule.action,
                                          firesAt - now,
                                      )
                            }
                            leading={ICONS[schedule.kind]}
                            onPress={() => {
                                router.push({
                                    pathname: `/${schedule.kind}`,
                                    params: { id: schedule.id },
                                })
                            }}
                        />
                    ),
                )}
            </Panel>
        </>
    )
}

function shortStatus({ kind }: SyncStatus): 'active' | 'off' | 'other' {
    return kind === 'active' || kind === 'off' ? kind : 'other'
}
