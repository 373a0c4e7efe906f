import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/layout/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useFormats } from '../../components/useFormats'
import { useHomeNow } from '../../components/useHomeNow'
import { useAppSelector } from '../../context/RuntimeProvider'
import { formatAddress, type Address } from '../../domain/address'
import { canBeCreated, matchGroup } from '../../domain/backup/matchGroups'
import { wallTimeAt } from '../../domain/homeTime'
import type { Library } from '../../domain/library'
import type { ImportPreview } from '../../store/backup/import'
import { selectBelongings } from '../../store/backup/selectors'
import { selectGroups } from '../../store/home/selectors'
import { listMissing } from './listMissing'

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
    const now = useHomeNow()
    const { library, remoteAddress } = useAppSelector((state) =>
        selectBelongings(state, now),
    )
    const groups = useAppSelector(selectGroups)
    const zone = useAppSelector((state) => state.phone.zone)
    const { belongings, droppedCount, missingLights, danglingCount } = preview
    const newGroups = belongings.groups.filter(
        (group) => canBeCreated(group) && !matchGroup(group, groups),
    )
    const hostOf = (address?: Address | null): string =>
        address ? formatAddress(address) : t('backup.none')
    const homeOf = ({ geoHome }: Library): string =>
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
                    tone="problem"
                    text={`${t('backup.dropped', { count: droppedCount })}${listMissing(t, missingLights)}`}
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
                    title={t('backup.part.home')}
                    detail={t('backup.replaces', {
                        incoming: homeOf(belongings.library),
                        current: homeOf(library),
                    })}
                    leading="home-map-marker"
                />
                <Row
                    title={t('remote.title')}
                    detail={t('backup.replaces', {
                        incoming: hostOf(belongings.remoteAddress),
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
