import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { dueAt } from '../../domain/schedules/schedule'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { HOUR } from '../../domain/time/time'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { clearPastEvents } from '../../store/features/schedules/manage'
import { ScheduleCard } from './ScheduleCard'

/** This long, an event stays in view, so that the owner sees whether it fired. */
const RECENT_MS = 12 * HOUR

/** The events that are over, folded away under one row, the latest first. */
export function PastEvents({
    views,
    now,
}: Readonly<{ views: ScheduleView[]; now: number }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const [isUnfolded, setIsUnfolded] = useState<boolean | null>(null)
    const shown = views
        .filter(
            ({ schedule }) => isUnfolded ?? now - dueAt(schedule) < RECENT_MS,
        )
        .reverse()
    const showsAll = shown.length === views.length
    const ids = views.map(({ schedule }) => schedule.id)

    return (
        <>
            <Panel>
                <Row
                    title={t('schedules.event.past', { count: views.length })}
                    leading={showsAll ? 'chevron-up' : 'chevron-down'}
                    controls={
                        <AppButton
                            disabled={isReadOnly}
                            onPress={() => void run(clearPastEvents(ids))}
                        >
                            {t('schedules.event.clear')}
                        </AppButton>
                    }
                    onPress={() => {
                        setIsUnfolded(!showsAll)
                    }}
                />
            </Panel>
            {shown.map((view) => (
                <ScheduleCard key={view.schedule.id} view={view} now={now} />
            ))}
        </>
    )
}
