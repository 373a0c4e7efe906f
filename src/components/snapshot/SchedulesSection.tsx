import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { SwitchableItems } from '../../domain/snapshot/itemsWithoutLights'
import { useScheduleName } from '../../hooks/useScheduleName'
import { Notice } from '../controls/Notice'
import { ToggleRow } from '../controls/ToggleRow'
import { Heading } from '../layout/Heading'
import { Panel } from '../layout/Panel'
import { listNames } from '../light/describe'
import type { SectionProps } from './sectionProps'

/** The schedules and profiles that will not run as they did. */
export function SchedulesSection({
    plan,
    choices,
    onChoose,
}: Readonly<SectionProps>): ReactElement | null {
    const { t } = useTranslation()
    const scheduleName = useScheduleName()
    const namesOf = ({ schedules, geoProfiles }: SwitchableItems): string[] => [
        ...schedules.map(scheduleName),
        ...geoProfiles.map(({ name }) => name),
    ]
    const outcomes = [
        { key: 'switchedOff', tone: 'error', names: namesOf(plan.switchedOff) },
        {
            key: 'ending',
            tone: 'error',
            names: plan.endingTimers.map(scheduleName),
        },
        { key: 'waiting', tone: 'info', names: namesOf(plan.waiting) },
    ] as const
    const notices = outcomes.filter(({ names }) => names.length > 0)
    if (notices.length === 0 && !plan.lacksLocation) return null

    const hasHome = plan.userData.geoHome !== null
    return (
        <>
            <Heading>{t('schedules.title')}</Heading>
            {notices.map(({ key, tone, names }) => (
                <Notice
                    key={key}
                    tone={tone}
                    text={t(`backup.schedules.${key}`, {
                        count: names.length,
                        names: listNames(names, t),
                    })}
                />
            ))}
            {plan.lacksLocation && !hasHome && (
                <Notice text={t('backup.schedules.needLocation')} />
            )}
            {plan.lacksLocation && hasHome && (
                <Panel>
                    <ToggleRow
                        title={t('backup.schedules.giveLocation')}
                        detail={t(
                            choices.givesLocation
                                ? 'schedules.sun.giveText'
                                : 'backup.schedules.needLocation',
                        )}
                        leading="weather-sunset-down"
                        value={choices.givesLocation}
                        onChange={(givesLocation) => {
                            onChoose({ givesLocation })
                        }}
                    />
                </Panel>
            )}
        </>
    )
}
