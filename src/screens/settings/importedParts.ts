import { compact } from 'es-toolkit'
import type { TFunction } from 'i18next'
import { formatAddress, type Address } from '../../domain/connection/address'
import { explicitPresets } from '../../domain/presets/preset'
import type { UserData } from '../../domain/userData/userData'
import { en } from '../../i18n/locales/en'
import type { ImportPreview } from '../../store/features/backup/import'

export interface ImportedPart {
    title: string
    detail: string
    icon: string
    /** The file says nothing about it, so it stays as it is. */
    isKept: boolean
}

interface Part {
    name: keyof typeof en.backup.part
    icon: string
    items: (userData: UserData) => unknown[]
    /** One setting, whose number of items would mean nothing to the owner. */
    isSetting?: boolean
}

const PARTS: Part[] = [
    {
        name: 'presets',
        icon: 'palette-outline',
        items: ({ presets }) => explicitPresets(presets),
    },
    {
        name: 'alarms',
        icon: 'alarm',
        items: ({ schedules }) =>
            schedules.filter(({ kind }) => kind === 'alarm'),
    },
    {
        name: 'events',
        icon: 'calendar-clock',
        items: ({ schedules }) =>
            schedules.filter(({ kind }) => kind === 'event'),
    },
    {
        name: 'profiles',
        icon: 'map-marker-radius-outline',
        items: ({ geoProfiles }) => geoProfiles,
    },
    {
        name: 'buttons',
        icon: 'widgets-outline',
        items: ({ widgetSlots }) => widgetSlots,
    },
    {
        name: 'accessorySetups',
        icon: 'light-switch',
        items: ({ accessorySetups }) => accessorySetups,
    },
    {
        name: 'exemptLightIds',
        icon: 'power-plug-outline',
        items: ({ exemptLightIds }) => exemptLightIds,
    },
    {
        name: 'pinnedTiles',
        icon: 'pin-outline',
        items: ({ pinnedTiles }) => pinnedTiles,
    },
    {
        name: 'hiddenTiles',
        icon: 'eye-off-outline',
        items: ({ hiddenTiles }) => hiddenTiles,
    },
    {
        name: 'roomOrder',
        icon: 'sort',
        items: ({ roomOrder }) => roomOrder,
        isSetting: true,
    },
    {
        name: 'away',
        icon: 'bag-suitcase-outline',
        items: ({ away }) => compact([away]),
        isSetting: true,
    },
    {
        name: 'home',
        icon: 'home-map-marker',
        items: ({ geoHome }) => compact([geoHome]),
        isSetting: true,
    },
]

/** What an import does to each part of the owner's data. Parts that neither side has are left out. */
export function importedParts(
    { snapshot, current, destination }: ImportPreview,
    t: TFunction,
): ImportedPart[] {
    const parts = PARTS.map(({ name, icon, items, isSetting }) => {
        const counts = {
            current: items(current).length,
            incoming: items(snapshot.userData).length,
        }
        const change = changeOf(counts.current > 0, counts.incoming > 0)
        if (change === null) return null

        const isKept =
            snapshot.omittedParts?.some((part) => part === name) ?? false
        const detail = isSetting
            ? t(`backup.settingChange.${change}`)
            : t(`backup.change.${change}`, counts)
        return {
            title: t(`backup.part.${name}`),
            detail: isKept ? t('backup.omitted') : detail,
            icon,
            isKept,
        }
    })

    return compact([
        ...parts,
        remotePart(
            destination.bridge.remote?.address ?? null,
            snapshot.remoteAddress,
            t,
        ),
    ])
}

function remotePart(
    current: Address | null,
    incoming: Address | null,
    t: TFunction,
): ImportedPart | null {
    const change = changeOf(current !== null, incoming !== null)
    if (change === null) return null

    return {
        title: t('remote.title'),
        detail: t(`backup.change.${change}`, {
            current: current ? formatAddress(current) : '',
            incoming: incoming ? formatAddress(incoming) : '',
        }),
        icon: 'earth',
        isKept: false,
    }
}

function changeOf(
    hasCurrent: boolean,
    hasIncoming: boolean,
): 'replaced' | 'added' | 'removed' | null {
    if (hasIncoming) return hasCurrent ? 'replaced' : 'added'
    return hasCurrent ? 'removed' : null
}
