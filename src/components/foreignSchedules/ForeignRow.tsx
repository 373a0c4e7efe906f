import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIconButton } from '../controls/AppIconButton'
import { Row } from '../layout/Row'
import { useAsk } from '../controls/Questions'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    timingOfAutomation,
    type SunTiming,
} from '../../domain/schedules/sunRule'
import type { Automation } from '../../domain/sync/resource'
import type { Timing } from '../../domain/sync/timing'
import { timeAt } from '../../domain/time/time'
import { splitWallText } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { deleteForeignAutomation } from '../../store/features/schedules/manage'

export function ForeignRow({
    automation,
}: Readonly<{ automation: Automation }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const ask = useAsk()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const name =
        automation.tag === null
            ? automation.name
            : t('schedules.foreign.otherPhone')

    function describe(timing: Timing | SunTiming | null): string {
        if (timing === null) return t('schedules.foreign.otherPattern')
        switch (timing.kind) {
            case 'countdown':
            case 'byRule':
                return t('schedules.foreign.timer')
            case 'once':
                return formats.moment(splitWallText(timing.wallTime))
            case 'weekly': {
                const time = formats.time(
                    timeAt(Math.round(timing.secondOfDay / 60)),
                )
                return `${timing.randomSec ? t('schedules.foreign.around', { time }) : time} · ${formats.weekdays(timing.weekdays)}`
            }
            default: {
                const delayMin = Math.floor(timing.delaySec / 60)
                return `${formats.trigger({ kind: timing.kind, delayMin })} · ${formats.weekdays(timing.weekdays)}`
            }
        }
    }

    async function askAndDelete(): Promise<void> {
        const question = {
            title: t('common.deleteTitle', { name }),
            text: t('schedules.foreign.deleteText'),
        }
        if (
            await ask({
                ...question,
                yes: t('common.delete'),
                isDestructive: true,
            })
        )
            await run(deleteForeignAutomation(automation))
    }

    const when = describe(timingOfAutomation(automation))
    return (
        <Row
            title={name}
            detail={
                automation.enabled
                    ? when
                    : `${when} · ${t('schedules.status.off')}`
            }
            controls={
                <AppIconButton
                    icon="delete-outline"
                    name={t('common.deleteNamed', { name })}
                    disabled={isReadOnly}
                    onPress={() => void askAndDelete()}
                />
            }
        />
    )
}
