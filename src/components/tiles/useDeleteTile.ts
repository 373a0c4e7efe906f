import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { accessoryNameOf } from '../../domain/accessories/setup'
import type { Preset } from '../../domain/presets/preset'
import type { Tile } from '../../domain/presets/tile'
import { usesOfPreset, type PresetUses } from '../../domain/userData/uses'
import { useRun } from '../../hooks/useRun'
import { useScheduleName } from '../../hooks/useScheduleName'
import { selectKnownAccessories } from '../../store/core/bridgeResources/selectors'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { selectUserData } from '../../store/core/userData/selectors'
import { presetDeleted } from '../../store/core/userData/userDataSlice'
import { deleteScene } from '../../store/features/presets/manageScenes'
import { useAsk } from '../controls/Questions'

/** Deletes a preset or another app's scene, after a question that says what follows. */
export function useDeleteTile(): (tile: Tile) => Promise<void> {
    const { t } = useTranslation()
    const run = useRun()
    const ask = useAsk()
    const nameOf = useScheduleName()
    const userData = useAppSelector(selectUserData)
    const accessories = useAppSelector(selectKnownAccessories)

    function consequencesOf(preset: Preset): string {
        const uses = usesOfPreset(userData, preset.id)
        const names: Record<keyof PresetUses, string[]> = {
            schedules: uses.schedules.map(nameOf),
            profiles: uses.profiles.map(({ name }) =>
                t('presets.usedByProfile', { name }),
            ),
            accessorySetups: uses.accessorySetups.map((setup) =>
                t(`accessories.named.${setup.kind}`, {
                    name: accessoryNameOf(setup, accessories),
                }),
            ),
            isOnWidget: uses.isOnWidget ? [t('presets.usedByWidget')] : [],
        }
        const users = Object.values(names).flat()
        if (users.length === 0) return t('common.noUndo')

        const list = users.map((user) => `• ${user}`).join('\n')
        const lines = [t('presets.deleteUsed', { list })]
        if (uses.schedules.length > 0) lines.push(t('presets.schedulesGoOff'))
        return lines.join('\n\n')
    }

    return async (tile) => {
        if (tile.kind === 'look') return
        const [text, deletion] =
            tile.kind === 'preset'
                ? [
                      consequencesOf(tile.preset),
                      saveEdit(presetDeleted(tile.preset)),
                  ]
                : [t('presets.deleteScene'), deleteScene(tile.scene)]
        const isAgreed = await ask({
            title: t('common.deleteTitle', { name: tile.name }),
            text,
            yes: t('common.delete'),
            isDestructive: true,
        })
        if (isAgreed) await run(deletion)
    }
}
