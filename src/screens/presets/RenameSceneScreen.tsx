import { yupResolver } from '@hookform/resolvers/yup'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'
import { useAsk } from '../../components/controls/Questions'
import { EditorScreen } from '../../components/form/EditorScreen'
import { bridgeNameRule } from '../../components/form/inputRules'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import { renameScene } from '../../store/features/presets/manageScenes'
import { selectScene } from '../../store/features/presets/scenes'

const schema = object({ name: bridgeNameRule })

export function RenameSceneScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const ask = useAsk()
    const { id } = useLocalSearchParams<{ id: string }>()
    const currentName = useAppSelector(
        (state) => selectScene(state, id)?.name ?? '',
    )
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues: { name: currentName },
    })
    const name = useField(form, 'name')

    async function save(values: { name: string }): Promise<object | null> {
        if (values.name === currentName) return values
        const isAgreed = await ask({
            title: t('presets.renameTitle', { name: currentName }),
            text: t('presets.renameText', values),
            yes: t('common.rename'),
        })
        return isAgreed ? run(renameScene(id, values.name)) : null
    }

    return (
        <EditorScreen title={t('common.rename')} form={form} onSave={save}>
            <TextField {...name} label={t('common.name')} />
        </EditorScreen>
    )
}
