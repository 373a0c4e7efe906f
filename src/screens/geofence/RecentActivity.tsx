import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CrossingRow } from '../../components/geofence/CrossingRow'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'

export function RecentActivity(): ReactElement {
    const { t } = useTranslation()
    const activity = useAppSelector((state) => state.saved.presence.activity)

    return (
        <>
            <Heading>{t('geofence.activity')}</Heading>
            <Panel padded={activity.length === 0}>
                {activity.length === 0 && (
                    <Muted>{t('geofence.noActivity')}</Muted>
                )}
                {activity.map((entry) => (
                    <CrossingRow
                        key={entry.at + entry.crossing}
                        activity={entry}
                    />
                ))}
            </Panel>
        </>
    )
}
