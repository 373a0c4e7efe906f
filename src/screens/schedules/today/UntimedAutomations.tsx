import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Heading } from '../../../components/layout/Heading'
import { Panel } from '../../../components/layout/Panel'
import { useAppSelector } from '../../../context/RuntimeProvider'
import { selectOfficialAutomations } from '../../../store/features/officialAutomations/automations'
import { OfficialAutomationRow } from '../../../components/foreignSchedules/OfficialAutomationRow'

/** The official app's timers and unknown kinds. The bridge does not tell when these act. */
export function UntimedAutomations(): ReactElement | null {
    const { t } = useTranslation()
    const automations = useAppSelector(selectOfficialAutomations).filter(
        ({ time }) => time === null,
    )
    if (automations.length === 0) return null

    return (
        <>
            <Heading>{t('plan.untimed')}</Heading>
            <Panel>
                {automations.map((automation) => (
                    <OfficialAutomationRow
                        key={automation.id}
                        automation={automation}
                    />
                ))}
            </Panel>
        </>
    )
}
