import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { RenameScreen } from '../../components/form/RenameScreen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import { renameAccessory } from '../../store/features/accessories/manage'
import { selectAccessoryView } from '../../store/features/accessories/views'

export function RenameAccessoryScreen(): ReactElement {
    const run = useRun()
    const { id } = useLocalSearchParams<{ id: string }>()
    const currentName = useAppSelector(
        (state) => selectAccessoryView(state, id)?.accessory.name ?? '',
    )

    return (
        <RenameScreen
            currentName={currentName}
            onSave={(name) => run(renameAccessory(id, name))}
        />
    )
}
