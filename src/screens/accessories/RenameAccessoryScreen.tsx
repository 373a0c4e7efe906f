import { yupResolver } from '@hookform/resolvers/yup'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'
import { EditorScreen } from '../../components/form/EditorScreen'
import { bridgeNameRule } from '../../components/form/inputRules'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import { renameAccessory } from '../../store/features/accessories/manage'
import { selectAccessoryView } from '../../store/features/accessories/views'

const schema = object({ name: bridgeNameRule })

export function RenameAccessoryScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const { id } = useLocalSearchParams<{ id: string }>()
    const currentName = useAppSelector(
        (state) => selectAccessoryView(state, id)?.accessory.name ?? '',
    )
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues: { name: currentName },
    })
    const name = useField(form, 'name')

    return (
        <EditorScreen
            title={t('common.rename')}
            form={form}
            onSave={(values) => run(renameAccessory(id, values.name))}
        >
            <TextField {...name} label={t('common.name')} />
        </EditorScreen>
    )
}
