import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { useAsk } from '../../components/Questions'
import { useRun } from '../../components/useRun'
import { useScheduleName } from '../../components/useScheduleName'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Preset } from '../../domain/preset'
import { usesOfPreset } from '../../domain/references'
import { presetDeleted } from '../../store/library/librarySlice'
import { selectLibrary } from '../../store/library/selectors'
import { saveEdit } from '../../store/persistence/savedData'
import { duplicatePreset } from '../../store/presets/drafts'

export function PresetMenu({
    preset,
    onDismiss,
}: Readonly<{ preset: Preset; onDismiss: () => void }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const ask = useAsk()
    const nameOf = useScheduleName()
    const uses = usesOfPreset(useAppSelector(selectLibrary), preset.id)

    function consequences(): string {
        const users = [
            ...uses.schedules.map(nameOf),
            ...uses.profiles.map(({ name }) =>
                t('presets.usedByProfile', { name }),
            ),
            ...(uses.isOnWidget ? [t('presets.usedByWidget')] : []),
        ]
        if (users.length === 0) return t('common.noUndo')

        const list = users.map((user) => `• ${user}`).join('\n')
        const lines = [t('presets.deleteUsed', { list })]
        if (uses.schedules.length > 0) lines.push(t('presets.schedulesGoOff'))
        return lines.join('\n\n')
    }

    async function askAndDelete(): Promise<void> {
        const isAgreed = await ask({
            title: t('common.deleteTitle', { name: preset.name }),
            text: consequences(),
            yes: t('common.delete'),
            isDestructive: true,
        })
        if (isAgreed) await run(saveEdit(presetDeleted(preset)))
    }

    function choose(choice: 'edit' | 'duplicate' | 'delete'): void {
        if (choice === 'edit')
            router.push({ pathname: '/preset', params: { id: preset.id } })
        else if (choice === 'duplicate') void run(duplicatePreset(preset))
        else void askAndDelete()
    }

    return (
        <ChoiceDialog
            title={preset.name}
            choices={[
                {
                    value: 'edit',
                    label: t('common.edit'),
                    leading: 'pencil-outline',
                },
                {
                    value: 'duplicate',
                    label: t('presets.duplicate'),
                    leading: 'content-copy',
                },
                {
                    value: 'delete',
                    label: t('common.delete'),
                    leading: 'delete-outline',
                },
            ]}
            onChoose={choose}
            onDismiss={onDismiss}
        />
    )
}
