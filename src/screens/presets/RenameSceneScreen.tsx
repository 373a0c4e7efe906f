import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAsk } from '../../components/controls/Questions'
import { RenameScreen } from '../../components/form/RenameScreen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import { renameScene } from '../../store/features/presets/manageScenes'
import { selectScene } from '../../store/features/presets/scenes'

export function RenameSceneScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const ask = useAsk()
    const { id } = useLocalSearchParams<{ id: string }>()
    const currentName = useAppSelector(
        (state) => selectScene(state, id)?.name ?? '',
    )

    async function save(name: string): Promise<object | null> {
        if (name === currentName) return { name }
        const isAgreed = await ask({
            title: t('presets.renameTitle', { name: currentName }),
            text: t('presets.renameText', { name }),
            yes: t('common.rename'),
        })
        return isAgreed ? run(renameScene(id, name)) : null
    }

    return <RenameScreen currentName={currentName} onSave={save} />
}
