import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { RenameScreen } from '../../components/form/RenameScreen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import { selectLight } from '../../store/core/home/selectors'
import { renameLight } from '../../store/core/lights/manage'

export function RenameLightScreen(): ReactElement {
    const run = useRun()
    const { id } = useLocalSearchParams<{ id: string }>()
    const currentName = useAppSelector(
        (state) => selectLight(state, id)?.name ?? '',
    )

    return (
        <RenameScreen
            currentName={currentName}
            onSave={(name) => run(renameLight(id, name))}
        />
    )
}
