import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { targetLights } from '../../domain/lights/target'
import { SECOND } from '../../domain/time/time'
import type { OfficialAutomation } from '../../domain/v2/officialAutomation'
import { useFormats } from '../../hooks/useFormats'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { switchOfficialAutomation } from '../../store/features/officialAutomations/automations'
import { ToggleRow } from '../controls/ToggleRow'
import { describeTarget } from '../light/describe'

export function OfficialAutomationRow({
    automation,
}: Readonly<{ automation: OfficialAutomation }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const run = useRun()
    const layout = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const { id, kind, time, weekdays, durationSec, target } = automation
    const name = automation.name ?? t('officialAutomations.unnamed')

    function describeTiming(): string[] {
        if (kind === 'timer' && durationSec !== null)
            return [
                t('officialAutomations.timer', {
                    span: formats.span(durationSec * SECOND),
                }),
            ]
        if (kind === 'timer' || kind === 'other' || time === null)
            return [t('officialAutomations.other')]
        return [
            t(`officialAutomations.${kind}`, { time: formats.time(time) }),
            weekdays.length > 0
                ? formats.weekdays(weekdays)
                : t('officialAutomations.once'),
        ]
    }

    const [what, days] = describeTiming()
    const place =
        targetLights(target, layout).length > 0 &&
        describeTarget(target, layout, t)
    return (
        <ToggleRow
            title={name}
            detail={compact([what, compact([place, days]).join(' · ')]).join(
                '\n',
            )}
            value={automation.enabled}
            disabled={isReadOnly || !automation.canSwitch}
            onChange={(enabled) =>
                void run(switchOfficialAutomation(id, enabled))
            }
        />
    )
}
