import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'
import { EditorScreen } from './EditorScreen'
import { bridgeNameRule } from './inputRules'
import { TextField } from './TextField'
import { useField } from './useField'

const schema = object({ name: bridgeNameRule })

interface Props {
    currentName: string
    /** The screen closes unless this resolves to null. */
    onSave: (name: string) => Promise<object | null>
}

/** Edits the name of something on the bridge. */
export function RenameScreen({
    currentName,
    onSave,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues: { name: currentName },
    })
    const name = useField(form, 'name')

    return (
        <EditorScreen
            title={t('common.rename')}
            form={form}
            onSave={(values) => onSave(values.name)}
        >
            <TextField {...name} label={t('common.name')} />
        </EditorScreen>
    )
}
