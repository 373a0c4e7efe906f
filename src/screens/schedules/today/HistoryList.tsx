import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CrossingRow } from '../../../components/geofence/CrossingRow'
import { Heading } from '../../../components/layout/Heading'
import { Muted } from '../../../components/layout/Muted'
import { Panel } from '../../../components/layout/Panel'
import { Row } from '../../../components/layout/Row'
import { describeTarget } from '../../../components/light/describe'
import { useAppSelector } from '../../../context/RuntimeProvider'
import type { HistoryEntry } from '../../../domain/plan/history'
import { wallTimeAt } from '../../../domain/time/wallTime'
import { useDisclosure } from '../../../hooks/useDisclosure'
import { useFormats } from '../../../hooks/useFormats'
import { selectZone } from '../../../store/core/bridgeResources/calendar'
import { selectLayout } from '../../../store/core/home/selectors'
import { selectHistory } from '../../../store/features/plan/selectors'
import { usePlanTexts } from './usePlanTexts'

const ICONS = {
    ran: 'check',
    switchedOn: 'lightbulb-on-outline',
    switchedOff: 'lightbulb-off-outline',
    missed: 'alert-circle-outline',
    due: 'clock-outline',
    sensor: 'motion-sensor',
}
const FOLDED_COUNT = 8

/** What changed the lights lately, as far as anything shows it. */
export function HistoryList({ now }: Readonly<{ now: number }>): ReactElement {
    const { t } = useTranslation()
    const all = useDisclosure()
    const entries = useAppSelector((state) => selectHistory(state, now))
    const shown = all.isOpen ? entries : entries.slice(0, FOLDED_COUNT)

    return (
        <>
            <Heading>{t('plan.history.title')}</Heading>
            <Panel padded={entries.length === 0}>
                {entries.length === 0 && (
                    <Muted>{t('plan.history.empty')}</Muted>
                )}
                {shown.map((entry) => (
                    <HistoryRow key={entry.key} entry={entry} />
                ))}
                {shown.length < entries.length && (
                    <Row
                        title={t('plan.history.earlier')}
                        leading="chevron-down"
                        onPress={all.open}
                    />
                )}
            </Panel>
            {shown.some(({ kind }) => kind === 'due') && (
                <Muted variant="bodySmall">{t('plan.history.aboutDue')}</Muted>
            )}
        </>
    )
}

function HistoryRow({
    entry,
}: Readonly<{ entry: HistoryEntry }>): ReactElement {
    const { t } = useTranslation()
    const texts = usePlanTexts()
    const layout = useAppSelector(selectLayout)
    const zone = useAppSelector(selectZone)
    const moment = useFormats().moment(wallTimeAt(entry.at, zone))

    if (entry.kind === 'crossing')
        return <CrossingRow activity={entry.activity} />

    const isSensor = entry.kind === 'sensor'
    const details = [
        moment,
        entry.target && describeTarget(entry.target, layout, t),
        !isSensor && texts.maker(entry.source),
    ]
    return (
        <Row
            title={t(`plan.history.${entry.kind}`, {
                name: isSensor ? entry.name : texts.name(entry.source),
            })}
            detail={compact(details).join(' · ')}
            leading={ICONS[entry.kind]}
        />
    )
}
