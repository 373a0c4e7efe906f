import { compact, partition } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { formatAddress, type Address } from '../../domain/connection/address'
import { explicitPresets } from '../../domain/presets/preset'
import {
    OPTIONAL_PARTS,
    type OptionalPart,
} from '../../domain/snapshot/snapshot'
import { wallTimeAt } from '../../domain/time/wallTime'
import type { UserData } from '../../domain/userData/userData'
import { useFormats } from '../../hooks/useFormats'
import type { ImportPreview } from '../../store/features/backup/import'

const PARTS = [
    {
        name: 'presets',
        icon: 'palette-outline',
        count: (userData: UserData) => explicitPresets(userData.presets).length,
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

const ICONS: Record<OptionalPart, string> = {
    accessorySetups: 'light-switch',
    away: 'bag-suitcase-outline',
    exemptLightIds: 'power-plug-outline',
    roomOrder: 'sort',
    pinnedTiles: 'pin-outline',
    hiddenTiles: 'eye-off-outline',
}

/** Away counts as one, or as none. */
function countOf(part: OptionalPart, userData: UserData): number {
    return compact([userData[part]].flat()).length
}

export function ImportedFile({
    preview,
}: Readonly<{ preview: ImportPreview }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const zone = useAppSelector((state) => state.phone.zone)
    const { fileName, exportedAt, danglingCount, snapshot } = preview

    return (
        <>
            <Panel>
                <Row
                    title={fileName}
                    detail={t('backup.exportedAt', {
                        moment: formats.moment(wallTimeAt(exportedAt, zone)),
                    })}
                    leading="file-outline"
                />
            </Panel>
            {danglingCount > 0 && (
                <Notice
                    tone="error"
                    text={t('backup.dangling', { count: danglingCount })}
                />
            )}
            {snapshot.lights.length === 0 && (
                <Notice text={t('backup.lights.byNumber')} />
            )}
        </>
    )
}

/** What comes in, what it replaces, and what stays. */
export function ImportSummary({
    preview,
}: Readonly<{ preview: ImportPreview }>): ReactElement {
    const { t } = useTranslation()
    const { snapshot, current, destination } = preview
    const hostOf = (address?: Address | null): string =>
        address ? formatAddress(address) : t('backup.none')
    const homeOf = ({ geoHome }: UserData): string =>
        t(geoHome ? 'backup.set' : 'backup.none')
    const [kept, replaced] = partition(
        OPTIONAL_PARTS.filter((part) =>
            [snapshot.userData, current].some(
                (userData) => countOf(part, userData) > 0,
            ),
        ),
        (part) => snapshot.omittedParts?.includes(part) ?? false,
    )

    return (
        <>
            <Heading>{t('backup.contents')}</Heading>
            <Panel>
                {PARTS.map(({ name, icon, count }) => (
                    <Row
                        key={name}
                        title={t(`backup.part.${name}`)}
                        detail={t('backup.replaces', {
                            incoming: count(snapshot.userData),
                            current: count(current),
                        })}
                        leading={icon}
                    />
                ))}
                {replaced.map((part) => (
                    <Row
                        key={part}
                        title={t(`backup.part.${part}`)}
                        detail={t('backup.replaces', {
                            incoming: countOf(part, snapshot.userData),
                            current: countOf(part, current),
                        })}
                        leading={ICONS[part]}
                    />
                ))}
                <Row
                    title={t('backup.part.home')}
                    detail={t('backup.replaces', {
                        incoming: homeOf(snapshot.userData),
                        current: homeOf(current),
                    })}
                    leading="home-map-marker"
                />
                <Row
                    title={t('remote.title')}
                    detail={t('backup.replaces', {
                        incoming: hostOf(snapshot.remoteAddress),
                        current: hostOf(destination.bridge.remote?.address),
                    })}
                    leading="earth"
                />
            </Panel>
            {kept.length > 0 && (
                <>
                    <Heading>{t('backup.kept')}</Heading>
                    <Panel>
                        {kept.map((part) => (
                            <Row
                                key={part}
                                title={t(`backup.part.${part}`)}
                                detail={t('backup.omitted')}
                                leading={ICONS[part]}
                            />
                        ))}
                    </Panel>
                </>
            )}
        </>
    )
}
