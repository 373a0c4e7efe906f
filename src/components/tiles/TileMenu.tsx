import { compact } from 'es-toolkit'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { isLeftover } from '../../domain/presets/scene'
import type { Tile } from '../../domain/presets/tile'
import { hasTile } from '../../domain/presets/tileRef'
import { useRun } from '../../hooks/useRun'
import { selectCanSchedule } from '../../store/core/connection/selectors'
import { saveEdit } from '../../store/core/userData/saveEdit'
import {
    selectHiddenTiles,
    selectPinnedTiles,
} from '../../store/core/userData/selectors'
import {
    tileHidden,
    tilePinned,
    tileReset,
} from '../../store/core/userData/userDataSlice'
import { setScenePlaying } from '../../store/features/dynamicScenes/play'
import { selectDynamicScenes } from '../../store/features/dynamicScenes/selectors'
import {
    duplicatePreset,
    type DraftSource,
} from '../../store/features/presets/drafts'
import { selectCanEditScenes } from '../../store/features/presets/scenes'
import { selectIsOwnedByOtherPhone } from '../../store/features/presets/syncItems'
import { ensurePreset } from '../../store/features/presets/tiles'
import { rewriteItems } from '../../store/sync/syncBridge'
import { ChoiceDialog } from '../controls/ChoiceDialog'
import { useDeleteTile } from './useDeleteTile'

interface MenuEntry {
    label: string
    icon: string
    onPress: () => unknown
}

export function TileMenu({
    tile,
    onDismiss,
}: Readonly<{ tile: Tile; onDismiss: () => void }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const askAndDelete = useDeleteTile()
    const editEntries = useEditEntries(tile)
    const canSchedule = useAppSelector(selectCanSchedule)
    const canEditScenes = useAppSelector(selectCanEditScenes)
    const isPinned = hasTile(useAppSelector(selectPinnedTiles), tile.ref)
    const isHidden = hasTile(useAppSelector(selectHiddenTiles), tile.ref)
    const canHide = tile.kind !== 'scene' || !isLeftover(tile.scene)
    const canDelete =
        tile.kind === 'scene' ? canEditScenes : tile.kind === 'preset'

    async function schedule(): Promise<void> {
        const presetId = (await run(ensurePreset(tile)))?.value
        if (presetId !== undefined)
            router.push({ pathname: '/alarm', params: { presetId } })
    }

    const entries: MenuEntry[] = compact([
        {
            label: t(isPinned ? 'presets.unpin' : 'presets.pin'),
            icon: isPinned ? 'pin-off-outline' : 'pin-outline',
            onPress: () =>
                run(
                    saveEdit(
                        isPinned ? tileReset(tile.ref) : tilePinned(tile.ref),
                    ),
                ),
        },
        canSchedule && {
            label: t('presets.schedule'),
            icon: 'alarm-plus',
            onPress: schedule,
        },
        ...editEntries,
        canHide && {
            label: t(isHidden ? 'presets.unhide' : 'presets.hide'),
            icon: isHidden ? 'eye-outline' : 'eye-off-outline',
            onPress: () =>
                run(
                    saveEdit(
                        isHidden ? tileReset(tile.ref) : tileHidden(tile.ref),
                    ),
                ),
        },
        canDelete && {
            label: t('common.delete'),
            icon: 'delete-outline',
            onPress: () => askAndDelete(tile),
        },
    ])

    return (
        <ChoiceDialog
            title={tile.name}
            choices={entries.map(({ label, icon }) => ({
                value: label,
                label,
                leading: icon,
            }))}
            onChoose={(chosen) =>
                entries.find(({ label }) => label === chosen)?.onPress()
            }
            onDismiss={onDismiss}
        />
    )
}

/** The entries that differ between presets, scenes and looks. */
function useEditEntries(tile: Tile): MenuEntry[] {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const canEditScenes = useAppSelector(selectCanEditScenes)
    const hasOtherOwner = useAppSelector(
        (state) =>
            tile.kind === 'preset' &&
            selectIsOwnedByOtherPhone(state, tile.preset),
    )
    const dynamic = useAppSelector(selectDynamicScenes).find(
        ({ v1Id }) => tile.kind === 'scene' && v1Id === tile.scene.id,
    )
    const openEditor = (params: DraftSource) => () => {
        router.push({ pathname: '/preset', params })
    }
    const saveAs = (source: DraftSource): MenuEntry => ({
        label: t('presets.saveAs'),
        icon: 'palette-outline',
        onPress: openEditor(source),
    })

    switch (tile.kind) {
        case 'preset':
            return compact([
                {
                    label: t('common.edit'),
                    icon: 'pencil-outline',
                    onPress: openEditor({ id: tile.preset.id }),
                },
                {
                    label: t('presets.duplicate'),
                    icon: 'content-copy',
                    onPress: () => void run(duplicatePreset(tile.preset)),
                },
                hasOtherOwner && {
                    label: t('common.takeBack'),
                    icon: 'restore',
                    onPress: () => void run(rewriteItems([tile.preset.id])),
                },
            ])
        case 'scene':
            return compact([
                dynamic && {
                    label: t(
                        dynamic.isPlaying
                            ? 'dynamicScenes.stop'
                            : 'dynamicScenes.play',
                    ),
                    icon: dynamic.isPlaying ? 'stop' : 'play',
                    onPress: () =>
                        void run(setScenePlaying(dynamic, !dynamic.isPlaying)),
                },
                saveAs({ sceneId: tile.scene.id }),
                canEditScenes && {
                    label: t('common.rename'),
                    icon: 'pencil-outline',
                    onPress: () => {
                        router.push({
                            pathname: '/rename-scene',
                            params: { id: tile.scene.id },
                        })
                    },
                },
            ])
        case 'look':
            return [saveAs({ lookId: tile.look.id, groupId: tile.group?.id })]
    }
}
