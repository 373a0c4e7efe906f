import { compact, sortBy } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { AppButton } from '../../../components/controls/AppButton'
import { AppIconButton } from '../../../components/controls/AppIconButton'
import { Heading } from '../../../components/layout/Heading'
import { Panel } from '../../../components/layout/Panel'
import { Placeholder } from '../../../components/layout/Placeholder'
import { Row } from '../../../components/layout/Row'
import { swatchColors } from '../../../components/light/screenColor'
import { Swatch } from '../../../components/light/Swatch'
import { useAppSelector } from '../../../context/RuntimeProvider'
import type { PlanDay } from '../../../domain/plan/plan'
import {
    canSkip,
    canSwitchOff,
    powerOf,
    entryKey,
    onlyEndsFrom,
    type PlanEntry,
} from '../../../domain/plan/planEntry'
import { showToast } from '../../../hooks/toast'
import { useRun } from '../../../hooks/useRun'
import { selectIsReadOnly } from '../../../store/core/connection/selectors'
import { switchOfficialAutomation } from '../../../store/features/officialAutomations/automations'
import { skipEntry, undoSkip } from '../../../store/features/plan/manage'
import { selectSkipped } from '../../../store/features/plan/selectors'
import { useOpenSource } from './useOpenSource'
import { usePlanTexts } from './usePlanTexts'

interface Props {
    entries: PlanEntry[]
    day: PlanDay
    now: number
}

/** A day's plan as sentences, with what is skipped in its place. */
export function PlanList({ entries, day, now }: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const skipped = useAppSelector((state) =>
        selectSkipped(state, now, day.date),
    )
    const rows = sortBy(
        [...entries, ...skipped],
        [
            (entry) =>
                onlyEndsFrom(entry, day.from) ? entry.endsAt : entry.startsAt,
        ],
    )

    if (rows.length === 0)
        return (
            <Placeholder
                icon="calendar-blank-outline"
                title={t('plan.emptyTitle')}
                text={t('plan.emptyText')}
            />
        )
    return (
        <>
            <Heading>{t('plan.entries')}</Heading>
            <Panel>
                {rows.map((entry) => (
                    <PlanRow
                        key={entryKey(entry)}
                        entry={entry}
                        day={day}
                        now={now}
                        isSkipped={skipped.includes(entry)}
                    />
                ))}
            </Panel>
        </>
    )
}

interface RowProps extends Omit<Props, 'entries'> {
    entry: PlanEntry
    isSkipped: boolean
}

/** With less room than this, Skip is an icon. */
const MIN_WIDTH_FOR_LABEL = 360

function PlanRow({
    entry,
    day,
    now,
    isSkipped,
}: Readonly<RowProps>): ReactElement {
    const { t } = useTranslation()
    const { width, fontScale } = useWindowDimensions()
    const texts = usePlanTexts()
    const open = useOpenSource()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const { source } = entry
    const look = onlyEndsFrom(entry, day.from) ? {} : entry.look
    const name = texts.name(source)
    const skippedText = t('plan.skipped', {
        name,
        time: texts.time(entry.at, entry.randomMs),
    })

    const undo = {
        label: t('schedules.exception.undo'),
        onPress: () => void run(undoSkip(entry)),
    }
    async function skip(): Promise<void> {
        if (await run(skipEntry(entry))) showToast('success', skippedText, undo)
    }

    async function switchOff(): Promise<void> {
        if (await run(switchOfficialAutomation(source.id, false)))
            showToast('success', t('plan.switchedOff', { name }), {
                label: undo.label,
                onPress: () =>
                    void run(switchOfficialAutomation(source.id, true)),
            })
    }

    const callOff = canSwitchOff(entry, now)
        ? {
              label: t('plan.switchOff'),
              onPress: () => void switchOff(),
              icon: 'alarm-off',
              name: t('plan.switchOffNamed', { name }),
          }
        : {
              label: t('plan.skip'),
              onPress: () => void skip(),
              icon: 'debug-step-over',
              name: t('plan.skipNamed', { name }),
          }
    const action = isSkipped
        ? { ...undo, icon: 'undo', name: t('plan.undoNamed', { name }) }
        : callOff
    const button =
        width < MIN_WIDTH_FOR_LABEL * fontScale ? (
            <AppIconButton
                icon={action.icon}
                name={action.name}
                disabled={isReadOnly}
                onPress={action.onPress}
            />
        ) : (
            <AppButton
                compact
                accessibilityLabel={action.name}
                disabled={isReadOnly}
                onPress={action.onPress}
            >
                {action.label}
            </AppButton>
        )

    return (
        <Row
            title={isSkipped ? skippedText : texts.sentence(entry, day)}
            detail={
                isSkipped
                    ? undefined
                    : compact([name, texts.maker(source)]).join(' · ')
            }
            leading={
                isSkipped ? (
                    <Swatch colors={[]} icon="minus" size={32} />
                ) : (
                    <Swatch
                        colors={swatchColors(Object.values(look))}
                        icon={powerOf(entry) === 'unknown' ? 'help' : undefined}
                        size={32}
                    />
                )
            }
            controls={
                canSkip(entry, now) || canSwitchOff(entry, now)
                    ? button
                    : undefined
            }
            onPress={() => {
                open(source)
            }}
        />
    )
}
