import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ForeignScheduleList } from '../../components/foreignSchedules/ForeignScheduleList'
import { Muted } from '../../components/layout/Muted'
import { useAppSelector } from '../../context/RuntimeProvider'
import { selectHasV2 } from '../../store/core/v2/selectors'
import { selectOfficialAutomations } from '../../store/features/officialAutomations/automations'
import { selectForeignAutomations } from '../../store/features/schedules/selectors'

export function ForeignSchedules(): ReactElement {
    const { t } = useTranslation()
    const foreign = useAppSelector(selectForeignAutomations)
    const official = useAppSelector(selectOfficialAutomations)
    const hasV2 = useAppSelector(selectHasV2)
    return (
        <>
            <ForeignScheduleList
                title={t('schedules.foreign.title')}
                official={official}
                foreign={foreign}
            />
            {!hasV2 && official.length === 0 && (
                <Muted variant="bodySmall">
                    {t('schedules.foreign.unseen')}
                </Muted>
            )}
        </>
    )
}
