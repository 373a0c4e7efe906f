import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { formatAddress, type Address } from '../../domain/connection/address'
import { canBeCreated, matchGroup } from '../../domain/snapshot/matchGroups'
import { wallTimeAt } from '../../domain/time/wallTime'
import type { UserData } from '../../domain/userData/userData'
import { useFormats } from '../../hooks/useFormats'
import { selectGroups } from '../../store/core/home/selectors'
import type { ImportPreview } from '../../store/features/backup/import'
import { selectSnapshot } from '../../store/features/snapshot/selectors'
import { listMissing } from './listMissing'

const PARTS = [
    {
        name: 'presets',
        icon: 'palette-outline',
        count: (userData: UserData) => userData.presets.length,
    },
    {
        name: 'alarms',
        icon: 'alarm',
        count: (userData: UserData) =>
            userData.schedules.filter(({ kind }) => kind === 'alarm').length,
    },
    {
        name: 'events',
        icon: 'calendar-clock',
        count: (userData: UserData) =>
            userData.schedules.filter(({ kind }) => kind === 'event').length,
    },
    {
        name: 'profiles',
        icon: 'map-marker-radius-outline',
        count: (userData: UserData) => userData.geoProfiles.length,
    },
    {
        name: 'buttons',
        icon: 'widgets-outline',
        count: (userData: UserData) => userData.widgetSlots.length,
    },
] as const

/** What comes in, what it replaces, and what is dropped. */
export function ImportSummary({
    preview,
}: Readonly<{ preview: ImportPreview }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const { userData, remoteAddress } = useAppSelector(selectSnapshot)
    const groups = useAppSelector(selectGroups)
    const zone = useAppSelector((state) => state.phone.zone)
    const { snapshot, droppedCount, missingLights, danglingCount } = preview
    const newGroups = snapshot.groups.filter(
        (group) => canBeCreated(group) && !matchGroup(group, groups),
    )
    const hostOf = (address?: Address | null): string =>
        address ? formatAddress(address) : t('backup.none')
    const homeOf = ({ geoHome }: UserData): string =>
        t(geoHome ? 'backup.set' : 'backup.none')

    return (
        <>
            <Panel>
                <Row
                    title={preview.fileName}
                    detail={t('backup.exportedAt', {
                        moment: formats.moment(
                            wallTimeAt(preview.exportedAt, zone),
                        ),
                    })}
                    leading="file-outline"
                />
            </Panel>
            {droppedCount > 0 && (
                <Notice
                    tone="error"
                    text={`${t('backup.dropped', { count: droppedCount })}${listMissing(t, missingLights)}`}
                />
            )}
            {danglingCount > 0 && (
                <Notice
                    tone="error"
                    text={t('backup.dangling', { count: danglingCount })}
                />
            )}
            <Panel>
                {PARTS.map(({ name, icon, count }) => (
                    <Row
                        key={name}
                        title={t(`backup.part.${name}`)}
                        detail={t('backup.replaces', {
                            incoming: count(snapshot.userData),
                            current: count(userData),
                        })}
                        leading={icon}
                    />
                ))}
                <Row
                    title={t('backup.part.home')}
                    detail={t('backup.replaces', {
                        incoming: homeOf(snapshot.userData),
                        current: homeOf(userData),
                    })}
                    leading="home-map-marker"
                />
                <Row
                    title={t('remote.title')}
                    detail={t('backup.replaces', {
                        incoming: hostOf(snapshot.remoteAddress),
                        current: hostOf(remoteAddress),
                    })}
                    leading="earth"
                />
                <Row
                    title={t('groups.title')}
                    detail={t('backup.newGroups', { number: newGroups.length })}
                    leading="lightbulb-group-outline"
                />
            </Panel>
        </>
    )
}
