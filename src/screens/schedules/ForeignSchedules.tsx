import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIconButton } from '../../components/AppIconButton'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAsk } from '../../components/Questions'
import { useFormats } from '../../components/useFormats'
import { useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Timing, Trigger } from '../../domain/cue'
import { splitWallText } from '../../domain/homeTime'
import { timeAt } from '../../domain/time'
import { selectIsReadOnly } from '../../store/connection/selectors'
import { deleteForeignTrigger } from '../../store/schedules/manage'
import { selectForeignTriggers } from '../../store/schedules/selectors'

export function ForeignSchedules(): ReactElement {
    const { t } = useTranslation()
    const triggers = useAppSelector(selectForeignTriggers)
    return (
        <>
            {triggers.length > 0 && (
                <>
                    <Heading>{t('schedules.foreign.title')}</Heading>
                    <Panel>
                        {triggers.map((trigger) => (
                            <ForeignRow
                                key={`${trigger.resource}/${trigger.id}`}
                                trigger={trigger}
                            />
                        ))}
                    </Panel>
                </>
            )}
            <Muted variant="bodySmall">{t('schedules.foreign.unseen')}</Muted>
        </>
    )
}

function ForeignRow({ trigger }: Readonly<{ trigger: Trigger }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const ask = useAsk()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const name =
        trigger.mark === null ? trigger.name : t('schedules.foreign.otherPhone')

    function describe(timing: Timing | null): string {
        if (timing === null) return t('schedules.foreign.otherPattern')
        switch (timing.kind) {
            case 'countdown':
                return t('schedules.foreign.timer')
            case 'once':
                return formats.moment(splitWallText(timing.wallTime))
            case 'weekly':
                return `${formats.time(timeAt(Math.floor(timing.secondOfDay / 60)))} · ${formats.weekdays(timing.weekdays)}`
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
            await run(deleteForeignTrigger(trigger))
    }

    const when = describe(trigger.timing)
    return (
        <Row
            title={name}
            detail={
                trigger.enabled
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
