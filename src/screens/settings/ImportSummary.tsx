import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/layout/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useFormats } from '../../components/useFormats'
import { useAppSelector } from '../../context/RuntimeProvider'
import { formatAddress, type Address } from '../../domain/address'
import { matchGroup } from '../../domain/backup/fitToBridge'
import { wallTimeAt } from '../../domain/homeTime'
import type { Library } from '../../domain/library'
import type { ImportPreview } from '../../store/backup/import'
import { requireBridge } from '../../store/connection/selectors'
import { selectGroups } from '../../store/home/selectors'
import { selectLibrary } from '../../store/library/selectors'

const PARTS = [
    {
        name: 'presets',
        icon: 'palette-outline',
        count: (library: Library) => library.presets.length,
    },
    {
        name: 'alarms',
        icon: 'alarm',
        count: (library: Library) =>
            library.schedules.filter(({ kind }) => kind === 'alarm').length,
    },
    {
        name: 'events',
        icon: 'calendar-clock',
        count: (library: Library) =>
            library.schedules.filter(({ kind }) => kind === 'event').length,
    },
    {
        name: 'profiles',
        icon: 'map-marker-radius-outline',
        count: (library: Library) => library.geoProfiles.length,
    },
    {
        name: 'home',
        icon: 'home-map-marker',
        count: (library: Library) => (library.geoHome ? 1 : 0),
    },
    {
        name: 'buttons',
        icon: 'widgets-outline',
        count: (library: Library) => library.widgetSlots.length,
    },
] as const

/** What comes in, what it replaces, and what is dropped. */
export function ImportSummary({
    preview,
}: Readonly<{ preview: ImportPreview }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const library = useAppSelector(selectLibrary)
    const groups = useAppSelector(selectGroups)
    const { remote } = useAppSelector(requireBridge)
    const zone = useAppSelector((state) => state.phone.zone)
    const { belongings, droppedCount, danglingCount } = preview
    const newGroups = belongings.groups.filter(
        (group) =>
            group.lightIds.length > 0 &&
            group.kind !== 'fixed' &&
            !matchGroup(group, groups),
    )
    const hostOf = (address?: Address | null): string =>
        address ? formatAddress(address) : t('backup.none')

    return (
        <>
            <Panel>
                <Row
                    title={preview.fileName}
                    detail={t('backup.exportedAt', {
                        moment: formats.moment(
                            wallTimeAt(Date.parse(preview.exportedAt), zone),
                        ),
                    })}
                    leading="file-outline"
                />
            </Panel>
            {droppedCount > 0 && (
                <Notice
                    tone="problem"
                    text={t('backup.dropped', { count: droppedCount })}
                />
            )}
            {danglingCount > 0 && (
                <Notice
                    tone="problem"
                    text={t('backup.dangling', { count: danglingCount })}
                />
            )}
            <Panel>
                {PARTS.map(({ name, icon, count }) => (
                    <Row
                        key={name}
                        title={t(`backup.part.${name}`)}
                        detail={t('backup.replaces', {
                            incoming: count(belongings.library),
                            current: count(library),
                        })}
                        leading={icon}
                    />
                ))}
                <Row
                    title={t('remote.title')}
                    detail={t('backup.replaces', {
                        incoming: hostOf(belongings.remoteAddress),
                        current: hostOf(remote?.address),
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
