import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ForeignScheduleList } from '../../../components/foreignSchedules/ForeignScheduleList'
import { useAppSelector } from '../../../context/RuntimeProvider'
import { selectOfficialAutomations } from '../../../store/features/officialAutomations/automations'

/** The official app's timers and unknown kinds. The bridge does not tell when these act. */
export function UntimedAutomations(): ReactElement {
    const { t } = useTranslation()
    const automations = useAppSelector(selectOfficialAutomations).filter(
        ({ time }) => time === null,
    )

    return (
        <ForeignScheduleList
            title={t('plan.untimed')}
            official={automations}
            foreign={[]}
        />
    )
}
